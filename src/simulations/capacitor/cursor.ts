import { removeRoundingError } from '../../physics/scalars';

/** The cursor snaps within this fraction of the time axis: about 8 pt on a phone. */
const SNAP_AXIS_FRACTION = 0.028;
/** Limits the snap where multiples of τ are close together, so that the times between them stay readable. */
const SNAP_TIME_CONSTANT_FRACTION = 0.25;

export interface TimeScale {
  readonly timeConstant: number;
  readonly axisSeconds: number;
}

/** Returns `seconds` in units of τ. A snapped time gives an exact integer. */
export function countTimeConstants(seconds: number, timeConstant: number): number {
  return removeRoundingError(seconds / timeConstant);
}

/** Returns the nearest multiple of τ if it is close and on the axis, and otherwise `seconds`. */
export function snapCursor(seconds: number, { timeConstant, axisSeconds }: TimeScale): number {
  const multiple = Math.round(seconds / timeConstant);
  const tolerance = Math.min(SNAP_AXIS_FRACTION * axisSeconds, SNAP_TIME_CONSTANT_FRACTION * timeConstant);
  const isClose = Math.abs(seconds - multiple * timeConstant) <= tolerance;
  return isClose && multiple <= countTimeConstants(axisSeconds, timeConstant)
    ? multiple * timeConstant
    : seconds;
}

/** Returns the next multiple of τ on the axis. Undefined, which precedes 0, means that the cursor is off. */
export function incrementCursor(
  seconds: number | undefined,
  { timeConstant, axisSeconds }: TimeScale,
): number {
  const multiple = seconds === undefined ? 0 : Math.floor(countTimeConstants(seconds, timeConstant)) + 1;
  return Math.min(multiple, Math.floor(countTimeConstants(axisSeconds, timeConstant))) * timeConstant;
}

/** Returns the previous multiple of τ, or undefined below 0. */
export function decrementCursor(
  seconds: number | undefined,
  { timeConstant }: TimeScale,
): number | undefined {
  return seconds === undefined || seconds === 0
    ? undefined
    : (Math.ceil(countTimeConstants(seconds, timeConstant)) - 1) * timeConstant;
}
