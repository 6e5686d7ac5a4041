/** The field lines of a bar magnet that is centered on the origin with its north pole on the right. */
import { createArrowheadPath, createPolylinePath } from '../../drawing/paths';
import { createIndices } from '../../physics/scalars';
import type { Point } from '../../types/geometry';

/** Lines end at this distance from the magnet's center, in canvas units. */
export const FIELD_RADIUS = 270;

const POLE_OFFSET = 42;
/** The angle from the axis at which each line leaves the north pole, in degrees. */
const LAUNCH_ANGLES = [13, 28, 45, 64, 86, 112];
const SAMPLE_COUNT = 48;
const ARROW_RADIUS = 118;
const ARROW_LENGTH = 8;

/**
 * Returns a line from the north pole up to the magnet's middle plane. Along a line of two opposite poles,
 * the cosines of the angles at which they see a point differ by a constant.
 */
function computeHalfLine(launchDegrees: number): Point[] {
  const cosineDifference = 1 - Math.cos((launchDegrees * Math.PI) / 180);
  const middleAngle = Math.acos(cosineDifference / 2);
  return createIndices(SAMPLE_COUNT).map((index) => {
    const southAngle = middleAngle * ((index + 1) / SAMPLE_COUNT) ** 2;
    const northAngle = Math.acos(Math.cos(southAngle) - cosineDifference);
    const y = (2 * POLE_OFFSET) / (1 / Math.tan(southAngle) - 1 / Math.tan(northAngle));
    return { x: POLE_OFFSET + y / Math.tan(northAngle), y };
  });
}

function createArrowhead(from: Point, tip: Point): string {
  return createArrowheadPath(tip, Math.atan2(tip.y - from.y, tip.x - from.x), ARROW_LENGTH);
}

/** A short line has one arrowhead in its middle. A long one has one where it leaves and one where it returns. */
function createArrowheads(halfLine: readonly Point[]): string {
  const middle = halfLine[halfLine.length - 1];
  if (Math.abs(middle.y) < ARROW_RADIUS) {
    return createArrowhead(middle, { x: -ARROW_LENGTH / 2, y: middle.y });
  }
  const outerIndex = halfLine.findIndex(({ x, y }) => Math.hypot(x, y) > ARROW_RADIUS);
  const [inner, outer] = [halfLine[outerIndex - 1], halfLine[outerIndex]];
  return createArrowhead(inner, outer) + createArrowhead(mirrorPoint(outer), mirrorPoint(inner));
}

function mirrorPoint({ x, y }: Point): Point {
  return { x: -x, y };
}

export function createFieldLinePaths(): { readonly lines: string; readonly arrowheads: string } {
  const halfLines = LAUNCH_ANGLES.map(computeHalfLine).flatMap((points) => [
    points,
    points.map(({ x, y }) => ({ x, y: -y })),
  ]);
  const lines = halfLines
    .map((points) => points.filter(({ x, y }) => Math.hypot(x, y) < FIELD_RADIUS))
    .map((points) => createPolylinePath(points) + createPolylinePath(points.map(mirrorPoint)));
  const axialArrowheads = [ARROW_RADIUS + ARROW_LENGTH, -ARROW_RADIUS].map((x) =>
    createArrowheadPath({ x, y: 0 }, 0, ARROW_LENGTH),
  );
  return {
    lines: `M${-FIELD_RADIUS} 0H${FIELD_RADIUS}${lines.join('')}`,
    arrowheads: [...axialArrowheads, ...halfLines.map(createArrowheads)].join(''),
  };
}
