import type { Point } from '../../types/geometry';

/** Side of the square canvas in logical pixels, the unit of length of every field law. */
export const CANVAS_SIDE = 400;
/** Distances are clamped to this many pixels, which removes the singularity at a source. */
export const MINIMUM_DISTANCE = 8;

/** 1 follows the field, and −1 runs against it. */
export type TraceDirection = 1 | -1;

/** The field vector at a point, in units in which the law's constant is 1. */
export interface FieldSample extends Point {
  readonly nearestDistanceSquared: number;
}

/** What tracing and the heat map need to know about one kind of source. It holds with y up or down. */
export interface FieldLaw<Source extends Point> {
  readonly sampleField: (sources: readonly Source[], x: number, y: number) => FieldSample;
  /** Returns where lines leave `source` (direction 1) or enter it (direction −1). */
  readonly createSeeds: (source: Source, direction: TraceDirection) => Point[];
  /** Returns the index of the entering seed whose line passes closest to `point`, which is near `source`. */
  readonly findSeedIndex: (source: Source, point: Point) => number;
  /** A line ends within this distance of a source's center. It is less than any seed's distance. */
  readonly captureRadius: number;
  /** During a drag, a scene with more sources than this takes two frames. */
  readonly singleFrameSourceCount: number;
  /** The field strengths at the two ends of the color scale. */
  readonly weakStrength: number;
  readonly strongStrength: number;
}
