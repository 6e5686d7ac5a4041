import type { Point } from '../../types/geometry';
import { FULL_TURN } from '../constants';
import { createIndices, wrapToPeriod } from '../scalars';
import { type FieldLaw, type FieldSample, MINIMUM_DISTANCE, type TraceDirection } from './fieldLaw';

export interface PointCharge extends Point {
  readonly chargeSign: 1 | -1;
}

const LINE_COUNT = 16;
const SEED_RADIUS = 12;
const SEED_SPACING = FULL_TURN / LINE_COUNT;
const SEED_OFFSETS = createIndices(LINE_COUNT).map((index) => ({
  x: SEED_RADIUS * Math.cos(index * SEED_SPACING),
  y: SEED_RADIUS * Math.sin(index * SEED_SPACING),
}));

// The loops below are the renderer's hot path. Without a JIT, an iterator, a global lookup or an
// imported name, which is a property of its module, costs as much as the arithmetic.
const { sqrt } = Math;
const MINIMUM_DISTANCE_SQUARED = MINIMUM_DISTANCE ** 2;

/** E = Σ q·r̂/r². */
function sampleField(charges: readonly PointCharge[], x: number, y: number): FieldSample {
  let fieldX = 0;
  let fieldY = 0;
  let nearestDistanceSquared = Infinity;
  for (let index = 0, count = charges.length; index < count; index++) {
    const charge = charges[index];
    const offsetX = x - charge.x;
    const offsetY = y - charge.y;
    let distanceSquared = offsetX * offsetX + offsetY * offsetY;
    if (distanceSquared < MINIMUM_DISTANCE_SQUARED) {
      distanceSquared = MINIMUM_DISTANCE_SQUARED;
    }
    if (distanceSquared < nearestDistanceSquared) {
      nearestDistanceSquared = distanceSquared;
    }
    const weight = charge.chargeSign / (distanceSquared * sqrt(distanceSquared));
    fieldX += weight * offsetX;
    fieldY += weight * offsetY;
  }
  return { x: fieldX, y: fieldY, nearestDistanceSquared };
}

/** V = Σ q/r. */
export function samplePotential(charges: readonly PointCharge[], x: number, y: number): number {
  let potential = 0;
  for (let index = 0, count = charges.length; index < count; index++) {
    const charge = charges[index];
    const offsetX = x - charge.x;
    const offsetY = y - charge.y;
    const distanceSquared = offsetX * offsetX + offsetY * offsetY;
    potential +=
      charge.chargeSign /
      sqrt(distanceSquared < MINIMUM_DISTANCE_SQUARED ? MINIMUM_DISTANCE_SQUARED : distanceSquared);
  }
  return potential;
}

function createSeeds(charge: PointCharge, direction: TraceDirection): Point[] {
  return charge.chargeSign === direction
    ? SEED_OFFSETS.map((offset) => ({ x: charge.x + offset.x, y: charge.y + offset.y }))
    : [];
}

function findSeedIndex(charge: PointCharge, point: Point): number {
  const angle = Math.atan2(point.y - charge.y, point.x - charge.x);
  return wrapToPeriod(Math.round(angle / SEED_SPACING), LINE_COUNT);
}

export const COULOMB_LAW: FieldLaw<PointCharge> = {
  sampleField,
  createSeeds,
  findSeedIndex,
  captureRadius: 11.5,
  singleFrameSourceCount: 4,
  // The field of one charge at 420 px and at 24 px.
  weakStrength: 1 / 420 ** 2,
  strongStrength: 1 / 24 ** 2,
};
