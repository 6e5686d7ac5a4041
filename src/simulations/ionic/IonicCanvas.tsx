import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { G } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { Battery } from '../../drawing/symbols/Battery';
import { Wire } from '../../drawing/symbols/Wire';
import { WireParticles } from '../../drawing/WireParticles';
import { computeLogarithmicFraction } from '../../physics/scalars';
import { LiveLabels, StaticLabels } from './Annotations';
import { Beaker } from './Beaker';
import { CountTransition } from './CountTransition';
import { Electrodes } from './Electrodes';
import { ANODE_WIRE, BATTERY, CATHODE_WIRE, ION_BOUNDS, UNITS_PER_METER, WIRE_BOUNDS } from './geometry';
import { IonBatch } from './IonBatch';
import { computePairCount, locateIons } from './ions';
import { computeDrawnIonSpeed, computeDrawnWireSpeed, computeTemperatureFraction } from './model';
import { PARAMETERS } from './parameters';
import { Thermometer } from './Thermometer';
import type { IonicProps } from './types';

/** A tail is as long as the drawn drift over this time, so that a paused picture still shows the velocity. */
const TAIL_SECONDS = 0.22;

const Solution = observer(function Solution({ store }: IonicProps): ReactElement {
  const { parameters } = store;
  const { minimum, maximum } = PARAMETERS.concentration;
  return (
    <>
      <Beaker tint={computeLogarithmicFraction(parameters.concentration, minimum, maximum)} />
      <Thermometer fraction={computeTemperatureFraction(parameters)} />
    </>
  );
});

const Current = observer(function Current({ store }: IonicProps): ReactElement {
  return (
    <WireParticles
      routes={[ANODE_WIRE, CATHODE_WIRE]}
      travel={store.model.wireDistance * UNITS_PER_METER}
      speed={computeDrawnWireSpeed(store.parameters) * UNITS_PER_METER * store.speed}
    />
  );
});

const MovingIons = observer(function MovingIons({ store }: IonicProps): ReactElement {
  const { parameters, model, elapsedSeconds, isPaused } = store;
  const targetCount = computePairCount(parameters);
  const [transition] = useState(() => new CountTransition(targetCount, elapsedSeconds));
  const { cations, anions } = locateIons(
    model,
    parameters,
    transition.advanceTo(targetCount, elapsedSeconds, isPaused),
  );
  const tailLength = computeDrawnIonSpeed(parameters) * TAIL_SECONDS * UNITS_PER_METER;
  return (
    <>
      <IonBatch ions={anions} species="anion" tailLength={tailLength} />
      <IonBatch ions={cations} species="cation" tailLength={tailLength} />
    </>
  );
});

/** A loaded state has its own elapsed time, so the key restarts the transition of the ion count. */
const IonLayer = observer(function IonLayer(props: IonicProps): ReactElement {
  return (
    <CanvasLayer bounds={ION_BOUNDS} maximumPixelRatio={2}>
      <MovingIons key={props.store.loadCount} {...props} />
    </CanvasLayer>
  );
});

export function IonicCanvas(props: IonicProps): ReactElement {
  return (
    <>
      <DotGrid />
      <CanvasLayer>
        <Wire route={ANODE_WIRE} />
        <Wire route={CATHODE_WIRE} />
        <Solution {...props} />
        <LiveLabels {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={WIRE_BOUNDS} maximumPixelRatio={1.5}>
        <Current {...props} />
      </CanvasLayer>
      <IonLayer {...props} />
      <CanvasLayer>
        <Electrodes />
        <G testID="battery">
          <Battery {...BATTERY} positiveSide="left" />
        </G>
        <StaticLabels translate={props.translate} />
      </CanvasLayer>
    </>
  );
}
