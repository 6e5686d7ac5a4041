import {
  addSource,
  getMoveActions,
  getSelectedId,
  getSelectionActions,
} from '../../drawing/field/fieldActions';
import type { CanvasHandle, TouchRules } from '../../drawing/field/FieldTouchController';
import { findSelectedSource, removeSource, updateSource } from '../../physics/field/arrangement';
import { measureAngle, measureDistance } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import type { CanvasAction } from '../../types/simulation';
import { isTouchingMagnet, locateHandle } from './geometry';
import { type Magnet, MAXIMUM_MAGNET_COUNT, orientMagnet, reverseMagnet } from './model';
import type { MagneticProps } from './types';

const DEGREE = Math.PI / 180;
/** A tap on the handle, or a screen-reader action, turns a magnet by this angle. */
const ROTATION_STEP = 45 * DEGREE;
/** A dragged angle snaps to a multiple of the step within this tolerance, so that magnets can be aligned exactly. */
const SNAP_TOLERANCE = 4 * DEGREE;

function addMagnet(props: MagneticProps, position?: Point): void {
  addSource<Magnet>(props, {
    maximumCount: MAXIMUM_MAGNET_COUNT,
    createSource: (placement) => ({ ...placement, angle: 0, strength: 1 }),
    position,
  });
}

function rotateMagnet({ store }: MagneticProps, id: string, angle: number): void {
  store.editModel((model) => updateSource(model, id, (magnet) => orientMagnet(magnet, magnet.angle + angle)));
}

function snapAngle(angle: number): number {
  const nearestStep = ROTATION_STEP * Math.round(angle / ROTATION_STEP);
  return Math.abs(angle - nearestStep) <= SNAP_TOLERANCE ? nearestStep : angle;
}

function findRotationHandle(
  props: MagneticProps,
  start: Point,
  touchRadius: number,
): CanvasHandle<Magnet> | undefined {
  const magnet = findSelectedSource(props.store.model);
  if (!magnet || measureDistance(locateHandle(magnet), start) > touchRadius) {
    return undefined;
  }
  return {
    onTap: () => rotateMagnet(props, magnet.id, ROTATION_STEP),
    updateDrag: (model, position) => {
      const angle = snapAngle(magnet.angle + measureAngle(magnet, position) - measureAngle(magnet, start));
      return updateSource(model, magnet.id, (source) => orientMagnet(source, angle));
    },
  };
}

export function createTouchRules(props: MagneticProps): TouchRules<Magnet> {
  return {
    isTouching: isTouchingMagnet,
    addSource: (position) => addMagnet(props, position),
    findLongPress: (_position, magnet) =>
      magnet && {
        ringColor: 'error',
        perform: () => props.store.editModel((model) => removeSource(model, magnet.id)),
      },
    findHandle: (position, touchRadius) => findRotationHandle(props, position, touchRadius),
  };
}

export function getCanvasActions(props: MagneticProps): CanvasAction[] {
  const { store, translate } = props;
  const selectedId = getSelectedId(store);
  const rotationActions =
    selectedId === undefined
      ? []
      : [
          {
            name: 'rotate-counterclockwise',
            label: translate('actions.rotateCounterclockwise'),
            perform: () => rotateMagnet(props, selectedId, ROTATION_STEP),
          },
          {
            name: 'rotate-clockwise',
            label: translate('actions.rotateClockwise'),
            perform: () => rotateMagnet(props, selectedId, -ROTATION_STEP),
          },
        ];
  return [
    { name: 'add-magnet', label: translate('actions.addMagnet'), perform: () => addMagnet(props) },
    ...getSelectionActions(props, reverseMagnet),
    ...rotationActions,
    ...getMoveActions(props),
  ];
}
