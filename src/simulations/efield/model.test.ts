import fc from 'fast-check';
import { getExampleState } from '../../../test/support/simulationFixtures';
import { SimulationStore } from '../../stores/SimulationStore';
import { efield } from '.';
import { computeElectricField, computeFieldStrength, computePotential } from './model';

const CENTER = { x: 0.5, y: 0.5 };
const createCharge = (x, chargeSign) => ({ x, y: 0.5, chargeSign });

test('0.25 m from a lone positive charge, the field is 144 V/m', () => {
  expect(computeFieldStrength([createCharge(0.5, 1)], { x: 0.75, y: 0.5 })).toBeCloseTo(143.8, 1);
});

test('0.25 m from a lone positive charge, the potential is 36 V', () => {
  expect(computePotential([createCharge(0.5, 1)], { x: 0.75, y: 0.5 })).toBeCloseTo(35.95, 1);
});

test('above a negative charge, the field points down', () => {
  expect(computeElectricField([createCharge(0.5, -1)], { x: 0.5, y: 0.75 })).toEqual({
    x: 0,
    y: expect.closeTo(-143.8, 1),
  });
});

test('midway between two like charges, the field is exactly zero', () => {
  expect(computeFieldStrength([createCharge(0.3, 1), createCharge(0.7, 1)], CENTER)).toBe(0);
});

test('on a charge, the potential is that at the clamped distance of 2 cm', () => {
  expect(computePotential([createCharge(0.5, 1)], CENTER)).toBeCloseTo(449.4, 1);
});

test('the field is minus the gradient of the potential', () => {
  const fractions = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const charges = fc.record({
    x: fractions.map((x) => 0.4 * x),
    y: fractions,
    chargeSign: fc.constantFrom(1, -1),
  });
  const step = 1e-4;
  fc.assert(
    fc.property(fc.array(charges, { maxLength: 20 }), (sources) => {
      const computeSlope = (x, y) =>
        (computePotential(sources, { x: 0.5 + x, y: 0.5 + y }) -
          computePotential(sources, { x: 0.5 - x, y: 0.5 - y })) /
        (2 * step);

      expect(computeElectricField(sources, CENTER)).toEqual({
        x: expect.closeTo(-computeSlope(step, 0), 1),
        y: expect.closeTo(-computeSlope(0, step), 1),
      });
    }),
  );
});

test('between the parallel plates, the field varies by less than 5% along the middle', () => {
  const { sources } = getExampleState(efield, 'parallelPlates').model;

  const ratio = computeFieldStrength(sources, { x: 0.62, y: 0.5 }) / computeFieldStrength(sources, CENTER);

  expect(Math.abs(ratio - 1)).toBeLessThan(0.05);
});

test.each([20, 60, 120])('at %d fps, one second advances the time and nothing else', (frameRate) => {
  const store = new SimulationStore(efield);
  store.loadExample('dipole');

  for (let frame = 0; frame < frameRate; frame++) {
    store.advanceFrame(1 / frameRate);
  }

  expect(store.captureState()).toEqual({
    ...getExampleState(efield, 'dipole'),
    elapsedSeconds: expect.closeTo(1, 9),
  });
});
