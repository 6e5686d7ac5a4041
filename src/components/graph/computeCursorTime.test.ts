import fc from 'fast-check';
import { computeCursorTime } from './computeCursorTime';

test('the cursor continues into the second cycle of a graph that holds two', () => {
  expect(computeCursorTime(2.5 * Math.PI, 100, 0.02)).toBeCloseTo(0.0125, 10);
});

test('the cursor starts again after the last whole cycle of the graph', () => {
  expect(computeCursorTime(2.5 * Math.PI, 80, 0.02)).toBeCloseTo(0.25 / 80, 10);
});

describe('at any phase and frequency, the cursor', () => {
  const cursorStates = fc
    .tuple(
      fc.double({ min: 0, max: 3e4, noNaN: true }),
      fc.double({ min: 0.1, max: 100, noNaN: true }),
      fc.double({ min: 1, max: 20, noNaN: true }),
    )
    .map(([phase, frequency, cycleCount]) => {
      const duration = cycleCount / frequency;
      return { phase, frequency, duration, time: computeCursorTime(phase, frequency, duration) };
    });

  test('stays on the time axis', () => {
    fc.assert(fc.property(cursorStates, ({ time, duration }) => time >= 0 && time <= duration));
  });

  test('is at a time that has that phase', () => {
    fc.assert(
      fc.property(cursorStates, ({ phase, frequency, time }) => {
        expect(Math.cos(2 * Math.PI * frequency * time - phase)).toBeCloseTo(1, 8);
      }),
    );
  });
});
