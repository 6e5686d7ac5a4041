import { holdAxisLimit, roundUpAxisLimit, useAxisLimit } from '../../components/graph/axes';

function holdScale(scale: number, preferredScale: number): number {
  return holdAxisLimit(scale, preferredScale / 2) === scale ? scale : roundUpAxisLimit(preferredScale);
}

/**
 * Returns a round scale of at least `getPreferredScale()`, and holds it as an axis holds its limit for data of
 * half that size. The headroom lets a doubled R or C change the picture instead of rescaling it.
 */
export function useHeldScale(getPreferredScale: () => number): number {
  return useAxisLimit(getPreferredScale, holdScale);
}
