/** Maps quantities that span many decades to sizes and intensities that can be drawn. */
import { exceedsFlashLimit } from '../../drawing/flashLimit';
import { FULL_TURN, QUARTER_TURN } from '../../physics/constants';
import { interpolateLinearly } from '../../physics/scalars';
import {
  computeAnimationFrequency,
  computeNormalizedCurrent,
  computeNormalizedFlux,
  computeNormalizedVoltage,
  computePeakFlux,
  computeWindings,
  type WindingName,
} from './model';
import type { TransformerParameters } from './parameters';

/** The SI values that are drawn at half of full scale. */
const HALF_SCALE = { flux: 4.5e-3, current: 0.5, ampereTurns: 10, power: 3 };
const COMPRESSION_EXPONENT = 0.8;
const MAXIMUM_FLUX_LINE_COUNT = 5;
/** The range of the particles' amplitude, in canvas units. */
const [MINIMUM_PARTICLE_AMPLITUDE, MAXIMUM_PARTICLE_AMPLITUDE] = [2, 52];
/** The mean of sin² over a cycle. */
const MEAN_SQUARE = 0.5;

/** The inputs of everything that moves. */
export interface AnimationState {
  readonly parameters: TransformerParameters;
  readonly phase: number;
  /** Simulated seconds per real second. */
  readonly speed: number;
  readonly isPaused: boolean;
}

/** Returns a fraction in (0, 1) that grows with `value`, and most steeply around `halfScaleValue`. */
function compressToFraction(value: number, halfScaleValue: number): number {
  return 1 / (1 + (halfScaleValue / value) ** COMPRESSION_EXPONENT);
}

export function computeFluxScale(parameters: TransformerParameters): number {
  return compressToFraction(computePeakFlux(parameters), HALF_SCALE.flux);
}

export function computeFluxLineCount(parameters: TransformerParameters): number {
  return Math.ceil(MAXIMUM_FLUX_LINE_COUNT * computeFluxScale(parameters));
}

/** Returns the scale of the field that a winding's current alone would produce. */
export function computeFieldScale(windingName: WindingName, parameters: TransformerParameters): number {
  const { turnCount, current } = computeWindings(parameters)[windingName];
  return compressToFraction(turnCount * current, HALF_SCALE.ampereTurns);
}

/** Returns how many times slower than the true rate the picture moves. */
export function computeSlowdownFactor(frequency: number, speed: number): number {
  return frequency / (computeAnimationFrequency(frequency) * speed);
}

/** Returns the square of a normalized sinusoid, or its mean where the square would flash too often. */
function computeIntensity(normalizedValue: number, { parameters, speed, isPaused }: AnimationState): number {
  const flashRate = isPaused ? 0 : 2 * computeAnimationFrequency(parameters.frequency) * speed;
  return exceedsFlashLimit(flashRate) ? MEAN_SQUARE : normalizedValue ** 2;
}

export function computeLampBrightness(state: AnimationState): number {
  const peakBrightness = compressToFraction(
    computeWindings(state.parameters).secondary.power,
    HALF_SCALE.power,
  );
  return peakBrightness * computeIntensity(computeNormalizedVoltage(state.phase), state);
}

export function computeFluxLineOpacity(state: AnimationState): number {
  return Math.sqrt(computeIntensity(computeNormalizedFlux(state.phase), state));
}

/** Returns the particles' displacement along a winding's route, and its rate per real second. */
export function computeParticleMotion(
  windingName: WindingName,
  { parameters, phase, speed }: AnimationState,
): { travel: number; speed: number } {
  const currentScale = compressToFraction(
    computeWindings(parameters)[windingName].current,
    HALF_SCALE.current,
  );
  const amplitude = interpolateLinearly(MINIMUM_PARTICLE_AMPLITUDE, MAXIMUM_PARTICLE_AMPLITUDE, currentScale);
  const angularFrequency = FULL_TURN * computeAnimationFrequency(parameters.frequency) * speed;
  // The route leads away from the upper terminal, so a current into that terminal runs backward along it.
  // The displacement is the integral of the velocity, and so a quarter cycle behind it.
  return {
    travel: -amplitude * computeNormalizedCurrent(windingName, phase - QUARTER_TURN),
    speed: -amplitude * angularFrequency * computeNormalizedCurrent(windingName, phase),
  };
}
