import type { NativeTouchEvent } from 'react-native';
import { continueDrag, startDrag } from './model';
import { clampPosition } from './motion';
import type { InductionStore } from './types';

/** `timestamp` is in milliseconds on both phones, from an origin that differs from the frame clock's. */
type Touch = Pick<NativeTouchEvent, 'identifier' | 'pageX' | 'timestamp'>;

/** One finger's horizontal drag of the magnet, as one undo step. Other fingers are ignored. */
export class MagnetDrag {
  /** The magnet's position when the finger first moved. Undefined while the touch may still be a tap. */
  private startPosition: number | undefined;
  private previousTimestamp: number;
  private isEnded = false;
  private readonly loadCount: number;

  constructor(
    private readonly store: InductionStore,
    private readonly firstTouch: Touch,
    private readonly pointsPerMeter: number,
  ) {
    this.previousTimestamp = firstTouch.timestamp;
    this.loadCount = store.loadCount;
  }

  /** A loaded state has ended the store's gesture, and the finger no longer holds its magnet. */
  private get isActive(): boolean {
    return !this.isEnded && this.store.loadCount === this.loadCount;
  }

  handleMove(changedTouches: readonly Touch[]): void {
    const touch = this.findOwnTouch(changedTouches);
    if (!touch || !this.isActive) {
      return;
    }
    const intervalSeconds = (touch.timestamp - this.previousTimestamp) / 1000;
    const displacement = (touch.pageX - this.firstTouch.pageX) / this.pointsPerMeter;
    this.previousTimestamp = touch.timestamp;
    if (this.startPosition === undefined && displacement === 0) {
      return;
    }
    this.startPosition ??= this.beginGesture();
    const position = clampPosition(this.startPosition + displacement);
    this.store.editModel((model) => continueDrag(model, { position, intervalSeconds }));
  }

  handleRelease(changedTouches: readonly Touch[]): void {
    if (this.findOwnTouch(changedTouches)) {
      this.endGesture();
    }
  }

  /** The magnet still completes the path that the finger has traveled. */
  endGesture(): void {
    if (this.isActive && this.startPosition !== undefined) {
      this.store.endGesture();
    }
    this.isEnded = true;
  }

  /** Returns the position from which the drag starts. */
  private beginGesture(): number {
    this.store.beginGesture();
    this.store.setPaused(false);
    this.store.editModel(startDrag);
    return this.store.model.magnetPosition;
  }

  private findOwnTouch(touches: readonly Touch[]): Touch | undefined {
    return touches.find(({ identifier }) => identifier === this.firstTouch.identifier);
  }
}
