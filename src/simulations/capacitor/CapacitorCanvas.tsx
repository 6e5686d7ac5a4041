import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { G } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { Battery } from '../../drawing/symbols/Battery';
import { Glow } from '../../drawing/symbols/Glow';
import { useViewport } from '../../drawing/viewport';
import { WireParticles } from '../../drawing/WireParticles';
import { computeLogarithmicFraction } from '../../physics/scalars';
import { selectFraction, selectValue } from '../../stores/selectValue';
import { toggleChargingMode } from './actions';
import { ComponentLabels, CurrentArrow, StatusRow } from './Annotations';
import { BATTERY_CENTER, PARTICLE_BOUNDS, PARTICLE_ROUTES, RESISTOR_CENTER } from './geometry';
import { LiveCapacitor } from './LiveCapacitor';
import { getLiveSample } from './model';
import type { CapacitorProps, CapacitorStoreProps } from './types';
import { ChangeoverSwitch, Wires } from './Wiring';

/** Canvas units a second for each ampere: the default 500 µA moves the particles at 220 units a second. */
const SPEED_PER_AMPERE = 440e3;
/** The range of power, in watts, over which the resistor's glow grows. */
const [MINIMUM_GLOW_POWER, MAXIMUM_GLOW_POWER] = [2e-6, 0.144];
const GLOW_RADIUS = 34;
const GLOW_ASPECT_RATIO = 2;
const GLOW_BOUNDS = {
  x: RESISTOR_CENTER.x - GLOW_ASPECT_RATIO * GLOW_RADIUS,
  y: RESISTOR_CENTER.y - GLOW_RADIUS,
  width: 2 * GLOW_ASPECT_RATIO * GLOW_RADIUS,
  height: 2 * GLOW_RADIUS,
};
/** In points. A finger that moves farther is not tapping. */
const MAXIMUM_TAP_DISTANCE = 16;

const ResistorGlow = observer(function ResistorGlow({ store }: CapacitorStoreProps): ReactElement {
  const intensity = selectFraction(() => {
    const { current, resistorVoltage } = getLiveSample(store);
    return computeLogarithmicFraction(current * resistorVoltage, MINIMUM_GLOW_POWER, MAXIMUM_GLOW_POWER);
  });
  return <Glow x={0} y={0} radius={GLOW_RADIUS} intensity={intensity} />;
});

const Particles = observer(function Particles({ store }: CapacitorStoreProps): ReactElement {
  return (
    <WireParticles
      routes={PARTICLE_ROUTES[store.parameters.chargingMode]}
      travel={SPEED_PER_AMPERE * store.model.currentIntegral}
      speed={SPEED_PER_AMPERE * getLiveSample(store).current * store.speed}
    />
  );
});

/** Covers the whole canvas region, which can extend past the drawing. */
function TapArea({ store }: CapacitorStoreProps): ReactElement {
  const { scale, visibleBounds } = useViewport();
  const gesture = useTapGesture({
    testID: 'capacitor-tap',
    maxDistance: MAXIMUM_TAP_DISTANCE,
    onActivate: () => toggleChargingMode(store),
  });
  const placement = {
    left: visibleBounds.x * scale,
    top: visibleBounds.y * scale,
    width: visibleBounds.width * scale,
    height: visibleBounds.height * scale,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.tapArea, placement]} />
    </GestureDetector>
  );
}

export const CapacitorCanvas = observer(function CapacitorCanvas(props: CapacitorProps): ReactElement {
  const { store } = props;
  const chargingMode = selectValue(() => store.parameters.chargingMode);
  return (
    <>
      <DotGrid />
      <CanvasLayer bounds={GLOW_BOUNDS} maximumPixelRatio={1}>
        <G transform={`translate(${RESISTOR_CENTER.x} ${RESISTOR_CENTER.y}) scale(${GLOW_ASPECT_RATIO} 1)`}>
          <ResistorGlow store={store} />
        </G>
      </CanvasLayer>
      <CanvasLayer>
        <Wires chargingMode={chargingMode} />
      </CanvasLayer>
      <CanvasLayer bounds={PARTICLE_BOUNDS} maximumPixelRatio={1.5}>
        <Particles store={store} />
      </CanvasLayer>
      <LiveCapacitor {...props} />
      <CanvasLayer>
        <Battery {...BATTERY_CENTER} positiveSide="top" />
        <ChangeoverSwitch chargingMode={chargingMode} />
        <ComponentLabels store={store} />
        <CurrentArrow store={store} />
        <StatusRow {...props} />
      </CanvasLayer>
      <TapArea store={store} />
    </>
  );
});

const styles = StyleSheet.create({ tapArea: { position: 'absolute' } });
