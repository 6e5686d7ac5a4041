import { type IObservableValue, observable } from 'mobx';
import { createIndices } from '../physics/scalars';
import type { SimulationState, TextStates } from '../types/simulation';

/** Just under 0.1 s, so that six frames at 60 Hz always complete an interval. */
const SAMPLE_INTERVAL_SECONDS = 0.099;
/** With the formula and the labels, these fill the six frames of an interval. */
const READOUT_GROUP_COUNT = 4;

type StateBox = IObservableValue<SimulationState>;
/** The text that one frame updates. */
type Stage = readonly StateBox[];

/**
 * Samples the state ten times a second for text. A sample is published in stages, one a frame.
 * Call its methods inside a MobX action.
 */
export class TextSampler implements TextStates {
  private readonly boxes: Readonly<Record<'formula' | 'labels' | 'speech', StateBox>>;
  private readonly readoutGroups: readonly StateBox[];
  private pendingStages: Stage[] = [];
  private secondsSinceSample = 0;
  private isDraggedSinceSample = false;

  constructor(private sample: SimulationState) {
    const createBox = (): StateBox => observable.box(sample, { deep: false });
    this.boxes = { formula: createBox(), labels: createBox(), speech: createBox() };
    this.readoutGroups = createIndices(READOUT_GROUP_COUNT).map(createBox);
  }

  get formula(): SimulationState {
    return this.boxes.formula.get();
  }

  get labels(): SimulationState {
    return this.boxes.labels.get();
  }

  get speech(): SimulationState {
    return this.boxes.speech.get();
  }

  getReadoutState(tileIndex: number): SimulationState {
    return this.readoutGroups[tileIndex % READOUT_GROUP_COUNT].get();
  }

  /** `isDragged` is true if a moving finger edited the state in this frame. */
  advanceFrame(state: SimulationState, deltaSeconds: number, isDragged: boolean): void {
    this.isDraggedSinceSample ||= isDragged;
    this.secondsSinceSample += deltaSeconds;
    if (this.secondsSinceSample >= SAMPLE_INTERVAL_SECONDS && this.pendingStages.length === 0) {
      this.startSample(
        state,
        this.isDraggedSinceSample ? this.createDragStages() : this.createSteadyStages(),
      );
    }
    this.pendingStages.shift()?.forEach((box) => box.set(this.sample));
  }

  /** Shows `state` in all text at once, and restarts the interval. */
  updateAll(state: SimulationState): void {
    this.startSample(state, []);
    [...this.readoutGroups, ...Object.values(this.boxes)].forEach((box) => box.set(state));
  }

  private startSample(state: SimulationState, stages: Stage[]): void {
    this.sample = state;
    this.pendingStages = stages;
    this.secondsSinceSample = 0;
    this.isDraggedSinceSample = false;
  }

  /** All visible text changes together, so that two displays of one quantity agree in every frame. */
  private createSteadyStages(): Stage[] {
    const { formula, labels, speech } = this.boxes;
    return [[formula, labels, ...this.readoutGroups], [speech]];
  }

  /** The frames of a drag have no time for all text at once. Speech waits until the finger rests. */
  private createDragStages(): Stage[] {
    const { formula, labels } = this.boxes;
    return [formula, labels, ...this.readoutGroups].map((box) => [box]);
  }
}
