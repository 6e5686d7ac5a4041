import fc from 'fast-check';
import { createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { createIndices } from '../../physics/scalars';
import {
  advanceGenerator,
  computeAnimatedAngularFrequency,
  computeEmf,
  computeFlux,
  computeMeanPower,
  computePeakEmf,
  computePower,
  PHASE_PERIOD,
} from './model';
import { PARAMETERS } from './parameters';

const DEFAULTS = {
  fluxDensity: 0.5,
  turnCount: 100,
  angularFrequency: 6,
  loadResistance: 100,
  showsFlux: false,
};
const anyParameters = createParametersArbitrary(PARAMETERS);
const anyPhase = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });

test.each([
  { fluxDensity: 0.5, turnCount: 100, angularFrequency: 6, expectedPeak: 3 },
  { fluxDensity: 0.477, turnCount: 120, angularFrequency: 41.9, expectedPeak: 24 },
  { fluxDensity: 0.1, turnCount: 1, angularFrequency: 1, expectedPeak: 0.001 },
  { fluxDensity: 2, turnCount: 500, angularFrequency: 100, expectedPeak: 1000 },
])(
  '$turnCount turns in $fluxDensity T at $angularFrequency rad/s peak at $expectedPeak V',
  ({ expectedPeak, ...parameters }) => {
    expect(computePeakEmf({ ...DEFAULTS, ...parameters }) / expectedPeak).toBeCloseTo(1, 2);
  },
);

test('the EMF is zero when the flux is greatest', () => {
  expect([computeFlux(DEFAULTS, 0), computeEmf(DEFAULTS, 0)]).toEqual([0.005, 0]);
});

test('the EMF equals −N dΦ/dt', () => {
  fc.assert(
    fc.property(anyParameters, anyPhase, (parameters, phase) => {
      const deltaSeconds = 1e-6;
      const halfStep = (parameters.angularFrequency * deltaSeconds) / 2;
      const deltaFlux = computeFlux(parameters, phase + halfStep) - computeFlux(parameters, phase - halfStep);

      expect(computeEmf(parameters, phase)).toBeCloseTo(
        (-parameters.turnCount * deltaFlux) / deltaSeconds,
        5,
      );
    }),
  );
});

test('3 V across 100 Ω gives 90 mW at the peak', () => {
  expect(computePower(DEFAULTS, Math.PI / 2)).toBeCloseTo(0.09, 10);
});

test('the mean power is the average of the instantaneous power over a turn', () => {
  fc.assert(
    fc.property(anyParameters, (parameters) => {
      const samples = createIndices(36).map((index) => computePower(parameters, (index * Math.PI) / 18));
      const average = samples.reduce((sum, sample) => sum + sample) / samples.length;

      expect(computeMeanPower(parameters) / average).toBeCloseTo(1, 8);
    }),
  );
});

test.each([20, 60, 120])('6 rad/s turns the coil by 12 rad in 2 s at %d fps', (frameRate) => {
  let model = { phase: 0 };

  for (let frame = 0; frame < 2 * frameRate; frame++) {
    model = advanceGenerator(model, DEFAULTS, 1 / frameRate);
  }

  expect(model.phase).toBeCloseTo(12, 10);
});

test('a new angular frequency continues from the accumulated phase', () => {
  expect(advanceGenerator({ phase: 50 }, { ...DEFAULTS, angularFrequency: 12 }, 0.01).phase).toBeCloseTo(
    50.12,
    10,
  );
});

test('the phase keeps its remainder when it wraps', () => {
  const { phase } = advanceGenerator({ phase: PHASE_PERIOD - 0.01 }, DEFAULTS, 0.01);

  expect(phase).toBeCloseTo(0.05, 8);
});

test('2 Hz is animated at its true rate', () => {
  expect(computeAnimatedAngularFrequency({ ...DEFAULTS, angularFrequency: 4 * Math.PI })).toBe(4 * Math.PI);
});

test('a faster rotation is always animated faster', () => {
  fc.assert(
    fc.property(anyParameters, (parameters) => {
      const slowerParameters = { ...parameters, angularFrequency: 0.99 * parameters.angularFrequency };

      expect(computeAnimatedAngularFrequency(parameters)).toBeGreaterThan(
        computeAnimatedAngularFrequency(slowerParameters),
      );
    }),
  );
});

test('100 rad/s at 4× speed turns less than a quarter turn in a frame, so it cannot appear to reverse', () => {
  expect(advanceGenerator({ phase: 0 }, { ...DEFAULTS, angularFrequency: 100 }, 4 / 60).phase).toBeLessThan(
    Math.PI / 2,
  );
});
