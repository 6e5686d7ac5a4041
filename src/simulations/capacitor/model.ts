import { removeRoundingError } from '../../physics/scalars';
import { computeSlowMotionFactor } from '../../physics/slowMotion';
import type { SimulationState } from '../../types/simulation';
import type { CapacitorParameters } from './parameters';
import { appendSegment, computeTimeConstant, type Sample, sampleSegment, type Segment } from './segment';

/** The history since the last toggle, as exponential segments. Its size does not depend on elapsed time. */
export interface CapacitorModel {
  /** The true time t, also while the animation is slowed. */
  readonly secondsSinceToggle: number;
  /** The value of t at the last toggle or parameter change. */
  readonly segmentStartSeconds: number;
  /** The charge at `segmentStartSeconds`, in coulombs. */
  readonly segmentStartCharge: number;
  /** The segments that parameter changes have ended since the last toggle, oldest first. */
  readonly pastSegments: readonly Segment[];
  /** The current integrated over playback time, in A·s. It is the position of the current particles. */
  readonly currentIntegral: number;
}

export interface CapacitorState {
  readonly parameters: CapacitorParameters;
  readonly model: CapacitorModel;
}

/** `backflow`: the battery is connected, but the capacitor's voltage exceeds it. */
export type FlowState = 'charging' | 'backflow' | 'full' | 'discharging' | 'empty';

export const EMPTY_CAPACITOR: CapacitorModel = {
  secondsSinceToggle: 0,
  segmentStartSeconds: 0,
  segmentStartCharge: 0,
  pastSegments: [],
  currentIntegral: 0,
};

/** In seconds. A shorter time constant is played in slow motion. */
const SHORTEST_REAL_TIME_CONSTANT = 0.2;
/** Above 0, so that a shorter τ still plays faster: 1 ms lasts 90 ms, and 100 ms lasts 180 ms. */
const SLOW_MOTION_EXPONENT = 0.15;
/** In volts: 1% of the lowest battery voltage. Labels treat a smaller voltage as zero. */
export const NEGLIGIBLE_VOLTAGE = 0.01;

export function getLiveSegment({ parameters, model }: CapacitorState): Segment {
  return {
    startSeconds: model.segmentStartSeconds,
    startCharge: model.segmentStartCharge,
    resistance: parameters.resistance,
    capacitance: parameters.capacitance,
    appliedVoltage: parameters.chargingMode === 'charge' ? parameters.sourceVoltage : 0,
  };
}

/** Returns the curve that the present parameters give from the charge at the last toggle. */
export function getReferenceSegment(state: CapacitorState): Segment {
  const liveSegment = getLiveSegment(state);
  const { startCharge } = state.model.pastSegments[0] ?? liveSegment;
  return { ...liveSegment, startSeconds: 0, startCharge };
}

export function getLiveSample(state: CapacitorState): Sample {
  return sampleSegment(getLiveSegment(state), state.model.secondsSinceToggle);
}

export function getFlowState(state: CapacitorState): FlowState {
  const { resistorVoltage } = getLiveSample(state);
  const isSettled = Math.abs(resistorVoltage) < NEGLIGIBLE_VOLTAGE;
  if (state.parameters.chargingMode === 'discharge') {
    return isSettled ? 'empty' : 'discharging';
  }
  if (isSettled) {
    return 'full';
  }
  return resistorVoltage > 0 ? 'charging' : 'backflow';
}

/** Returns the playback seconds for each true second: 1 unless τ is too short to watch. */
export function computeSlowdownFactor(parameters: CapacitorParameters): number {
  const timeConstant = removeRoundingError(computeTimeConstant(parameters));
  return computeSlowMotionFactor(SHORTEST_REAL_TIME_CONSTANT / timeConstant, SLOW_MOTION_EXPONENT);
}

export function advanceCapacitor(
  model: CapacitorModel,
  parameters: CapacitorParameters,
  deltaSeconds: number,
): CapacitorModel {
  const slowdown = computeSlowdownFactor(parameters);
  const segment = getLiveSegment({ parameters, model });
  const secondsSinceToggle = model.secondsSinceToggle + deltaSeconds / slowdown;
  const chargeChange =
    sampleSegment(segment, secondsSinceToggle).charge -
    sampleSegment(segment, model.secondsSinceToggle).charge;
  return { ...model, secondsSinceToggle, currentIntegral: model.currentIntegral + slowdown * chargeChange };
}

/** Starts a segment from the present charge. A toggle also restarts t and clears the history. */
export function applyParameterChange(
  state: SimulationState<CapacitorParameters, CapacitorModel>,
  changedKey: keyof CapacitorParameters,
  previousParameters: CapacitorParameters,
): SimulationState<CapacitorParameters, CapacitorModel> {
  const { model } = state;
  const endedSegment = getLiveSegment({ parameters: previousParameters, model });
  const { seconds, charge } = sampleSegment(endedSegment, model.secondsSinceToggle);
  if (changedKey === 'chargingMode') {
    const { currentIntegral } = model;
    return { ...state, model: { ...EMPTY_CAPACITOR, segmentStartCharge: charge, currentIntegral } };
  }
  // Edits while paused end segments of zero duration, which leave nothing to record.
  const pastSegments =
    seconds > endedSegment.startSeconds
      ? appendSegment(model.pastSegments, endedSegment, seconds)
      : model.pastSegments;
  return {
    ...state,
    model: { ...model, segmentStartSeconds: seconds, segmentStartCharge: charge, pastSegments },
  };
}
