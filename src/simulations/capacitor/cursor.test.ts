import { decrementCursor, incrementCursor, snapCursor } from './cursor';

const TIME_SCALE = { timeConstant: 1.1, axisSeconds: 5 };

test('snaps to a nearby multiple of τ', () => {
  expect(snapCursor(2.3, TIME_SCALE)).toBeCloseTo(2.2, 12);
});

test('does not snap between multiples of τ', () => {
  expect(snapCursor(2.7, TIME_SCALE)).toBe(2.7);
});

test('does not snap to a multiple of τ beyond the axis', () => {
  expect(snapCursor(5, { timeConstant: 1.01, axisSeconds: 5 })).toBe(5);
});

test.each([
  [undefined, 0],
  [3.3, 4.4],
  [4.4, 4.4],
])('an increment moves the cursor from %s to %s', (seconds, expectedSeconds) => {
  expect(incrementCursor(seconds, TIME_SCALE)).toBeCloseTo(expectedSeconds, 12);
});

test('a decrement moves the cursor to the previous multiple of τ', () => {
  expect(decrementCursor(3.3, TIME_SCALE)).toBeCloseTo(2.2, 12);
});

test('a decrement at 0 turns the cursor off', () => {
  expect(decrementCursor(0, TIME_SCALE)).toBeUndefined();
});
