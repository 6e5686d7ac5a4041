import fc from 'fast-check';
import { createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { advanceCircuit, computeCurrent, computePower } from './model';
import { PARAMETERS } from './parameters';

test.each([
  { voltage: 12, resistance: 100, expectedCurrent: 0.12 },
  { voltage: 3, resistance: 3.6, expectedCurrent: 0.833 },
  { voltage: 12, resistance: 4.8, expectedCurrent: 2.5 },
])('$voltage V across $resistance Ω drives $expectedCurrent A', ({ expectedCurrent, ...components }) => {
  expect(computeCurrent(components)).toBeCloseTo(expectedCurrent, 3);
});

test('the power equals I²R', () => {
  fc.assert(
    fc.property(createParametersArbitrary(PARAMETERS), (parameters) => {
      expect(computePower(parameters)).toBeCloseTo(
        computeCurrent(parameters) ** 2 * parameters.resistance,
        8,
      );
    }),
  );
});

test.each([20, 60, 120])('0.12 A transfers 0.24 C in 2 s at %d fps', (frameRate) => {
  let model = { transferredCharge: 0 };

  for (let frame = 0; frame < 2 * frameRate; frame++) {
    model = advanceCircuit(model, { voltage: 12, resistance: 100 }, 1 / frameRate);
  }

  expect(model.transferredCharge).toBeCloseTo(0.24, 10);
});
