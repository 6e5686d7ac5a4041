import fc from 'fast-check';
import { createContext, createParametersArbitrary } from '../../../test/support/simulationFixtures';
import { createIndices } from '../../physics/scalars';
import { transformer } from '.';
import {
  computeFluxLineCount,
  computeFluxLineOpacity,
  computeFluxScale,
  computeLampBrightness,
  computeParticleMotion,
  computeSlowdownFactor,
} from './displayScales';
import { advanceTransformer } from './model';
import { PARAMETERS } from './parameters';

const DEFAULTS = createContext(transformer).parameters;
const VOLTAGE_PEAK = { parameters: DEFAULTS, phase: Math.PI / 2, speed: 1 };

/** Returns the number of local maxima of `computeIntensity` in each real second. */
function measureFlashRate(computeIntensity, parameters, speed) {
  const [seconds, frameRate] = [10, 60];
  const intensities = createIndices(seconds * frameRate).map((frame) => {
    const { phase } = advanceTransformer({ phase: 0 }, parameters, (speed * frame) / frameRate);
    return computeIntensity({ parameters, phase, speed });
  });
  const maxima = intensities.filter(
    (intensity, frame) => intensity > intensities[frame - 1] && intensity >= intensities[frame + 1],
  );
  return maxima.length / seconds;
}

describe.each([
  ['lamp', computeLampBrightness],
  ['flux', computeFluxLineOpacity],
])('the %s', (_, computeIntensity) => {
  test.each([0.25, 1, 4])('flashes at most 3 times a second at %d× speed, at any frequency', (speed) => {
    const flashRates = createIndices(100).map((index) =>
      measureFlashRate(computeIntensity, { ...DEFAULTS, frequency: index + 1 }, speed),
    );

    expect(Math.max(...flashRates)).toBeLessThanOrEqual(3);
  });

  test('peaks twice in each two-second cycle at the defaults', () => {
    expect(measureFlashRate(computeIntensity, DEFAULTS, 1)).toBeCloseTo(1, 0);
  });
});

test('the lamp is dark when the voltage is zero', () => {
  expect(computeLampBrightness({ ...VOLTAGE_PEAK, phase: 0 })).toBe(0);
});

test('a lamp that would flash too often shows half of its peak brightness', () => {
  expect(computeLampBrightness({ ...VOLTAGE_PEAK, speed: 4 })).toBeCloseTo(
    computeLampBrightness(VOLTAGE_PEAK) / 2,
  );
});

test('a paused lamp shows its instantaneous brightness at any speed', () => {
  expect(computeLampBrightness({ ...VOLTAGE_PEAK, phase: 0, speed: 4, isPaused: true })).toBe(0);
});

test('more power makes the lamp brighter', () => {
  const parameters = { ...DEFAULTS, loadResistance: 50 };

  expect(computeLampBrightness({ ...VOLTAGE_PEAK, parameters })).toBeGreaterThan(
    computeLampBrightness(VOLTAGE_PEAK),
  );
});

test('the drawn flux grows with V₁/(f·N₁)', () => {
  const computeRatio = ({ primaryVoltage, frequency, primaryTurnCount }) =>
    primaryVoltage / (frequency * primaryTurnCount);
  const anyParameters = createParametersArbitrary(PARAMETERS);

  fc.assert(
    fc.property(anyParameters, anyParameters, (first, second) => {
      fc.pre(computeRatio(first) > 1.001 * computeRatio(second));

      expect(computeFluxScale(first)).toBeGreaterThan(computeFluxScale(second));
    }),
  );
});

test('twice the frequency draws fewer flux lines than the defaults', () => {
  expect(computeFluxLineCount({ ...DEFAULTS, frequency: 100 })).toBeLessThan(computeFluxLineCount(DEFAULTS));
});

test('the particles of the winding with the larger current move faster', () => {
  const [primarySpeed, secondarySpeed] = ['primary', 'secondary'].map((windingName) =>
    Math.abs(computeParticleMotion(windingName, VOLTAGE_PEAK).speed),
  );

  expect(secondarySpeed).toBeGreaterThan(primarySpeed);
});

test.each([0.25, 1, 4])('the slowdown factor is the true rate over the shown rate at %d× speed', (speed) => {
  const shownCycleCount =
    advanceTransformer({ phase: 0 }, { ...DEFAULTS, frequency: 60 }, speed).phase / (2 * Math.PI);

  expect(computeSlowdownFactor(60, speed)).toBeCloseTo(60 / shownCycleCount);
});
