import fc from 'fast-check';
import { createContext, createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { transformer } from '.';
import {
  advanceTransformer,
  classifyTransformer,
  computePeakFlux,
  computeReflectedResistance,
  computeWindings,
} from './model';
import { PARAMETERS } from './parameters';

const DEFAULTS = createContext(transformer).parameters;

function assertForAnyParameters(check) {
  fc.assert(fc.property(createParametersArbitrary(PARAMETERS), check));
}

function measurePhaseAdvance(frequency, frameRate = 60) {
  let model = { phase: 0 };
  for (let frame = 0; frame < frameRate; frame++) {
    model = advanceTransformer(model, { ...DEFAULTS, frequency }, 1 / frameRate);
  }
  return model.phase;
}

describe('120 V on a 400:30 transformer with a 6.92 Ω load (OpenStax)', () => {
  const { primary, secondary } = computeWindings({
    ...DEFAULTS,
    primaryVoltage: 120,
    primaryTurnCount: 400,
    secondaryTurnCount: 30,
    loadResistance: 6.92,
  });

  test('gives 9 V', () => {
    expect(secondary.voltage).toBeCloseTo(9, 10);
  });

  test('draws 97.5 mA', () => {
    expect(primary.current).toBeCloseTo(0.0975, 3);
  });
});

test('P₁ = P₂ for any parameters', () => {
  assertForAnyParameters((parameters) => {
    const { primary, secondary } = computeWindings(parameters);

    expect(primary.power / secondary.power).toBeCloseTo(1, 12);
  });
});

test('the output power is the Joule heating of the load', () => {
  assertForAnyParameters((parameters) => {
    const { current, power } = computeWindings(parameters).secondary;

    expect(power / (current ** 2 * parameters.loadResistance)).toBeCloseTo(1, 12);
  });
});

test('the ampere-turns of the two windings are equal', () => {
  assertForAnyParameters((parameters) => {
    const { primary, secondary } = computeWindings(parameters);

    expect(primary.current / secondary.current).toBeCloseTo(secondary.turnCount / primary.turnCount, 10);
  });
});

test('the reflected resistance is V₁/I₁', () => {
  assertForAnyParameters((parameters) => {
    const { voltage, current } = computeWindings(parameters).primary;

    expect((computeReflectedResistance(parameters) * current) / voltage).toBeCloseTo(1, 12);
  });
});

test('the peak flux satisfies the EMF equation V₁ = 4.443·f·N₁·Φ₀', () => {
  assertForAnyParameters((parameters) => {
    const { primaryVoltage, frequency, primaryTurnCount } = parameters;

    expect(primaryVoltage / (frequency * primaryTurnCount * computePeakFlux(parameters))).toBeCloseTo(
      4.443,
      3,
    );
  });
});

test.each([
  [99, 'stepDown'],
  [100, 'oneToOne'],
  [101, 'stepUp'],
])('100 turns to %d is %s', (secondaryTurnCount, expectedKind) => {
  expect(classifyTransformer({ ...DEFAULTS, secondaryTurnCount })).toBe(expectedKind);
});

test.each([20, 60, 120])('50 Hz advances half a cycle in one second at %d fps', (frameRate) => {
  expect(measurePhaseAdvance(50, frameRate)).toBeCloseTo(Math.PI, 10);
});

test('every higher frequency is animated faster', () => {
  for (let frequency = 1; frequency < 100; frequency++) {
    expect(measurePhaseAdvance(frequency + 1)).toBeGreaterThan(measurePhaseAdvance(frequency));
  }
});

test.each([50, 60, 100])('%d Hz does not alias at 4× speed and 20 fps', (frequency) => {
  const { phase } = advanceTransformer({ phase: 0 }, { ...DEFAULTS, frequency }, 4 / 20);

  expect(phase).toBeLessThan(Math.PI / 3);
});
