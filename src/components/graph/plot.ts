import { clamp, createIndices, interpolateLinearly } from '../../physics/scalars';
import type { Point, Rectangle } from '../../types/geometry';
import type { Axis } from './axes';

/** One pane of a graph: its rectangle in points, and the data ranges that it spans. */
export interface Plot {
  readonly bounds: Rectangle;
  readonly xAxis: Axis;
  readonly yAxis: Axis;
  readonly fontSize: number;
}

function getAxisFraction({ minimum, maximum }: Axis, value: number): number {
  // This runs for every point of every trace, where a call of the imported `clamp` is measurable.
  const fraction = (value - minimum) / (maximum - minimum);
  return fraction < 0 ? 0 : fraction > 1 ? 1 : fraction;
}

function roundToTenth(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Returns the screen coordinate of a data value, limited to the pane. */
export function projectX({ bounds, xAxis }: Plot, value: number): number {
  return roundToTenth(bounds.x + bounds.width * getAxisFraction(xAxis, value));
}

/** Returns the screen coordinate of a data value, limited to the pane. */
export function projectY({ bounds, yAxis }: Plot, value: number): number {
  return roundToTenth(bounds.y + bounds.height * (1 - getAxisFraction(yAxis, value)));
}

export function unprojectX({ bounds, xAxis }: Plot, screenX: number): number {
  return interpolateLinearly(xAxis.minimum, xAxis.maximum, clamp((screenX - bounds.x) / bounds.width, 0, 1));
}

/** Returns `intervalCount + 1` evenly spaced data points of a function. */
export function sampleFunction(
  computeY: (x: number) => number,
  startX: number,
  endX: number,
  intervalCount: number,
): Point[] {
  return createIndices(intervalCount + 1).map((index) => {
    const x = interpolateLinearly(startX, endX, index / intervalCount);
    return { x, y: computeY(x) };
  });
}

export function createTracePath(plot: Plot, points: readonly Point[]): string {
  let path = '';
  for (const { x, y } of points) {
    path += `${path === '' ? 'M' : 'L'}${projectX(plot, x)} ${projectY(plot, y)}`;
  }
  return path;
}
