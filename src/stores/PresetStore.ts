import { action, makeObservable, observable, observableRef } from 'mobx';
import type { PresetCollection } from '../storage/formats';
import type { StoredDocument } from '../storage/StoredDocument';
import type { AppServices } from '../types/services';
import type { SimulationState, SimulationType } from '../types/simulation';
import type { Preset, StorageFailure } from '../types/storedData';
import { MAXIMUM_PRESETS_PER_TYPE, type PresetErrorCode, PresetRuleError, validateName } from './presetRules';

/** Undefined once the change is on disk. */
export type PresetResult = PresetErrorCode | undefined;

/** The saved presets of all types. The list shows only what is on disk. */
export class PresetStore {
  status: 'loading' | 'ready' | 'unavailable' = 'loading';
  presets: readonly Preset[] = [];

  constructor(
    private readonly storedPresets: StoredDocument<PresetCollection>,
    private readonly services: Pick<AppServices, 'createId' | 'getCurrentDate'>,
    private readonly onFailure: (failure: StorageFailure) => void,
  ) {
    makeObservable<this, 'showCollection' | 'showReadFailure'>(this, {
      status: observable,
      presets: observableRef,
      showCollection: action,
      showReadFailure: action,
    });
  }

  /** Returns the presets of one type, oldest first. */
  getPresets(type: SimulationType): readonly Preset[] {
    return this.presets.filter((preset) => preset.type === type);
  }

  load(): Promise<void> {
    return this.storedPresets.load().then(
      (collection) => this.showCollection(collection),
      () => this.showReadFailure(),
    );
  }

  savePreset(type: SimulationType, typedName: string, state: SimulationState): Promise<PresetResult> {
    return this.changePresets((presets) => {
      const presetsOfType = presets.filter((preset) => preset.type === type);
      if (presetsOfType.length >= MAXIMUM_PRESETS_PER_TYPE) {
        throw new PresetRuleError('limitReached', typedName);
      }
      const name = validateName(typedName, presetsOfType);
      const createdAt = this.services.getCurrentDate().toISOString();
      return [
        ...presets,
        { id: this.services.createId(), type, name, state, createdAt, updatedAt: createdAt },
      ];
    });
  }

  renamePreset({ id, type }: Preset, typedName: string): Promise<PresetResult> {
    return this.changePresets((presets) => {
      const name = validateName(
        typedName,
        presets.filter((preset) => preset.type === type && preset.id !== id),
      );
      const updatedAt = this.services.getCurrentDate().toISOString();
      return presets.map((preset) => (preset.id === id ? { ...preset, name, updatedAt } : preset));
    });
  }

  deletePreset({ id }: Preset): Promise<PresetResult> {
    return this.changePresets((presets) => presets.filter((preset) => preset.id !== id));
  }

  deleteAllPresets(): Promise<PresetResult> {
    return this.changeCollection(() => ({ presets: [], rejectedEntries: [] }));
  }

  /** `change` runs in the file's queue, so the rules see the result of every earlier call. */
  private changePresets(change: (presets: readonly Preset[]) => readonly Preset[]): Promise<PresetResult> {
    return this.changeCollection((collection) => ({ ...collection, presets: change(collection.presets) }));
  }

  private async changeCollection(
    change: (collection: PresetCollection) => PresetCollection,
  ): Promise<PresetResult> {
    try {
      this.showCollection(await this.storedPresets.update(change));
      return undefined;
    } catch (error) {
      return error instanceof PresetRuleError ? error.code : 'writeFailed';
    }
  }

  private showCollection({ presets }: PresetCollection): void {
    this.presets = presets;
    this.status = 'ready';
  }

  private showReadFailure(): void {
    this.status = 'unavailable';
    this.onFailure('readFailed');
  }
}
