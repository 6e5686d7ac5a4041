import type { Grid } from './grid';

/** A closed polygon as x₀, y₀, x₁, y₁, … */
export type Contour = number[];

/** Far enough below every level that a contour along the border passes through the grid's outer nodes. */
const BORDER_VALUE = -1e9;

const { round } = Math;

/** Surrounds the values with a ring of `BORDER_VALUE`, which closes every contour. */
function padValues(values: readonly number[], columnCount: number): number[] {
  const borderRow = new Array<number>(columnCount + 2).fill(BORDER_VALUE);
  const rows: (number | number[])[] = [];
  for (let start = 0; start < values.length; start += columnCount) {
    rows.push(BORDER_VALUE, values.slice(start, start + columnCount), BORDER_VALUE);
  }
  return borderRow.concat(...rows, borderRow);
}

function padCoordinates(coordinates: readonly number[], scale: number): number[] {
  const paddedCoordinates = [coordinates[0], ...coordinates, coordinates[coordinates.length - 1]];
  return paddedCoordinates.map((coordinate) => round(coordinate * scale));
}

/**
 * Marching squares for all levels in one pass. Returns, for each level 0, 1, …, `levelCount` − 1, the outlines
 * of the region where the values reach it, in coordinates multiplied by `scale` and rounded to integers.
 * `levelCount` is at most 31, one bit for each level.
 */
export function traceContours(
  grid: Grid,
  nodeValues: readonly number[],
  levelCount: number,
  scale: number,
): Contour[][] {
  const values = padValues(nodeValues, grid.columnXs.length);
  const xs = padCoordinates(grid.columnXs, scale);
  const ys = padCoordinates(grid.rowYs, scale);
  const stride = xs.length;
  const cellWidth = xs[2] - xs[1];
  const cellHeight = ys[2] - ys[1];
  /** For each node, the levels whose contour has already crossed the edge on its left. */
  const visitedLevels = new Array<number>(values.length).fill(0);

  /** Walks from edge to edge, each of which joins a node inside the region to one outside it. */
  function followContour(start: number, level: number): Contour {
    const contour: Contour = [];
    let inside = start;
    let outside = start - 1;
    let forward = stride;
    let isCollinear = false;
    do {
      const across = outside - inside;
      if (across === -1) {
        visitedLevels[inside] |= 1 << level;
      }
      const isTurningInward = values[inside + forward] < level;
      if (!isCollinear || isTurningInward) {
        const column = inside % stride;
        const row = (inside - column) / stride;
        const insideValue = values[inside];
        const fraction = (insideValue - level) / (insideValue - values[outside]);
        if (across === 1 || across === -1) {
          contour.push(xs[column] + round(fraction * across * cellWidth), ys[row]);
        } else {
          contour.push(xs[column], ys[row] + round(((fraction * across) / stride) * cellHeight));
        }
      }

      const nextOutsideValue = values[outside + forward];
      // A straight run along the border needs only its two ends.
      isCollinear = !isTurningInward && nextOutsideValue === BORDER_VALUE;
      if (isTurningInward) {
        outside = inside + forward;
        forward = -across;
      } else if (nextOutsideValue >= level) {
        inside = outside + forward;
        forward = across;
      } else {
        inside += forward;
        outside += forward;
      }
    } while (inside !== start || outside !== start - 1);
    return contour;
  }

  const contours = Array.from({ length: levelCount }, (): Contour[] => []);
  // Every contour crosses some horizontal edge along which the values rise.
  let leftLevel = -1;
  for (let index = stride, count = values.length; index < count; index++) {
    const value = values[index];
    const topLevel = value < 0 ? -1 : value < levelCount ? value | 0 : levelCount - 1;
    for (let level = leftLevel + 1; level <= topLevel; level++) {
      if ((visitedLevels[index] & (1 << level)) === 0) {
        contours[level].push(followContour(index, level));
      }
    }
    leftLevel = topLevel;
  }
  return contours;
}
