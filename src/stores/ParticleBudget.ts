import { action, makeObservable, observable } from 'mobx';

const MAXIMUM_PARTICLE_COUNT = 200;
const MINIMUM_PARTICLE_COUNT = 50;
const REDUCTION_FACTOR = 0.75;
const RECOVERY_STEP = 10;
const SLOW_FRAME_SECONDS = 0.024;
/** Below the slow threshold, so that the count does not oscillate around it. */
const FAST_FRAME_SECONDS = 0.02;
const WINDOW_FRAME_COUNT = 20;

/** Lowers the particle count while the mean frame time exceeds 24 ms, and raises it again afterwards. */
export class ParticleBudget {
  count = MAXIMUM_PARTICLE_COUNT;
  private windowSeconds = 0;
  private frameCount = 0;

  constructor() {
    makeObservable(this, { count: observable, recordFrame: action });
  }

  recordFrame(deltaSeconds: number): void {
    this.windowSeconds += deltaSeconds;
    this.frameCount++;
    if (this.frameCount < WINDOW_FRAME_COUNT) {
      return;
    }
    const meanFrameSeconds = this.windowSeconds / this.frameCount;
    this.windowSeconds = 0;
    this.frameCount = 0;
    if (meanFrameSeconds > SLOW_FRAME_SECONDS) {
      this.count = Math.max(MINIMUM_PARTICLE_COUNT, Math.round(this.count * REDUCTION_FACTOR));
    } else if (meanFrameSeconds < FAST_FRAME_SECONDS) {
      this.count = Math.min(MAXIMUM_PARTICLE_COUNT, this.count + RECOVERY_STEP);
    }
  }
}
