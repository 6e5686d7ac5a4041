import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { Lamp, LAMP_GLOW_RADIUS } from '../../drawing/symbols/Lamp';
import { Wire } from '../../drawing/symbols/Wire';
import { WireParticles } from '../../drawing/WireParticles';
import { createWireRoute } from '../../drawing/wireRoute';
import { selectValue } from '../../stores/selectValue';
import type { Point } from '../../types/geometry';
import {
  computeBrightness,
  computeMeanBrightness,
  computeParticleTravel,
  isPowerFlashing,
} from './displayScales';
import { LOWER_RING_Y, RING, UPPER_RING_Y } from './geometry';
import { useMaterials } from './materials';
import { projectPoint } from './projection';
import type { GeneratorProps } from './types';

const BRUSH = { length: 24, height: 8, holderLength: 14, holderHeight: 14 };
const LOOP_RIGHT = 380;
/** Where the brushes touch the rings. */
const CONTACTS = [UPPER_RING_Y, LOWER_RING_Y].map((ringY) =>
  projectPoint({ x: RING.radius, y: ringY - RING.height / 2, z: 0 }),
);
const [UPPER_CONTACT, LOWER_CONTACT] = CONTACTS;
/** The route starts and ends under the brush holders, in the direction of a positive current. */
const LOOP_LEFT = UPPER_CONTACT.x + BRUSH.length - BRUSH.holderLength / 2;
const LOOP = createWireRoute([
  { x: LOOP_LEFT, y: UPPER_CONTACT.y },
  { x: LOOP_RIGHT, y: UPPER_CONTACT.y },
  { x: LOOP_RIGHT, y: LOWER_CONTACT.y },
  { x: LOOP_LEFT, y: LOWER_CONTACT.y },
]);
const LAMP_CENTER: Point = { x: 336, y: LOWER_CONTACT.y };
export const LOAD_ARROW_CENTER: Point = { x: 272, y: UPPER_CONTACT.y - 14 };
const BOUNDS = {
  x: UPPER_CONTACT.x - 2,
  y: LAMP_CENTER.y - LAMP_GLOW_RADIUS,
  width: LOOP_RIGHT - UPPER_CONTACT.x + 12,
  height: 2 * LAMP_GLOW_RADIUS,
};

const Brushes = memo(function Brushes(): ReactElement {
  const { steel } = useMaterials();
  const { length, height, holderLength, holderHeight } = BRUSH;
  return (
    <>
      {CONTACTS.map(({ x, y }) => (
        <G key={y} transform={`translate(${x} ${y})`}>
          <Rect x={0} y={-height / 2} width={length} height={height} rx={1} fill={steel.shadow} />
          <Rect
            x={length - holderLength}
            y={-holderHeight / 2}
            width={holderLength}
            height={holderHeight}
            rx={3}
            fill={steel.highlight}
            stroke={steel.shadow}
          />
        </G>
      ))}
    </>
  );
});

const LoopWire = memo(function LoopWire(): ReactElement {
  return <Wire route={LOOP} />;
});

/** The particles only oscillate about fixed positions, so they have no streaks. */
const Particles = observer(function Particles({ store }: GeneratorProps): ReactElement {
  return (
    <WireParticles
      routes={[LOOP]}
      travel={computeParticleTravel(store.parameters, store.model.phase)}
      speed={0}
    />
  );
});

const LoadLamp = observer(function LoadLamp({ store }: GeneratorProps): ReactElement {
  const brightness = selectValue(() =>
    isPowerFlashing(store)
      ? computeMeanBrightness(store.parameters)
      : computeBrightness(store.parameters, store.model.phase),
  );
  return (
    <G testID="lamp">
      <Lamp {...LAMP_CENTER} brightness={brightness} />
    </G>
  );
});

/** The brushes, and the wire from one through the lamp to the other. */
export function LoadCircuit(props: GeneratorProps): ReactElement {
  return (
    <CanvasLayer bounds={BOUNDS}>
      <LoopWire />
      <Particles {...props} />
      <Brushes />
      <LoadLamp {...props} />
    </CanvasLayer>
  );
}
