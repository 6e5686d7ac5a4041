import { circuit } from '../simulations/circuit';
import { SimulationStore } from './SimulationStore';

let store;

beforeEach(() => {
  store = new SimulationStore(circuit);
});

test('clamps a parameter to its range', () => {
  store.setParameter('voltage', 99);

  expect(store.parameters.voltage).toBe(24);
});

test('setting the present value is not an edit', () => {
  store.setParameter('voltage', 12);

  expect(store.canUndo).toBe(false);
});

test('one gesture is one undo step', () => {
  store.beginGesture();
  [13, 14, 15].forEach((voltage) => store.setParameter('voltage', voltage));
  store.endGesture();

  store.undo();

  expect([store.parameters.voltage, store.canUndo]).toEqual([12, false]);
});

test('a change during a gesture applies on the next frame', () => {
  store.beginGesture();
  store.setParameter('voltage', 13);

  store.advanceFrame(1 / 60);

  expect(store.parameters.voltage).toBe(13);
});

test.each([
  ['a reset', () => store.reset()],
  ['an example', () => store.loadExample('flashlight')],
])('undo restores the state before %s', (_, replaceState) => {
  store.setParameter('voltage', 5);
  store.advanceFrame(0.2);
  const expectedState = store.captureState();
  replaceState();

  store.undo();

  expect(store.captureState()).toEqual(expectedState);
});

test('a loaded state leaves a paused simulation paused', () => {
  store.setPaused(true);

  store.loadExample('flashlight');

  expect(store.isPaused).toBe(true);
});

test('4× speed advances four simulated seconds for each real one', () => {
  store.cycleSpeed();

  store.advanceFrame(0.25);

  expect(store.elapsedSeconds).toBe(1);
});

test('a step advances the model and pauses', () => {
  store.stepForward();

  expect([store.textStates.labels.elapsedSeconds, store.isPaused]).toEqual([0.05, true]);
});

test('text is sampled ten times a second', () => {
  const samples = new Set();

  for (let frame = 0; frame < 60; frame++) {
    store.advanceFrame(1 / 60);
    samples.add(store.textStates.labels.elapsedSeconds);
  }

  samples.delete(0);
  expect(samples.size).toBe(10);
});

test('an edit during a gesture takes effect in the next frame', () => {
  store.beginGesture();
  store.setParameter('voltage', 6);
  const voltageBeforeFrame = store.parameters.voltage;

  store.advanceFrame(1 / 60);

  expect([voltageBeforeFrame, store.parameters.voltage]).toEqual([12, 6]);
});

test('the frames of a gesture do not advance a paused simulation', () => {
  store.setPaused(true);
  store.beginGesture();
  store.setParameter('voltage', 6);

  store.advanceFrame(1 / 60);

  expect([store.parameters.voltage, store.elapsedSeconds]).toEqual([6, 0]);
});

test('a paused simulation needs frames only during a gesture', () => {
  store.setPaused(true);
  store.beginGesture();
  const neededFramesDuringGesture = store.needsFrames;

  store.endGesture();

  expect([neededFramesDuringGesture, store.needsFrames]).toEqual([true, false]);
});

test('an undo before the first frame of a gesture undoes that gesture, and not the edit before it', () => {
  store.setParameter('resistance', 50);
  store.beginGesture();
  store.setParameter('voltage', 6);

  store.undo();

  expect(store.parameters).toMatchObject({ voltage: 12, resistance: 50 });
});

test('an undo of a reset restores an edit that was still waiting for its frame', () => {
  store.beginGesture();
  store.setParameter('voltage', 6);
  store.reset();

  store.undo();

  expect(store.parameters.voltage).toBe(6);
});

test('all text agrees while a finger rests on a slider', () => {
  store.beginGesture();
  store.setParameter('voltage', 6);

  // The last of these frames starts the third sample.
  for (let frame = 0; frame < 18; frame++) {
    store.advanceFrame(1 / 60);
  }

  const { textStates } = store;
  const states = [textStates.formula, textStates.labels, textStates.getReadoutState(3)];
  expect(states.map(({ elapsedSeconds }) => elapsedSeconds)).toEqual(states.map(() => expect.closeTo(0.3)));
});
