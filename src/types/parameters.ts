import type { ColorName } from './palette';

/** A slider. Every number is in SI units. */
export interface NumberParameter {
  readonly kind: 'number';
  /** Formula source of the symbol, such as `V_0`. */
  readonly symbol: string;
  readonly color: ColorName;
  readonly minimum: number;
  readonly maximum: number;
  readonly defaultValue: number;
  /** Distance between slider stops, or ten round stops in each decade. */
  readonly step: number | 'logarithmic';
  /** The unit in which the value is shown and typed. Empty for counts and relative units. */
  readonly unit: string;
  /** SI value of one `unit`, such as 1e3 for kΩ. Defaults to 1. */
  readonly unitScale?: number;
  /** `integer` rounds typed values; `scientific` shows and accepts a power of ten. */
  readonly notation?: 'integer' | 'scientific';
}

/** Segmented buttons. */
export interface ChoiceParameter<Option = string | number> {
  readonly kind: 'choice';
  readonly options: readonly Option[];
  readonly defaultValue: Option;
}

/** A chip that is on or off. */
export interface ToggleParameter {
  readonly kind: 'toggle';
  readonly defaultValue: boolean;
}

export type ParameterDefinition = NumberParameter | ChoiceParameter | ToggleParameter;
export type ParameterValue = number | string | boolean;
export type ParameterValues = Readonly<Record<string, ParameterValue>>;

type DefinitionOf<Value> = ParameterValue extends Value
  ? ParameterDefinition
  : [Value] extends [boolean]
    ? ToggleParameter
    : number extends Value
      ? NumberParameter
      : ChoiceParameter<Value>;

export type ParameterDefinitions<Parameters> = {
  readonly [Key in keyof Parameters]: DefinitionOf<Parameters[Key]>;
};
