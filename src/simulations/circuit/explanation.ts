import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
import { createFormulas, formatValues } from './formulas';
import type { CircuitStrings } from './strings/en';
import type { CircuitContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['halves', 'unchanged', 'doubles'],
    correctAnswerKey: 'halves',
    exampleKey: 'doubleResistance',
  },
  highSchool: {
    answerKeys: ['unchanged', 'doubles', 'quadruples'],
    correctAnswerKey: 'quadruples',
    exampleKey: 'doubleVoltage',
  },
  university: {
    answerKeys: ['halves', 'unchanged', 'doubles'],
    correctAnswerKey: 'doubles',
    exampleKey: 'doubleBoth',
  },
};

type VariableKey = keyof CircuitStrings['variables'];

const VARIABLES: Record<VariableKey, VariableDefinition<CircuitStrings>> = {
  current: { symbol: 'I', color: 'current' },
  voltage: { symbol: 'V', color: 'voltage' },
  resistance: { symbol: 'R', color: 'primary' },
  conductance: { symbol: 'G', color: 'onSurface' },
  power: { symbol: 'P', color: 'onSurface' },
};

const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: ['current', 'voltage', 'resistance', 'power'],
  highSchool: ['current', 'voltage', 'resistance', 'power'],
  university: ['current', 'voltage', 'resistance', 'conductance', 'power'],
};

function getSections({ parameters, level, translate }: CircuitContext): ExplanationSection[] {
  const formulas = createFormulas(parameters);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle'), formulas: [formulas.division] },
        createSection(translate, level, 'power', [formulas.power]),
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.ohm] },
        createSection(translate, level, 'power', [formulas.jouleHeating]),
        createSection(translate, level, 'electrons', [formulas.electronRate]),
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.localOhm, formulas.conductance] },
        createSection(translate, level, 'loop', [formulas.loopRule]),
        createSection(translate, level, 'power', [formulas.jouleHeating]),
      ];
  }
}

export function getExplanation(context: CircuitContext): Explanation {
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: describeVariables(
      context,
      VARIABLES_BY_LEVEL[context.level],
      VARIABLES,
      formatValues(context.parameters),
    ),
  };
}

export function describeState({ parameters, translate }: CircuitContext): string {
  const flow = translate(`description.${parameters.voltage === 0 ? 'still' : parameters.flowConvention}`);
  return translate('description.circuit', { ...formatValues(parameters), flow });
}
