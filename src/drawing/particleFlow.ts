import { clamp, wrapToPeriod } from '../physics/scalars';

export const PARTICLE_SPACING = 26;
/** A step of half the spacing looks stationary, and a longer one looks reversed. */
const MAXIMUM_STEP = 0.36 * PARTICLE_SPACING;
const MAXIMUM_STREAK_LENGTH = 0.78 * PARTICLE_SPACING;
/** The speed, in canvas units per real second, at which a frame at 30 fps reaches the maximum step. */
const STREAK_START_SPEED = 30 * MAXIMUM_STEP;
const STREAK_SATURATION_RATIO = 60;

/** Follows the model's travel distance exactly, except that one frame never moves far enough to alias. */
export class ParticleFlow {
  private offset: number;

  constructor(private travel: number) {
    this.offset = wrapToPeriod(travel, PARTICLE_SPACING);
  }

  /** Returns the position of the first particle, in [0, spacing). A repeated `travel` gives the same result. */
  advanceTo(travel: number): number {
    this.offset = wrapToPeriod(
      this.offset + clamp(travel - this.travel, -MAXIMUM_STEP, MAXIMUM_STEP),
      PARTICLE_SPACING,
    );
    this.travel = travel;
    return this.offset;
  }
}

/** Returns the length of a particle's tail, which keeps growing where the displayed step no longer can. */
export function computeStreakLength(speed: number): number {
  const speedRatio = Math.abs(speed) / STREAK_START_SPEED;
  if (speedRatio <= 1) {
    return 0;
  }
  return (
    MAXIMUM_STREAK_LENGTH * Math.min(1, Math.sqrt(Math.log(speedRatio) / Math.log(STREAK_SATURATION_RATIO)))
  );
}
