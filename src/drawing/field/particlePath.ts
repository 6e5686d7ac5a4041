import { type FieldLine, getLineLength, getLinePoint } from '../../physics/field/traceFieldLine';
import { wrapToPeriod } from '../../physics/scalars';
import { PATH_SCALE } from './fieldPaths';

/** Canvas units a second. The particles show the field's direction, so their speed is the same everywhere. */
const PARTICLE_SPEED = 36;
const MINIMUM_SPACING = 40;
/** The spacing changes in steps, so that a small change of the lines does not move every particle. */
const SPACING_STEP = 8;
/** The count varies as particles enter and leave, so its mean is kept below the budget. */
const BUDGET_FRACTION = 0.9;
/** Offsets neighboring lines' particles by about the golden ratio of a spacing, so that they form no rings. */
const STAGGER_PER_RADIAN = 1.574;

const { atan2, round } = Math;

/** Returns a dot for each particle that streams along `lines`, at most `budget` of them. */
export function createParticlePath(
  lines: readonly FieldLine[],
  elapsedSeconds: number,
  budget: number,
): string {
  const totalLength = lines.reduce((length, line) => length + getLineLength(line), 0);
  const spacing = Math.max(
    MINIMUM_SPACING,
    SPACING_STEP * Math.ceil(totalLength / (BUDGET_FRACTION * budget) / SPACING_STEP),
  );
  const dots: string[] = [];
  lines.forEach((line) => {
    const seed = line.vertices[0];
    const next = line.vertices[1];
    const stagger = STAGGER_PER_RADIAN * atan2(next.controlY - seed.y, next.controlX - seed.x) * spacing;
    const offset = wrapToPeriod(line.direction * PARTICLE_SPEED * elapsedSeconds + stagger, spacing);
    for (let distance = offset, length = getLineLength(line); distance < length; distance += spacing) {
      const { x, y } = getLinePoint(line, distance);
      dots.push(`M${round(x * PATH_SCALE)} ${round(y * PATH_SCALE)}h1`);
    }
  });
  return dots.slice(0, budget).join('');
}
