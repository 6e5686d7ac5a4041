import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { StoredDocument } from '../storage/StoredDocument';
import type { StorageFailure } from '../types/storedData';

/**
 * A stored record, the settings or the last states, whose changes apply at once and are written afterwards.
 * A change whose write fails stays in effect, and is included in the next write.
 */
export class RecordStore<Values extends object> {
  isLoaded = false;
  values: Values;
  private changesSinceLaunch: Partial<Values> = {};

  constructor(
    private readonly storedRecord: StoredDocument<Values>,
    defaultValues: Values,
    private readonly onFailure: (failure: StorageFailure) => void,
  ) {
    this.values = defaultValues;
    makeObservable(this, { isLoaded: observable, values: observableRef, update: action });
  }

  async load(): Promise<void> {
    const storedValues = await this.storedRecord.load().catch(() => this.onFailure('readFailed'));
    runInAction(() => {
      this.values = { ...this.values, ...storedValues, ...this.changesSinceLaunch };
      this.isLoaded = true;
    });
  }

  update(changes: Partial<Values>): void {
    this.changesSinceLaunch = { ...this.changesSinceLaunch, ...changes };
    this.values = { ...this.values, ...changes };
    this.storedRecord
      .update((storedValues) => ({ ...storedValues, ...this.changesSinceLaunch }))
      .catch(() => this.onFailure('writeFailed'));
  }
}
