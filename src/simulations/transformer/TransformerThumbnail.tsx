import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Coil } from '../../drawing/symbols/Coil';
import { Lamp } from '../../drawing/symbols/Lamp';
import { Wire } from '../../drawing/symbols/Wire';
import { THUMBNAIL_SIZE } from '../../drawing/viewport';
import { CENTER_X, CIRCUIT_CENTER_Y, createWindingGeometry, getDeviceCenter } from './geometry';
import { getFluxArrowheads } from './indicators';
import { INITIAL_MODEL } from './model';
import { AlternatingSource, FluxArrowheads, FluxLines, IronCore } from './symbols';

const SCALE = 0.45;
const ORIGIN = {
  x: THUMBNAIL_SIZE.width / 2 - SCALE * CENTER_X,
  y: THUMBNAIL_SIZE.height / 2 - SCALE * CIRCUIT_CENTER_Y,
};
const WINDINGS = [createWindingGeometry('primary', 80), createWindingGeometry('secondary', 40)];
const WIRE_WIDTH = 5;
const FLUX_ARROWHEADS = getFluxArrowheads(1, INITIAL_MODEL.phase);

export function TransformerThumbnail(): ReactElement {
  return (
    <G transform={`translate(${ORIGIN.x} ${ORIGIN.y}) scale(${SCALE})`}>
      {WINDINGS.map(({ coil }) => (
        <Coil key={coil.x} {...coil} wireWidth={WIRE_WIDTH} half="far" />
      ))}
      <IronCore />
      <FluxLines lineCount={3} opacity={1} />
      <FluxArrowheads arrowheads={FLUX_ARROWHEADS} />
      {WINDINGS.map(({ coil, route }) => (
        <G key={coil.x}>
          <Wire route={route} width={4} />
          <Coil {...coil} wireWidth={WIRE_WIDTH} half="near" />
        </G>
      ))}
      <AlternatingSource />
      <Lamp {...getDeviceCenter('secondary')} brightness={0.9} />
    </G>
  );
}
