import { exceedsFlashLimit } from '../../drawing/flashLimit';
import { computeTimeScale } from './displayedPhase';
import type { WaveProps } from './types';

/** Returns the cycles that the picture shows each real second. */
function getDisplayedRate({ parameters, speed, isPaused }: WaveProps['store']): number {
  const rate = isPaused ? 0 : parameters.frequency * speed;
  return rate * computeTimeScale(rate);
}

/** True when the fields' lobes pass a point often enough to flash. */
export function isFieldFlashing(store: WaveProps['store']): boolean {
  return exceedsFlashLimit(getDisplayedRate(store));
}

/** True when the Poynting vector, which peaks twice a cycle, would flash. Its mean is then drawn. */
export function isEnergyFlashing(store: WaveProps['store']): boolean {
  return exceedsFlashLimit(2 * getDisplayedRate(store));
}
