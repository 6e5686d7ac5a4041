import type { Point } from '../types/geometry';

export function scaleVector({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

/** Returns `point` + `factor` × `direction`. */
export function offsetPoint(point: Point, direction: Point, factor: number): Point {
  return { x: point.x + direction.x * factor, y: point.y + direction.y * factor };
}

/** Returns the point at `distance` from `point`, in the direction `angle` from +x toward +y. */
export function offsetAlongAngle({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the direction from `start` to `end`, in radians from +x toward +y. */
export function measureAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}
