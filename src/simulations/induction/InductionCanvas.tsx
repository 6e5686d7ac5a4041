import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { Badge } from '../../drawing/labels';
import { Coil } from '../../drawing/symbols/Coil';
import { selectValue } from '../../stores/selectValue';
import { DragSurface } from './DragSurface';
import { EmfMeter } from './EmfMeter';
import { CANVAS_SIZE, CAPTION_Y, COIL_CENTER, COIL_WIRE_WIDTH, createCoilGeometry } from './geometry';
import { InducedCurrent } from './InducedCurrent';
import { MovingField, MovingMagnet } from './MovingMagnet';
import type { InductionProps } from './types';

const COIL_BOUNDS = { x: COIL_CENTER.x - 56, y: COIL_CENTER.y - 50, width: 112, height: 100 };
const HINT_BOUNDS = { x: 0, y: CAPTION_Y - 22, width: CANVAS_SIZE.width, height: 44 };

const FarWindings = observer(function FarWindings({ store }: InductionProps): ReactElement {
  const coil = selectValue(() => createCoilGeometry(store.parameters.turnCount));
  return (
    <CanvasLayer bounds={COIL_BOUNDS} testID="far-windings">
      <Coil {...coil} half="far" wireWidth={COIL_WIRE_WIDTH} />
    </CanvasLayer>
  );
});

const NearWindings = observer(function NearWindings(props: InductionProps): ReactElement {
  const coil = selectValue(() => createCoilGeometry(props.store.parameters.turnCount));
  return (
    <>
      <CanvasLayer bounds={COIL_BOUNDS} testID="near-windings">
        <Coil {...coil} half="near" wireWidth={COIL_WIRE_WIDTH} />
      </CanvasLayer>
      <InducedCurrent {...props} coil={coil} direction={1} />
      <InducedCurrent {...props} coil={coil} direction={-1} />
    </>
  );
});

const DragHint = observer(function DragHint({ store, translate }: InductionProps): ReactElement | null {
  if (selectValue(() => store.model.measurement !== undefined)) {
    return null;
  }
  return (
    <CanvasLayer bounds={HINT_BOUNDS} testID="drag-hint">
      <Badge x={COIL_CENTER.x} y={CAPTION_Y} text={translate('canvas.hint')} fontSize={13} />
    </CanvasLayer>
  );
});

export function InductionCanvas(props: InductionProps): ReactElement {
  return (
    <>
      <DotGrid />
      <MovingField store={props.store} />
      <EmfMeter {...props} />
      <FarWindings {...props} />
      <MovingMagnet store={props.store} />
      <NearWindings {...props} />
      <DragHint {...props} />
      <DragSurface store={props.store} />
    </>
  );
}
