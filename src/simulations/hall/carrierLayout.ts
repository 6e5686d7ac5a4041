import { createSeededRandom } from '../../physics/random';
import { createIndices } from '../../physics/scalars';
import type { Point } from '../../types/geometry';
import { MAXIMUM_CARRIER_COUNT } from './displayScales';

const SEED = 3;
const CANDIDATE_COUNT = 12;
/** The largest |y| at which a carrier enters. */
const ENTRY_LIMIT = 0.9;
/** The drawn length of one unit of x, in units of y. */
const TRACK_ASPECT_RATIO = 7;

function measureDistance(first: Point, second: Point): number {
  const separationX = Math.abs(first.x - second.x);
  return Math.hypot(TRACK_ASPECT_RATIO * Math.min(separationX, 1 - separationX), first.y - second.y);
}

/** Best-candidate sampling: every prefix is evenly spread, without rows that could be mistaken for paths. */
function createCarrierLayout(): Point[] {
  const getRandom = createSeededRandom(SEED);
  const points: Point[] = [];
  while (points.length < MAXIMUM_CARRIER_COUNT) {
    const candidates = createIndices(CANDIDATE_COUNT).map(() => ({
      x: getRandom(),
      y: ENTRY_LIMIT * (2 * getRandom() - 1),
    }));
    const clearances = candidates.map((candidate) =>
      Math.min(...points.map((point) => measureDistance(candidate, point))),
    );
    points.push(candidates[clearances.indexOf(Math.max(...clearances))]);
  }
  return points;
}

/** Each carrier's undeflected position on the track at a drift phase of 0. */
export const CARRIER_LAYOUT: readonly Point[] = createCarrierLayout();
