import fc from 'fast-check';
import { createContext, createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { hall } from '.';
import { SimulationStore } from '../../stores/SimulationStore';
import { advanceCarriers, computeBuildUp, traceCarriers } from './carrierMotion';
import { computeCarrierCount, computeDrawnSpeed } from './displayScales';
import { computeDriftVelocity } from './model';

const DEFAULTS = createContext(hall).parameters;
const SWITCHED_MODEL = { driftPhase: 0.3, travelSinceSwitch: 0 };
const TRAIL_LENGTH = 0.05;
const anyParameters = createParametersArbitrary(hall.parameters);

function runFrames(parameters, seconds, framesPerSecond) {
  let model = SWITCHED_MODEL;
  for (let frame = 0; frame < seconds * framesPerSecond; frame++) {
    model = advanceCarriers(model, parameters, 1 / framesPerSecond);
  }
  return model;
}

/** Returns the largest sideways displacement within any trail, `seconds` after a switch. */
function measureDeflection(seconds) {
  const paths = traceCarriers(runFrames(DEFAULTS, seconds, 20), DEFAULTS, TRAIL_LENGTH);
  return Math.max(...paths.map((path) => Math.abs(path[0].y - path.at(-1).y)));
}

test.each([20, 120])('the state at %i fps equals the state at 60 fps', (framesPerSecond) => {
  fc.assert(
    fc.property(anyParameters, (parameters) => {
      const expectedModel = runFrames(parameters, 2, 60);

      expect(runFrames(parameters, 2, framesPerSecond)).toEqual({
        driftPhase: expect.closeTo(expectedModel.driftPhase, 9),
        travelSinceSwitch: expect.closeTo(expectedModel.travelSinceSwitch, 9),
      });
    }),
    { numRuns: 25 },
  );
});

test('the paths straighten during the build-up', () => {
  expect(measureDeflection(3)).toBeLessThan(measureDeflection(0.5) / 4);
});

test('the paths are straight in the steady state', () => {
  expect(measureDeflection(20)).toBeCloseTo(0, 3);
});

test('no carrier on the track ever moves against the magnetic force', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 200 }), (frameCount) => {
      const model = runFrames(DEFAULTS, frameCount / 20, 20);
      const previousPaths = traceCarriers(model, DEFAULTS, TRAIL_LENGTH);

      const risingPaths = traceCarriers(
        advanceCarriers(model, DEFAULTS, 0.05),
        DEFAULTS,
        TRAIL_LENGTH,
      ).filter(([{ x, y }], index) => x > previousPaths[index][0].x && y > previousPaths[index][0].y + 1e-9);

      expect(risingPaths).toEqual([]);
    }),
  );
});

test('the carriers stay between the edges in any state', () => {
  fc.assert(
    fc.property(anyParameters, fc.integer({ min: 0, max: 10 }), (parameters, seconds) => {
      const points = traceCarriers(runFrames(parameters, seconds, 2), parameters, TRAIL_LENGTH).flat();

      expect(points.filter(({ x, y }) => !Number.isFinite(x) || !(Math.abs(y) <= 1))).toEqual([]);
    }),
  );
});

test.each([
  ['carrierType', 'electrons', 0],
  ['currentSign', -1, 0],
  ['fieldSign', -1, 0],
  ['current', 2, 1],
])('setting %s to %s leaves a build-up of %i', (key, value, expectedBuildUp) => {
  const store = new SimulationStore(hall);

  store.setParameter(key, value);

  expect(computeBuildUp(store.model.travelSinceSwitch)).toBeCloseTo(expectedBuildUp);
});

test.each([
  ['five times the current', { current: 5 }],
  ['a fifth of the density', { carrierDensity: 2e24 }],
  ['a fifth of the thickness', { thickness: 2e-5 }],
])('%s moves the drawn carriers visibly faster', (_, values) => {
  expect(computeDrawnSpeed({ ...DEFAULTS, ...values })).toBeGreaterThan(1.3 * computeDrawnSpeed(DEFAULTS));
});

test('faster carriers are drawn faster over the full ranges', () => {
  fc.assert(
    fc.property(anyParameters, anyParameters, (first, second) => {
      fc.pre(Math.abs(computeDriftVelocity(first) / computeDriftVelocity(second)) > 1.001);

      expect(computeDrawnSpeed(first)).toBeGreaterThan(computeDrawnSpeed(second));
    }),
  );
});

test('ten times the density draws more carriers', () => {
  expect(computeCarrierCount({ ...DEFAULTS, carrierDensity: 1e26 })).toBeGreaterThan(
    computeCarrierCount(DEFAULTS),
  );
});
