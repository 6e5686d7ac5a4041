import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Battery, BATTERY_TERMINAL_OFFSET } from '../../drawing/symbols/Battery';
import { Glow } from '../../drawing/symbols/Glow';
import { Meter } from '../../drawing/symbols/Meter';
import { Resistor } from '../../drawing/symbols/Resistor';
import { Wire } from '../../drawing/symbols/Wire';
import { WireParticles } from '../../drawing/WireParticles';
import { createWireRoute } from '../../drawing/wireRoute';

const [LEFT, RIGHT, TOP, BOTTOM, MIDDLE] = [48, 280, 32, 140, 86];
const UPPER_VERTICES = [
  { x: LEFT, y: MIDDLE - BATTERY_TERMINAL_OFFSET },
  { x: LEFT, y: TOP },
  { x: RIGHT, y: TOP },
];
const HIGH_SIDE = createWireRoute([...UPPER_VERTICES, { x: RIGHT, y: MIDDLE }]);
const LOOP = createWireRoute([
  ...UPPER_VERTICES,
  { x: RIGHT, y: BOTTOM },
  { x: LEFT, y: BOTTOM },
  { x: LEFT, y: MIDDLE + BATTERY_TERMINAL_OFFSET },
]);

export function CircuitThumbnail(): ReactElement {
  return (
    <G transform="scale(0.6)">
      <Glow x={RIGHT} y={MIDDLE} radius={52} intensity={0.7} />
      <Wire route={LOOP} />
      <Wire route={HIGH_SIDE} color="voltage" opacity={0.8} />
      <WireParticles routes={[LOOP]} travel={20} speed={0} />
      <Battery x={LEFT} y={MIDDLE} positiveSide="top" />
      <Meter x={(LEFT + RIGHT) / 2} y={TOP} letter="A" />
      <Resistor x={RIGHT} y={MIDDLE} width={22} height={54} />
    </G>
  );
}
