/** Maps the model's quantities to the lamp's brightness and the particles' position. */
import { exceedsFlashLimit } from '../../drawing/flashLimit';
import { FULL_TURN } from '../../physics/constants';
import { computeLogarithmicFraction, createIndices, interpolateLinearly } from '../../physics/scalars';
import type { SimulationController } from '../../types/simulation';
import { computeAnimatedAngularFrequency, computePeakFlux, computePower } from './model';
import type { GeneratorParameters } from './parameters';

const FLASHES_PER_TURN = 2;
/** W */
const HALF_BRIGHTNESS_POWER = 0.01;
const MEAN_SAMPLE_COUNT = 32;
/** The range of the charge's amplitude, in coulombs, and the particles' amplitude at its ends, in canvas units. */
const [MINIMUM_CHARGE, MAXIMUM_CHARGE] = [1e-6, 10];
const [MINIMUM_TRAVEL, MAXIMUM_TRAVEL] = [4, 40];

type Playback = Pick<SimulationController<GeneratorParameters>, 'parameters' | 'speed' | 'isPaused'>;

/** True when anything that pulses with the power or the flux has to be drawn steady instead. */
export function isPowerFlashing({ parameters, speed, isPaused }: Playback): boolean {
  const turnsPerSecond = (computeAnimatedAngularFrequency(parameters) * speed) / FULL_TURN;
  return !isPaused && exceedsFlashLimit(FLASHES_PER_TURN * turnsPerSecond);
}

/** Returns a brightness from 0 to 1. It saturates, because the peak power ranges from 1 nW to 1 MW. */
export function computeBrightness(parameters: GeneratorParameters, phase: number): number {
  const power = computePower(parameters, phase);
  return power / (power + HALF_BRIGHTNESS_POWER);
}

export function computeMeanBrightness(parameters: GeneratorParameters): number {
  const phaseStep = FULL_TURN / FLASHES_PER_TURN / MEAN_SAMPLE_COUNT;
  const samples = createIndices(MEAN_SAMPLE_COUNT).map((index) =>
    computeBrightness(parameters, (index + 0.5) * phaseStep),
  );
  return samples.reduce((sum, sample) => sum + sample) / MEAN_SAMPLE_COUNT;
}

/**
 * Returns the particles' displacement from the upper brush toward the lamp, in canvas units. It follows the
 * integral of the current, −(NBA/R) cos θ, with the amplitude on a logarithmic scale.
 */
export function computeParticleTravel(parameters: GeneratorParameters, phase: number): number {
  const peakCharge = (parameters.turnCount * computePeakFlux(parameters)) / parameters.loadResistance;
  const fraction = computeLogarithmicFraction(peakCharge, MINIMUM_CHARGE, MAXIMUM_CHARGE);
  return -interpolateLinearly(MINIMUM_TRAVEL, MAXIMUM_TRAVEL, fraction) * Math.cos(phase);
}
