const TIME_CONSTANT_SECONDS = 0.12;
/** A remaining difference that is too small to see. */
const TOLERANCE = 0.01;

/** Eases a drawn count toward its target, so that ions grow and shrink when the concentration changes. */
export class CountTransition {
  constructor(
    private count: number,
    private elapsedSeconds: number,
  ) {}

  /** Returns the count to draw. Repeated arguments give the same result. `elapsedSeconds` never decreases. */
  advanceTo(targetCount: number, elapsedSeconds: number, isPaused: boolean): number {
    const decay = Math.exp((this.elapsedSeconds - elapsedSeconds) / TIME_CONSTANT_SECONDS);
    const difference = (this.count - targetCount) * decay;
    // No frame follows an edit while paused, so the count takes its target at once.
    this.count = isPaused || Math.abs(difference) < TOLERANCE ? targetCount : targetCount + difference;
    this.elapsedSeconds = elapsedSeconds;
    return this.count;
  }
}
