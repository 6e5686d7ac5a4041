/** A fine RK4 tracer, and the distance of the renderer's lines from it. */
import { getLineLength, getLinePoint } from '../../src/physics/field/traceFieldLine';

const STEP = 0.5;
const MAXIMUM_STEP_COUNT = 4000;
const SAMPLE_SPACING = 4;
/** The renderer's last step ends outside the bounds, so the reference continues a little past them. */
const OVERRUN = 4;

function isInside({ x, y }, bounds, margin) {
  const [left, top] = [x - bounds.x, y - bounds.y];
  return Math.min(left, top, bounds.width - left, bounds.height - top) >= -margin;
}

function traceReference(law, sources, bounds, { vertices, direction }) {
  const getTangent = (point, tangent = { x: 0, y: 0 }, length = 0) => {
    const field = law.sampleField(sources, point.x + length * tangent.x, point.y + length * tangent.y);
    const scale = direction / Math.hypot(field.x, field.y);
    return { x: field.x * scale, y: field.y * scale, distance: Math.sqrt(field.nearestDistanceSquared) };
  };
  const points = [vertices[0]];
  while (points.length < MAXIMUM_STEP_COUNT) {
    const point = points[points.length - 1];
    const k1 = getTangent(point);
    const k2 = getTangent(point, k1, STEP / 2);
    const k3 = getTangent(point, k2, STEP / 2);
    const k4 = getTangent(point, k3, STEP);
    const isReversed = k1.x * k4.x + k1.y * k4.y < 0;
    if (isReversed || k1.distance < law.captureRadius - 2 || !isInside(point, bounds, OVERRUN)) {
      break;
    }
    points.push({
      x: point.x + (STEP / 6) * (k1.x + 2 * k2.x + 2 * k3.x + k4.x),
      y: point.y + (STEP / 6) * (k1.y + 2 * k2.y + 2 * k3.y + k4.y),
    });
  }
  return points;
}

/** Returns the greatest distance, in px, from the visible part of `line` to the reference from the same seed. */
export function measureDeviation(law, sources, bounds, line) {
  const { min, max, sqrt } = Math;
  const reference = traceReference(law, sources, bounds, line);
  let deviation = 0;
  for (let distance = 0; distance <= getLineLength(line); distance += SAMPLE_SPACING) {
    const point = getLinePoint(line, distance);
    const isUnderSource =
      law.sampleField(sources, point.x, point.y).nearestDistanceSquared < law.captureRadius ** 2;
    if (isInside(point, bounds, 0) && !isUnderSource) {
      const nearestSquared = reference.reduce(
        (nearest, { x, y }) => min(nearest, (x - point.x) * (x - point.x) + (y - point.y) * (y - point.y)),
        Infinity,
      );
      deviation = max(deviation, sqrt(nearestSquared));
    }
  }
  return deviation;
}
