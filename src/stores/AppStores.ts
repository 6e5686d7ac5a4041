import { action, actionBound, makeObservable, observableRef } from 'mobx';
import { createContext, useContext } from 'react';
import { createLastStateFormat, createPresetFormat, SETTINGS_FORMAT } from '../storage/formats';
import { createStateParser } from '../storage/stateSchemas';
import { type DocumentFormat, StoredDocument } from '../storage/StoredDocument';
import type { AppServices } from '../types/services';
import type { Catalog, SimulationType } from '../types/simulation';
import type { LastStates, Settings, StorageFailure } from '../types/storedData';
import { DeviceStore } from './DeviceStore';
import { PresetStore } from './PresetStore';
import { RecordStore } from './RecordStore';
import { SimulationStore } from './SimulationStore';

/** The stores that live as long as the app. */
export class AppStores {
  readonly device: DeviceStore;
  readonly settings: RecordStore<Settings>;
  readonly lastStates: RecordStore<LastStates>;
  readonly presets: PresetStore;
  /** The most recently opened simulation, which its screen and its sheets share. */
  simulation: SimulationStore | undefined = undefined;
  /** A new object for every failure, so that a repeated failure is shown again. */
  storageNotice: { readonly failure: StorageFailure } | undefined = undefined;

  constructor(
    readonly services: AppServices,
    readonly catalog: Catalog,
  ) {
    makeObservable(this, {
      simulation: observableRef,
      storageNotice: observableRef,
      openSimulation: action,
      reportFailure: actionBound,
    });
    const parseState = createStateParser(catalog);
    this.device = new DeviceStore(services);
    this.settings = this.createRecordStore(SETTINGS_FORMAT);
    this.lastStates = this.createRecordStore(createLastStateFormat(parseState));
    this.presets = new PresetStore(
      this.createDocument(createPresetFormat(parseState)),
      services,
      this.reportFailure,
    );
  }

  /** Reads the settings first, since the first frame waits only for them. */
  async load(): Promise<void> {
    await this.settings.load();
    await Promise.all([this.lastStates.load(), this.presets.load()]);
  }

  /** Starts a simulation at its defaults, paused if the user prefers reduced motion. */
  openSimulation(type: SimulationType): void {
    const definition = this.catalog.find((candidate) => candidate.type === type);
    if (!definition) {
      throw new Error(`type must be in the catalog, received ${type}`);
    }
    this.simulation = new SimulationStore(definition);
    this.simulation.setPaused(this.device.isMotionReduced);
  }

  reportFailure(failure: StorageFailure): void {
    this.storageNotice = { failure };
  }

  private createDocument<Value>(format: DocumentFormat<Value>): StoredDocument<Value> {
    return new StoredDocument(this.services.fileSystem, format, () => this.reportFailure('readFailed'));
  }

  private createRecordStore<Values extends object>(format: DocumentFormat<Values>): RecordStore<Values> {
    return new RecordStore(this.createDocument(format), format.defaultValue, this.reportFailure);
  }
}

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (stores === null) {
    throw new Error('useAppStores requires an AppStoresContext provider');
  }
  return stores;
}

/** For `observer` components on the routes that follow `openSimulation`. */
export function useOpenSimulation(): SimulationStore {
  const { simulation } = useAppStores();
  if (!simulation) {
    throw new Error('useOpenSimulation requires a preceding call of openSimulation');
  }
  return simulation;
}
