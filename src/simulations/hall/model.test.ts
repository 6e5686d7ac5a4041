import fc from 'fast-check';
import { createContext, createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { hall } from '.';
import { formatQuantity } from '../../i18n/formatQuantity';
import {
  computeDriftVelocity,
  computeHallCoefficient,
  computeHallField,
  computeHallVoltage,
  computeMagneticForce,
  computeSigns,
  getCarrierCharge,
  isOverheating,
} from './model';

const DEFAULTS = createContext(hall).parameters;
const anyParameters = createParametersArbitrary(hall.parameters);

describe.each`
  carrierType    | currentSign | fieldSign | velocitySign | forceSign | voltageSign
  ${'holes'}     | ${1}        | ${1}      | ${1}         | ${-1}     | ${1}
  ${'holes'}     | ${1}        | ${-1}     | ${1}         | ${1}      | ${-1}
  ${'holes'}     | ${-1}       | ${1}      | ${-1}        | ${1}      | ${-1}
  ${'holes'}     | ${-1}       | ${-1}     | ${-1}        | ${-1}     | ${1}
  ${'electrons'} | ${1}        | ${1}      | ${-1}        | ${-1}     | ${-1}
  ${'electrons'} | ${1}        | ${-1}     | ${-1}        | ${1}      | ${1}
  ${'electrons'} | ${-1}       | ${1}      | ${1}         | ${1}      | ${1}
  ${'electrons'} | ${-1}       | ${-1}     | ${1}         | ${-1}     | ${-1}
`(
  '$carrierType with currentSign $currentSign and fieldSign $fieldSign',
  ({ velocitySign, forceSign, voltageSign, ...choices }) => {
    const parameters = { ...DEFAULTS, ...choices };

    test(`the Hall voltage is ${voltageSign} × 3.12 mV`, () => {
      expect(computeHallVoltage(parameters)).toBeCloseTo(voltageSign * 3.12e-3, 5);
    });

    test(`the drift velocity has the sign ${velocitySign}`, () => {
      expect(computeSigns(parameters).driftVelocity).toBe(velocitySign);
    });

    test(`the deflection has the sign ${forceSign}`, () => {
      expect(computeSigns(parameters).magneticForce).toBe(forceSign);
    });

    test(`the lower edge's charge has the sign ${voltageSign}`, () => {
      expect(computeSigns(parameters).lowerEdgeCharge).toBe(voltageSign);
    });
  },
);

test.each([
  ['624 pV', { current: 0.1, fluxDensity: 0.1, carrierDensity: 1e29, thickness: 1e-3 }],
  ['62.4 kV', { current: 5, fluxDensity: 2, carrierDensity: 1e20, thickness: 1e-5 }],
])('an end of the ranges reads %s', (expectedText, values) => {
  expect(formatQuantity(computeHallVoltage({ ...DEFAULTS, ...values }), 'V')).toBe(expectedText);
});

test('5 A and 1.5 T in 0.1 mm of silver give the published 7.9 µV', () => {
  const silver = {
    ...DEFAULTS,
    carrierType: 'electrons',
    current: 5,
    fluxDensity: 1.5,
    carrierDensity: 5.9e28,
  };

  expect(Math.abs(computeHallVoltage(silver) / -7.9e-6 - 1)).toBeLessThan(0.01);
});

test('the Hall coefficient of 8.5e28 electrons per m³ is −7.34e-11 m³/C', () => {
  const copper = { ...DEFAULTS, carrierType: 'electrons', carrierDensity: 8.5e28 };

  expect(computeHallCoefficient(copper) / 1e-11).toBeCloseTo(-7.34, 2);
});

test('1 A through 10 mm × 0.1 mm at 1e25 m⁻³ drifts at 0.624 m/s', () => {
  expect(computeDriftVelocity(DEFAULTS)).toBeCloseTo(0.624, 3);
});

test('the Hall field cancels the magnetic force for any parameters', () => {
  fc.assert(
    fc.property(anyParameters, (parameters) => {
      const electricForce = getCarrierCharge(parameters) * computeHallField(parameters);

      expect(electricForce / computeMagneticForce(parameters)).toBeCloseTo(-1, 9);
    }),
  );
});

test.each([
  { voltage: '0.975 V', carrierDensity: 3.2e22, carrierType: 'holes', expected: false },
  { voltage: '1.04 V', carrierDensity: 3e22, carrierType: 'holes', expected: true },
  { voltage: '−1.04 V', carrierDensity: 3e22, carrierType: 'electrons', expected: true },
])('overheating at $voltage is $expected', ({ carrierDensity, carrierType, expected }) => {
  expect(isOverheating({ ...DEFAULTS, carrierDensity, carrierType })).toBe(expected);
});
