import fc from 'fast-check';
import { createParametersArbitrary } from '../../../test/support/simulationFixtures';
import {
  computeConductivity,
  computeCurrentDensity,
  computeDiffusionCoefficient,
  computeDriftVelocity,
  computeElectricField,
  computeIonDensity,
  computeMobility,
} from './electrolyte';
import { PARAMETERS } from './parameters';

const DEFAULTS = { voltage: 5, concentration: 100, mobility: 5e-8, temperature: 298 };
/** C/mol */
const FARADAY_CONSTANT = 96485.33;

test.each([
  ['a field of 500 V/m', computeElectricField, 500],
  ['6.022 × 10²⁵ ions of each species in a cubic meter', computeIonDensity, 6.022e25],
  ['a drift velocity of 25 µm/s', computeDriftVelocity, 25e-6],
  ['a conductivity of 0.965 S/m', computeConductivity, 0.965],
])('the defaults give %s', (_, computeQuantity, expectedValue) => {
  expect(computeQuantity(DEFAULTS) / expectedValue).toBeCloseTo(1, 3);
});

test.each([
  ['drift velocity', computeDriftVelocity],
  ['conductivity', computeConductivity],
])('273 K halves the %s', (_, computeQuantity) => {
  expect(computeQuantity({ ...DEFAULTS, temperature: 273 }) / computeQuantity(DEFAULTS)).toBeCloseTo(0.5, 9);
});

test('373 K multiplies the mobility by 2.5', () => {
  expect(computeMobility({ ...DEFAULTS, temperature: 373 }) / 5e-8).toBeCloseTo(2.5, 9);
});

test('the mobility of K⁺ gives its tabulated diffusion coefficient, 1.96 × 10⁻⁹ m²/s', () => {
  expect(computeDiffusionCoefficient({ ...DEFAULTS, mobility: 7.62e-8 }) / 1.96e-9).toBeCloseTo(1, 2);
});

test('the current density is the charge flux of both species at any setting', () => {
  fc.assert(
    fc.property(createParametersArbitrary(PARAMETERS), (parameters) => {
      const chargeFlux = 2 * FARADAY_CONSTANT * parameters.concentration * computeDriftVelocity(parameters);

      expect(computeCurrentDensity(parameters) / chargeFlux).toBeCloseTo(1, 6);
    }),
  );
});
