import { getDecimalExponent } from '../../i18n/formatQuantity';
import { createIndices, removeRoundingError } from '../../physics/scalars';
import type { NumberParameter } from '../../types/parameters';

const DECADE_STOPS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the values at which the slider stops, in ascending order. */
export function createSliderStops({ minimum, maximum, step }: NumberParameter): number[] {
  if (step !== 'logarithmic') {
    const stopCount = Math.round((maximum - minimum) / step) + 1;
    return createIndices(stopCount).map((index) => removeRoundingError(minimum + index * step));
  }
  const firstExponent = getDecimalExponent(minimum);
  return createIndices(getDecimalExponent(maximum) - firstExponent + 1)
    .flatMap((decade) => DECADE_STOPS.map((mantissa) => Number(`${mantissa}e${firstExponent + decade}`)))
    .filter((stop) => stop >= minimum && stop <= maximum);
}

export function findNearestStopIndex(stops: readonly number[], value: number): number {
  const upperIndex = stops.findIndex((stop) => stop >= value);
  if (upperIndex <= 0) {
    return upperIndex === 0 ? 0 : stops.length - 1;
  }
  return stops[upperIndex] - value <= value - stops[upperIndex - 1] ? upperIndex : upperIndex - 1;
}

/** Returns the nearest stop beyond `value` in `direction`, or `value` at the end of the range. */
export function findAdjacentStop(stops: readonly number[], value: number, direction: 1 | -1): number {
  const adjacentStop =
    direction === 1 ? stops.find((stop) => stop > value) : stops.filter((stop) => stop < value).at(-1);
  return adjacentStop ?? value;
}
