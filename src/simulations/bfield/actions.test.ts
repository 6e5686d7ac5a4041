import { createTouchFixture, expectPosition } from '../../../test/support/fieldFixtures';
import { bfield } from '.';
import { createTouchRules } from './actions';
import { locateHandle } from './geometry';

const CENTER = { x: 0.5, y: 0.5 };
const HANDLE = { x: 0.66, y: 0.5 };

const openMagnet = () => createTouchFixture(bfield, createTouchRules, 'singleMagnet');

test('a long press on empty canvas does nothing', () => {
  const { store, longPress } = openMagnet();
  const { model } = store;

  longPress({ x: 0.2, y: 0.2 });

  expect(store.model).toBe(model);
});

test('a long press on the end of an upright magnet removes it', () => {
  const { store, longPress } = createTouchFixture(bfield, createTouchRules, 'sideBySide');

  longPress({ x: 0.33, y: 0.59 });

  expect(store.model.sources.map(({ id }) => id)).toEqual(['2']);
});

test('a drag moves a magnet without turning it', () => {
  const { store, drag } = openMagnet();

  drag(CENTER, { x: 0.3, y: 0.2 });

  expect(store.model.sources).toEqual([
    { id: '1', x: expect.closeTo(0.3), y: expect.closeTo(0.2), angle: 0, strength: 1 },
  ]);
});

test('the N pole follows a drag of the handle', () => {
  const { store, tap, drag } = openMagnet();
  tap(CENTER);

  drag(HANDLE, { x: 0.6, y: 0.7 });

  expect(store.model.sources[0].angle).toBeCloseTo(Math.atan(2));
});

test('an angle close to a right angle snaps to it', () => {
  const { store, tap, drag } = openMagnet();
  tap(CENTER);

  drag(HANDLE, { x: 0.51, y: 0.7 });

  expect(store.model.sources[0].angle).toBeCloseTo(Math.PI / 2, 9);
});

test('a tap on the handle turns the magnet and adds none', () => {
  const { store, tap } = openMagnet();
  tap(CENTER);

  tap(HANDLE);

  expect(store.model.sources.map(({ angle }) => angle)).toEqual([expect.closeTo(Math.PI / 4)]);
});

test('a magnet that is not selected has no handle', () => {
  const { store, drag } = openMagnet();

  drag(HANDLE, { x: 0.5, y: 0.7 });

  expect(store.model.sources[0].angle).toBe(0);
});

test('the handle moves to the S end when the N end is at the edge', () => {
  expect(locateHandle({ x: 0.95, y: 0.5, angle: 0 })).toEqual(expectPosition(0.79, 0.5));
});
