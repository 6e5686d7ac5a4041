import { z } from 'zod';
import { EXPLANATION_LEVELS } from '../types/explanation';
import { type LastStates, type Preset, type Settings, THEME_PREFERENCES } from '../types/storedData';
import type { ParseState } from './stateSchemas';
import type { DocumentFormat } from './StoredDocument';

const SCHEMA_VERSION = 1;
const versionedFileSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

const DEFAULT_SETTINGS: Settings = { theme: 'system', explanationLevel: 'highSchool' };

const settingsFileSchema = versionedFileSchema.extend({
  theme: z.enum(THEME_PREFERENCES),
  explanationLevel: z.enum(EXPLANATION_LEVELS).default(DEFAULT_SETTINGS.explanationLevel),
});

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  fileName: 'settings.json',
  defaultValue: DEFAULT_SETTINGS,
  decode(json) {
    const file = settingsFileSchema.safeParse(json).data;
    return (
      file && { value: { theme: file.theme, explanationLevel: file.explanationLevel }, isComplete: true }
    );
  },
  encode: (settings) => ({ schemaVersion: SCHEMA_VERSION, ...settings }),
};

const lastStateFileSchema = versionedFileSchema.extend({ states: z.record(z.string(), z.unknown()) });

export function createLastStateFormat(parseState: ParseState): DocumentFormat<LastStates> {
  return {
    fileName: 'last-state.json',
    defaultValue: {},
    decode(json) {
      const file = lastStateFileSchema.safeParse(json).data;
      if (!file) {
        return undefined;
      }
      const entries = Object.entries(file.states).map(
        ([type, state]) => [type, parseState(type, state)] as const,
      );
      const validEntries = entries.filter(([, state]) => state !== undefined);
      return { value: Object.fromEntries(validEntries), isComplete: validEntries.length === entries.length };
    },
    encode: (states) => ({ schemaVersion: SCHEMA_VERSION, states }),
  };
}

export interface PresetCollection {
  /** In the order in which they were saved. */
  readonly presets: readonly Preset[];
  /** Entries that failed validation. They are written back unchanged, so that they can still be recovered. */
  readonly rejectedEntries: readonly unknown[];
}

const presetFileSchema = versionedFileSchema.extend({
  presets: z.array(z.unknown()),
  rejectedEntries: z.array(z.unknown()).default([]),
});

const presetSchema = z.object({
  id: z.string().min(1),
  type: z.string(),
  name: z.string().min(1),
  state: z.unknown(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export function createPresetFormat(parseState: ParseState): DocumentFormat<PresetCollection> {
  return {
    fileName: 'presets.json',
    defaultValue: { presets: [], rejectedEntries: [] },
    decode(json) {
      const file = presetFileSchema.safeParse(json).data;
      if (!file) {
        return undefined;
      }
      const presetsById = new Map<string, Preset>();
      const rejectedEntries = [...file.rejectedEntries];
      for (const entry of file.presets) {
        const preset = presetSchema.safeParse(entry).data;
        const state = preset && parseState(preset.type, preset.state);
        if (preset && state && !presetsById.has(preset.id)) {
          presetsById.set(preset.id, { ...preset, state });
        } else {
          rejectedEntries.push(entry);
        }
      }
      return {
        value: { presets: [...presetsById.values()], rejectedEntries },
        isComplete: presetsById.size === file.presets.length,
      };
    },
    encode: (collection) => ({ schemaVersion: SCHEMA_VERSION, ...collection }),
  };
}
