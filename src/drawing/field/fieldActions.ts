/** The edits that touches, toolbar buttons and screen-reader actions share. */
import { showToast } from '../../components/toast';
import {
  clampToCanvas,
  createSourceId,
  findSelectedSource,
  findVacantPosition,
  moveProbe,
  moveSource,
  type PlacedSource,
  removeSource,
  selectNextSource,
  updateSource,
} from '../../physics/field/arrangement';
import type { Point } from '../../types/geometry';
import type { CanvasAction } from '../../types/simulation';
import type { FieldTranslate } from './strings';
import type { FieldProps } from './types';

const MOVE_STEP = 0.05;
const MOVES = [
  { direction: 'left', x: -MOVE_STEP, y: 0 },
  { direction: 'right', x: MOVE_STEP, y: 0 },
  { direction: 'up', x: 0, y: MOVE_STEP },
  { direction: 'down', x: 0, y: -MOVE_STEP },
] as const;

interface SourceRequest<Source> {
  readonly maximumCount: number;
  readonly createSource: (placement: PlacedSource) => Source;
  /** Without a position, the source goes to a vacant one and is selected, so that the next action can move it. */
  readonly position?: Point;
}

/** Adds a source, or shows the toast if the canvas is full. */
export function addSource<Source extends PlacedSource>(
  { store, translate }: FieldProps<Source>,
  { maximumCount, createSource, position }: SourceRequest<Source>,
): void {
  const { sources } = store.model;
  if (sources.length >= maximumCount) {
    showToast(translate('limitReached', { maximumCount }));
    return;
  }
  const id = createSourceId(sources);
  const source = createSource({ id, ...clampToCanvas(position ?? findVacantPosition(sources)) });
  store.editModel((model) => ({
    ...model,
    sources: [...sources, source],
    selectedId: position ? undefined : id,
  }));
}

/** Returns the actions that reverse and remove the selected source, or none without a selection. */
export function getSelectionActions<Source extends PlacedSource>(
  { store, translate }: FieldProps<Source>,
  selectedId: string | undefined,
  reverseSource: (source: Source) => Source,
): CanvasAction[] {
  if (selectedId === undefined) {
    return [];
  }
  return [
    {
      name: 'reverse',
      label: translate('actions.reverse'),
      perform: () => store.editModel((model) => updateSource(model, selectedId, reverseSource)),
    },
    {
      name: 'remove',
      label: translate('actions.remove'),
      perform: () => store.editModel((model) => removeSource(model, selectedId)),
    },
  ];
}

/** Returns the screen-reader equivalents of selecting a source, and of dragging it or the probe. */
export function getMoveActions<Source extends PlacedSource>({
  store,
  translate,
}: FieldProps<Source>): CanvasAction[] {
  const { sources, probePosition } = store.model;
  if (sources.length === 0) {
    return [];
  }
  const selectedSource = findSelectedSource(store.model);
  const sourceActions = selectedSource
    ? MOVES.map(({ direction, x, y }) => ({
        name: `move-${direction}`,
        label: translate(`field.move.${direction}`),
        perform: () =>
          store.editModel((model) =>
            moveSource(model, selectedSource.id, { x: selectedSource.x + x, y: selectedSource.y + y }),
          ),
      }))
    : [];
  const probeActions = store.parameters.showsProbe
    ? MOVES.map(({ direction, x, y }) => ({
        name: `move-probe-${direction}`,
        label: translate(`actions.moveProbe.${direction}`),
        perform: () =>
          store.editModel((model) => moveProbe(model, { x: probePosition.x + x, y: probePosition.y + y })),
      }))
    : [];
  return [
    {
      name: 'select-next',
      label: translate('actions.selectNext'),
      perform: () => store.updateModel(selectNextSource),
    },
    ...sourceActions,
    ...probeActions,
  ];
}

/** Describes a model position for a screen reader. */
export function describePosition({ x, y }: Point, translate: FieldTranslate): string {
  return translate('field.position', { x: Math.round(100 * x), y: Math.round(100 * y) });
}
