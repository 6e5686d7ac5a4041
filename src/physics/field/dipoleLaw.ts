import type { Point } from '../../types/geometry';
import { createIndices } from '../scalars';
import { type FieldLaw, type FieldSample, MINIMUM_DISTANCE, type TraceDirection } from './fieldLaw';

/** The moment points from S to N. */
export interface Dipole extends Point {
  readonly momentX: number;
  readonly momentY: number;
}

const LINE_COUNT = 12;
const MIDDLE_INDEX = (LINE_COUNT - 1) / 2;
/**
 * Along a line of a lone dipole, sin θ/√r is constant. The lines are evenly spaced in that invariant,
 * and the innermost loop passes 52 px from the center.
 */
const INVARIANT_SPACING = 1 / Math.sqrt(52) / MIDDLE_INDEX;
/** Seeds lie just inside the drawn magnet: within these distances of its axis and of its center. */
const [SEED_HALF_WIDTH, MAXIMUM_SEED_RADIUS] = [11, 32];
const SEED_OFFSETS = createIndices(LINE_COUNT).map((index) => {
  const invariant = (index - MIDDLE_INDEX) * INVARIANT_SPACING;
  const radius = Math.min(MAXIMUM_SEED_RADIUS, (SEED_HALF_WIDTH / Math.abs(invariant)) ** (2 / 3));
  const across = invariant * radius ** 1.5;
  return { along: Math.sqrt(radius ** 2 - across ** 2), across };
});

// The loop below is the renderer's hot path. Without a JIT, an iterator, a global lookup or an
// imported name, which is a property of its module, costs as much as the arithmetic.
const { sqrt } = Math;
const MINIMUM_DISTANCE_SQUARED = MINIMUM_DISTANCE ** 2;

/** B = Σ (3(m·r̂)r̂ − m)/r³. */
function sampleField(dipoles: readonly Dipole[], x: number, y: number): FieldSample {
  let fieldX = 0;
  let fieldY = 0;
  let nearestDistanceSquared = Infinity;
  for (let index = 0, count = dipoles.length; index < count; index++) {
    const { x: centerX, y: centerY, momentX, momentY } = dipoles[index];
    const offsetX = x - centerX;
    const offsetY = y - centerY;
    let distanceSquared = offsetX * offsetX + offsetY * offsetY;
    if (distanceSquared < MINIMUM_DISTANCE_SQUARED) {
      distanceSquared = MINIMUM_DISTANCE_SQUARED;
    }
    if (distanceSquared < nearestDistanceSquared) {
      nearestDistanceSquared = distanceSquared;
    }
    const distanceCubed = distanceSquared * sqrt(distanceSquared);
    const radialWeight = (3 * (momentX * offsetX + momentY * offsetY)) / distanceSquared;
    fieldX += (radialWeight * offsetX - momentX) / distanceCubed;
    fieldY += (radialWeight * offsetY - momentY) / distanceCubed;
  }
  return { x: fieldX, y: fieldY, nearestDistanceSquared };
}

function computeAxis({ momentX, momentY }: Dipole): Point {
  const magnitude = Math.hypot(momentX, momentY);
  return { x: momentX / magnitude, y: momentY / magnitude };
}

function createSeeds(dipole: Dipole, direction: TraceDirection): Point[] {
  const axis = computeAxis(dipole);
  return SEED_OFFSETS.map(({ along, across }) => ({
    x: dipole.x + direction * along * axis.x - across * axis.y,
    y: dipole.y + direction * along * axis.y + across * axis.x,
  }));
}

function findSeedIndex(dipole: Dipole, point: Point): number {
  const axis = computeAxis(dipole);
  const offset = { x: point.x - dipole.x, y: point.y - dipole.y };
  const invariant = (axis.x * offset.y - axis.y * offset.x) / Math.hypot(offset.x, offset.y) ** 1.5;
  return Math.round(invariant / INVARIANT_SPACING + MIDDLE_INDEX);
}

export const DIPOLE_LAW: FieldLaw<Dipole> = {
  sampleField,
  createSeeds,
  findSeedIndex,
  captureRadius: 15,
  singleFrameSourceCount: 2,
  // The field beside one magnet at 340 px and at 34 px.
  weakStrength: 1 / 340 ** 3,
  strongStrength: 1 / 34 ** 3,
};
