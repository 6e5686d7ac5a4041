import { action, actionBound, computed, makeObservable, observable, observableRef } from 'mobx';
import type { ParameterDefinitions, ParameterValue, ParameterValues } from '../types/parameters';
import type {
  SimulationController,
  SimulationDefinition,
  SimulationState,
  SimulationType,
} from '../types/simulation';
import { ParticleBudget } from './ParticleBudget';
import { constrainValue, createDefaultState, createExampleState } from './simulationStates';

const SPEEDS = [1, 4, 0.25];
const STEP_SECONDS = 0.05;
/** Just under 0.1 s, so that six frames at 60 Hz always complete an interval. */
const SAMPLE_INTERVAL_SECONDS = 0.099;
/** The longest that a due text sample waits for a frame without a slider change. */
const MAXIMUM_SAMPLE_INTERVAL_SECONDS = 0.2;
const MAXIMUM_UNDO_COUNT = 100;

/** The running state of one open simulation, with its playback and undo history. */
export class SimulationStore implements SimulationController {
  readonly type: SimulationType;
  readonly parameterDefinitions: ParameterDefinitions<ParameterValues>;
  parameters: ParameterValues;
  model: object;
  elapsedSeconds: number;
  sampledState: SimulationState;
  isPaused = false;
  speed = 1;
  loadCount = 0;
  /** Increments on every edit, undo included. */
  editCount = 0;

  private undoStack: readonly SimulationState[] = [];
  /** Two fingers can hold two controls at once. */
  private activeGestureCount = 0;
  private hasGestureUndoStep = false;
  private secondsSinceSample = 0;
  /** Slider changes that wait for the next frame, so that the frame renders the canvas once. */
  private readonly pendingParameters = new Map<string, ParameterValue>();
  private readonly budget = new ParticleBudget();

  constructor(readonly definition: SimulationDefinition) {
    const state = createDefaultState(definition);
    this.type = definition.type;
    this.parameterDefinitions = definition.parameters;
    this.parameters = state.parameters;
    this.model = state.model;
    this.elapsedSeconds = state.elapsedSeconds;
    this.sampledState = state;
    makeObservable<this, 'undoStack' | 'activeGestureCount'>(this, {
      parameters: observableRef,
      model: observableRef,
      elapsedSeconds: observable,
      sampledState: observableRef,
      isPaused: observable,
      speed: observable,
      loadCount: observable,
      editCount: observable,
      undoStack: observableRef,
      activeGestureCount: observable,
      canUndo: computed,
      hasEdits: computed,
      isGestureActive: computed,
      advanceFrame: actionBound,
      stepForward: actionBound,
      cycleSpeed: actionBound,
      setPaused: action,
      setParameter: action,
      editModel: action,
      updateModel: action,
      beginGesture: action,
      endGesture: action,
      loadState: action,
      undo: actionBound,
      reset: actionBound,
    });
  }

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  get hasEdits(): boolean {
    return this.editCount > 0;
  }

  get isGestureActive(): boolean {
    return this.activeGestureCount > 0;
  }

  get particleBudget(): number {
    return this.budget.count;
  }

  /** Returns the state to store or to restore later, without transient data. */
  captureState(): SimulationState {
    return { ...this.getState(), model: this.definition.captureModel?.(this.model) ?? this.model };
  }

  advanceFrame(realDeltaSeconds: number): void {
    this.budget.recordFrame(realDeltaSeconds);
    const sampleInterval =
      this.pendingParameters.size > 0 ? MAXIMUM_SAMPLE_INTERVAL_SECONDS : SAMPLE_INTERVAL_SECONDS;
    this.applyPendingParameters();
    this.advanceModel(realDeltaSeconds * this.speed);
    this.secondsSinceSample += realDeltaSeconds;
    if (this.secondsSinceSample >= sampleInterval) {
      this.sampleState();
    }
  }

  stepForward(): void {
    this.advanceModel(STEP_SECONDS * this.speed);
    this.setPaused(true);
  }

