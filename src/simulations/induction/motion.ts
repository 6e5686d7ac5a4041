/** The magnet's future path, as a queue of steady moves. Drags, passes and examples all use it. */
import { clamp, interpolateLinearly } from '../../physics/scalars';

/** The magnet's center stays within this many meters of the coil's center. */
export const POSITION_LIMIT = 0.11;
/** A pass runs from this many meters left of the coil to as far on its right. */
export const PASS_DISTANCE = 0.1;
/** m/s */
export const PASS_SPEEDS = { slowPass: 0.1, fastPass: 0.2 };

/** How far the position for the flux follows behind the finger, so that the next touch is already known. */
const TOUCH_DELAY_SECONDS = 0.05;
/** The next frame also covers up to this much time from before a touch arrived, which must not count as delay. */
const FRAME_SECONDS = 1 / 60;
/** A moving finger reports more often than this. */
const MAXIMUM_TOUCH_INTERVAL_SECONDS = 0.1;
/** In m/s: the speed assumed for a finger that starts from rest, if its timestamps allow it. */
const RESTART_SPEED = 0.1;
/** After a stall, the queue can be longer than this. New moves are then shortened until it is not. */
const MAXIMUM_BACKLOG_SECONDS = 0.25;
const CATCH_UP_FACTOR = 0.8;
/** Less time than this is the rounding error of a sum of frame times. */
const TIME_TOLERANCE_SECONDS = 1e-9;

interface Move {
  readonly targetPosition: number;
  readonly durationSeconds: number;
}

export interface Motion {
  /** The position that determines the flux, in meters to the right of the coil's center. */
  readonly magnetPosition: number;
  readonly pendingMoves: readonly Move[];
}

export interface TouchStep {
  /** The magnet's position under the finger. */
  readonly position: number;
  /** This touch's timestamp minus the previous one's. */
  readonly intervalSeconds: number;
}

export function clampPosition(position: number): number {
  return clamp(position, -POSITION_LIMIT, POSITION_LIMIT);
}

export function createSteadyMove(startPosition: number, targetPosition: number, speed: number): Move {
  return { targetPosition, durationSeconds: Math.abs(targetPosition - startPosition) / speed };
}

export function createSteadyMotion(startPosition: number, targetPosition: number, speed: number): Motion {
  return {
    magnetPosition: startPosition,
    pendingMoves: [createSteadyMove(startPosition, targetPosition, speed)],
  };
}

export function createPass(speed: number): Motion {
  return createSteadyMotion(-PASS_DISTANCE, PASS_DISTANCE, speed);
}

export function advanceMotion(motion: Motion, deltaSeconds: number): Motion {
  let { magnetPosition } = motion;
  let remainingSeconds = deltaSeconds;
  const pendingMoves = [...motion.pendingMoves];
  while (pendingMoves.length > 0 && remainingSeconds > TIME_TOLERANCE_SECONDS) {
    const { targetPosition, durationSeconds } = pendingMoves[0];
    if (durationSeconds <= remainingSeconds + TIME_TOLERANCE_SECONDS) {
      magnetPosition = targetPosition;
      pendingMoves.shift();
    } else {
      magnetPosition = interpolateLinearly(
        magnetPosition,
        targetPosition,
        remainingSeconds / durationSeconds,
      );
      pendingMoves[0] = { targetPosition, durationSeconds: durationSeconds - remainingSeconds };
    }
    remainingSeconds -= durationSeconds;
  }
  return { magnetPosition, pendingMoves };
}

/** A resting finger sends no touches, so only the end of a long interval is movement. */
function estimateMoveDuration(distance: number, intervalSeconds: number): number {
  if (intervalSeconds <= MAXIMUM_TOUCH_INTERVAL_SECONDS) {
    return Math.max(0, intervalSeconds);
  }
  const longestDuration = Math.min(intervalSeconds, MAXIMUM_BACKLOG_SECONDS);
  return clamp(distance / RESTART_SPEED, TOUCH_DELAY_SECONDS, longestDuration);
}

/**
 * Returns the pending moves with a touch appended. Only differences of timestamps are used, so neither the
 * origin of the touch clock nor the time of delivery affects the speed. The queue is a jitter buffer:
 * whenever it has run empty, it restarts with the touch delay, which so adapts to touches that come in bursts.
 */
export function enqueueTouch({ magnetPosition, pendingMoves }: Motion, touch: TouchStep): readonly Move[] {
  const previousPosition = pendingMoves.at(-1)?.targetPosition ?? magnetPosition;
  const distance = Math.abs(touch.position - previousPosition);
  const durationSeconds = estimateMoveDuration(distance, touch.intervalSeconds);
  const targetPosition = touch.position;
  if (pendingMoves.length === 0) {
    const delaySeconds = Math.max(0, TOUCH_DELAY_SECONDS + FRAME_SECONDS - durationSeconds);
    return [
      { targetPosition: magnetPosition, durationSeconds: delaySeconds },
      { targetPosition, durationSeconds },
    ];
  }
  const backlogSeconds = pendingMoves.reduce((sum, move) => sum + move.durationSeconds, 0);
  const durationFactor = backlogSeconds > MAXIMUM_BACKLOG_SECONDS ? CATCH_UP_FACTOR : 1;
  return [...pendingMoves, { targetPosition, durationSeconds: durationFactor * durationSeconds }];
}
