import { FULL_TURN } from '../../physics/constants';
import { computeSlowMotionFactor } from '../../physics/slowMotion';
import type { GeneratorParameters } from './parameters';

/** m² */
export const COIL_AREA = 0.01;
/** The fastest rotation that is animated at its true rate, in rad/s: 2 Hz. */
const MAXIMUM_TRUE_ANGULAR_FREQUENCY = 2 * FULL_TURN;
/** Maps 100 rad/s to about 3 turns a second, which does not appear to reverse at 4× speed and 60 fps. */
const SLOW_MOTION_EXPONENT = 0.2;
/** The phase wraps after many whole turns, because the graph's cursor crosses several turns in one sweep. */
export const PHASE_PERIOD = 5040 * FULL_TURN;

export interface GeneratorModel {
  /** The accumulated angle from the field to the coil's normal, in radians. */
  readonly phase: number;
}

/** Returns the greatest flux through one turn, in webers. */
export function computePeakFlux({ fluxDensity }: GeneratorParameters): number {
  return fluxDensity * COIL_AREA;
}

/** Returns the flux through one turn, in webers. */
export function computeFlux(parameters: GeneratorParameters, phase: number): number {
  return computePeakFlux(parameters) * Math.cos(phase);
}

/** Returns the amplitude of the EMF, in volts. */
export function computePeakEmf(parameters: GeneratorParameters): number {
  return parameters.turnCount * computePeakFlux(parameters) * parameters.angularFrequency;
}

/** Returns the EMF in volts: the upper brush's potential minus the lower brush's. */
export function computeEmf(parameters: GeneratorParameters, phase: number): number {
  return computePeakEmf(parameters) * Math.sin(phase);
}

/** Returns the RMS value of the EMF, in volts. */
export function computeRmsEmf(parameters: GeneratorParameters): number {
  return computePeakEmf(parameters) / Math.SQRT2;
}

/** Returns the instantaneous power in the load, in watts. */
export function computePower(parameters: GeneratorParameters, phase: number): number {
  return computeEmf(parameters, phase) ** 2 / parameters.loadResistance;
}

/** Returns the power in the load averaged over a turn, in watts. */
export function computeMeanPower(parameters: GeneratorParameters): number {
  return computePeakEmf(parameters) ** 2 / (2 * parameters.loadResistance);
}

/** Returns the torque that keeps the rotation steady, averaged over a turn, in newton meters. */
export function computeMeanTorque(parameters: GeneratorParameters): number {
  return computeMeanPower(parameters) / parameters.angularFrequency;
}

/** Returns the true frequency, in hertz. */
export function computeFrequency({ angularFrequency }: GeneratorParameters): number {
  return angularFrequency / FULL_TURN;
}

export function isSlowMotion({ angularFrequency }: GeneratorParameters): boolean {
  return angularFrequency > MAXIMUM_TRUE_ANGULAR_FREQUENCY;
}

/** Returns the rate at which the phase advances, in rad/s. It increases strictly with the true rate. */
export function computeAnimatedAngularFrequency({ angularFrequency }: GeneratorParameters): number {
  const rateRatio = angularFrequency / MAXIMUM_TRUE_ANGULAR_FREQUENCY;
  return angularFrequency / computeSlowMotionFactor(rateRatio, SLOW_MOTION_EXPONENT);
}

export function advanceGenerator(
  model: GeneratorModel,
  parameters: GeneratorParameters,
  deltaSeconds: number,
): GeneratorModel {
  return { phase: (model.phase + computeAnimatedAngularFrequency(parameters) * deltaSeconds) % PHASE_PERIOD };
}
