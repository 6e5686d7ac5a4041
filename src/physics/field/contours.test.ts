import { traceContours } from './contours';
import { createGrid, mapGrid } from './grid';

const GRID = createGrid({ x: 0, y: 0, width: 100, height: 60 }, 4);
const SCALE = 10;

function traceLevels(computeValue, levelCount) {
  return traceContours(GRID, mapGrid(GRID, computeValue), levelCount, SCALE);
}

/** The shoelace formula. */
function computeArea(contour) {
  let doubleArea = 0;
  for (let index = 0; index < contour.length; index += 2) {
    const next = (index + 2) % contour.length;
    doubleArea += contour[index] * contour[next + 1] - contour[next] * contour[index + 1];
  }
  return Math.abs(doubleArea) / 2 / SCALE ** 2;
}

test('the contours of a cone are circles', () => {
  const levels = traceLevels((x, y) => 2.5 - Math.hypot(x - 50, y - 30) / 10, 2);

  const radii = levels.map(([contour]) => Math.round(Math.sqrt(computeArea(contour) / Math.PI)));
  expect(radii).toEqual([25, 15]);
});

test('two peaks have separate contours', () => {
  const [contours] = traceLevels(
    (x, y) => 10 - Math.min(Math.hypot(x - 25, y - 30), Math.hypot(x - 75, y - 30)),
    1,
  );

  expect(contours).toHaveLength(2);
});

test('a local minimum has a contour of its own inside the one along the border', () => {
  const [contours] = traceLevels((x, y) => Math.hypot(x - 50, y - 30) - 20, 1);

  expect(contours.map((contour) => Math.round(computeArea(contour) / 100))).toEqual([67, 12]);
});

test('a region that reaches the border closes 2 px outside the bounds', () => {
  const [[contour]] = traceLevels((x) => x - 61, 1);

  expect(computeArea(contour)).toBeCloseTo((102 - 61) * 64, -1);
});

test('values below the lowest level have no contours', () => {
  expect(traceLevels(() => -0.5, 3)).toEqual([[], [], []]);
});
