import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { MathLabel, TextLabel } from '../../drawing/labels';
import { createPolylinePath } from '../../drawing/paths';
import { Arrow } from '../../drawing/symbols/Arrow';
import { Battery } from '../../drawing/symbols/Battery';
import { Glow } from '../../drawing/symbols/Glow';
import { Meter } from '../../drawing/symbols/Meter';
import { Resistor } from '../../drawing/symbols/Resistor';
import { Wire } from '../../drawing/symbols/Wire';
import { useViewport } from '../../drawing/viewport';
import { WireParticles } from '../../drawing/WireParticles';
import { computeLogarithmicFraction } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import { formatValues } from './formulas';
import {
  BOTTOM,
  CENTER,
  HIGH_SIDE,
  LEFT,
  LOOP,
  PARTICLE_BOUNDS,
  RESISTOR_SIZE,
  RIGHT,
  TOP,
} from './geometry';
import { computeCurrent, computePower } from './model';
import { PARAMETERS } from './parameters';
import type { CircuitProps } from './types';

/** Canvas units that a particle moves for each coulomb, which makes its speed proportional to the current. */
const TRAVEL_PER_COULOMB = 400;
/** The range of power, in watts, over which the resistor's glow grows. */
const [DIMMEST_POWER, BRIGHTEST_POWER] = [1e-3, 576];

/** The band's width at the highest voltage. */
const MAXIMUM_BAND_WIDTH = 24;

/** A green band shows the potential by its width: constant along the upper wire, and falling through the resistor. */
const Wiring = observer(function Wiring({ store }: CircuitProps): ReactElement {
  const palette = usePalette();
  const { parameters } = store;
  const heat = computeLogarithmicFraction(computePower(parameters), DIMMEST_POWER, BRIGHTEST_POWER);
  const voltageFraction = parameters.voltage / PARAMETERS.voltage.maximum;
  const bandWidth = MAXIMUM_BAND_WIDTH * voltageFraction;
  const { width, height } = RESISTOR_SIZE;
  const resistorTop = CENTER.y - height / 2;
  const dropPath = createPolylinePath([
    { x: RIGHT - bandWidth / 2, y: resistorTop },
    { x: RIGHT + bandWidth / 2, y: resistorTop },
    { x: RIGHT, y: resistorTop + height },
  ]);
  return (
    <>
      <Glow x={RIGHT} y={CENTER.y} radius={48 + 14 * heat} intensity={heat} />
      <Path
        d={HIGH_SIDE.path}
        fill="none"
        stroke={palette.voltage}
        strokeOpacity={0.26}
        strokeWidth={bandWidth}
      />
      <Wire route={LOOP} />
      <Wire route={HIGH_SIDE} color="voltage" opacity={Math.sqrt(voltageFraction)} />
      <Resistor x={RIGHT} y={CENTER.y} width={width} height={height} />
      <Rect
        x={RIGHT - width / 2}
        y={resistorTop}
        width={width}
        height={height}
        fill={palette.glow}
        fillOpacity={0.5 * heat ** 2}
      />
      <Path d={dropPath} fill={palette.voltage} fillOpacity={0.4} />
    </>
  );
});

const Particles = observer(function Particles({ store }: CircuitProps): ReactElement {
  const { parameters, model, speed } = store;
  const isElectronFlow = parameters.flowConvention === 'electrons';
  const signedTravelPerCoulomb = isElectronFlow ? -TRAVEL_PER_COULOMB : TRAVEL_PER_COULOMB;
  return (
    <WireParticles
      key={parameters.flowConvention}
      routes={[LOOP]}
      travel={signedTravelPerCoulomb * model.transferredCharge}
      speed={signedTravelPerCoulomb * computeCurrent(parameters) * speed}
      color={isElectronFlow ? 'negative' : 'current'}
    />
  );
});

/** The current's arrow is always shown, so that the electrons' arrow is seen to oppose it around the loop. */
const Annotations = observer(function Annotations({ store, translate }: CircuitProps): ReactElement {
  const { parameters } = store;
  const values = formatValues(parameters);
  const { isPresenting } = useViewport();
  const valueProps = { fontSize: 16, isBold: true };
  const [lowerLeft, lowerRight] = [-24, 24].map((offset) => ({ x: CENTER.x + offset, y: BOTTOM + 23 }));
  return (
    <>
      <TextLabel
        x={LEFT + 32}
        y={CENTER.y}
        text={values.voltage}
        color="voltage"
        anchor="start"
        {...valueProps}
      />
      <TextLabel x={CENTER.x} y={TOP + 38} text={values.current} color="current" {...valueProps} />
      <TextLabel
        x={RIGHT - 26}
        y={CENTER.y}
        text={values.resistance}
        color="primary"
        anchor="end"
        {...valueProps}
      />
      {parameters.voltage > 0 && !isPresenting && (
        <>
          <TextLabel
            x={LEFT + 8}
            y={TOP - 27}
            text={translate('canvas.highPotential')}
            color="voltage"
            anchor="start"
          />
          <TextLabel x={LEFT + 8} y={BOTTOM + 23} text={translate('canvas.lowPotential')} anchor="start" />
          <TextLabel x={RIGHT - 26} y={CENTER.y + 21} text={values.power} anchor="end" />
        </>
      )}
      {parameters.voltage > 0 && (
        <>
          <Arrow start={{ x: 244, y: TOP - 27 }} end={{ x: 290, y: TOP - 27 }} color="current" />
          <MathLabel x={304} y={TOP - 27} source="I" color="current" />
          {parameters.flowConvention === 'electrons' ? (
            <>
              <Arrow start={lowerLeft} end={lowerRight} color="negative" />
              <TextLabel
                x={lowerRight.x + 10}
                y={lowerRight.y}
                text={translate('canvas.electrons')}
                color="negative"
                anchor="start"
              />
            </>
          ) : (
            <Arrow start={lowerRight} end={lowerLeft} color="current" />
          )}
        </>
      )}
    </>
  );
});

export function CircuitCanvas(props: CircuitProps): ReactElement {
  return (
    <>
      <DotGrid />
      <CanvasLayer>
        <Wiring {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={PARTICLE_BOUNDS} maximumPixelRatio={1.5}>
        <Particles {...props} />
      </CanvasLayer>
      <CanvasLayer>
        <Battery x={LEFT} y={CENTER.y} positiveSide="top" />
        <Meter x={CENTER.x} y={TOP} letter="A" />
        <Annotations {...props} />
      </CanvasLayer>
    </>
  );
}
