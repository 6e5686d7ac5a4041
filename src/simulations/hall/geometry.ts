/** The layout of the canvas, in canvas units with y down. */
import { interpolateLinearly } from '../../physics/scalars';
import type { Point, Rectangle, Size } from '../../types/geometry';

export const CANVAS_SIZE: Size = { width: 400, height: 288 };

/** The edges of the slab's front face. */
export const [LEFT, RIGHT, TOP, BOTTOM] = [50, 338, 74, 218];
export const FACE: Rectangle = { x: LEFT, y: TOP, width: RIGHT - LEFT, height: BOTTOM - TOP };
export const CENTER: Point = { x: (LEFT + RIGHT) / 2, y: (TOP + BOTTOM) / 2 };

/** The carriers' track extends past both ends of the face by this much, so that they and their trails wrap unseen. */
const TRACK_MARGIN = 26;
const TRACK_LENGTH = FACE.width + 2 * TRACK_MARGIN;
/** The carriers stay clear of the rows of edge charges. */
const TRACK_HALF_HEIGHT = FACE.height / 2 - 25;
/** The length of a carrier's trail, in track lengths. */
export const TRAIL_LENGTH = 28 / TRACK_LENGTH;

/** The screen direction that leads away from the viewer, as a unit vector. */
export const DEPTH_DIRECTION: Point = { x: 0.8, y: -0.6 };
const [MINIMUM_DEPTH, MAXIMUM_DEPTH] = [10, 32];

/** Returns the drawn length of the edges that run along B. */
export function computeDepth(thicknessLevel: number): number {
  return interpolateLinearly(MINIMUM_DEPTH, MAXIMUM_DEPTH, thicknessLevel);
}

/** Converts a point of the carriers' track, which has y up, to the canvas. */
export function projectTrackPoint({ x, y }: Point): Point {
  return { x: LEFT - TRACK_MARGIN + x * TRACK_LENGTH, y: CENTER.y - y * TRACK_HALF_HEIGHT };
}
