import type { ComponentType } from 'react';
import type { ZodType } from 'zod';
import type { Explanation, ExplanationLevel, Question } from './explanation';
import type { Size } from './geometry';
import type { ParameterDefinitions, ParameterValues } from './parameters';
import type { JapaneseStrings, StringTree, Translate } from './translation';

/** Identifies a simulation in the catalog and in stored files, such as `efield`. */
export type SimulationType = string;

/** Everything that a preset, the last state and an undo step restore. Immutable and JSON-serializable. */
export interface SimulationState<Parameters = ParameterValues, Model = object> {
  readonly parameters: Parameters;
  /** What is not a parameter: charges, magnets, phases, stored charge. */
  readonly model: Model;
  readonly elapsedSeconds: number;
}

/** The state as of the last edit or 10 Hz sample. Text reads these, so that it does not render every frame. */
export interface TextStates<Parameters = ParameterValues, Model = object> {
  /** For text on the canvas and on graphs. */
  readonly labels: SimulationState<Parameters, Model>;
  readonly formula: SimulationState<Parameters, Model>;
  /** For text that only a screen reader speaks. */
  readonly speech: SimulationState<Parameters, Model>;
  getReadoutState(tileIndex: number): SimulationState<Parameters, Model>;
}

export type TextKind = 'labels' | 'formula' | 'speech';

/** The part of the simulation store that a simulation's components use. Every property is observable. */
export interface SimulationController<Parameters = ParameterValues, Model = object> extends SimulationState<
  Parameters,
  Model
> {
  readonly type: SimulationType;
  readonly parameterDefinitions: ParameterDefinitions<Parameters>;
  readonly textStates: TextStates<Parameters, Model>;
  readonly isPaused: boolean;
  /** Simulated seconds per real second. */
  readonly speed: number;
  /** True between `beginGesture` and `endGesture`. */
  readonly isGestureActive: boolean;
  /** Number of particles that the device can draw at full frame rate. */
  readonly particleBudget: number;
  /** Increments on every frame of the clock, which also runs during a gesture on a paused simulation. */
  readonly frameCount: number;
  /** Increments when reset, undo, a preset or an example replaces the whole state. */
  readonly loadCount: number;

  setParameter<Key extends keyof Parameters & string>(key: Key, value: Parameters[Key]): void;
  /** Applies a user's edit: it is undoable and is saved as the last state. */
  editModel(update: (model: Model) => Model): void;
  /** Applies a change that is neither undoable nor saved, such as a selection. */
  updateModel(update: (model: Model) => Model): void;
  /** Groups the edits until `endGesture` into one undo step. Each takes effect in the next frame. */
  beginGesture(): void;
  endGesture(): void;
  setPaused(isPaused: boolean): void;
}

export interface SimulationViewProps<Parameters = ParameterValues, Model = object, Strings = StringTree> {
  readonly store: SimulationController<Parameters, Model>;
  readonly translate: Translate<Strings>;
}

/** The input of the functions that produce a simulation's text. */
export interface SimulationContext<
  Parameters = ParameterValues,
  Model = object,
  Strings = StringTree,
> extends SimulationState<Parameters, Model> {
  readonly level: ExplanationLevel;
  readonly translate: Translate<Strings>;
}

/** A screen-reader action that replaces a canvas gesture. */
export interface CanvasAction {
  readonly name: string;
  readonly label: string;
  readonly perform: () => void;
}

/** Overrides of the default state. Its text is at `examples.<key>` in the simulation's strings. */
export interface SimulationExample<Parameters = ParameterValues, Model = object> {
  readonly key: string;
  readonly parameters?: Partial<Parameters>;
  readonly model?: Partial<Model>;
}

/** The strings that the shared screens look up in every simulation. */
export type SimulationStrings = {
  readonly title: string;
  /** One line under the title on Home. */
  readonly subject: string;
  /** A label for each parameter key. A choice has `label` and one string for each option instead. */
  readonly parameters: StringTree;
  readonly examples: Readonly<Record<string, { title: string; description: string }>>;
  readonly questions: Readonly<
    Record<ExplanationLevel, { prompt: string; answers: StringTree; reason: string }>
  >;
  /** What the model leaves out. */
  readonly limitations: string;
  readonly misconception: { readonly claim: string; readonly correction: string };
};

export interface SimulationDefinition<Parameters = ParameterValues, Model = object, Strings = StringTree> {
  readonly type: SimulationType;
  readonly strings: { readonly en: Strings; readonly ja: JapaneseStrings<Strings> };

  readonly parameters: ParameterDefinitions<Parameters>;
  readonly initialModel: Model;
  /** Validates a model that was read from storage. It accepts everything that `captureModel` returns. */
  readonly modelSchema: ZodType<Model>;
  /** Pure. Returns `model` itself when nothing in it depends on time. */
  readonly advanceState: (model: Model, parameters: Parameters, deltaSeconds: number) => Model;
  /** Derives the consequences of a parameter edit. `state` already has the new value of `changedKey`. */
  readonly applyParameterChange?: (
    state: SimulationState<Parameters, Model>,
    changedKey: keyof Parameters,
    previousParameters: Parameters,
  ) => SimulationState<Parameters, Model>;
  /** Removes transient data (touch samples, a selection) before the model is saved or kept for undo. */
  readonly captureModel?: (model: Model) => Model;
  /** Returns the part of the model that the user arranges, to decide whether a state equals the defaults. */
  readonly selectArrangement?: (model: Model) => unknown;
  /** True while the canvas has nothing on it. */
  readonly isEmpty?: (model: Model) => boolean;
  /** True when the model follows the user's finger in real time, so the toolbar has no speed control. */
  readonly isRealTimeOnly?: boolean;

  /** Size of the drawing in canvas units. */
  readonly canvasSize: Size;
  readonly Canvas: ComponentType<SimulationViewProps<Parameters, Model, Strings>>;
  /** The controls between the formula and the examples. */
  readonly Panel: ComponentType<SimulationViewProps<Parameters, Model, Strings>>;
  /** The graph, or the readouts, that presentation mode shows. */
  readonly PresentationPanel?: ComponentType<SimulationViewProps<Parameters, Model, Strings>>;
  /** Up to two extra toolbar buttons. */
  readonly ToolbarActions?: ComponentType<SimulationViewProps<Parameters, Model, Strings>>;
  /** SVG elements of the Home picture, in a 200 × 100 view box. */
  readonly Thumbnail: ComponentType;

  /** Returns the source of the formula under the canvas. */
  readonly getFormula: (context: SimulationContext<Parameters, Model, Strings>) => string;
  readonly getExplanation: (context: SimulationContext<Parameters, Model, Strings>) => Explanation;
  /** Describes the canvas for a screen reader. */
  readonly describeState: (context: SimulationContext<Parameters, Model, Strings>) => string;
  readonly getCanvasActions?: (
    props: SimulationViewProps<Parameters, Model, Strings>,
  ) => readonly CanvasAction[];
  readonly examples: readonly SimulationExample<Parameters, Model>[];
  readonly questions: Readonly<Record<ExplanationLevel, Question>>;
}

export type Catalog = readonly SimulationDefinition[];