  setPaused(isPaused: boolean): void {
    this.applyPendingParameters();
    this.isPaused = isPaused;
    this.sampleState();
  }

  cycleSpeed(): void {
    this.speed = SPEEDS[(SPEEDS.indexOf(this.speed) + 1) % SPEEDS.length];
  }

  setParameter(key: string, value: ParameterValue): void {
    this.pendingParameters.set(key, value);
    if (!this.isGestureActive || this.isPaused) {
      this.applyPendingParameters();
    }
  }

  editModel(update: (model: object) => object): void {
    const model = update(this.model);
    if (model !== this.model) {
      this.applyEdit({ ...this.getState(), model });
    }
  }

  updateModel(update: (model: object) => object): void {
    this.setState({ ...this.getState(), model: update(this.model) });
  }

  beginGesture(): void {
    this.activeGestureCount++;
  }

  endGesture(): void {
    this.applyPendingParameters();
    this.activeGestureCount = Math.max(0, this.activeGestureCount - 1);
    if (!this.isGestureActive) {
      this.hasGestureUndoStep = false;
      this.sampleState();
    }
  }

  loadState(state: SimulationState): void {
    this.pushUndoStep();
    this.replaceState(state);
  }

  loadExample(exampleKey: string): void {
    const example = this.definition.examples.find(({ key }) => key === exampleKey);
    if (!example) {
      throw new Error(`exampleKey must name an example of ${this.type}, received ${exampleKey}`);
    }
    this.loadState(createExampleState(this.definition, example));
  }

  reset(): void {
    this.loadState(createDefaultState(this.definition));
  }

  undo(): void {
    const state = this.undoStack.at(-1);
    if (state) {
      this.undoStack = this.undoStack.slice(0, -1);
      this.replaceState(state);
    }
  }

  private getState(): SimulationState {
    return { parameters: this.parameters, model: this.model, elapsedSeconds: this.elapsedSeconds };
  }

  private setState({ parameters, model, elapsedSeconds }: SimulationState): void {
    this.parameters = parameters;
    this.model = model;
    this.elapsedSeconds = elapsedSeconds;
    // During a drag, text stays on the clock's 10 Hz sample so that the frame belongs to the canvas.
    if (!this.isGestureActive || this.isPaused) {
      this.sampleState();
    }
  }

  private applyPendingParameters(): void {
    this.pendingParameters.forEach((value, key) => this.applyParameter(key, value));
    this.pendingParameters.clear();
  }

  private applyParameter(key: string, requestedValue: ParameterValue): void {
    const parameter = this.parameterDefinitions[key];
    const value =
      parameter.kind === 'number' ? constrainValue(parameter, Number(requestedValue)) : requestedValue;
    if (value === this.parameters[key]) {
      return;
    }
    const state = { ...this.getState(), parameters: { ...this.parameters, [key]: value } };
    this.applyEdit(this.definition.applyParameterChange?.(state, key, this.parameters) ?? state);
  }

  private applyEdit(state: SimulationState): void {
    if (!this.hasGestureUndoStep) {
      this.pushUndoStep();
      this.hasGestureUndoStep = this.isGestureActive;
    }
    this.editCount++;
    this.setState(state);
  }

  /** A replaced state also ends any gesture, whose control may have been unmounted with the old state. */
  private replaceState(state: SimulationState): void {
    this.pendingParameters.clear();
    this.activeGestureCount = 0;
    this.hasGestureUndoStep = false;
    this.loadCount++;
    this.editCount++;
    this.setState(state);
  }

  private pushUndoStep(): void {
    this.undoStack = [...this.undoStack, this.captureState()].slice(-MAXIMUM_UNDO_COUNT);
  }

  private advanceModel(deltaSeconds: number): void {
    this.model = this.definition.advanceState(this.model, this.parameters, deltaSeconds);
    this.elapsedSeconds += deltaSeconds;
  }

  private sampleState(): void {
    this.sampledState = this.getState();
    this.secondsSinceSample = 0;
  }
}
