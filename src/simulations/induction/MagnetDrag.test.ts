import fc from 'fast-check';
import { createIndices } from '../../physics/scalars';
import { SimulationStore } from '../../stores/SimulationStore';
import { induction } from '.';
import { playPass } from './actions';
import { MagnetDrag } from './MagnetDrag';
import { getDrawnPosition, getEmf } from './model';

const POINTS_PER_METER = 1000;
const START_POSITION = -0.09;
/** Touch timestamps count from the phone's start-up, and the frame clock does not. */
const TOUCH_ORIGIN_MS = 86_400_000;

function createTouch(timeSeconds, displacement, identifier = 0) {
  return {
    identifier,
    pageX: 50 + POINTS_PER_METER * displacement,
    timestamp: TOUCH_ORIGIN_MS + 1000 * timeSeconds,
  };
}

function beginTouch(store = new SimulationStore(induction)) {
  return { store, drag: new MagnetDrag(store, createTouch(0, 0), POINTS_PER_METER) };
}

function computeExpectedFlux(position) {
  return (1e-3 * 0.03 ** 2) / (position ** 2 + 0.03 ** 2);
}

/** Drags 0.18 m at 0.1 m/s with touches at 40 Hz and frames at 60 Hz, and returns each frame. */
function runSteadyDrag(getDeliveryTime) {
  const { store, drag } = beginTouch();
  const touchTimes = createIndices(72).map((index) => (index + 1) / 40);
  return createIndices(150).map((frameIndex) => {
    const timeSeconds = (frameIndex + 1) / 60;
    while (touchTimes.length > 0 && getDeliveryTime(touchTimes[0]) < timeSeconds - 1e-9) {
      const touchTime = touchTimes.shift();
      drag.handleMove([createTouch(touchTime, 0.1 * touchTime)]);
    }
    store.advanceFrame(1 / 60);
    return { timeSeconds, position: store.model.magnetPosition, emf: getEmf(store) };
  });
}

function selectMovingFrames(frames) {
  return frames.filter(({ position }) => Math.abs(position) < 0.085);
}

describe('a steady drag', () => {
  test.each([
    ['at once', (time) => time],
    ['with up to 24 ms of jitter', (time) => time + 0.012 * (1 + Math.sin(1000 * time))],
    ['in bursts every 100 ms', (time) => Math.ceil(time / 0.1) * 0.1],
    ['in bursts every 130 ms', (time) => Math.ceil(time / 0.13) * 0.13],
  ])('follows the analytic curve when touches arrive %s', (_, getDeliveryTime) => {
    const errors = selectMovingFrames(runSteadyDrag(getDeliveryTime)).map(({ position, emf }) => {
      const x = position - 0.1 / 120;
      return Math.abs(emf - (100 * 0.1 * 2e-3 * 0.03 ** 2 * x) / (x ** 2 + 0.03 ** 2) ** 2);
    });

    expect(errors.length).toBeGreaterThan(95);
    expect(Math.max(...errors)).toBeLessThan(0.001);
  });

  test('is followed 50 ms behind, to within a frame', () => {
    const { position } = runSteadyDrag((time) => time).find(({ timeSeconds }) => timeSeconds === 1);

    const delaySeconds = 1 - (position - START_POSITION) / 0.1;

    expect(Math.abs(delaySeconds - 0.05)).toBeLessThan(1 / 60);
  });

  test('gives exactly 0 while the finger rests', () => {
    const restingFrames = runSteadyDrag((time) => time).filter(({ timeSeconds }) => timeSeconds > 1.88);

    expect(new Set(restingFrames.map(({ emf }) => emf))).toEqual(new Set([0]));
  });

  test('catches up after a stall of the touches', () => {
    const frames = runSteadyDrag((time) => Math.max(time, 0.4));

    expect(frames.find(({ position }) => position > 0.0899).timeSeconds).toBeLessThan(1.8 + 0.3);
  });
});

