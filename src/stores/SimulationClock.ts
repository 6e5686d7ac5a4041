import type { FrameScheduler } from '../types/services';

const FRAME_INTERVAL_MS = 1000 / 60;
/** Timestamps jitter, so a frame this early still counts as due. */
const EARLY_TOLERANCE_MS = 3;
/** A longer stall is shortened to this, so that the picture does not jump. */
const MAXIMUM_DELTA_MS = 250;

/** Reports elapsed real time at up to 60 Hz while it runs. Time spent stopped is never reported: the first frame reports 0. */
export class SimulationClock {
  private requestId: number | undefined;
  private previousTimestampMs: number | undefined;
  private dueTimestampMs = 0;

  constructor(
    private readonly scheduler: FrameScheduler,
    private readonly onFrame: (deltaSeconds: number) => void,
  ) {}

  start(): void {
    this.requestId ??= this.scheduler.requestFrame(this.handleFrame);
  }

  stop(): void {
    if (this.requestId !== undefined) {
      this.scheduler.cancelFrame(this.requestId);
    }
    this.requestId = undefined;
    this.previousTimestampMs = undefined;
    this.dueTimestampMs = 0;
  }

  private readonly handleFrame = (timestampMs: number): void => {
    this.requestId = this.scheduler.requestFrame(this.handleFrame);
    if (timestampMs < this.dueTimestampMs - EARLY_TOLERANCE_MS) {
      return;
    }
    // Advancing the due time by whole intervals keeps a 90 Hz display at a mean of 60 frames, not 45.
    const isOnSchedule = timestampMs - this.dueTimestampMs < FRAME_INTERVAL_MS;
    this.dueTimestampMs = (isOnSchedule ? this.dueTimestampMs : timestampMs) + FRAME_INTERVAL_MS;

    const previousTimestampMs = this.previousTimestampMs ?? timestampMs;
    this.previousTimestampMs = timestampMs;
    this.onFrame(Math.min(timestampMs - previousTimestampMs, MAXIMUM_DELTA_MS) / 1000);
  };
}
