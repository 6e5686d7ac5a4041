import { z, type ZodType } from 'zod';
import type { Point } from '../../types/geometry';
import { clamp, createIndices } from '../scalars';
import { measureDistance } from '../vectors';
import { CANVAS_SIDE, MINIMUM_DISTANCE } from './fieldLaw';
import { findNearestPoint } from './findNearestPoint';

/** Positions are fractions of the canvas's side, from its lower left corner, with y up. */
export interface PlacedSource extends Point {
  readonly id: string;
}

/** The model of a field simulation: its charges or magnets, and the point at which the field is read. */
export interface Arrangement<Source extends PlacedSource> {
  readonly sources: readonly Source[];
  readonly probePosition: Point;
  readonly selectedId?: string;
}

/** Keeps a source's center far enough from the edge to be seen and touched. */
const EDGE_MARGIN = 0.04;
const MAXIMUM_ID_LENGTH = 40;
const CANVAS_CENTER = { x: 0.5, y: 0.5 };
/** A position this far from every source counts as completely vacant. */
const SUFFICIENT_CLEARANCE = 0.35;
/** A 5 × 5 lattice, from the center outward. */
const LATTICE_POSITIONS = createIndices(25)
  .map((index) => ({ x: (1 + 2 * (index % 5)) / 10, y: (1 + 2 * Math.floor(index / 5)) / 10 }))
  .sort((first, second) => measureDistance(first, CANVAS_CENTER) - measureDistance(second, CANVAS_CENTER));

const POSITION_SCHEMA = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });
export const PLACED_SOURCE_SCHEMA = POSITION_SCHEMA.extend({ id: z.string().min(1).max(MAXIMUM_ID_LENGTH) });

export function createArrangementSchema<Source extends PlacedSource>(
  sourceSchema: ZodType<Source>,
  maximumCount: number,
): ZodType<Arrangement<Source>> {
  return z.object({
    sources: z
      .array(sourceSchema)
      .max(maximumCount)
      .refine((sources) => new Set(sources.map(({ id }) => id)).size === sources.length),
    probePosition: POSITION_SCHEMA,
  });
}

export function clampToCanvas({ x, y }: Point): Point {
  return { x: clamp(x, EDGE_MARGIN, 1 - EDGE_MARGIN), y: clamp(y, EDGE_MARGIN, 1 - EDGE_MARGIN) };
}

/** Returns the smallest positive integer, as text, that no source uses. */
export function createSourceId(sources: readonly PlacedSource[]): string {
  let number = 1;
  while (sources.some(({ id }) => id === String(number))) {
    number++;
  }
  return String(number);
}

/** Returns a position for a source that is added without a touch: clear of the others, and near the center. */
export function findVacantPosition(sources: readonly PlacedSource[]): Point {
  const clearances = LATTICE_POSITIONS.map((position) =>
    Math.min(SUFFICIENT_CLEARANCE, ...sources.map((source) => measureDistance(source, position))),
  );
  return LATTICE_POSITIONS[clearances.indexOf(Math.max(...clearances))];
}

export function findSelectedSource<Source extends PlacedSource>({
  sources,
  selectedId,
}: Arrangement<Source>): Source | undefined {
  return sources.find(({ id }) => id === selectedId);
}

/**
 * Returns undefined for an empty arrangement, and within `MINIMUM_DISTANCE` of a source, where the field law
 * clamps the distance and the formula of one source no longer applies.
 */
export function findSourceNearestProbe<Source extends PlacedSource>({
  sources,
  probePosition,
}: Arrangement<Source>): Source | undefined {
  if (sources.length === 0) {
    return undefined;
  }
  const source = findNearestPoint(sources, probePosition);
  return measureDistance(source, probePosition) < MINIMUM_DISTANCE / CANVAS_SIDE ? undefined : source;
}

export function clearSelection<Source extends PlacedSource>({
  sources,
  probePosition,
}: Arrangement<Source>): Arrangement<Source> {
  return { sources, probePosition };
}

export function selectNextSource<Source extends PlacedSource>(
  arrangement: Arrangement<Source>,
): Arrangement<Source> {
  const { sources, selectedId } = arrangement;
  const nextIndex = (sources.findIndex(({ id }) => id === selectedId) + 1) % sources.length;
  return { ...arrangement, selectedId: sources[nextIndex].id };
}

/** Other sources keep their identity, by which the renderer recognizes them as stationary. */
export function updateSource<Source extends PlacedSource>(
  arrangement: Arrangement<Source>,
  id: string,
  update: (source: Source) => Source,
): Arrangement<Source> {
  const sources = arrangement.sources.map((source) => (source.id === id ? update(source) : source));
  return { ...arrangement, sources };
}

export function moveSource<Source extends PlacedSource>(
  arrangement: Arrangement<Source>,
  id: string,
  position: Point,
): Arrangement<Source> {
  return updateSource(arrangement, id, (source) => ({ ...source, ...clampToCanvas(position) }));
}

export function moveProbe<Source extends PlacedSource>(
  arrangement: Arrangement<Source>,
  position: Point,
): Arrangement<Source> {
  return { ...arrangement, probePosition: clampToCanvas(position) };
}

export function removeSource<Source extends PlacedSource>(
  arrangement: Arrangement<Source>,
  id: string,
): Arrangement<Source> {
  return clearSelection({
    ...arrangement,
    sources: arrangement.sources.filter((source) => source.id !== id),
  });
}
