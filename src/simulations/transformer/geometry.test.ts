import fc from 'fast-check';
import { getCoilPoint } from '../../drawing/symbols/Coil';
import { computeLoopCount, createWindingGeometry } from './geometry';

test.each([
  [10, 1],
  [50, 5],
  [100, 10],
  [200, 20],
])('%d turns are drawn as %d loops', (turnCount, expectedLoopCount) => {
  expect(computeLoopCount(turnCount)).toBe(expectedLoopCount);
});

test('each slider stop above 200 turns adds a loop', () => {
  const loopCounts = [200, 250, 300, 400, 500, 600, 800, 1000].map(computeLoopCount);

  expect(loopCounts).toEqual([...new Set(loopCounts)].sort((first, second) => first - second));
});

describe.each(['primary', 'secondary'])('the %s winding, for any turn count', (windingName) => {
  const geometries = fc
    .integer({ min: 10, max: 1000 })
    .map((turnCount) => createWindingGeometry(windingName, turnCount));

  test('has leads that join the two ends of the coil', () => {
    fc.assert(
      fc.property(geometries, ({ coil, route }) => {
        expect([route.points[0], route.points.at(-1)]).toEqual([
          getCoilPoint(coil, 0),
          getCoilPoint(coil, coil.loopCount),
        ]);
      }),
    );
  });

  test('has loops that do not overlap', () => {
    fc.assert(
      fc.property(geometries, ({ coil, wireWidth }) => {
        expect(coil.length / coil.loopCount).toBeGreaterThan(wireWidth);
      }),
    );
  });
});