test('∫ε dt = −N·ΔΦ for any drag, with any timing of touches and frames', () => {
  const step = fc.record({
    millimeters: fc.integer({ min: -100, max: 300 }),
    intervalMs: fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 0, max: 3000 })),
    frameTimesMs: fc.array(fc.integer({ min: 1, max: 250 }), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 500 }),
      fc.array(step, { minLength: 1, maxLength: 40 }),
      (turnCount, steps) => {
        const { store, drag } = beginTouch();
        store.setParameter('turnCount', turnCount);
        let [timeSeconds, integral] = [0, 0];
        const runFrame = (frameTimeMs) => {
          store.advanceFrame(frameTimeMs / 1000);
          integral += (getEmf(store) * frameTimeMs) / 1000;
        };

        for (const { millimeters, intervalMs, frameTimesMs } of steps) {
          timeSeconds += intervalMs / 1000;
          drag.handleMove([createTouch(timeSeconds, millimeters / 1000)]);
          frameTimesMs.forEach(runFrame);
        }
        drag.endGesture();
        while (store.model.pendingMoves.length > 0) {
          runFrame(16);
        }

        const endPosition = Math.max(-0.11, Math.min(0.11, START_POSITION + steps.at(-1).millimeters / 1000));
        const fluxChange = computeExpectedFlux(endPosition) - computeExpectedFlux(START_POSITION);
        expect(integral).toBeCloseTo(-turnCount * fluxChange, 10);
      },
    ),
  );
});

test('the first move after a long rest is not spread over the rest', () => {
  const { store, drag } = beginTouch();

  drag.handleMove([createTouch(3, 0.002)]);
  store.advanceFrame(0.05 + 1 / 60);

  expect(store.model.magnetPosition).toBeCloseTo(-0.088, 10);
});

test('the magnet is drawn under the finger in the next frame, without the delay of the flux', () => {
  const { store, drag } = beginTouch();

  drag.handleMove([createTouch(0.02, 0.04)]);
  store.advanceFrame(1 / 60);

  expect(getDrawnPosition(store.model)).toBeCloseTo(-0.05, 10);
});

test('a drag is one undo step', () => {
  const { store, drag } = beginTouch();
  [1, 2, 3].forEach((index) => drag.handleMove([createTouch(0.02 * index, 0.01 * index)]));
  drag.handleRelease([createTouch(0.08, 0.03)]);

  store.undo();

  expect([store.model.magnetPosition, store.canUndo]).toEqual([START_POSITION, false]);
});

test('a drag resumes a paused clock', () => {
  const { store, drag } = beginTouch();
  store.setPaused(true);

  drag.handleMove([createTouch(0.02, 0.01)]);

  expect(store.isPaused).toBe(false);
});

test('a drag takes over from a pass where the magnet is', () => {
  const { store, drag } = beginTouch();
  playPass(store, 'slowPass');
  store.advanceFrame(0.5);

  drag.handleMove([createTouch(0.02, -0.01)]);
  store.advanceFrame(2);

  expect(store.model.magnetPosition).toBeCloseTo(-0.06, 10);
});

test('a tap is not an edit', () => {
  const { store, drag } = beginTouch();

  drag.handleMove([createTouch(0.02, 0)]);
  drag.handleRelease([createTouch(0.05, 0)]);

  expect(store.hasEdits).toBe(false);
});

test('a second finger neither moves the magnet nor ends the drag', () => {
  const { store, drag } = beginTouch();
  drag.handleMove([createTouch(0.02, 0.01)]);

  drag.handleMove([createTouch(0.04, 0.15, 1)]);
  drag.handleRelease([createTouch(0.06, 0.15, 1)]);
  store.advanceFrame(1 / 60);

  expect([getDrawnPosition(store.model), store.isGestureActive]).toEqual([expect.closeTo(-0.08, 10), true]);
});

test('a cancelled drag ends its gesture, and the magnet stays where the finger was', () => {
  const { store, drag } = beginTouch();
  drag.handleMove([createTouch(0.02, 0.01)]);

  drag.endGesture();
  store.advanceFrame(0.1);

  expect([store.model.magnetPosition, store.isGestureActive]).toEqual([expect.closeTo(-0.08, 10), false]);
});

test('a reset during a drag releases the magnet', () => {
  const { store, drag } = beginTouch();
  drag.handleMove([createTouch(0.02, 0.01)]);

  store.reset();
  drag.handleMove([createTouch(0.04, 0.05)]);

  expect(getDrawnPosition(store.model)).toBe(START_POSITION);
});

test('a state saved during a drag has the position of the finger and no touches', () => {
  const { store, drag } = beginTouch();

  drag.handleMove([createTouch(0.02, 0.04)]);

  expect(store.captureState().model).toEqual({ magnetPosition: expect.closeTo(-0.05, 10), pendingMoves: [] });
});
