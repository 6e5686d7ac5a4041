import { formatParameter } from './formatParameter';
import { createSliderStops, findAdjacentStop, findNearestStopIndex } from './sliderStops';

test('a logarithmic slider has ten round stops in each decade', () => {
  expect(createSliderStops({ minimum: 1e-5, maximum: 1e-4, step: 'logarithmic' })).toEqual([
    1e-5, 1.2e-5, 1.5e-5, 2e-5, 2.5e-5, 3e-5, 4e-5, 5e-5, 6e-5, 8e-5, 1e-4,
  ]);
});

test('a logarithmic slider ends at a maximum within a decade', () => {
  expect(createSliderStops({ minimum: 1, maximum: 500, step: 'logarithmic' }).at(-1)).toBe(500);
});

test('linear stops are exact decimals', () => {
  expect(createSliderStops({ minimum: 0.1, maximum: 0.4, step: 0.1 })).toEqual([0.1, 0.2, 0.3, 0.4]);
});

test('a typed value puts the thumb on the nearest stop', () => {
  expect(findNearestStopIndex([3, 4, 5, 6], 4.7)).toBe(2);
});

test.each([
  [4.7, 1, 5],
  [4.7, -1, 4],
  [6, 1, 6],
  [3, -1, 3],
])('from %d, a step of %d gives %d', (value, direction, expectedValue) => {
  expect(findAdjacentStop([3, 4, 5, 6], value, direction)).toBe(expectedValue);
});

test.each([
  [{ unit: 'kΩ', unitScale: 1e3 }, 4700, '4.7 kΩ'],
  [{ unit: 'µF', unitScale: 1e-6 }, 1e-3, '1000 µF'],
  [{ unit: 'K' }, 273.15, '273.15 K'],
  [{ unit: 'Hz' }, 1 / 0.3, '3.33 Hz'],
  [{ unit: 'm⁻³', notation: 'scientific' }, 5.9e28, '5.9 × 10²⁸ m⁻³'],
])('a slider with %j shows %d as %s', (parameter, value, expectedText) => {
  expect(formatParameter(parameter, value)).toBe(expectedText);
});
