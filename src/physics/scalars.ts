export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns `value` modulo `period`, in [0, period) also for a negative `value`. */
export function wrapToPeriod(value: number, period: number): number {
  return ((value % period) + period) % period;
}

export function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the position of `value` between `minimum` (0) and `maximum` (1) on a logarithmic scale, clamped. */
export function computeLogarithmicFraction(value: number, minimum: number, maximum: number): number {
  return Math.log(clamp(value, minimum, maximum) / minimum) / Math.log(maximum / minimum);
}

/** Removes the binary rounding error of a product of decimals: 3 × 0.1 becomes 0.3. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(12));
}

/** Returns [0, 1, …, count − 1]. */
export function createIndices(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
