/** The orthographic view of the model's right-handed frame, from above and from the +x and +z side. */
import type { Point } from '../../types/geometry';

export const CANVAS_SIZE = { width: 400, height: 320 };
/** The drawn part of the x axis, in length units. */
export const AXIS_LENGTH = 2.25;

const ORIGIN = { x: 59, y: 142 };
const YAW = (30 * Math.PI) / 180;
const PITCH = (22 * Math.PI) / 180;
/** Canvas units for one length unit, and for a field of 1, before foreshortening. */
const [LENGTH_SCALE, FIELD_SCALE] = [143, 100];

/** The canvas displacements for one unit along the model's x, y and z. */
export const PROPAGATION_DIRECTION: Point = {
  x: LENGTH_SCALE * Math.cos(YAW),
  y: LENGTH_SCALE * Math.sin(YAW) * Math.sin(PITCH),
};
export const ELECTRIC_DIRECTION: Point = { x: 0, y: -FIELD_SCALE * Math.cos(PITCH) };
export const MAGNETIC_DIRECTION: Point = {
  x: -FIELD_SCALE * Math.sin(YAW),
  y: FIELD_SCALE * Math.cos(YAW) * Math.sin(PITCH),
};

/** Returns the canvas point of the model's (x, y, z). */
export function projectPoint(x: number, y: number = 0, z: number = 0): Point {
  return {
    x: ORIGIN.x + x * PROPAGATION_DIRECTION.x + z * MAGNETIC_DIRECTION.x,
    y: ORIGIN.y + x * PROPAGATION_DIRECTION.y + y * ELECTRIC_DIRECTION.y + z * MAGNETIC_DIRECTION.y,
  };
}
