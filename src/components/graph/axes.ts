import { useState } from 'react';
import { chooseUnitPrefix, formatNumber, getDecimalExponent } from '../../i18n/formatQuantity';
import { createIndices, interpolateLinearly, removeRoundingError } from '../../physics/scalars';
import { selectValue } from '../../stores/selectValue';

const ROUND_MANTISSAS = [1, 2, 5, 10];
const SHRINK_FRACTION = 0.1;

export interface AxisTick {
  readonly value: number;
  readonly label: string;
}

/** A linear axis in SI units. */
export interface Axis {
  readonly minimum: number;
  readonly maximum: number;
  readonly ticks: readonly AxisTick[];
  /** The prefixed unit of the tick labels, such as `mA`. */
  readonly unit: string;
}

/** Returns the smallest of 1, 2 and 5 times a power of ten that is at least `magnitude`, or 1 for 0. */
export function roundUpAxisLimit(magnitude: number): number {
  const exponent = getDecimalExponent(magnitude);
  const limits = ROUND_MANTISSAS.map((mantissa) => Number(`${mantissa}e${exponent}`));
  return limits.find((limit) => limit >= removeRoundingError(magnitude)) ?? limits[limits.length - 1];
}

/** Keeps `limit` until `peak` overflows it or falls below a tenth of it. All-zero data keeps it too. */
export function holdAxisLimit(limit: number, peak: number): number {
  const roundedPeak = removeRoundingError(peak);
  const fits = roundedPeak <= limit && roundedPeak >= removeRoundingError(SHRINK_FRACTION * limit);
  return fits || peak === 0 ? limit : roundUpAxisLimit(peak);
}

/** Returns a function from the present peak to the limit, which remembers the limit between its calls. */
function createLimitUpdater(holdLimit: typeof holdAxisLimit): (peak: number) => number {
  let limit: number | undefined;
  return (peak) => {
    limit = holdLimit(limit ?? roundUpAxisLimit(peak), peak);
    return limit;
  };
}

/**
 * Returns a round axis limit for data whose largest magnitude is `getPeak()`, held across renders. The calling
 * `observer` renders only when the limit changes.
 */
export function useAxisLimit(getPeak: () => number, holdLimit: typeof holdAxisLimit = holdAxisLimit): number {
  const [updateLimit] = useState(() => createLimitUpdater(holdLimit));
  return selectValue(() => updateLimit(getPeak()));
}

interface AxisOptions {
  readonly minimum?: number;
  readonly maximum: number;
  readonly unit: string;
  /** Number of equal intervals between ticks. */
  readonly intervalCount?: number;
  /** Appends the unit to the last label, as a horizontal axis does. */
  readonly labelsUnit?: boolean;
}

export function createAxis({ minimum = 0, maximum, unit, intervalCount = 2, labelsUnit }: AxisOptions): Axis {
  const prefix = chooseUnitPrefix(Math.max(Math.abs(minimum), Math.abs(maximum)));
  const prefixedUnit = prefix.symbol + unit;
  const ticks = createIndices(intervalCount + 1).map((index) => {
    const value = interpolateLinearly(minimum, maximum, index / intervalCount);
    const label = formatNumber(value / prefix.scale);
    return { value, label: labelsUnit && index === intervalCount ? `${label} ${prefixedUnit}` : label };
  });
  return { minimum, maximum, ticks, unit: prefixedUnit };
}
