import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { G } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { MathLabel, TextLabel } from '../../drawing/labels';
import { Battery } from '../../drawing/symbols/Battery';
import { Glow } from '../../drawing/symbols/Glow';
import { useViewport } from '../../drawing/viewport';
import { WireParticles } from '../../drawing/WireParticles';
import { formatQuantity } from '../../i18n/formatQuantity';
import { computeLogarithmicFraction } from '../../physics/scalars';
import { selectValue } from '../../stores/selectValue';
import { toggleChargingMode } from './actions';
import { ComponentLabels, CurrentArrow, StatusRow } from './CanvasLabels';
import {
  BATTERY_CENTER,
  CAPACITOR_CENTER,
  PARTICLE_BOUNDS,
  PARTICLE_ROUTES,
  PLATE_BOUNDS,
  RESISTOR_CENTER,
} from './geometry';
import { getLiveSample } from './model';
import { computePlateWidth, PlateCharges, Plates, PlateTint, SIGNS_PER_ROW } from './Plates';
import type { CapacitorProps, CapacitorStoreProps } from './types';
import { useHeldScale } from './useHeldScale';
import { ChangeoverSwitch, Wires } from './Wiring';

/** Canvas units a second for each ampere: the default 500 µA moves the particles at 220 units a second. */
const SPEED_PER_AMPERE = 440e3;
/** The range of power, in watts, over which the resistor's glow grows. */
const [DIMMEST_POWER, BRIGHTEST_POWER] = [2e-6, 0.144];
const GLOW_RADIUS = 34;
const GLOW_ASPECT_RATIO = 2;
const GLOW_BOUNDS = {
  x: RESISTOR_CENTER.x - GLOW_ASPECT_RATIO * GLOW_RADIUS,
  y: RESISTOR_CENTER.y - GLOW_RADIUS,
  width: 2 * GLOW_ASPECT_RATIO * GLOW_RADIUS,
  height: 2 * GLOW_RADIUS,
};
/** The capacitor voltage at which the plates have 63% of their full color. */
const TINT_VOLTAGE = 1.5;
/** In points. A finger that moves farther is not tapping. */
const MAXIMUM_TAP_DISTANCE = 16;

/** Intensities are rounded to this step, so that a settled circuit stops redrawing. */
function roundIntensity(intensity: number): number {
  return Math.round(100 * intensity) / 100;
}

const ResistorGlow = observer(function ResistorGlow({ store }: CapacitorStoreProps): ReactElement {
  const intensity = selectValue(() => {
    const { current, resistorVoltage } = getLiveSample(store);
    return roundIntensity(
      computeLogarithmicFraction(current * resistorVoltage, DIMMEST_POWER, BRIGHTEST_POWER),
    );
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

const LiveTint = observer(function LiveTint({
  store,
  width,
}: CapacitorStoreProps & { readonly width: number }): ReactElement {
  const intensity = selectValue(() =>
    roundIntensity(1 - Math.exp(-getLiveSample(store).voltage / TINT_VOLTAGE)),
  );
  return <PlateTint width={width} intensity={intensity} />;
});

/** Each sign stands for a fixed charge, which a key states, so the signs stay when only V₀ or C changes. */
const Capacitor = observer(function Capacitor({ store, translate }: CapacitorProps): ReactElement {
  const { isPresenting } = useViewport();
  const { capacitance, sourceVoltage } = store.parameters;
  const peakCharge = selectValue(() => Math.max(capacitance * sourceVoltage, store.model.segmentStartCharge));
  const chargePerSign = useHeldScale(peakCharge / SIGNS_PER_ROW);
  // During a drag the sampled charge can predate `peakCharge`, so it is limited to it.
  const signCount = selectValue(() =>
    Math.round(Math.min(getLiveSample(store.sampledState).charge, peakCharge) / chargePerSign),
  );
  const width = computePlateWidth(capacitance);
  const { x, y } = CAPACITOR_CENTER;
  return (
    <>
      <CanvasLayer bounds={PLATE_BOUNDS}>
        <Plates width={width} />
        <LiveTint store={store} width={width} />
        <PlateCharges width={width} signCount={signCount} />
      </CanvasLayer>
      <CanvasLayer>
        {signCount > 0 && <MathLabel x={x + width / 2 + 9} y={y} source="E" color="positive" fontSize={16} />}
        {!isPresenting && (
          <TextLabel
            x={x - width / 2 - 10}
            y={y + 32}
            text={translate('canvas.signKey', { charge: formatQuantity(chargePerSign, 'C') })}
            anchor="end"
            fontSize={12}
          />
        )}
      </CanvasLayer>
    </>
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
      <Capacitor {...props} />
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
