import { createContext } from '../../../test/support/simulationFixtures';
import { createIndices } from '../../physics/scalars';
import { generator } from '.';
import {
  computeBrightness,
  computeMeanBrightness,
  computeParticleTravel,
  isPowerFlashing,
} from './displayScales';

const DEFAULTS = createContext(generator).parameters;

test.each([
  { angularFrequency: 9.4, speed: 1, expected: false },
  { angularFrequency: 9.5, speed: 1, expected: true },
  { angularFrequency: 2.3, speed: 4, expected: false },
  { angularFrequency: 2.4, speed: 4, expected: true },
  { angularFrequency: 12, speed: 0.25, expected: false },
  { angularFrequency: 100, speed: 1, expected: true },
])(
  'two flashes a turn at $angularFrequency rad/s and $speed× speed exceed 3 a second: $expected',
  ({ angularFrequency, speed, expected }) => {
    expect(isPowerFlashing({ parameters: { ...DEFAULTS, angularFrequency }, speed, isPaused: false })).toBe(
      expected,
    );
  },
);

test('a paused lamp does not flash at any angular frequency', () => {
  expect(
    isPowerFlashing({ parameters: { ...DEFAULTS, angularFrequency: 100 }, speed: 4, isPaused: true }),
  ).toBe(false);
});

test('the lamp is dark when the flux is greatest', () => {
  expect(computeBrightness(DEFAULTS, 0)).toBe(0);
});

test('the lamp is equally bright for either direction of the current', () => {
  expect(computeBrightness(DEFAULTS, 1 + Math.PI)).toBeCloseTo(computeBrightness(DEFAULTS, 1), 10);
});

test('a smaller load resistance makes the lamp brighter', () => {
  expect(computeBrightness({ ...DEFAULTS, loadResistance: 10 }, 1)).toBeGreaterThan(
    computeBrightness(DEFAULTS, 1),
  );
});

test('the mean brightness is the average over a turn', () => {
  const samples = createIndices(1000).map((index) => computeBrightness(DEFAULTS, (index * Math.PI) / 500));

  expect(computeMeanBrightness(DEFAULTS)).toBeCloseTo(
    samples.reduce((sum, sample) => sum + sample) / 1000,
    2,
  );
});

test.each([
  [0.5, 1],
  [2.5, 1],
  [3.5, -1],
  [6, -1],
])('at phase %d the particles move with the sign of the EMF, %d', (phase, expectedSign) => {
  const displacement = computeParticleTravel(DEFAULTS, phase + 0.01) - computeParticleTravel(DEFAULTS, phase);

  expect(Math.sign(displacement)).toBe(expectedSign);
});
