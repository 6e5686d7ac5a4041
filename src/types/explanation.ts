import type { ColorName } from './palette';

export const EXPLANATION_LEVELS = ['middleSchool', 'highSchool', 'university'] as const;
export type ExplanationLevel = (typeof EXPLANATION_LEVELS)[number];

export interface ExplanationSection {
  readonly heading?: string;
  readonly text: string;
  /** Formula sources, shown in one card after `text`. */
  readonly formulas?: readonly string[];
}

export interface ExplainedVariable {
  /** Formula source of the symbol. */
  readonly symbol: string;
  readonly color: ColorName;
  readonly name: string;
  readonly meaning: string;
  /** The present value, formatted with its unit. */
  readonly value: string;
}

export interface Explanation {
  readonly title: string;
  readonly sections: readonly ExplanationSection[];
  readonly variables: readonly ExplainedVariable[];
}

/** A "predict, then test" question. Its text is at `questions.<level>` in the simulation's strings. */
export interface Question {
  /** Keys of `questions.<level>.answers`, in display order. */
  readonly answerKeys: readonly string[];
  readonly correctAnswerKey: string;
  /** Key of the example that demonstrates the answer. */
  readonly exampleKey: string;
}
