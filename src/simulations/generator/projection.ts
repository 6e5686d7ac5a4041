/**
 * The apparatus is modeled in space, in canvas units: x runs from the N pole to the S pole, y up the axle and
 * z toward the viewer. The camera is above the coil and its image plane is upright, so verticals stay vertical.
 */
import { createIndices, interpolateLinearly } from '../../physics/scalars';
import type { Point } from '../../types/geometry';

interface SpacePoint extends Point {
  readonly z: number;
}

export const CAMERA: SpacePoint = { x: 0, y: 190, z: 520 };
/** Where the center of the coil is drawn. */
export const CANVAS_ORIGIN: Point = { x: 200, y: 108 };

const ARC_SEGMENT_COUNT = 20;

export function computeMagnification(z: number): number {
  return CAMERA.z / (CAMERA.z - z);
}

/** Returns the canvas point, y down, at which a point in space is seen. */
export function projectPoint({ x, y, z }: SpacePoint): Point {
  const magnification = computeMagnification(z);
  return {
    x: CANVAS_ORIGIN.x + x * magnification,
    y: CANVAS_ORIGIN.y - CAMERA.y + (CAMERA.y - y) * magnification,
  };
}

/** Projects the point at `radius` from the axle. `azimuth` is 0 toward the viewer and π/2 toward the S pole. */
export function projectAroundAxle(azimuth: number, radius: number, y: number): Point {
  return projectPoint({ x: radius * Math.sin(azimuth), y, z: radius * Math.cos(azimuth) });
}

/** Returns the canvas points of a horizontal arc around the axle. */
export function projectArc(startAzimuth: number, endAzimuth: number, radius: number, y: number): Point[] {
  return createIndices(ARC_SEGMENT_COUNT + 1).map((index) =>
    projectAroundAxle(interpolateLinearly(startAzimuth, endAzimuth, index / ARC_SEGMENT_COUNT), radius, y),
  );
}
