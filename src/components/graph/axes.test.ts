import { createAxis, holdAxisLimit, roundUpAxisLimit } from './axes';

test.each([
  [0.24, 0.5],
  [3, 5],
  [1e-3, 1e-3],
  [0.1 + 0.1, 0.2],
  [501, 1000],
  [0, 1],
])('a peak of %d gets the limit %d', (peak, expectedLimit) => {
  expect(roundUpAxisLimit(peak)).toBe(expectedLimit);
});

test.each([
  ['holds while the data fits', 0.6, 5],
  ['holds for all-zero data', 0, 5],
  ['grows when the data overflows', 5.1, 10],
  ['shrinks when the data falls below a tenth', 0.4, 0.5],
])('a limit of 5 %s', (_, peak, expectedLimit) => {
  expect(holdAxisLimit(5, peak)).toBe(expectedLimit);
});

test('the labels share the prefix of the limit', () => {
  const { ticks, unit } = createAxis({ minimum: -5e-4, maximum: 5e-4, unit: 'A' });

  expect([...ticks.map(({ label }) => label), unit]).toEqual(['−500', '0', '500', 'µA']);
});
