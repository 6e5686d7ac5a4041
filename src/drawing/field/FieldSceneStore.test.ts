import { CANVAS_BOUNDS, createChargeLayout } from '../../../bench/fieldLayouts';
import { FakeFrameScheduler } from '../../../test/support/FakeFrameScheduler';
import { COULOMB_LAW } from '../../physics/field/coulombLaw';
import { FieldRenderer } from './FieldRenderer';
import { FieldSceneStore } from './FieldSceneStore';

const KIND = { name: 'electric', law: COULOMB_LAW, projectSource: (charge) => charge };

function createFixture(chargeCount) {
  const charges = createChargeLayout(1, chargeCount, 'alternating');
  const scheduler = new FakeFrameScheduler();
  const store = new FieldSceneStore(KIND, CANVAS_BOUNDS, scheduler, charges);
  return {
    store,
    scheduler,
    charges,
    moveLastCharge: (x) => [...charges.slice(0, -1), { ...charges.at(-1), x }],
    getDrawnX: () => store.scene.sources.at(-1).x,
    runFrames: (count) => Array.from({ length: count }, () => scheduler.runFrame(16)),
  };
}

test('an edit outside a drag is drawn at once', () => {
  const { store, moveLastCharge, getDrawnX } = createFixture(2);

  store.update(moveLastCharge(100), false);

  expect(getDrawnX()).toBe(100);
});

test('one frame draws the latest of several touch events', () => {
  const { store, moveLastCharge, getDrawnX, runFrames } = createFixture(4);
  [100, 110, 120].forEach((x) => store.update(moveLastCharge(x), true));

  runFrames(1);

  expect(getDrawnX()).toBe(120);
});

test('a large scene catches up with a finger that moved between its two frames', () => {
  const { store, moveLastCharge, getDrawnX, runFrames } = createFixture(20);
  store.update(moveLastCharge(100), true);
  runFrames(1);
  store.update(moveLastCharge(120), true);

  runFrames(3);

  expect(getDrawnX()).toBe(120);
});

test('a finger that rests requests no more frames', () => {
  const { store, scheduler, moveLastCharge, runFrames } = createFixture(20);
  store.update(moveLastCharge(100), true);

  runFrames(2);

  expect(scheduler.pendingRequestCount).toBe(0);
});

test('a release restores final quality, which a frame of the drag does not overwrite', () => {
  const { store, moveLastCharge, runFrames } = createFixture(20);
  const charges = moveLastCharge(100);
  store.update(charges, true);
  runFrames(1);

  store.update(charges, false);
  runFrames(2);

  expect(store.scene.linePath).toBe(
    new FieldRenderer(COULOMB_LAW, CANVAS_BOUNDS, 'final').renderScene(charges).linePath,
  );
});

test('a source that is removed during a drag leaves the picture', () => {
  const { store, moveLastCharge, runFrames } = createFixture(4);
  const charges = moveLastCharge(100);
  store.update(charges, true);
  runFrames(1);

  store.update(charges.slice(1), true);
  runFrames(1);

  expect(store.scene.sources).toHaveLength(3);
});

test('a drag of the probe renders nothing', () => {
  const { store, charges, runFrames } = createFixture(2);
  const { scene } = store;

  store.update(charges, true);
  runFrames(1);
  store.update(charges, false);

  expect(store.scene).toBe(scene);
});
