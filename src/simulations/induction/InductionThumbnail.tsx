import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Coil } from '../../drawing/symbols/Coil';
import { Magnet } from '../../drawing/symbols/Magnet';
import { FieldLines } from './FieldLines';
import { COIL_CENTER, createCoilGeometry, MAGNET_SIZE } from './geometry';
import { PARAMETERS } from './parameters';

const COIL = createCoilGeometry(PARAMETERS.turnCount.defaultValue);
const MAGNET_CENTER = { x: COIL_CENTER.x - 78, y: COIL_CENTER.y };
const WIRE_WIDTH = 4.4;

export function InductionThumbnail(): ReactElement {
  return (
    <G transform={`translate(134 50) scale(0.76) translate(${-COIL_CENTER.x} ${-COIL_CENTER.y})`}>
      <FieldLines {...MAGNET_CENTER} leadingPole="north" />
      <Coil {...COIL} half="far" wireWidth={WIRE_WIDTH} />
      <Magnet {...MAGNET_CENTER} {...MAGNET_SIZE} angle={0} />
      <Coil {...COIL} half="near" wireWidth={WIRE_WIDTH} />
    </G>
  );
}
