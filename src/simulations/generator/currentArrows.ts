import { createPolylinePath } from '../../drawing/paths';
import type { Point } from '../../types/geometry';
import type { CoilHalf } from './coilGeometry';
import { CANVAS_ORIGIN } from './projection';

const ARROW_LENGTH = 44;
const GAP_FROM_COIL = 9;
/** An arrow from tail to tip and back, for a length of 1. `x` runs along the arrow, from its midpoint. */
const ARROW_OUTLINE: readonly Point[] = [
  { x: -0.5, y: 0.04 },
  { x: 0.18, y: 0.04 },
  { x: 0.13, y: 0.16 },
  { x: 0.5, y: 0 },
  { x: 0.13, y: -0.16 },
  { x: 0.18, y: -0.04 },
  { x: -0.5, y: -0.04 },
];

/** Returns a filled arrow that spans `vector` and is centered on `center`. It vanishes with the vector. */
function createScaledArrowPath(center: Point, vector: Point): string {
  const points = ARROW_OUTLINE.map(({ x, y }) => ({
    x: center.x + x * vector.x - y * vector.y,
    y: center.y + x * vector.y + y * vector.x,
  }));
  return `${createPolylinePath(points)}Z`;
}

/** The side nearer the S pole moves away from the viewer, so v × B points down there, and up on the other side. */
function createSideArrowPath({ sideCenter, bundleWidth }: CoilHalf, length: number): string {
  const side = Math.sign(sideCenter.x - CANVAS_ORIGIN.x);
  const center = { x: sideCenter.x + side * (bundleWidth / 2 + GAP_FROM_COIL), y: sideCenter.y };
  return createScaledArrowPath(center, { x: 0, y: side * length });
}

/**
 * Returns an arrow beside each vertical side of the coil, and one at `loadArrowCenter` beside the upper
 * brush's wire, which leads to the right. Their length is proportional to the current's fraction of its peak.
 */
export function createCurrentArrowPath(
  phase: number,
  halves: readonly CoilHalf[],
  loadArrowCenter?: Point,
): string {
  const signedLength = ARROW_LENGTH * Math.sin(phase);
  const sideArrows = halves.map((half) => createSideArrowPath(half, Math.abs(signedLength)));
  const loadArrow = loadArrowCenter ? createScaledArrowPath(loadArrowCenter, { x: signedLength, y: 0 }) : '';
  return sideArrows.join('') + loadArrow;
}
