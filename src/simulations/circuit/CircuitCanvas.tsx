import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { MathLabel, TextLabel } from '../../drawing/labels';
import { Arrow } from '../../drawing/symbols/Arrow';
import { Battery, BATTERY_TERMINAL_OFFSET } from '../../drawing/symbols/Battery';
import { Glow } from '../../drawing/symbols/Glow';
import { Meter } from '../../drawing/symbols/Meter';
import { Resistor } from '../../drawing/symbols/Resistor';
import { Wire } from '../../drawing/symbols/Wire';
import { WireParticles } from '../../drawing/WireParticles';
import { createWireRoute } from '../../drawing/wireRoute';
import { computeLogarithmicFraction } from '../../physics/scalars';
import { formatValues } from './formulas';
import { computeCurrent, computePower } from './model';
import { PARAMETERS } from './parameters';
import type { CircuitProps } from './types';

export const CANVAS_SIZE = { width: 400, height: 268 };

const [LEFT, RIGHT, TOP, BOTTOM] = [62, 338, 52, 220];
const CENTER = { x: (LEFT + RIGHT) / 2, y: (TOP + BOTTOM) / 2 };
const CORNER_RADIUS = 24;
/** Canvas units that a particle moves for each coulomb, which makes its speed proportional to the current. */
const TRAVEL_PER_COULOMB = 400;
/** The range of power, in watts, over which the resistor's glow grows. */
const [DIMMEST_POWER, BRIGHTEST_POWER] = [1e-3, 576];

/** Both routes run in the direction of the conventional current. */
const HIGH_SIDE_VERTICES = [
  { x: LEFT, y: CENTER.y - BATTERY_TERMINAL_OFFSET },
  { x: LEFT, y: TOP },
  { x: RIGHT, y: TOP },
  { x: RIGHT, y: CENTER.y },
];
const LOW_SIDE_VERTICES = [
  { x: RIGHT, y: BOTTOM },
  { x: LEFT, y: BOTTOM },
  { x: LEFT, y: CENTER.y + BATTERY_TERMINAL_OFFSET },
];
const HIGH_SIDE = createWireRoute(HIGH_SIDE_VERTICES, CORNER_RADIUS);
const LOOP = createWireRoute([...HIGH_SIDE_VERTICES.slice(0, -1), ...LOW_SIDE_VERTICES], CORNER_RADIUS);
const PARTICLE_BOUNDS = { x: LEFT - 8, y: TOP - 8, width: RIGHT - LEFT + 16, height: BOTTOM - TOP + 16 };

const Wiring = observer(function Wiring({ store }: CircuitProps): ReactElement {
  const { parameters } = store;
  const heat = computeLogarithmicFraction(computePower(parameters), DIMMEST_POWER, BRIGHTEST_POWER);
  return (
    <>
      <Glow x={RIGHT} y={CENTER.y} radius={44 + 18 * heat} intensity={heat} />
      <Wire route={LOOP} />
      <Wire
        route={HIGH_SIDE}
        color="voltage"
        width={4}
        opacity={Math.sqrt(parameters.voltage / PARAMETERS.voltage.maximum)}
      />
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
        x={RIGHT - 24}
        y={CENTER.y}
        text={values.resistance}
        color="primary"
        anchor="end"
        {...valueProps}
      />
      {parameters.voltage > 0 && (
        <>
          <Arrow start={{ x: 244, y: TOP - 22 }} end={{ x: 290, y: TOP - 22 }} color="current" />
          <MathLabel x={304} y={TOP - 22} source="I" color="current" />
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
        <Resistor x={RIGHT} y={CENTER.y} width={24} height={68} />
        <Annotations {...props} />
      </CanvasLayer>
    </>
  );
}
