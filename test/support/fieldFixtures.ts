/** Inputs and path readers for the tests of the two field simulations. */
import fc from 'fast-check';
import { PATH_SCALE } from '../../src/drawing/field/fieldPaths';
import { FieldTouchController } from '../../src/drawing/field/FieldTouchController';
import { SimulationStore } from '../../src/stores/SimulationStore';
import { createContext } from './simulationFixtures';

/** Canvas coordinates that are often equal, almost equal or on the edge. */
const COORDINATES = fc.oneof(
  fc.constantFrom(0, 200, 203, 212, 400),
  fc.double({ min: 0, max: 400, noNaN: true }),
);
const ANGLES = fc.oneof(
  fc.constantFrom(0, Math.PI),
  fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180),
);
const POSITIONS = fc.oneof(
  fc.record({ x: COORDINATES, y: COORDINATES }),
  fc.record({ x: fc.integer({ min: 0, max: 400 }), y: fc.integer({ min: 0, max: 400 }) }),
);

export const CHARGE_LAYOUTS = fc.array(
  fc.tuple(POSITIONS, fc.constantFrom(1, -1)).map(([{ x, y }, chargeSign]) => ({ x, y, chargeSign })),
  { maxLength: 20, size: 'max' },
);
export const DIPOLE_LAYOUTS = fc.array(
  fc
    .tuple(POSITIONS, ANGLES)
    .map(([{ x, y }, angle]) => ({ x, y, momentX: Math.cos(angle), momentY: Math.sin(angle) })),
  { maxLength: 10, size: 'max' },
);

/** Returns the coordinate pairs of each subpath of a field path, in canvas units. */
export function parsePathPoints(path) {
  return path
    .split('M')
    .slice(1)
    .map((subpath) =>
      Array.from(subpath.matchAll(/(-?\d+) (-?\d+)/g), ([, x, y]) => ({
        x: x / PATH_SCALE,
        y: y / PATH_SCALE,
      })),
    );
}

/** Returns the base's center and the direction of each arrowhead in a path. */
export function parseArrowheads(path) {
  return parsePathPoints(path).map(([tip, left, right]) => {
    const [x, y] = [(left.x + right.x) / 2, (left.y + right.y) / 2];
    return { x, y, directionX: tip.x - x, directionY: tip.y - y };
  });
}

/** Opens an example in a store, and returns its canvas's touch logic. Positions are the model's, with y up. */
export function createTouchFixture(definition, createTouchRules, exampleKey) {
  const store = new SimulationStore(definition);
  store.loadExample(exampleKey);
  const rules = createTouchRules({ store, translate: createContext(definition).translate });
  const controller = new FieldTouchController(store, rules, 0.055);
  const beginDrag = (start) => {
    controller.beginTouch(start);
    controller.beginDrag();
  };
  return {
    store,
    controller,
    beginDrag,
    tap(position) {
      controller.beginTouch(position);
      controller.tap(position);
    },
    longPress(position) {
      controller.beginTouch(position);
      controller.longPress();
    },
    drag(start, ...positions) {
      beginDrag(start);
      positions.forEach((position) => controller.moveDrag(position));
      controller.endDrag();
    },
  };
}

/** Matches a position to two decimals. */
export function expectPosition(x, y) {
  return expect.objectContaining({ x: expect.closeTo(x), y: expect.closeTo(y) });
}
