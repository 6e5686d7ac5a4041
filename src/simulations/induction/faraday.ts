/**
 * Faraday's law for a magnet on the coil's axis. A position is the magnet's center, in meters to the right
 * of the coil's center. Positive flux points right, and a positive EMF or current makes a field that does too.
 */
import { clamp } from '../../physics/scalars';
import type { Pole } from './parameters';

/** Φ₀ in webers: the flux through one turn while the magnet is centered. */
export const MAXIMUM_FLUX = 1e-3;
/** d₀ in meters: the distance at which the flux has halved. */
export const HALF_FLUX_DISTANCE = 0.03;
/** Ω */
export const CIRCUIT_RESISTANCE = 10;

const STEEPEST_DISTANCE = HALF_FLUX_DISTANCE / Math.sqrt(3);

/** Returns the flux through one turn, in webers. */
export function computeFlux(position: number, leadingPole: Pole): number {
  const centerFlux = leadingPole === 'north' ? MAXIMUM_FLUX : -MAXIMUM_FLUX;
  return (centerFlux * HALF_FLUX_DISTANCE ** 2) / (position ** 2 + HALF_FLUX_DISTANCE ** 2);
}

/** Returns dΦ/dx in webers per meter. */
function computeFluxGradient(position: number, leadingPole: Pole): number {
  return (-2 * position * computeFlux(position, leadingPole)) / (position ** 2 + HALF_FLUX_DISTANCE ** 2);
}

/** Returns the dΦ/dx of the largest magnitude between two positions, in webers per meter. */
export function findSteepestGradient(startPosition: number, endPosition: number, leadingPole: Pole): number {
  const [left, right] = [Math.min(startPosition, endPosition), Math.max(startPosition, endPosition)];
  const leftGradient = computeFluxGradient(clamp(-STEEPEST_DISTANCE, left, right), leadingPole);
  const rightGradient = computeFluxGradient(clamp(STEEPEST_DISTANCE, left, right), leadingPole);
  return Math.abs(leftGradient) > Math.abs(rightGradient) ? leftGradient : rightGradient;
}

/** Returns the EMF in volts: the right terminal's potential minus the left one's. `fluxRate` is in Wb/s. */
export function computeEmf(turnCount: number, fluxRate: number): number {
  return fluxRate === 0 ? 0 : -turnCount * fluxRate;
}

/** Returns the current in amperes. */
export function computeCurrent(emf: number): number {
  return emf / CIRCUIT_RESISTANCE;
}

/** Returns the poles that a nonzero `emf` induces at the coil's ends. The coil's field leaves by its north end. */
export function getInducedPoles(emf: number): { readonly left: Pole; readonly right: Pole } {
  return emf > 0 ? { left: 'south', right: 'north' } : { left: 'north', right: 'south' };
}
