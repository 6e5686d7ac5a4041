/** What the meter and the graph show. None of it is saved. */
import { clamp } from '../../physics/scalars';
import { type CurrentHistory, recordCurrent } from './currentHistory';
import { computeCurrent, computeEmf, computeFlux, findSteepestGradient } from './faraday';
import { PASS_DISTANCE, PASS_SPEEDS } from './motion';
import type { InductionParameters } from './parameters';

/** V */
export const FULL_SCALE_EMF = 1;
/** In volts: the needle's end stops, just past the scale. */
export const NEEDLE_LIMIT = 1.12;
const NEEDLE_TIME_CONSTANT_SECONDS = 0.05;
/** In volts: a deflection too small to see. */
const NEEDLE_RESOLUTION = 1e-3;
/** The two peaks of a pass differ by rounding error alone, and the later one is held. */
const EQUAL_PEAK_RATIO = 1 - 1e-9;

/** The conditions at the largest EMF of a drag or a pass. */
export interface Peak {
  readonly turnCount: number;
  /** Wb/s */
  readonly fluxRate: number;
  /** m/s */
  readonly speed: number;
}

export interface Measurement {
  /** In m/s, to the right, as the mean over the last frame. */
  readonly velocity: number;
  /** In Wb/s, as the mean over the last frame. */
  readonly fluxRate: number;
  /** In volts: the needle's position, which follows the EMF with damping. */
  readonly needleEmf: number;
  readonly peak?: Peak;
  readonly history: CurrentHistory;
}

interface FrameTravel {
  readonly startPosition: number;
  readonly endPosition: number;
  readonly deltaSeconds: number;
}

export const EMPTY_MEASUREMENT: Measurement = { velocity: 0, fluxRate: 0, needleEmf: 0, history: [] };

/** Returns the signed EMF of a peak in volts, or 0 if there is none. */
export function computePeakEmf(peak: Peak | undefined): number {
  return peak ? computeEmf(peak.turnCount, peak.fluxRate) : 0;
}

/** Uses the steepest point of the travel, so that a peak between two frames has its full height. */
function findPeak(travel: FrameTravel, { turnCount, leadingPole }: InductionParameters): Peak {
  const velocity = (travel.endPosition - travel.startPosition) / travel.deltaSeconds;
  const gradient = findSteepestGradient(travel.startPosition, travel.endPosition, leadingPole);
  return { turnCount, fluxRate: gradient * velocity, speed: Math.abs(velocity) };
}

export function predictSlowPassPeak(parameters: InductionParameters): Peak {
  const deltaSeconds = PASS_DISTANCE / PASS_SPEEDS.slowPass;
  return findPeak({ startPosition: 0, endPosition: PASS_DISTANCE, deltaSeconds }, parameters);
}

function holdPeak(heldPeak: Peak | undefined, peak: Peak): Peak | undefined {
  const magnitude = Math.abs(computePeakEmf(peak));
  return magnitude > EQUAL_PEAK_RATIO * Math.abs(computePeakEmf(heldPeak)) ? peak : heldPeak;
}

function advanceNeedle(needleEmf: number, emf: number, deltaSeconds: number): number {
  const position = emf + (needleEmf - emf) * Math.exp(-deltaSeconds / NEEDLE_TIME_CONSTANT_SECONDS);
  return emf === 0 && Math.abs(position) < NEEDLE_RESOLUTION
    ? 0
    : clamp(position, -NEEDLE_LIMIT, NEEDLE_LIMIT);
}

/** The flux rate is the frame's difference quotient, unfiltered, so the EMF sums exactly to −N·ΔΦ. */
export function recordFrame(
  measurement: Measurement,
  travel: FrameTravel,
  parameters: InductionParameters,
): Measurement {
  const { startPosition, endPosition, deltaSeconds } = travel;
  const { turnCount, leadingPole } = parameters;
  const fluxChange = computeFlux(endPosition, leadingPole) - computeFlux(startPosition, leadingPole);
  const fluxRate = fluxChange / deltaSeconds;
  const emf = computeEmf(turnCount, fluxRate);
  return {
    velocity: (endPosition - startPosition) / deltaSeconds,
    fluxRate,
    needleEmf: advanceNeedle(measurement.needleEmf, emf, deltaSeconds),
    peak: holdPeak(measurement.peak, findPeak(travel, parameters)),
    history: recordCurrent(measurement.history, computeCurrent(emf), deltaSeconds),
  };
}

/** True when further frames with a still magnet would change nothing. */
export function isSettled({ velocity, needleEmf, history }: Measurement): boolean {
  return velocity === 0 && needleEmf === 0 && history.length === 0;
}
