import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
import { createFormulas, formatValues, type VariableKey } from './formulas';
import { classifyTransformer } from './model';
import type { TransformerStrings } from './strings/en';
import type { TransformerContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['halved', 'unchanged', 'doubled'],
    correctAnswerKey: 'doubled',
    exampleKey: 'stepUp',
  },
  highSchool: {
    answerKeys: ['halved', 'doubled', 'quadrupled'],
    correctAnswerKey: 'quadrupled',
    exampleKey: 'equalTurns',
  },
  university: {
    answerKeys: ['fluxHalved', 'voltageDoubled', 'unchanged'],
    correctAnswerKey: 'fluxHalved',
    exampleKey: 'doubleFrequency',
  },
};

const VARIABLES: Record<VariableKey, VariableDefinition<TransformerStrings>> = {
  primaryVoltage: { symbol: 'V_1', color: 'voltage' },
  secondaryVoltage: { symbol: 'V_2', color: 'voltage' },
  primaryTurnCount: { symbol: 'N_1', color: 'primary' },
  secondaryTurnCount: { symbol: 'N_2', color: 'primary' },
  primaryCurrent: { symbol: 'I_1', color: 'current' },
  secondaryCurrent: { symbol: 'I_2', color: 'current' },
  primaryPower: { symbol: 'P_1', color: 'onSurface' },
  secondaryPower: { symbol: 'P_2', color: 'onSurface' },
  loadResistance: { symbol: 'R', color: 'primary' },
  frequency: { symbol: 'f', color: 'primary' },
  peakFlux: { symbol: 'Φ_0', color: 'flux' },
};

/** Every level lists all variables. */
const VARIABLE_KEYS = Object.keys(VARIABLES) as VariableKey[];

function getSections({ parameters, level, translate }: TransformerContext): ExplanationSection[] {
  const formulas = createFormulas(parameters);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle') },
        createSection(translate, level, 'turns', [formulas.secondaryVoltage]),
        createSection(translate, level, 'energy', [formulas.inputPower, formulas.outputPower]),
        createSection(translate, level, 'picture'),
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.inducedEmf, formulas.voltageRatio] },
        createSection(translate, level, 'power', [formulas.powerBalance, formulas.currentRatio]),
        createSection(translate, level, 'lenz'),
        createSection(translate, level, 'rms', [formulas.peakVoltage]),
      ];
    case 'university':
      return [
        {
          text: translate('university.principle'),
          formulas: [formulas.terminalVoltage, formulas.voltageRatio],
        },
        createSection(translate, level, 'flux', [formulas.waveforms, formulas.peakFlux]),
        createSection(translate, level, 'ampereTurns', [formulas.ampereLaw, formulas.currentRatio]),
        createSection(translate, level, 'power', [formulas.powerBalance, formulas.reflectedResistance]),
      ];
  }
}

export function getExplanation(context: TransformerContext): Explanation {
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: describeVariables(context, VARIABLE_KEYS, VARIABLES, formatValues(context.parameters)),
  };
}

export function describeState({ parameters, translate }: TransformerContext): string {
  const kind = translate(`kinds.${classifyTransformer(parameters)}`);
  return translate('description', { ...formatValues(parameters), kind });
}
