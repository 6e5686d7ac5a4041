/**
 * Returns how many times slower than its true rate a process is shown. `rateRatio` is the true rate over the
 * highest rate that is shown unchanged. Above 1, the shown rate grows as `rateRatio` to the power of `exponent`,
 * so that a faster process still looks faster.
 */
export function computeSlowMotionFactor(rateRatio: number, exponent: number): number {
  return Math.max(1, rateRatio ** (1 - exponent));
}
