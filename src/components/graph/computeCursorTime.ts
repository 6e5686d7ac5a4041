import { FULL_TURN } from '../../physics/constants';
import { removeRoundingError, wrapToPeriod } from '../../physics/scalars';

/** Returns the time at `phase`, for a cursor that sweeps the whole cycles within `duration` and starts again. */
export function computeCursorTime(phase: number, frequency: number, duration: number): number {
  const cycleCount = Math.max(1, Math.floor(removeRoundingError(duration * frequency)));
  return wrapToPeriod(phase / FULL_TURN, cycleCount) / frequency;
}
