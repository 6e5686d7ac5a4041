import fc from 'fast-check';
import { createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { computeCurrentDensity, computeDriftVelocity } from './electrolyte';
import { advanceIonic, INITIAL_MODEL } from './model';
import { PARAMETERS } from './parameters';

const DEFAULTS = { voltage: 5, concentration: 100, mobility: 5e-8, temperature: 298 };
const anyParameters = createParametersArbitrary(PARAMETERS);

function runOneSecond(parameters, framesPerSecond = 1) {
  let model = INITIAL_MODEL;
  for (let frame = 0; frame < framesPerSecond; frame++) {
    model = advanceIonic(model, parameters, 1 / framesPerSecond);
  }
  return model;
}

test.each([20, 120])('the state at %i fps equals the state at 60 fps', (framesPerSecond) => {
  fc.assert(
    fc.property(anyParameters, (parameters) => {
      const { ionDistance, wireDistance, thermalPhase } = runOneSecond(parameters, 60);

      expect(runOneSecond(parameters, framesPerSecond)).toEqual({
        ionDistance: expect.closeTo(ionDistance, 12),
        wireDistance: expect.closeTo(wireDistance, 12),
        thermalPhase: expect.closeTo(thermalPhase, 9),
      });
    }),
  );
});

test.each([
  ['drift', computeDriftVelocity, 'ionDistance'],
  ['current', computeCurrentDensity, 'wireDistance'],
])('a larger %s is drawn faster over the whole range', (_, computeTrueRate, field) => {
  fc.assert(
    fc.property(anyParameters, anyParameters, (first, second) => {
      fc.pre(computeTrueRate(first) > 1.001 * computeTrueRate(second));

      expect(runOneSecond(first)[field]).toBeGreaterThan(runOneSecond(second)[field]);
    }),
  );
});

test('the drawn drift takes from 1 s to 3 min to cross the 10 mm gap at any setting', () => {
  fc.assert(
    fc.property(anyParameters, (parameters) => {
      const crossingSeconds = 0.01 / runOneSecond(parameters).ionDistance;

      expect(crossingSeconds).toBeGreaterThan(1);
      expect(crossingSeconds).toBeLessThan(180);
    }),
  );
});

test('the concentration does not change the drawn drift', () => {
  expect(runOneSecond({ ...DEFAULTS, concentration: 2000 }).ionDistance).toBe(
    runOneSecond(DEFAULTS).ionDistance,
  );
});

test('the thermal motion is faster at a higher temperature', () => {
  expect(runOneSecond({ ...DEFAULTS, temperature: 299 }).thermalPhase).toBeGreaterThan(
    runOneSecond(DEFAULTS).thermalPhase,
  );
});
