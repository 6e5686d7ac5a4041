import type { Point, Rectangle } from '../../types/geometry';
import type { FieldLaw, TraceDirection } from './fieldLaw';

export interface StepLimits {
  /** The angle through which a step should turn, in radians. */
  readonly turnAngle: number;
  /** The longest step, as a fraction of the distance to the nearest source. Below 1, no source is skipped. */
  readonly distanceFraction: number;
}

export interface TraceSetup<Source extends Point> {
  readonly law: FieldLaw<Source>;
  readonly sources: readonly Source[];
  readonly bounds: Rectangle;
  readonly stepLimits: StepLimits;
}

/** The end of a quadratic Bézier segment that starts at the previous vertex. */
interface LineVertex extends Point {
  readonly controlX: number;
  readonly controlY: number;
  /** Arc length from the seed. */
  readonly distance: number;
}

export interface FieldLine {
  /** In the order of tracing. The first is the seed. */
  readonly vertices: readonly LineVertex[];
  readonly direction: TraceDirection;
  readonly ending: 'source' | 'edge' | 'nullPoint';
}

const MINIMUM_STEP = 0.5;
const MAXIMUM_STEP = 60;
const MAXIMUM_STEP_GROWTH = 2;
/** A step that turns more than this many times `turnAngle` is tried again, shorter. */
const REJECTION_FACTOR = 1.7;
const MAXIMUM_ATTEMPT_COUNT = 400;
/** Added to a squared magnitude, so that a zero field has a zero direction instead of NaN. */
const SQUARED_MAGNITUDE_FLOOR = 1e-36;

const { abs, min, sqrt } = Math;

/**
 * Follows the field from `seed` by adaptive midpoint (RK2) steps. A step's midpoint is also the control point
 * of a quadratic segment that is tangent to the field at both ends. The direction reverses across a null
 * point, so the steps shrink there until the line ends.
 */
export function traceFieldLine<Source extends Point>(
  { law, sources, bounds, stepLimits }: TraceSetup<Source>,
  seed: Point,
  direction: TraceDirection,
): FieldLine {
  const { sampleField, captureRadius } = law;
  const { turnAngle, distanceFraction } = stepLimits;
  const right = bounds.x + bounds.width;
  const bottom = bounds.y + bounds.height;

  let { x, y } = seed;
  let distance = 0;
  const vertices: LineVertex[] = [{ x, y, controlX: x, controlY: y, distance }];
  const start = sampleField(sources, x, y);
  const startScale = direction / sqrt(start.x * start.x + start.y * start.y + SQUARED_MAGNITUDE_FLOOR);
  let tangentX = start.x * startScale;
  let tangentY = start.y * startScale;
  let step = distanceFraction * sqrt(start.nearestDistanceSquared);

  for (let attempt = 0; attempt < MAXIMUM_ATTEMPT_COUNT && step >= MINIMUM_STEP; attempt++) {
    const controlX = x + 0.5 * step * tangentX;
    const controlY = y + 0.5 * step * tangentY;
    const middle = sampleField(sources, controlX, controlY);
    const middleScale = direction / sqrt(middle.x * middle.x + middle.y * middle.y + SQUARED_MAGNITUDE_FLOOR);
    const chordX = middle.x * middleScale;
    const chordY = middle.y * middleScale;

    const endX = x + step * chordX;
    const endY = y + step * chordY;
    const end = sampleField(sources, endX, endY);
    const endScale = direction / sqrt(end.x * end.x + end.y * end.y + SQUARED_MAGNITUDE_FLOOR);
    const endTangentX = end.x * endScale;
    const endTangentY = end.y * endScale;

    // With cos α ≈ 1 − α²/2, this is the total angle of two equal half-steps.
    const cosineSum = chordX * (tangentX + endTangentX) + chordY * (tangentY + endTangentY);
    const turnRatio = (2 * sqrt(abs(2 - cosineSum))) / turnAngle;
    if (turnRatio > REJECTION_FACTOR) {
      step /= min(turnRatio, 4);
      continue;
    }

    x = endX;
    y = endY;
    tangentX = endTangentX;
    tangentY = endTangentY;
    distance += step;
    vertices.push({ x, y, controlX, controlY, distance });

    const nearestDistance = sqrt(end.nearestDistanceSquared);
    if (nearestDistance < captureRadius) {
      return { vertices, direction, ending: 'source' };
    }
    if (x < bounds.x || x > right || y < bounds.y || y > bottom) {
      return { vertices, direction, ending: 'edge' };
    }
    step = min(
      step / turnRatio,
      step * MAXIMUM_STEP_GROWTH,
      distanceFraction * nearestDistance,
      MAXIMUM_STEP,
    );
  }
  return { vertices, direction, ending: 'nullPoint' };
}

export function getLineLength({ vertices }: FieldLine): number {
  return vertices[vertices.length - 1].distance;
}

/** Returns the point at `distance` from the seed, which must not exceed the line's length. */
export function getLinePoint({ vertices }: FieldLine, distance: number): Point {
  let index = 1;
  while (vertices[index].distance < distance) {
    index++;
  }
  const start = vertices[index - 1];
  const end = vertices[index];
  const fraction = (distance - start.distance) / (end.distance - start.distance);
  const startWeight = (1 - fraction) * (1 - fraction);
  const controlWeight = 2 * fraction * (1 - fraction);
  const endWeight = fraction * fraction;
  return {
    x: startWeight * start.x + controlWeight * end.controlX + endWeight * end.x,
    y: startWeight * start.y + controlWeight * end.controlY + endWeight * end.y,
  };
}
