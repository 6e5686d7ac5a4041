/** The true quantities of a 1:1 electrolyte whose two ion species have the same mobility. */
import { AVOGADRO_CONSTANT, BOLTZMANN_CONSTANT, ELEMENTARY_CHARGE } from '../../physics/constants';
import type { IonicParameters } from './parameters';

/** Distance between the electrodes, in meters. */
export const ELECTRODE_GAP = 0.01;
/** The temperature at which the `mobility` parameter applies, in kelvins. */
export const REFERENCE_TEMPERATURE = 298;
/** Relative increase of the mobility for each kelvin. */
export const TEMPERATURE_COEFFICIENT = 0.02;
const SPECIES_COUNT = 2;

type Solution = Omit<IonicParameters, 'voltage'>;

/** Returns the field in V/m, which points from the anode to the cathode. */
export function computeElectricField({ voltage }: IonicParameters): number {
  return voltage / ELECTRODE_GAP;
}

/** Returns the mobility at the solution's temperature, in m²/(V·s). */
export function computeMobility({ mobility, temperature }: Solution): number {
  return mobility * (1 + TEMPERATURE_COEFFICIENT * (temperature - REFERENCE_TEMPERATURE));
}

/** Returns the cations' velocity along the field, in m/s. The anions have the opposite velocity. */
export function computeDriftVelocity(parameters: IonicParameters): number {
  return computeMobility(parameters) * computeElectricField(parameters);
}

/** Returns the number of ions of one species in a cubic meter. */
export function computeIonDensity({ concentration }: Solution): number {
  return concentration * AVOGADRO_CONSTANT;
}

/** Returns the conductivity in S/m. */
export function computeConductivity(solution: Solution): number {
  return SPECIES_COUNT * computeIonDensity(solution) * ELEMENTARY_CHARGE * computeMobility(solution);
}

/** Returns the current density in A/m². */
export function computeCurrentDensity(parameters: IonicParameters): number {
  return computeConductivity(parameters) * computeElectricField(parameters);
}

/** Returns the diffusion coefficient in m²/s, by the Einstein relation. */
export function computeDiffusionCoefficient(parameters: IonicParameters): number {
  return (computeMobility(parameters) * BOLTZMANN_CONSTANT * parameters.temperature) / ELEMENTARY_CHARGE;
}
