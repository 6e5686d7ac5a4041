/** The true quantities span up to 14 decades, so the picture keeps their order and not their ratios. */
import { computeLogarithmicFraction, interpolateLinearly } from '../../physics/scalars';
import { computeDriftVelocity, computeHallField } from './model';
import { type HallParameters, PARAMETERS } from './parameters';

/** The drift speed (m/s) and the Hall field (V/m) at the middle of their scales, close to the defaults. */
const [REFERENCE_SPEED, REFERENCE_FIELD] = [0.6, 0.3];
/** The distance from the reference at which a scale is halfway to its end. */
const HALF_SCALE_DECADES = 1.5;
/** Track lengths per second. */
const [MINIMUM_DRAWN_SPEED, MAXIMUM_DRAWN_SPEED] = [0.055, 0.5];
const MINIMUM_CARRIER_COUNT = 8;
export const MAXIMUM_CARRIER_COUNT = 40;

/** Maps a magnitude into (0, 1), strictly increasing and steepest at `reference`, which maps to 0.5. */
function compressMagnitude(value: number, reference: number): number {
  const decades = Math.log10(Math.abs(value) / reference);
  return 0.5 + (0.5 * decades) / (HALF_SCALE_DECADES + Math.abs(decades));
}

/** Returns the level of the drift speed, in (0, 1). */
export function computeSpeedLevel(parameters: HallParameters): number {
  return compressMagnitude(computeDriftVelocity(parameters), REFERENCE_SPEED);
}

/** Returns the level of the Hall field, in (0, 1). The forces and the edge charge are proportional to that field. */
export function computeFieldLevel(parameters: HallParameters): number {
  return compressMagnitude(computeHallField(parameters), REFERENCE_FIELD);
}

/** Returns the level of the thickness, in [0, 1]. */
export function computeThicknessLevel({ thickness }: HallParameters): number {
  return computeLogarithmicFraction(thickness, PARAMETERS.thickness.minimum, PARAMETERS.thickness.maximum);
}

/** Returns the speed of the drawn carriers, in track lengths per second. */
export function computeDrawnSpeed(parameters: HallParameters): number {
  return MINIMUM_DRAWN_SPEED * (MAXIMUM_DRAWN_SPEED / MINIMUM_DRAWN_SPEED) ** computeSpeedLevel(parameters);
}

export function computeCarrierCount({ carrierDensity }: HallParameters): number {
  const { minimum, maximum } = PARAMETERS.carrierDensity;
  const level = computeLogarithmicFraction(carrierDensity, minimum, maximum);
  return Math.round(interpolateLinearly(MINIMUM_CARRIER_COUNT, MAXIMUM_CARRIER_COUNT, level));
}
