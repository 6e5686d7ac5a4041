import { CountTransition } from './CountTransition';

/** Returns the count `seconds` after its target changed from 9 to 10. */
function runTransition(seconds, framesPerSecond) {
  const transition = new CountTransition(9, 0);
  let count;
  for (let frame = 0; frame <= Math.round(seconds * framesPerSecond); frame++) {
    count = transition.advanceTo(10, frame / framesPerSecond, false);
  }
  return count;
}

test('an added ion is still small after one frame', () => {
  expect(runTransition(1 / 60, 60)).toBeGreaterThan(9);
  expect(runTransition(1 / 60, 60)).toBeLessThan(9.2);
});

test('the count reaches its target within a second', () => {
  expect(runTransition(1, 60)).toBe(10);
});

test('the count is the same at 20 and 120 fps', () => {
  expect(runTransition(0.2, 20)).toBeCloseTo(runTransition(0.2, 120), 9);
});

test('the count takes its target at once while paused', () => {
  expect(new CountTransition(9, 0).advanceTo(20, 0, true)).toBe(20);
});
