import { measureAngle, measureDistance, offsetAlongAngle } from '../physics/vectors';
import type { Point } from '../types/geometry';

const { round } = Math;

/** Rounds to a tenth of a unit for path text. A non-finite coordinate would throw in the native path parser. */
export function roundCoordinate(coordinate: number): number {
  return round(coordinate * 10) / 10;
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return points.length === 0 ? '' : `M${points.map(formatPoint).join('L')}`;
}

/** Returns the shape of a polyline, to follow a move to any point. Rounding errors do not add up along it. */
export function createRelativePolylinePath(points: readonly Point[]): string {
  const vertices = points.map(({ x, y }) => ({ x: roundCoordinate(x), y: roundCoordinate(y) }));
  const steps = vertices
    .slice(1)
    .map(({ x, y }, index) => ({ x: x - vertices[index].x, y: y - vertices[index].y }));
  return `l${steps.map(formatPoint).join(' ')}`;
}

/** Returns a subpath that a round-capped stroke draws as a disc, so that many dots share one node. */
export function createDotPath(center: Point): string {
  return `M${formatPoint(center)}h.1`;
}

/** Returns a subpath for a circle that starts at its top, so that circles of any size share one node. */
export function createCirclePath({ x, y }: Point, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 0 0 0 `;
  return `M${formatPoint({ x, y: y - radius })}${halfCircle}${2 * radius}${halfCircle}${-2 * radius}`;
}

/** Returns a subpath for a stroked plus or minus sign. */
export function createSignPath({ x, y }: Point, sign: 1 | -1, armLength: number): string {
  const length = roundCoordinate(2 * armLength);
  const horizontalArm = `M${formatPoint({ x: x - armLength, y })}h${length}`;
  return sign === 1 ? `${horizontalArm}M${formatPoint({ x, y: y - armLength })}v${length}` : horizontalArm;
}

/** Returns a subpath for a filled arrowhead. `angle` is its direction on screen, clockwise from +x. */
export function createArrowheadPath(tip: Point, angle: number, length: number): string {
  const [directionX, directionY] = [length * Math.cos(angle), length * Math.sin(angle)];
  const getVertex = (back: number, side: number): Point => ({
    x: tip.x - back * directionX - side * directionY,
    y: tip.y - back * directionY + side * directionX,
  });
  return `${createPolylinePath([tip, getVertex(1, 0.45), getVertex(0.78, 0), getVertex(1, -0.45)])}Z`;
}

/** As `createArrowheadPath`, with the midpoint of its length at `center`. */
export function createCenteredArrowheadPath(center: Point, angle: number, length: number): string {
  return createArrowheadPath(offsetAlongAngle(center, angle, length / 2), angle, length);
}

/** Returns a subpath for an arrow that is both stroked and filled, or nothing if it is too short to see. */
export function createArrowPath(start: Point, end: Point, headLength: number): string {
  const length = measureDistance(start, end);
  if (length < 1) {
    return '';
  }
  const angle = measureAngle(start, end);
  return createPolylinePath([start, end]) + createArrowheadPath(end, angle, Math.min(headLength, length));
}
