import type { Point } from '../../types/geometry';

export const HISTORY_SECONDS = 5;
/** Where the current only rises or only falls, samples are thinned out to no more than this far apart. */
const THINNED_INTERVAL_SECONDS = 0.04;

interface CurrentSample {
  readonly timeSeconds: number;
  readonly current: number;
}

/** Samples in ascending time, of which the last is the present. Empty while the whole graph is zero. */
export type CurrentHistory = readonly CurrentSample[];

const ORIGIN: CurrentSample = { timeSeconds: 0, current: 0 };

/** A maximum or a minimum is never redundant, so the graph keeps every peak. */
function isRedundant(previous: CurrentSample, sample: CurrentSample, next: CurrentSample): boolean {
  const [changeBefore, changeAfter] = [sample.current - previous.current, next.current - sample.current];
  const isConstant = changeBefore === 0 && changeAfter === 0;
  const isMonotonic = changeBefore * changeAfter > 0;
  return isConstant || (isMonotonic && next.timeSeconds - previous.timeSeconds <= THINNED_INTERVAL_SECONDS);
}

export function recordCurrent(
  history: CurrentHistory,
  current: number,
  deltaSeconds: number,
): CurrentHistory {
  const samples = history.length === 0 ? [ORIGIN] : [...history];
  const last = samples[samples.length - 1];
  const sample = { timeSeconds: last.timeSeconds + deltaSeconds, current };
  if (samples.length > 1 && isRedundant(samples[samples.length - 2], last, sample)) {
    samples.pop();
  }
  samples.push(sample);
  // One expired sample stays, so that the curve reaches the graph's left edge.
  while (samples[1].timeSeconds <= sample.timeSeconds - HISTORY_SECONDS) {
    samples.shift();
  }
  return samples.some((candidate) => candidate.current !== 0) ? samples : [];
}

/** Returns the current in amperes against the time in seconds, from −5 to 0. */
export function getHistoryPoints(history: CurrentHistory): Point[] {
  const samples = history.length === 0 ? [ORIGIN] : history;
  const presentSeconds = samples[samples.length - 1].timeSeconds;
  const points = samples.map(({ timeSeconds, current }) => ({ x: timeSeconds - presentSeconds, y: current }));
  return points[0].x > -HISTORY_SECONDS ? [{ x: -HISTORY_SECONDS, y: 0 }, ...points] : points;
}

/** Returns the largest magnitude of the current, in amperes. */
export function findLargestCurrent(history: CurrentHistory): number {
  return history.reduce((largest, { current }) => Math.max(largest, Math.abs(current)), 0);
}
