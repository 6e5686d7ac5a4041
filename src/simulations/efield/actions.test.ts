import { createTouchFixture, expectPosition } from '../../../test/support/fieldFixtures';
import { efield } from '.';
import { createTouchRules } from './actions';

const POSITIVE = { x: 0.3, y: 0.5 };
const VACANT = { x: 0.8, y: 0.2 };

const openDipole = () => createTouchFixture(efield, createTouchRules, 'dipole');

test('a tap on a charge selects it and adds nothing', () => {
  const { store, tap } = openDipole();

  tap({ x: 0.33, y: 0.52 });

  expect([store.model.selectedId, store.model.sources.length]).toEqual(['1', 2]);
});

test('a second tap on a charge clears the selection', () => {
  const { store, tap } = openDipole();
  tap(POSITIVE);

  tap(POSITIVE);

  expect(store.model.selectedId).toBeUndefined();
});

test('a selection is not saved', () => {
  const { store, tap } = openDipole();

  tap(POSITIVE);

  expect(store.captureState().model).not.toHaveProperty('selectedId');
});

test('a tap on the probe places a charge', () => {
  const { store, tap } = openDipole();

  tap(store.model.probePosition);

  expect(store.model.sources).toHaveLength(3);
});

test('a long press on a charge adds nothing', () => {
  const { store, longPress } = openDipole();

  longPress(POSITIVE);

  expect(store.model.sources).toHaveLength(2);
});

test('a charge placed by a long press can be dragged without lifting the finger', () => {
  const { store, controller, longPress } = openDipole();
  longPress(VACANT);

  controller.beginDrag();
  controller.moveDrag({ x: 0.6, y: 0.1 });
  store.advanceFrame(1 / 60);

  expect(store.model.sources[2]).toEqual(expectPosition(0.6, 0.1));
});

test('a dragged charge keeps its offset from the finger', () => {
  const { store, drag } = openDipole();

  drag({ x: 0.33, y: 0.5 }, { x: 0.43, y: 0.7 });

  expect(store.model.sources[0]).toEqual(expectPosition(0.4, 0.7));
});

test('one undo reverts a whole drag', () => {
  const { store, drag } = openDipole();
  drag(POSITIVE, { x: 0.3, y: 0.6 }, { x: 0.3, y: 0.7 });

  store.undo();

  expect(store.model.sources[0]).toMatchObject(POSITIVE);
});

test('a touch that has dragged is neither a tap nor a long press', () => {
  const { store, controller, drag } = openDipole();
  drag(VACANT, { x: 0.82, y: 0.2 });

  controller.tap(VACANT);
  controller.longPress();

  expect(store.model.sources).toHaveLength(2);
});

test('an undo by another finger ends the drag', () => {
  const { store, controller, beginDrag } = openDipole();
  beginDrag(POSITIVE);
  controller.moveDrag({ x: 0.3, y: 0.6 });
  store.undo();

  controller.moveDrag({ x: 0.3, y: 0.7 });

  expect(store.model.sources[0]).toMatchObject(POSITIVE);
});

test('a drag moves the probe', () => {
  const { store, drag } = openDipole();

  drag(store.model.probePosition, VACANT);

  expect(store.model.probePosition).toEqual(expectPosition(0.8, 0.2));
});

test('a hidden probe cannot be dragged', () => {
  const { store, drag } = openDipole();
  const { probePosition } = store.model;
  store.setParameter('showsProbe', false);

  drag(probePosition, VACANT);

  expect(store.model.probePosition).toBe(probePosition);
});
