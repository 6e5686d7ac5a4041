/** A plane wave that travels along +x, with E along y and B along z, in a right-handed frame. */
import { FULL_TURN } from '../../physics/constants';
import { clamp } from '../../physics/scalars';
import type { SimulationState } from '../../types/simulation';
import { PARAMETERS, type WaveParameters } from './parameters';

export interface WaveModel {
  /** The phase at x = 0 in cycles: the integral of the frequency over time. */
  readonly cycleCount: number;
}

/** The wave at one instant. */
export type Waveform = WaveModel & Pick<WaveParameters, 'wavelength' | 'amplitude'>;

type WaveState = SimulationState<WaveParameters, WaveModel>;

/** The speed of light, in length units per second. */
const VACUUM_SPEED = 1;

/** Returns the speed of the crests, in length units per second. */
export function computeWaveSpeed({ wavelength, frequency }: WaveParameters): number {
  return wavelength * frequency;
}

/** Returns the period in seconds. */
export function computePeriod({ frequency }: WaveParameters): number {
  return 1 / frequency;
}

/** Returns the mean Poynting vector as a fraction of its value at amplitude 1. */
export function computeIntensity({ amplitude }: Pick<WaveParameters, 'amplitude'>): number {
  return amplitude ** 2;
}

/** Returns the y component of E at `position`. In relative units it is also the z component of B. */
export function computeField({ wavelength, amplitude, cycleCount }: Waveform, position: number): number {
  return amplitude * Math.cos(FULL_TURN * (position / wavelength - cycleCount));
}

export function advanceWave(
  model: WaveModel,
  { frequency }: WaveParameters,
  deltaSeconds: number,
): WaveModel {
  return { cycleCount: model.cycleCount + frequency * deltaSeconds };
}

/**
 * Keeps λf = c in a vacuum. Every wavelength has a frequency in range, but a frequency below 0.5 Hz has no
 * wavelength in range, so the wavelength is settled first and the frequency follows from it.
 */
export function applyVacuumConstraint(state: WaveState, changedKey: keyof WaveParameters): WaveState {
  const { parameters } = state;
  if (!parameters.isVacuum) {
    return state;
  }
  const { minimum, maximum } = PARAMETERS.wavelength;
  const wavelength =
    changedKey === 'frequency'
      ? clamp(VACUUM_SPEED / parameters.frequency, minimum, maximum)
      : parameters.wavelength;
  return { ...state, parameters: { ...parameters, wavelength, frequency: VACUUM_SPEED / wavelength } };
}
