import type { Rectangle } from '../../types/geometry';
import { createIndices } from '../scalars';

/** The outer nodes lie this far outside the bounds, so that contours close out of sight. */
const OVERSCAN = 2;

/** The coordinates of a grid's columns and rows. Values at its nodes are stored row by row. */
export interface Grid {
  readonly columnXs: readonly number[];
  readonly rowYs: readonly number[];
}

function divideSide(start: number, length: number, cellSize: number): number[] {
  const cellCount = Math.ceil(length / cellSize);
  const spacing = (length + 2 * OVERSCAN) / cellCount;
  return createIndices(cellCount + 1).map((index) => start - OVERSCAN + index * spacing);
}

export function createGrid({ x, y, width, height }: Rectangle, cellSize: number): Grid {
  return { columnXs: divideSide(x, width, cellSize), rowYs: divideSide(y, height, cellSize) };
}

/** Returns `computeValue` at each node, row by row. `index` is the position in the result. */
export function mapGrid<Value>(
  { columnXs, rowYs }: Grid,
  computeValue: (x: number, y: number, index: number) => Value,
): Value[] {
  const columnCount = columnXs.length;
  const values = new Array<Value>(columnCount * rowYs.length);
  for (let row = 0, index = 0; row < rowYs.length; row++) {
    const y = rowYs[row];
    for (let column = 0; column < columnCount; column++, index++) {
      values[index] = computeValue(columnXs[column], y, index);
    }
  }
  return values;
}
