import type { Contour } from '../../physics/field/contours';
import { findNearestPoint } from '../../physics/field/findNearestPoint';
import { type FieldLine, getLineLength, getLinePoint } from '../../physics/field/traceFieldLine';
import { measureDistance } from '../../physics/vectors';
import type { Point } from '../../types/geometry';

/** Field paths are in quarter-pixel integers: whole pixels cause visible jitter, and formatting decimals is slow. */
export const PATH_SCALE = 4;

const ARROWHEAD_HALF_LENGTH = 4.3;
const ARROWHEAD_HALF_WIDTH = 3.1;
const ARROWHEAD_CLEARANCE = 19;
const MINIMUM_LENGTH_FOR_ARROWHEAD = 40;
/** A line that does not join two sources has its arrowhead no farther than this from its seed. */
const OPEN_LINE_ARROWHEAD_DISTANCE = 84;

const { round } = Math;

export function createContourPath(contours: readonly Contour[]): string {
  return contours.map((contour) => `M${contour.join(' ')}Z`).join('');
}

export function createLinePath({ vertices }: FieldLine): string {
  const coordinates: number[] = [];
  for (let index = 1; index < vertices.length; index++) {
    const { controlX, controlY, x, y } = vertices[index];
    coordinates.push(
      round(controlX * PATH_SCALE),
      round(controlY * PATH_SCALE),
      round(x * PATH_SCALE),
      round(y * PATH_SCALE),
    );
  }
  return `M${round(vertices[0].x * PATH_SCALE)} ${round(vertices[0].y * PATH_SCALE)}Q${coordinates.join(' ')}`;
}

/** Returns a triangle, tip first, that points along the field at `distance` from the line's seed. */
function createTrianglePath(line: FieldLine, distance: number): string {
  const tip = getLinePoint(line, distance + line.direction * ARROWHEAD_HALF_LENGTH);
  const base = getLinePoint(line, distance - line.direction * ARROWHEAD_HALF_LENGTH);
  const aspectRatio = ARROWHEAD_HALF_WIDTH / (2 * ARROWHEAD_HALF_LENGTH);
  const sideX = (base.y - tip.y) * aspectRatio;
  const sideY = (tip.x - base.x) * aspectRatio;
  const coordinates = [
    round(tip.x * PATH_SCALE),
    round(tip.y * PATH_SCALE),
    round((base.x + sideX) * PATH_SCALE),
    round((base.y + sideY) * PATH_SCALE),
    round((base.x - sideX) * PATH_SCALE),
    round((base.y - sideY) * PATH_SCALE),
  ];
  return `M${coordinates.join(' ')}Z`;
}

/** Returns an arrowhead for each line, except on short lines and where it would crowd an earlier one. */
export function createArrowheadsPath(lines: readonly FieldLine[]): string {
  const centers: Point[] = [];
  let path = '';
  for (const line of lines) {
    const length = getLineLength(line);
    const distance =
      line.ending === 'source' ? length / 2 : Math.min(length / 2, OPEN_LINE_ARROWHEAD_DISTANCE);
    const center = getLinePoint(line, distance);
    const isNearOtherArrowhead =
      centers.length > 0 && measureDistance(findNearestPoint(centers, center), center) < ARROWHEAD_CLEARANCE;
    if (length >= MINIMUM_LENGTH_FOR_ARROWHEAD && !isNearOtherArrowhead) {
      centers.push(center);
      path += createTrianglePath(line, distance);
    }
  }
  return path;
}
