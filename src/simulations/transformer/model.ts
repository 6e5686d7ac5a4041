/**
 * An ideal transformer with a resistive load. A winding's voltage is the potential of its upper terminal
 * minus that of its lower terminal, and the core flux is positive clockwise.
 */
import { FULL_TURN, QUARTER_TURN } from '../../physics/constants';
import type { TransformerParameters } from './parameters';

export interface TransformerModel {
  /** The accumulated phase of the primary voltage, in radians. It advances at the animation frequency. */
  readonly phase: number;
}

export const WINDING_NAMES = ['primary', 'secondary'] as const;
export type WindingName = (typeof WINDING_NAMES)[number];

/** Voltages and currents are RMS, and the power is the mean over a cycle. */
interface WindingState {
  readonly turnCount: number;
  readonly voltage: number;
  readonly current: number;
  readonly power: number;
}

/** At this phase neither the voltage nor the flux is zero, so a simulation that opens paused shows both. */
export const INITIAL_MODEL: TransformerModel = { phase: (3 / 8) * FULL_TURN };

/** A supply at the reference frequency is animated at the reference animation frequency. Both are in hertz. */
const REFERENCE_FREQUENCY = 50;
const REFERENCE_ANIMATION_FREQUENCY = 0.5;

/** Returns N₂/N₁. */
export function computeTurnsRatio({ primaryTurnCount, secondaryTurnCount }: TransformerParameters): number {
  return secondaryTurnCount / primaryTurnCount;
}

export function classifyTransformer(parameters: TransformerParameters): 'stepUp' | 'stepDown' | 'oneToOne' {
  const turnsRatio = computeTurnsRatio(parameters);
  if (turnsRatio === 1) {
    return 'oneToOne';
  }
  return turnsRatio > 1 ? 'stepUp' : 'stepDown';
}

function createWindingState(turnCount: number, voltage: number, current: number): WindingState {
  return { turnCount, voltage, current, power: voltage * current };
}

export function computeWindings(parameters: TransformerParameters): Record<WindingName, WindingState> {
  const { primaryVoltage, primaryTurnCount, secondaryTurnCount, loadResistance } = parameters;
  const turnsRatio = computeTurnsRatio(parameters);
  const secondaryVoltage = primaryVoltage * turnsRatio;
  const secondaryCurrent = secondaryVoltage / loadResistance;
  return {
    primary: createWindingState(primaryTurnCount, primaryVoltage, secondaryCurrent * turnsRatio),
    secondary: createWindingState(secondaryTurnCount, secondaryVoltage, secondaryCurrent),
  };
}

/** Returns the load's resistance as seen from the source, in ohms. */
export function computeReflectedResistance(parameters: TransformerParameters): number {
  return parameters.loadResistance / computeTurnsRatio(parameters) ** 2;
}

export function computePeakVoltage({ voltage }: WindingState): number {
  return Math.SQRT2 * voltage;
}

/** Returns the amplitude of the flux through one turn, in webers. */
export function computePeakFlux(parameters: TransformerParameters): number {
  const { primary } = computeWindings(parameters);
  return computePeakVoltage(primary) / (FULL_TURN * parameters.frequency * primary.turnCount);
}

/** Returns either winding's voltage as a fraction of its peak. */
export function computeNormalizedVoltage(phase: number): number {
  return Math.sin(phase);
}

/** Returns the flux as a fraction of its peak. v₁ = N₁·dΦ/dt puts it a quarter cycle behind the voltage. */
export function computeNormalizedFlux(phase: number): number {
  return computeNormalizedVoltage(phase - QUARTER_TURN);
}

/**
 * Returns the current that enters a winding's upper terminal, as a fraction of its peak. It enters the
 * positive terminal of the primary, which absorbs power, and leaves that of the secondary, which delivers it.
 */
export function computeNormalizedCurrent(windingName: WindingName, phase: number): number {
  return (windingName === 'primary' ? 1 : -1) * computeNormalizedVoltage(phase);
}

/** Returns the cycles shown each second. The square root keeps both 1 Hz and 100 Hz at a rate that can be followed. */
export function computeAnimationFrequency(frequency: number): number {
  return REFERENCE_ANIMATION_FREQUENCY * Math.sqrt(frequency / REFERENCE_FREQUENCY);
}

export function advanceTransformer(
  { phase }: TransformerModel,
  { frequency }: TransformerParameters,
  deltaSeconds: number,
): TransformerModel {
  return { phase: phase + FULL_TURN * computeAnimationFrequency(frequency) * deltaSeconds };
}
