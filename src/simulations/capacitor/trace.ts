import { type CapacitorState, getLiveSample, getLiveSegment, getReferenceSegment } from './model';
import { computeTimeConstant, type Sample, sampleSegment, type Segment } from './segment';

type GraphQuantity = 'charge' | 'current' | 'voltage';

/** The part of the history that lies on the time axis. It stops changing once t passes the axis. */
interface Recording {
  readonly segments: readonly Segment[];
  readonly endSeconds: number;
}

/** Chords this short stay within 0.5% of an exponential. */
const SAMPLES_PER_TIME_CONSTANT = 5;
/** After this many time constants, a segment is flat to 0.1%. */
const SETTLING_TIME_CONSTANT_COUNT = 7;
/** Bounds the number of samples across the axis when a past τ is far shorter than the axis. */
const MAXIMUM_INTERVAL_COUNT = 80;

export function getRecording(state: CapacitorState, axisSeconds: number): Recording {
  const segments = [...state.model.pastSegments, getLiveSegment(state)];
  return {
    segments: segments.filter(({ startSeconds }) => startSeconds <= axisSeconds),
    endSeconds: Math.min(state.model.secondsSinceToggle, axisSeconds),
  };
}

/** Returns samples in ascending time. A parameter change has one on each side, since I and V can step. */
export function createTrace({ segments, endSeconds }: Recording, axisSeconds: number): Sample[] {
  const samples: Sample[] = [];
  segments.forEach((segment, index) => {
    const nextSegment = segments.at(index + 1);
    const timeConstant = computeTimeConstant(segment);
    const stepSeconds = Math.max(
      timeConstant / SAMPLES_PER_TIME_CONSTANT,
      axisSeconds / MAXIMUM_INTERVAL_COUNT,
    );
    const settledSeconds = segment.startSeconds + SETTLING_TIME_CONSTANT_COUNT * timeConstant + stepSeconds;
    const stopSeconds = Math.min(nextSegment?.startSeconds ?? endSeconds, settledSeconds);
    for (let seconds = segment.startSeconds; seconds < stopSeconds; seconds += stepSeconds) {
      samples.push(sampleSegment(segment, seconds));
    }
    samples.push(nextSegment ? sampleBoundary(segment, nextSegment) : sampleSegment(segment, endSeconds));
  });
  return samples;
}

/** Ends `segment` at its successor's charge, so that Q is continuous also where a segment was absorbed. */
function sampleBoundary(segment: Segment, { startSeconds, startCharge }: Segment): Sample {
  return sampleSegment({ ...segment, startSeconds, startCharge }, startSeconds);
}

/** Returns what the graphs show at `seconds`: the recorded trace, or the faint curve beyond its end. */
export function sampleGraphs(state: CapacitorState, seconds: number): Sample {
  const { segments, endSeconds } = getRecording(state, seconds);
  return sampleSegment(
    endSeconds < seconds ? getReferenceSegment(state) : segments[segments.length - 1],
    seconds,
  );
}

/**
 * Returns the largest magnitude that each pane must show. The values of a charge from empty are always
 * included, so that a toggle keeps the axes.
 */
export function computePeaks(state: CapacitorState, axisSeconds: number): Record<GraphQuantity, number> {
  const { resistance, capacitance, sourceVoltage } = state.parameters;
  const samples = [
    { charge: capacitance * sourceVoltage, current: sourceVoltage / resistance, voltage: sourceVoltage },
    sampleSegment(getReferenceSegment(state), 0),
    getLiveSample(state),
    ...createTrace(getRecording(state, axisSeconds), axisSeconds),
  ];
  const findPeak = (quantity: GraphQuantity): number =>
    Math.max(...samples.map((sample) => Math.abs(sample[quantity])));
  return { charge: findPeak('charge'), current: findPeak('current'), voltage: findPeak('voltage') };
}
