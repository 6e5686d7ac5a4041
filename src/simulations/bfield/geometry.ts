import { CANVAS_SIDE } from '../../physics/field/fieldLaw';
import { offsetAlongAngle } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import type { Magnet } from './model';

/** In canvas units. The body covers the seeds and the ends of the field lines. */
export const MAGNET_SIZE = { length: 78, thickness: 28 };
/** From a magnet's center to its rotation handle, in canvas units. */
export const HANDLE_DISTANCE = 64;

const HANDLE_EDGE_MARGIN = 0.035;
/** The handle's preferred directions from the magnet's axis: beyond N, beyond S, and then to either side. */
const HANDLE_ANGLES = [0, Math.PI, Math.PI / 2, -Math.PI / 2];

/** Returns the model position of the rotation handle, which stays on the canvas. */
export function locateHandle({ x, y, angle }: Magnet): Point {
  const distance = HANDLE_DISTANCE / CANVAS_SIDE;
  const candidates = HANDLE_ANGLES.map((offset) => offsetAlongAngle({ x, y }, angle + offset, distance));
  const isOnCanvas = (point: Point): boolean =>
    Math.min(point.x, point.y, 1 - point.x, 1 - point.y) >= HANDLE_EDGE_MARGIN;
  return candidates.find(isOnCanvas) ?? candidates[0];
}

/** True if `position` is on the magnet's body, widened to the size of a fingertip. */
export function isTouchingMagnet({ x, y, angle }: Magnet, position: Point, touchRadius: number): boolean {
  const [offsetX, offsetY] = [position.x - x, position.y - y];
  const along = offsetX * Math.cos(angle) + offsetY * Math.sin(angle);
  const across = offsetY * Math.cos(angle) - offsetX * Math.sin(angle);
  const endMargin = touchRadius - MAGNET_SIZE.thickness / 2 / CANVAS_SIDE;
  return (
    Math.abs(across) <= touchRadius && Math.abs(along) <= MAGNET_SIZE.length / 2 / CANVAS_SIDE + endMargin
  );
}
