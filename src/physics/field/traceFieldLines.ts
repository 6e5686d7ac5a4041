import type { Point } from '../../types/geometry';
import type { TraceDirection } from './fieldLaw';
import { findNearestPoint } from './findNearestPoint';
import { type FieldLine, traceFieldLine, type TraceSetup } from './traceFieldLine';

/** A seed has no line where other sources cancel more of its own source's field than leaves this fraction. */
const MINIMUM_OWN_FIELD_FRACTION = 0.25;

/** Returns undefined where overlapping sources leave no line to draw. */
function traceSeed<Source extends Point>(
  setup: TraceSetup<Source>,
  source: Source,
  seed: Point,
  direction: TraceDirection,
): FieldLine | undefined {
  const { law, sources } = setup;
  const own = law.sampleField([source], seed.x, seed.y);
  const total = law.sampleField(sources, seed.x, seed.y);
  const ownFieldFraction = (total.x * own.x + total.y * own.y) / (own.x * own.x + own.y * own.y);
  const isInsideOtherSource = total.nearestDistanceSquared < law.captureRadius * law.captureRadius;
  if (isInsideOtherSource || ownFieldFraction < MINIMUM_OWN_FIELD_FRACTION) {
    return undefined;
  }
  const line = traceFieldLine(setup, seed, direction);
  return line.vertices.length > 1 ? line : undefined;
}

/** True if the source's own field at `point` is inward: around a negative charge, or on a magnet's S side. */
function isEntrance<Source extends Point>(
  { law }: TraceSetup<Source>,
  source: Source,
  point: Point,
): boolean {
  const own = law.sampleField([source], point.x, point.y);
  return own.x * (point.x - source.x) + own.y * (point.y - source.y) < 0;
}

/** The lines that leave the sources. */
export interface OutgoingLines<Source> {
  readonly lines: readonly FieldLine[];
  /** For each source, the entering seeds at which one of `lines` already arrives. */
  readonly enteredSeedIndices: ReadonlyMap<Source, ReadonlySet<number>>;
}

export function traceOutgoingLines<Source extends Point>(setup: TraceSetup<Source>): OutgoingLines<Source> {
  const { law, sources } = setup;
  const lines: FieldLine[] = [];
  const enteredSeedIndices = new Map(sources.map((source) => [source, new Set<number>()]));

  for (const source of sources) {
    for (const seed of law.createSeeds(source, 1)) {
      const line = traceSeed(setup, source, seed, 1);
      if (line?.ending === 'source') {
        const end = line.vertices[line.vertices.length - 1];
        const target = findNearestPoint(sources, end);
        if (isEntrance(setup, target, end)) {
          enteredSeedIndices.get(target)?.add(law.findSeedIndex(target, end));
          lines.push(line);
        }
      } else if (line) {
        lines.push(line);
      }
    }
  }
  return { lines, enteredSeedIndices };
}

/**
 * Returns all lines: the outgoing ones and, traced backward, those that arrive from the edge or from a null
 * point. A backward line that reaches a source would duplicate the outgoing lines, and is dropped.
 */
export function traceFieldLines<Source extends Point>(
  setup: TraceSetup<Source>,
  outgoingLines: OutgoingLines<Source> = traceOutgoingLines(setup),
): FieldLine[] {
  const { law, sources } = setup;
  const { enteredSeedIndices } = outgoingLines;
  const lines = [...outgoingLines.lines];
  for (const source of sources) {
    const seeds = law
      .createSeeds(source, -1)
      .filter((_, index) => !enteredSeedIndices.get(source)?.has(index));
    for (const seed of seeds) {
      const line = traceSeed(setup, source, seed, -1);
      if (line && line.ending !== 'source') {
        lines.push(line);
      }
    }
  }
  return lines;
}
