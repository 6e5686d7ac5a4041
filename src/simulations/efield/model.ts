import { COULOMB_CONSTANT } from '../../physics/constants';
import type { Arrangement, PlacedSource } from '../../physics/field/arrangement';
import { COULOMB_LAW, type PointCharge, samplePotential } from '../../physics/field/coulombLaw';
import { CANVAS_SIDE } from '../../physics/field/fieldLaw';
import type { Point } from '../../types/geometry';

export interface Charge extends PlacedSource {
  readonly chargeSign: 1 | -1;
}

export type ElectricModel = Arrangement<Charge>;

export const MAXIMUM_CHARGE_COUNT = 20;
/** C */
export const CHARGE_MAGNITUDE = 1e-9;
/** m */
export const CANVAS_WIDTH = 1;

const PIXELS_PER_METER = CANVAS_SIDE / CANVAS_WIDTH;
/** Volts for each unit of `samplePotential`. */
export const POTENTIAL_SCALE = COULOMB_CONSTANT * CHARGE_MAGNITUDE * PIXELS_PER_METER;
const FIELD_SCALE = POTENTIAL_SCALE * PIXELS_PER_METER;
/** In V/m and in V. What is smaller is the rounding error of contributions that cancel. */
const RESOLUTION = 1e-6;

function convertToPixels({ x, y, chargeSign }: PointCharge): PointCharge {
  return { x: x * CANVAS_SIDE, y: y * CANVAS_SIDE, chargeSign };
}

function removeCancellationError(value: number): number {
  return Math.abs(value) < RESOLUTION ? 0 : value;
}

/** Returns E at `position`, in V/m. */
export function computeElectricField(charges: readonly PointCharge[], position: Point): Point {
  const { x, y } = COULOMB_LAW.sampleField(
    charges.map(convertToPixels),
    position.x * CANVAS_SIDE,
    position.y * CANVAS_SIDE,
  );
  return { x: removeCancellationError(x * FIELD_SCALE), y: removeCancellationError(y * FIELD_SCALE) };
}

/** Returns |E| at `position`, in V/m. */
export function computeFieldStrength(charges: readonly PointCharge[], position: Point): number {
  const { x, y } = computeElectricField(charges, position);
  return Math.hypot(x, y);
}

/** Returns the potential at `position`, in volts, with zero at infinity. */
export function computePotential(charges: readonly PointCharge[], position: Point): number {
  const potential = samplePotential(
    charges.map(convertToPixels),
    position.x * CANVAS_SIDE,
    position.y * CANVAS_SIDE,
  );
  return removeCancellationError(potential * POTENTIAL_SCALE);
}

/** Returns the volts between equipotentials. It ignores positions, so that it stays the same during a drag. */
export function chooseEquipotentialInterval(charges: readonly PointCharge[]): number {
  const netChargeCount = Math.abs(charges.reduce((sum, { chargeSign }) => sum + chargeSign, 0));
  // Typical potentials grow with the net charge and, more slowly, with the number of charges that cancel.
  const minimumInterval = 4 * netChargeCount + charges.length;
  return [10, 20, 50].find((interval) => interval >= minimumInterval) ?? 100;
}

export function reverseCharge(charge: Charge): Charge {
  return { ...charge, chargeSign: charge.chargeSign === 1 ? -1 : 1 };
}
