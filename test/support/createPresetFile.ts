import type { SimulationState } from '../../src/types/simulation';

const FIRST_SAVE_TIME_MS = Date.parse('2026-12-21T03:00:00Z');
const SAVE_INTERVAL_MS = 2 * 60 * 60 * 1000;

/** Returns the content of a presets.json with one preset of `state` for each name. */
export function createPresetFile(type: string, state: SimulationState, names: readonly string[]): string {
  const presets = names.map((name, index) => {
    const createdAt = new Date(FIRST_SAVE_TIME_MS + index * SAVE_INTERVAL_MS).toISOString();
    return { id: `preset-${index}`, type, name, state, createdAt, updatedAt: createdAt };
  });
  return JSON.stringify({ schemaVersion: 1, presets });
}

export function createNumberedNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `#${index + 1}`);
}
