import { createStore } from '../../../test/support/simulationFixtures';
import { SimulationStore } from '../../stores/SimulationStore';
import { induction } from '.';
import { playPass } from './actions';
import { computePeakEmf } from './measurement';
import { getEmf, getMeasurement } from './model';

function startPass(passName = 'slowPass', parameters = {}) {
  const store = createStore(induction, parameters);
  playPass(store, passName);
  return store;
}

/** Returns the EMF of each frame. */
function runFrames(store, seconds, frameRate = 60) {
  return Array.from({ length: Math.round(seconds * frameRate) }, () => {
    store.advanceFrame(1 / frameRate);
    return getEmf(store);
  });
}

function getPeakMagnitude(store) {
  return Math.abs(computePeakEmf(getMeasurement(store.model).peak));
}

describe('a pass', () => {
  test.each([
    { passName: 'slowPass', turnCount: 100, expectedPeak: 0.217 },
    { passName: 'fastPass', turnCount: 100, expectedPeak: 0.433 },
    { passName: 'slowPass', turnCount: 200, expectedPeak: 0.433 },
  ])(
    '$passName through $turnCount turns peaks at $expectedPeak V',
    ({ passName, turnCount, expectedPeak }) => {
      const emfs = runFrames(startPass(passName, { turnCount }), 2);

      expect(Math.max(...emfs) / expectedPeak).toBeCloseTo(1, 2);
    },
  );

  test.each([20, 60, 120])('holds the analytic peak, 3√3/8 · NΦ₀v/d₀, at %d fps', (frameRate) => {
    const store = startPass();

    runFrames(store, 3, frameRate);

    expect(getPeakMagnitude(store)).toBeCloseTo((((3 * Math.sqrt(3)) / 8) * 100 * 1e-3 * 0.1) / 0.03, 8);
  });

  test.each([20, 60, 120])('has moved 0.15 m after 1.5 s at %d fps', (frameRate) => {
    const store = startPass();

    runFrames(store, 1.5, frameRate);

    expect(store.model.magnetPosition).toBeCloseTo(0.05, 10);
  });

  test.each([
    { leadingPole: 'north', expectedSigns: [-1, 1] },
    { leadingPole: 'south', expectedSigns: [1, -1] },
  ])('led by the $leadingPole pole reverses the EMF once', ({ leadingPole, expectedSigns }) => {
    const signs = runFrames(startPass('slowPass', { leadingPole }), 2).map(Math.sign);

    expect(signs.filter((sign, index) => sign !== signs[index - 1])).toEqual(expectedSigns);
  });

  test('gives the same curve when it is repeated', () => {
    const store = startPass();
    const firstEmfs = runFrames(store, 2.5);

    playPass(store, 'slowPass');

    expect(runFrames(store, 2.5)).toEqual(firstEmfs);
  });

  test('replaces the larger peak of the previous pass', () => {
    const store = startPass('fastPass');
    runFrames(store, 1);

    playPass(store, 'slowPass');
    runFrames(store, 2);

    expect(getPeakMagnitude(store)).toBeCloseTo(0.2165, 4);
  });

  test('resumes a paused clock', () => {
    const store = new SimulationStore(induction);
    store.setPaused(true);

    playPass(store, 'slowPass');

    expect(store.isPaused).toBe(false);
  });
});

describe('the EMF is exactly 0', () => {
  test.each([
    ['after a pass', (store) => runFrames(store, 2)],
    ['after a change of pole during a pass', (store) => store.setParameter('leadingPole', 'south')],
    ['after loading a state that was saved during a pass', (store) => store.loadState(store.captureState())],
    ['after undoing a pass', (store) => store.undo()],
    ['after a reset during a pass', (store) => store.reset()],
  ])('%s', (_, stopPass) => {
    const store = startPass();
    runFrames(store, 0.8);

    stopPass(store);

    expect(runFrames(store, 0.1)).toEqual([0, 0, 0, 0, 0, 0]);
  });

  test('when the turn count changes around a still magnet', () => {
    const store = new SimulationStore(induction);
    store.loadExample('stopInside');
    runFrames(store, 1.1);

    store.setParameter('turnCount', 500);

    expect(runFrames(store, 0.05)).toEqual([0, 0, 0]);
  });
});

test('a change of pole clears the graph', () => {
  const store = startPass();
  runFrames(store, 2);

  store.setParameter('leadingPole', 'south');

  expect(getMeasurement(store.model).history).toEqual([]);
});

test('a change of pole puts the magnet on the side where that pole faces the coil', () => {
  const store = startPass();
  runFrames(store, 2);

  store.setParameter('leadingPole', 'south');

  expect(store.model.magnetPosition).toBe(-0.1);
});

test('the held peak stays as measured when the turn count changes', () => {
  const store = startPass();
  runFrames(store, 2.5);

  store.setParameter('turnCount', 500);
  runFrames(store, 0.1);

  expect(getPeakMagnitude(store)).toBeCloseTo(0.2165, 4);
});

test('the needle falls back gradually when the magnet stops', () => {
  const store = new SimulationStore(induction);
  store.loadState({
    ...store.captureState(),
    model: { magnetPosition: -0.05, pendingMoves: [{ targetPosition: -0.02, durationSeconds: 0.3 }] },
  });

  runFrames(store, 0.3 + 1 / 60);

  expect(getMeasurement(store.model).needleEmf).toBeLessThan(-0.1);
});

test('the model stops changing once the last pulse has left the graph', () => {
  const store = startPass();
  runFrames(store, 7.1);
  const settledModel = store.model;

  runFrames(store, 0.1);

  expect(store.model).toBe(settledModel);
});
