import type { Point, Rectangle } from '../../types/geometry';
import type { Axis } from './axes';

/** One pane of a graph: its rectangle in points, and the data ranges that it spans. */
export interface Plot {
  readonly bounds: Rectangle;
  readonly xAxis: Axis;
  readonly yAxis: Axis;
  readonly fontSize: number;
}

type Projection = (value: number) => number;

const { round } = Math;

/** Maps an axis onto the screen interval from `start` to `start + length`, limited to it and rounded to a tenth. */
function createProjection({ minimum, maximum }: Axis, start: number, length: number): Projection {
  // This runs for every point of every trace, where each further call is measurable.
  return (value) => {
    const fraction = value <= minimum ? 0 : value >= maximum ? 1 : (value - minimum) / (maximum - minimum);
    return round(10 * (start + length * fraction)) / 10;
  };
}

function createXProjection({ bounds, xAxis }: Plot): Projection {
  return createProjection(xAxis, bounds.x, bounds.width);
}

function createYProjection({ bounds, yAxis }: Plot): Projection {
  return createProjection(yAxis, bounds.y + bounds.height, -bounds.height);
}

/** Returns the screen coordinate of a data value, limited to the pane. */
export function projectX(plot: Plot, value: number): number {
  return createXProjection(plot)(value);
}

/** Returns the screen coordinate of a data value, limited to the pane. */
export function projectY(plot: Plot, value: number): number {
  return createYProjection(plot)(value);
}

/** Returns `intervalCount + 1` evenly spaced data points of a function. */
export function sampleFunction(
  computeY: (x: number) => number,
  startX: number,
  endX: number,
  intervalCount: number,
): Point[] {
  const points: Point[] = [];
  for (let index = 0; index <= intervalCount; index++) {
    const x = startX + ((endX - startX) * index) / intervalCount;
    points.push({ x, y: computeY(x) });
  }
  return points;
}

export function createTracePath(plot: Plot, points: readonly Point[]): string {
  const [getScreenX, getScreenY] = [createXProjection(plot), createYProjection(plot)];
  const vertices = points.map(({ x, y }) => `${getScreenX(x)} ${getScreenY(y)}`);
  return vertices.length === 0 ? '' : `M${vertices.join('L')}`;
}
