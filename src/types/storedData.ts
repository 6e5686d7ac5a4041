import type { ExplanationLevel } from './explanation';
import type { SimulationState, SimulationType } from './simulation';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  readonly theme: ThemePreference;
  readonly explanationLevel: ExplanationLevel;
}

export interface Preset {
  readonly id: string;
  readonly type: SimulationType;
  readonly name: string;
  readonly state: SimulationState;
  /** ISO 8601 */
  readonly createdAt: string;
  /** ISO 8601 */
  readonly updatedAt: string;
}

export type LastStates = Readonly<Partial<Record<SimulationType, SimulationState>>>;

export type StorageFailure = 'readFailed' | 'writeFailed';
