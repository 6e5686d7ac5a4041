/** The edits that touches, toolbar buttons and screen-reader actions share. */
import { showToast } from '../../components/toast';
import {
  clampToCanvas,
  createSourceId,
  findVacantPosition,
  moveProbe,
  type PlacedSource,
  removeSource,
  selectNextSource,
  updateSource,
} from '../../physics/field/arrangement';
import { selectValue } from '../../stores/selectValue';
import type { Point } from '../../types/geometry';
import type { CanvasAction } from '../../types/simulation';
import type { FieldTranslate } from './strings';
import type { FieldController, FieldProps } from './types';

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

function addStep(position: Point, step: Point): Point {
  return clampToCanvas({ x: position.x + step.x, y: position.y + step.y });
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

/** Observes the selection alone, so that a drag does not rebuild and translate the actions on every touch event. */
export function getSelectedId<Source extends PlacedSource>(
  store: FieldController<Source>,
): string | undefined {
  return selectValue(() => store.model.selectedId);
}

/** Returns the actions that reverse and remove the selected source, or none without a selection. */
export function getSelectionActions<Source extends PlacedSource>(
  { store, translate }: FieldProps<Source>,
  reverseSource: (source: Source) => Source,
): CanvasAction[] {
  const selectedId = getSelectedId(store);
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
  if (selectValue(() => store.model.sources.length === 0)) {
    return [];
  }
  const selectedId = getSelectedId(store);
  const sourceActions =
    selectedId === undefined
      ? []
      : MOVES.map(({ direction, ...step }) => ({
          name: `move-${direction}`,
          label: translate(`field.move.${direction}`),
          perform: () =>
            store.editModel((model) =>
              updateSource(model, selectedId, (source) => ({ ...source, ...addStep(source, step) })),
            ),
        }));
  const probeActions = MOVES.map(({ direction, ...step }) => ({
    name: `move-probe-${direction}`,
    label: translate(`actions.moveProbe.${direction}`),
    perform: () => store.editModel((model) => moveProbe(model, addStep(model.probePosition, step))),
  }));
  return [
    {
      name: 'select-next',
      label: translate('actions.selectNext'),
      perform: () => store.updateModel(selectNextSource),
    },
    ...sourceActions,
    ...(store.parameters.showsProbe ? probeActions : []),
  ];
}

/** Describes a model position for a screen reader. */
export function describePosition({ x, y }: Point, translate: FieldTranslate): string {
  return translate('field.position', { x: Math.round(100 * x), y: Math.round(100 * y) });
}
