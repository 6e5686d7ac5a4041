import { useState } from 'react';
import { holdAxisLimit, roundUpAxisLimit } from '../../components/graph/axes';

/**
 * Returns a round scale of at least `preferredScale`, and holds it as an axis holds its limit for data of
 * half that size. The headroom lets a doubled R or C change the picture instead of rescaling it.
 */
export function useHeldScale(preferredScale: number): number {
  const [previousScale, setPreviousScale] = useState(() => roundUpAxisLimit(preferredScale));
  const isHeld = holdAxisLimit(previousScale, preferredScale / 2) === previousScale;
  const scale = isHeld ? previousScale : roundUpAxisLimit(preferredScale);
  if (scale !== previousScale) {
    setPreviousScale(scale);
  }
  return scale;
}
