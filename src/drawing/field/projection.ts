import { CANVAS_SIDE } from '../../physics/field/fieldLaw';
import type { Point, Size } from '../../types/geometry';

export const FIELD_CANVAS_SIZE: Size = { width: CANVAS_SIDE, height: CANVAS_SIDE };

/** Converts a model position (fractions of the side, y up) to canvas units (y down). */
export function projectPosition({ x, y }: Point): Point {
  return { x: x * CANVAS_SIDE, y: (1 - y) * CANVAS_SIDE };
}

export function unprojectPoint({ x, y }: Point): Point {
  return { x: x / CANVAS_SIDE, y: 1 - y / CANVAS_SIDE };
}

/** Returns the canvas vector of `length` that points along `angle`, counterclockwise from +x in the model. */
export function projectVector(angle: number, length: number): Point {
  return { x: length * Math.cos(angle), y: -length * Math.sin(angle) };
}

/** Converts a model angle (radians, counterclockwise) to a view's rotation: clockwise, in whole degrees. */
export function projectAngle(angle: number): number {
  return Math.round((-angle * 180) / Math.PI);
}
