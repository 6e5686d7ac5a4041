import { type Arrangement, clearSelection, type PlacedSource } from '../../physics/field/arrangement';
import type { ToggleParameter } from '../../types/parameters';
import type { SimulationDefinition } from '../../types/simulation';
import { FIELD_CANVAS_SIZE } from './projection';

type SharedDefinition<Source extends PlacedSource> = Pick<
  SimulationDefinition<unknown, Arrangement<Source>>,
  'initialModel' | 'advanceState' | 'captureModel' | 'selectArrangement' | 'isEmpty' | 'canvasSize'
>;

export const VISIBLE_LAYER: ToggleParameter = { kind: 'toggle', defaultValue: true };
export const HIDDEN_LAYER: ToggleParameter = { kind: 'toggle', defaultValue: false };

/** Returns what the definitions of both field simulations share. The field is static: only particles use the time. */
export function createFieldDefinition<Source extends PlacedSource>(): SharedDefinition<Source> {
  return {
    initialModel: { sources: [], probePosition: { x: 0.5, y: 0.85 } },
    advanceState: (model) => model,
    captureModel: clearSelection,
    selectArrangement: ({ sources }) => sources,
    isEmpty: ({ sources }) => sources.length === 0,
    canvasSize: FIELD_CANVAS_SIZE,
  };
}
