import { wrapToPeriod } from '../../physics/scalars';
import { computeSlowMotionFactor } from '../../physics/slowMotion';
import { PARAMETERS } from './parameters';
import { AXIS_LENGTH } from './projection';

/** In cycles per real second. Every frequency is shown at its true rate at 1× speed. */
const MAXIMUM_TRUE_RATE = PARAMETERS.frequency.maximum;
/** Turns the fastest rate, 20 cycles per second, into 7.6, which is below the maximum step at 20 fps. */
const SLOW_MOTION_EXPONENT = 0.3;
/** In cycles. A step of half a cycle has no direction, and a longer one looks reversed. */
const MAXIMUM_STEP = 0.4;

/** Returns the displayed rate divided by `rate`, in cycles per real second. A higher rate still looks faster. */
export function computeTimeScale(rate: number): number {
  return 1 / computeSlowMotionFactor(rate / MAXIMUM_TRUE_RATE, SLOW_MOTION_EXPONENT);
}

/** Follows the model's phase exactly, except where a frame would move the wave far enough to alias. */
export class DisplayedPhase {
  private displayedCycleCount: number;

  constructor(private modelCycleCount: number) {
    this.displayedCycleCount = modelCycleCount;
  }

  /**
   * Returns the cycles since the marked crest left x = 0. Once that crest is past the end of the axis,
   * whole cycles are dropped, which marks a new crest and leaves the wave unchanged.
   */
  advanceTo(modelCycleCount: number, timeScale: number, wavelength: number): number {
    const step = Math.min((modelCycleCount - this.modelCycleCount) * timeScale, MAXIMUM_STEP);
    this.displayedCycleCount = wrapToPeriod(
      this.displayedCycleCount + step,
      Math.ceil(AXIS_LENGTH / wavelength),
    );
    this.modelCycleCount = modelCycleCount;
    return this.displayedCycleCount;
  }
}
