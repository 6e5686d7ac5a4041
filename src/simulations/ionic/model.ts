/** The animation's state. True rates span up to six decades, so each is compressed to a visible range. */
import { interpolateLinearly } from '../../physics/scalars';
import { computeCurrentDensity, computeDriftVelocity } from './electrolyte';
import { type IonicParameters, PARAMETERS } from './parameters';

/** Each field is the integral of a rate, so a parameter change alters speeds and never positions. */
export interface IonicModel {
  /** How far the drawn ions have drifted, in meters. */
  readonly ionDistance: number;
  /** How far the drawn current has moved along the wires, in meters. */
  readonly wireDistance: number;
  /** The phase of the thermal motion, in radians. */
  readonly thermalPhase: number;
}

export const INITIAL_MODEL: IonicModel = { ionDistance: 0, wireDistance: 0, thermalPhase: 0 };

/** The drift velocity, in m/s, that would be drawn at its true speed. */
const UNSCALED_DRIFT_VELOCITY = 0.1;
/** The drawn speed in the wires, in m/s, at a current density of 1 A/m². */
const UNIT_WIRE_SPEED = 2.2e-4;
/** In rad/s, at the lowest and the highest temperature. */
const THERMAL_RATE = { minimum: 2.5, maximum: 6 };

/** Returns 0 at the lowest temperature and 1 at the highest. */
export function computeTemperatureFraction({ temperature }: IonicParameters): number {
  const { minimum, maximum } = PARAMETERS.temperature;
  return (temperature - minimum) / (maximum - minimum);
}

/** Returns the drawn drift speed in m/s: four times the true speed is drawn twice as fast. */
export function computeDrawnIonSpeed(parameters: IonicParameters): number {
  return Math.sqrt(computeDriftVelocity(parameters) * UNSCALED_DRIFT_VELOCITY);
}

/** Returns the drawn speed of the current in m/s: eight times the current is drawn twice as fast. */
export function computeDrawnWireSpeed(parameters: IonicParameters): number {
  return UNIT_WIRE_SPEED * Math.cbrt(computeCurrentDensity(parameters));
}

function computeThermalRate(parameters: IonicParameters): number {
  const fraction = computeTemperatureFraction(parameters);
  return interpolateLinearly(THERMAL_RATE.minimum, THERMAL_RATE.maximum, fraction);
}

export function advanceIonic(
  model: IonicModel,
  parameters: IonicParameters,
  deltaSeconds: number,
): IonicModel {
  return {
    ionDistance: model.ionDistance + computeDrawnIonSpeed(parameters) * deltaSeconds,
    wireDistance: model.wireDistance + computeDrawnWireSpeed(parameters) * deltaSeconds,
    thermalPhase: model.thermalPhase + computeThermalRate(parameters) * deltaSeconds,
  };
}
