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
import { TextSampler } from './TextSampler';

const SPEEDS = [1, 4, 0.25];
const STEP_SECONDS = 0.05;
const MAXIMUM_UNDO_COUNT = 100;

/** The running state of one open simulation, with its playback and undo history. */
export class SimulationStore implements SimulationController {
  readonly type: SimulationType;
  readonly parameterDefinitions: ParameterDefinitions<ParameterValues>;
  parameters: ParameterValues;
  model: object;
  elapsedSeconds: number;
  readonly textStates: TextSampler;
  isPaused = false;
  speed = 1;
  frameCount = 0;
  loadCount = 0;
  /** Increments on every edit, undo included. */
  editCount = 0;

  private undoStack: readonly SimulationState[] = [];
  /** Two fingers can hold two controls at once. */
  private activeGestureCount = 0;
  private hasGestureUndoStep = false;
  /** A gesture's edits wait for the next frame, so that the frame renders the canvas once. */
  private readonly pendingEdits: (() => void)[] = [];
  private readonly budget = new ParticleBudget();

  constructor(readonly definition: SimulationDefinition) {
    const state = createDefaultState(definition);
    this.type = definition.type;
    this.parameterDefinitions = definition.parameters;
    this.parameters = state.parameters;
    this.model = state.model;
    this.elapsedSeconds = state.elapsedSeconds;
    this.textStates = new TextSampler(state);
    makeObservable<this, 'undoStack' | 'activeGestureCount'>(this, {
      parameters: observableRef,
      model: observableRef,
      elapsedSeconds: observable,
      isPaused: observable,
      speed: observable,
      frameCount: observable,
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
      captureState: action,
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

  /** A gesture's edits are applied by frames, also while the simulation is paused. */
  get needsFrames(): boolean {
    return !this.isPaused || this.isGestureActive;
  }

  get particleBudget(): number {
    return this.budget.count;
  }

  /** Applies any pending edits, and returns the state to store or to restore later, without transient data. */
  captureState(): SimulationState {
    this.applyPendingEdits();
    return { ...this.getState(), model: this.definition.captureModel?.(this.model) ?? this.model };
  }

  advanceFrame(realDeltaSeconds: number): void {
    this.budget.recordFrame(realDeltaSeconds);
    const isDragged = this.pendingEdits.length > 0;
    this.applyPendingEdits();
    if (!this.isPaused && realDeltaSeconds > 0) {
      this.advanceModel(realDeltaSeconds * this.speed);
    }
    this.frameCount++;
    this.textStates.advanceFrame(this.getState(), realDeltaSeconds, isDragged);
  }

  stepForward(): void {
    this.applyPendingEdits();
    this.advanceModel(STEP_SECONDS * this.speed);
    this.setPaused(true);
  }

  setPaused(isPaused: boolean): void {
    this.applyPendingEdits();
    this.isPaused = isPaused;
    this.textStates.updateAll(this.getState());
  }

  cycleSpeed(): void {
    this.speed = SPEEDS[(SPEEDS.indexOf(this.speed) + 1) % SPEEDS.length];
  }

  setParameter(key: string, value: ParameterValue): void {
    this.scheduleEdit(() => this.applyParameter(key, value));
  }

  editModel(update: (model: object) => object): void {
    this.scheduleEdit(() => this.applyModelEdit(update));
  }

  updateModel(update: (model: object) => object): void {
    this.scheduleEdit(() => this.setState({ ...this.getState(), model: update(this.model) }));
  }

  beginGesture(): void {
    this.activeGestureCount++;
  }

  endGesture(): void {
    this.applyPendingEdits();
    this.activeGestureCount = Math.max(0, this.activeGestureCount - 1);
    if (!this.isGestureActive) {
      this.hasGestureUndoStep = false;
      this.textStates.updateAll(this.getState());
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
    this.applyPendingEdits();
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
    if (!this.isGestureActive) {
      this.textStates.updateAll(this.getState());
    }
  }

  private scheduleEdit(edit: () => void): void {
    this.pendingEdits.push(edit);
    if (!this.isGestureActive) {
      this.applyPendingEdits();
    }
  }

  private applyPendingEdits(): void {
    this.pendingEdits.splice(0).forEach((edit) => edit());
  }

  private applyModelEdit(update: (model: object) => object): void {
    const model = update(this.model);
    if (model !== this.model) {
      this.applyEdit({ ...this.getState(), model });
    }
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
    this.activeGestureCount = 0;
    this.hasGestureUndoStep = false;
    this.loadCount++;
    this.editCount++;
    this.setState(state);
  }

  private pushUndoStep(): void {
    const state = this.captureState();
    this.undoStack = [...this.undoStack, state].slice(-MAXIMUM_UNDO_COUNT);
  }

  private advanceModel(deltaSeconds: number): void {
    this.model = this.definition.advanceState(this.model, this.parameters, deltaSeconds);
    this.elapsedSeconds += deltaSeconds;
  }
}
