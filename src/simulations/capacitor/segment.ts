/** An interval with constant component values, in which the charge follows one exponential. */
export interface Segment {
  /** Measured from the last toggle. */
  readonly startSeconds: number;
  readonly startCharge: number;
  readonly resistance: number;
  readonly capacitance: number;
  /** The voltage across the resistor and the capacitor together: V₀ when charging, 0 when discharging. */
  readonly appliedVoltage: number;
}

/** The circuit at one instant, in SI units. */
export interface Sample {
  readonly seconds: number;
  /** The charge of the upper plate. */
  readonly charge: number;
  /** Positive toward the upper plate. */
  readonly current: number;
  readonly voltage: number;
  /** Has the sign of `current`. */
  readonly resistorVoltage: number;
  readonly energy: number;
}

export const MAXIMUM_SEGMENT_COUNT = 32;

/** Returns τ = RC in seconds. */
export function computeTimeConstant(components: Pick<Segment, 'resistance' | 'capacitance'>): number {
  return components.resistance * components.capacitance;
}

/** Returns Q∞, the charge that the segment approaches, in coulombs. */
export function computeFinalCharge({ capacitance, appliedVoltage }: Segment): number {
  return capacitance * appliedVoltage;
}

/** Evaluates the exact solution of R·dQ/dt + Q/C = appliedVoltage at `seconds` ≥ `startSeconds`. */
export function sampleSegment(segment: Segment, seconds: number): Sample {
  const { startSeconds, startCharge, resistance, capacitance, appliedVoltage } = segment;
  const decay = Math.exp(-(seconds - startSeconds) / computeTimeConstant(segment));
  // The weighted mean equals `startCharge` exactly at the start, and is never negative.
  const charge = startCharge * decay + computeFinalCharge(segment) * (1 - decay);
  // A product decays to 0, where the difference `appliedVoltage - voltage` would keep its rounding error.
  const resistorVoltage = (appliedVoltage - startCharge / capacitance) * decay;
  const voltage = charge / capacitance;
  return {
    seconds,
    charge,
    current: resistorVoltage / resistance,
    voltage,
    resistorVoltage,
    energy: (charge * voltage) / 2,
  };
}

/**
 * Appends `segment`, which ends at `endSeconds`. Above `MAXIMUM_SEGMENT_COUNT`, the segment that is
 * narrowest on a time axis that starts at 0 is absorbed by its predecessor. The first one is always kept.
 */
export function appendSegment(
  pastSegments: readonly Segment[],
  segment: Segment,
  endSeconds: number,
): readonly Segment[] {
  const segments = [...pastSegments, segment];
  if (segments.length <= MAXIMUM_SEGMENT_COUNT) {
    return segments;
  }
  const relativeDurations = segments.map(({ startSeconds }, index) =>
    index === 0 ? Infinity : 1 - startSeconds / (segments[index + 1]?.startSeconds ?? endSeconds),
  );
  const narrowestIndex = relativeDurations.indexOf(Math.min(...relativeDurations));
  return segments.filter((_, index) => index !== narrowestIndex);
}
