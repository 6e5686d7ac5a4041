import fc from 'fast-check';
import { getHistoryPoints, recordCurrent } from './currentHistory';

function recordFrames(currents) {
  return currents.reduce((history, current) => recordCurrent(history, current, 1 / 60), []);
}

function createZeros(seconds) {
  return new Array(Math.round(60 * seconds)).fill(0);
}

test('an empty history is a flat line over 5 s', () => {
  expect(getHistoryPoints([])).toEqual([
    { x: -5, y: 0 },
    { x: 0, y: 0 },
  ]);
});

test('a pulse of one frame is still on the graph 4.9 s later', () => {
  const points = getHistoryPoints(recordFrames([0.3, ...createZeros(4.9)]));

  expect(points.find(({ y }) => y === 0.3).x).toBeCloseTo(-4.9, 6);
});

test('the history is empty once the last pulse is older than 5 s', () => {
  expect(recordFrames([0.3, ...createZeros(5.1)])).toEqual([]);
});

test('every local maximum and minimum of the last 5 s is kept', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 3, maxLength: 290 }),
      (currents) => {
        const extremes = currents.filter(
          (current, index) => (current - currents[index - 1]) * (currents[index + 1] - current) < 0,
        );

        expect(getHistoryPoints(recordFrames(currents)).map(({ y }) => y)).toEqual(
          expect.arrayContaining(extremes),
        );
      },
    ),
  );
});

test('a minute of noise keeps no more than one point for each frame of 5 s', () => {
  const currents = createZeros(60).map((_, index) => (-1) ** index);

  expect(getHistoryPoints(recordFrames(currents)).length).toBeLessThanOrEqual(302);
});
