import type {
  ExplainedVariable,
  Explanation,
  ExplanationLevel,
  ExplanationSection,
  Question,
} from '../../types/explanation';
import type { ColorName } from '../../types/palette';
import { createFormulas, formatValues } from './formulas';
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

function getSections({ parameters, level, translate }: CircuitContext): ExplanationSection[] {
  const formulas = createFormulas(parameters);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle'), formulas: [formulas.division] },
        {
          heading: translate('headings.power'),
          text: translate('middleSchool.power'),
          formulas: [formulas.power],
        },
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.ohm] },
        {
          heading: translate('headings.power'),
          text: translate('highSchool.power'),
          formulas: [formulas.jouleHeating],
        },
        {
          heading: translate('headings.electrons'),
          text: translate('highSchool.electrons'),
          formulas: [formulas.electronRate],
        },
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.localOhm, formulas.conductance] },
        {
          heading: translate('headings.loop'),
          text: translate('university.loop'),
          formulas: [formulas.loopRule],
        },
        {
          heading: translate('headings.power'),
          text: translate('university.power'),
          formulas: [formulas.jouleHeating],
        },
      ];
  }
}

function getVariables({ parameters, level, translate }: CircuitContext): ExplainedVariable[] {
  const values = formatValues(parameters);
  const describeVariable = (
    key: Exclude<keyof typeof values, 'electronRate'>,
    symbol: string,
    color: ColorName,
  ): ExplainedVariable => ({
    symbol,
    color,
    name: translate(`variables.${key}.name`),
    meaning: translate(`variables.${key}.meaning`),
    value: values[key],
  });
  return [
    describeVariable('current', 'I', 'current'),
    describeVariable('voltage', 'V', 'voltage'),
    describeVariable('resistance', 'R', 'primary'),
    ...(level === 'university' ? [describeVariable('conductance', 'G', 'onSurface')] : []),
    describeVariable('power', 'P', 'onSurface'),
  ];
}

export function getExplanation(context: CircuitContext): Explanation {
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: getVariables(context),
  };
}

export function describeState({ parameters, translate }: CircuitContext): string {
  const flow = translate(`description.${parameters.voltage === 0 ? 'still' : parameters.flowConvention}`);
  return translate('description.circuit', { ...formatValues(parameters), flow });
}
