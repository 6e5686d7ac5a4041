import { CANVAS_BOUNDS, createChargeLayout } from '../../../bench/fieldLayouts';
import { COULOMB_LAW } from '../../physics/field/coulombLaw';
import { FieldRenderer } from './FieldRenderer';
import { FieldSceneStore } from './FieldSceneStore';

const KIND = { name: 'electric', law: COULOMB_LAW, projectSource: (charge) => charge };

function createFixture(chargeCount) {
  const charges = createChargeLayout(1, chargeCount, 'alternating');
  const store = new FieldSceneStore(KIND, CANVAS_BOUNDS, charges);
  return {
    store,
    charges,
    moveLastCharge: (x) => [...charges.slice(0, -1), { ...charges.at(-1), x }],
    getDrawnX: () => store.scene.sources.at(-1).x,
    runDragFrames: (sources, count) => Array.from({ length: count }, () => store.renderDragFrame(sources)),
  };
}

test('an edit outside a drag is drawn at once', () => {
  const { store, moveLastCharge, getDrawnX } = createFixture(2);

  store.renderFinalScene(moveLastCharge(100));

  expect(getDrawnX()).toBe(100);
});

test('a drag among four charges is drawn in one frame', () => {
  const { moveLastCharge, getDrawnX, runDragFrames } = createFixture(4);

  runDragFrames(moveLastCharge(120), 1);

  expect(getDrawnX()).toBe(120);
});

test('a large scene catches up with a finger that moved between its two frames', () => {
  const { moveLastCharge, getDrawnX, runDragFrames } = createFixture(20);
  runDragFrames(moveLastCharge(100), 1);

  runDragFrames(moveLastCharge(120), 3);

  expect(getDrawnX()).toBe(120);
});

test('a finger that rests renders no more scenes', () => {
  const { store, moveLastCharge, runDragFrames } = createFixture(20);
  const charges = moveLastCharge(100);
  runDragFrames(charges, 2);
  const { scene } = store;

  runDragFrames(charges, 2);

  expect(store.scene).toBe(scene);
});

test('a release restores final quality, which the unfinished scene of the drag does not overwrite', () => {
  const { store, moveLastCharge, runDragFrames } = createFixture(20);
  const charges = moveLastCharge(100);
  runDragFrames(charges, 1);

  store.renderFinalScene(charges);
  runDragFrames(charges, 2);

  expect(store.scene.linePath).toBe(
    new FieldRenderer(COULOMB_LAW, CANVAS_BOUNDS, 'final').renderScene(charges).linePath,
  );
});

test('a source that is removed during a drag leaves the picture', () => {
  const { store, moveLastCharge, runDragFrames } = createFixture(4);
  const charges = moveLastCharge(100);
  runDragFrames(charges, 1);

  runDragFrames(charges.slice(1), 1);

  expect(store.scene.sources).toHaveLength(3);
});

test('a drag of the probe renders nothing', () => {
  const { store, charges, runDragFrames } = createFixture(2);
  const { scene } = store;

  runDragFrames(charges, 1);
  store.renderFinalScene(charges);

  expect(store.scene).toBe(scene);
});
