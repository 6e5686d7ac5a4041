import { createIndices } from '../physics/scalars';
import { measureDistance } from '../physics/vectors';
import type { Point } from '../types/geometry';
import { createPolylinePath } from './paths';

const CORNER_SEGMENT_COUNT = 8;

/** A wire as a polyline, measured from its first point. */
export interface WireRoute {
  readonly points: readonly Point[];
  /** Distance along the wire to each point. */
  readonly distances: readonly number[];
  readonly length: number;
  readonly path: string;
}

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Replaces a corner with samples of a quadratic curve that has the corner as its control point. */
function roundCorner(previous: Point, corner: Point, next: Point, radius: number): Point[] {
  const [entry, exit] = [previous, next].map((neighbor) =>
    interpolatePoints(corner, neighbor, Math.min(0.5, radius / measureDistance(corner, neighbor))),
  );
  return createIndices(CORNER_SEGMENT_COUNT + 1).map((index) => {
    const fraction = index / CORNER_SEGMENT_COUNT;
    return interpolatePoints(
      interpolatePoints(entry, corner, fraction),
      interpolatePoints(corner, exit, fraction),
      fraction,
    );
  });
}

/** Joins `vertices`, of which no two neighbors coincide, with rounded corners. */
export function createWireRoute(vertices: readonly Point[], cornerRadius: number = 16): WireRoute {
  const points = vertices.flatMap((vertex, index) =>
    index === 0 || index === vertices.length - 1
      ? [vertex]
      : roundCorner(vertices[index - 1], vertex, vertices[index + 1], cornerRadius),
  );
  let length = 0;
  const distances = points.map(
    (point, index) => (length += index === 0 ? 0 : measureDistance(points[index - 1], point)),
  );
  return { points, distances, length, path: createPolylinePath(points) };
}

/** Returns the point at `distance` along the route, limited to its ends. */
export function getRoutePoint({ points, distances, length }: WireRoute, distance: number): Point {
  if (distance <= 0 || distance >= length) {
    return points[distance <= 0 ? 0 : points.length - 1];
  }
  let endIndex = 1;
  while (distances[endIndex] < distance) {
    endIndex++;
  }
  const fraction = (distance - distances[endIndex - 1]) / (distances[endIndex] - distances[endIndex - 1]);
  return interpolatePoints(points[endIndex - 1], points[endIndex], fraction);
}
