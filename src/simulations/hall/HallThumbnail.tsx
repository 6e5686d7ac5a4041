import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Wire } from '../../drawing/symbols/Wire';
import { createWireRoute } from '../../drawing/wireRoute';
import { createIndices } from '../../physics/scalars';
import type { Point } from '../../types/geometry';
import { Carriers } from './Carriers';
import { EdgeCharges } from './EdgeCharges';
import { FieldSymbols } from './FieldSymbols';
import { CENTER, LEFT, RIGHT } from './geometry';
import { ElectrodeFronts, Slab } from './Slab';

const DEPTH = 20;
const [LEFT_WIRE, RIGHT_WIRE] = [
  [LEFT - 70, LEFT],
  [RIGHT + 8, RIGHT + 90],
].map((ends) => createWireRoute(ends.map((x) => ({ x, y: CENTER.y }))));
const FIELD_SYMBOL_CENTERS = [
  { x: 92, y: 174 },
  { x: 194, y: 118 },
  { x: 296, y: 118 },
];

/** Returns a path that bends down toward `position`, from that position backward. */
function createDeflectedPath(position: Point): Point[] {
  return createIndices(6).map((index) => ({
    x: position.x - 12 * index,
    y: position.y - 26 + (5 - index) ** 2,
  }));
}

const CARRIER_PATHS = [
  { x: 136, y: 140 },
  { x: 208, y: 172 },
  { x: 288, y: 170 },
].map(createDeflectedPath);

export function HallThumbnail(): ReactElement {
  return (
    <G transform="translate(-1 -18) scale(0.5)">
      <Wire route={LEFT_WIRE} width={6} />
      <Slab depth={DEPTH} />
      <Wire route={RIGHT_WIRE} width={6} />
      <EdgeCharges lowerEdgeSign={1} signCount={9} buildUp={1} />
      <FieldSymbols centers={FIELD_SYMBOL_CENTERS} fieldSign={1} radius={12} />
      <Carriers paths={CARRIER_PATHS} sign={1} radius={13} />
      <ElectrodeFronts />
    </G>
  );
}
