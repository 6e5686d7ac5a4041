import type { FrameScheduler } from '../../src/types/services';

/** Runs frames only when a test asks for them. */
export class FakeFrameScheduler implements FrameScheduler {
  timestampMs = 1000;
  private readonly callbacks = new Map<number, (timestampMs: number) => void>();
  private nextRequestId = 1;

  get pendingRequestCount(): number {
    return this.callbacks.size;
  }

  requestFrame(callback: (timestampMs: number) => void): number {
    this.callbacks.set(this.nextRequestId, callback);
    return this.nextRequestId++;
  }

  cancelFrame(requestId: number): void {
    this.callbacks.delete(requestId);
  }

  runFrame(deltaMs: number): void {
    this.timestampMs += deltaMs;
    const callbacks = [...this.callbacks.values()];
    this.callbacks.clear();
    callbacks.forEach((callback) => callback(this.timestampMs));
  }
}
