import { tex } from '../../components/formula/formulaSource';
import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
import { createFormulas, formatValues, type VariableKey } from './formulas';
import type { GeneratorStrings } from './strings/en';
import type { GeneratorContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['lower', 'lessFrequent', 'both'],
    correctAnswerKey: 'both',
    exampleKey: 'halfSpeed',
  },
  highSchool: { answerKeys: ['zero', 'half', 'greatest'], correctAnswerKey: 'zero', exampleKey: 'slowTurn' },
  university: {
    answerKeys: ['doubles', 'unchanged', 'halves'],
    correctAnswerKey: 'doubles',
    exampleKey: 'strongAndSlow',
  },
};

const VARIABLES: Record<VariableKey, VariableDefinition<GeneratorStrings>> = {
  emf: { symbol: 'ε', color: 'voltage' },
  peakEmf: { symbol: 'ε_0', color: 'voltage' },
  rmsEmf: { symbol: tex`V_{\text{e}}`, color: 'voltage' },
  flux: { symbol: 'Φ', color: 'flux' },
  turnCount: { symbol: 'N', color: 'primary' },
  fluxDensity: { symbol: 'B', color: 'flux', middleSchoolNameKey: 'middleSchool.fieldName' },
  area: { symbol: 'A', color: 'onSurface' },
  angularFrequency: { symbol: 'ω', color: 'primary' },
  angle: { symbol: 'ωt', color: 'onSurface' },
  frequency: { symbol: 'f', color: 'onSurface' },
  loadResistance: { symbol: 'R', color: 'primary' },
  power: { symbol: 'P', color: 'onSurface' },
  meanPower: { symbol: tex`\bar{P}`, color: 'onSurface' },
  meanTorque: { symbol: tex`\bar{τ}`, color: 'onSurface' },
};

const PEAK_KEYS: readonly VariableKey[] = ['peakEmf', 'turnCount', 'fluxDensity', 'area', 'angularFrequency'];
const INSTANTANEOUS_KEYS: readonly VariableKey[] = ['angle', 'flux', 'emf'];
const POWER_KEYS: readonly VariableKey[] = ['loadResistance', 'power', 'meanPower'];
const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: [...PEAK_KEYS, 'frequency'],
  highSchool: [...PEAK_KEYS, ...INSTANTANEOUS_KEYS, ...POWER_KEYS, 'rmsEmf'],
  university: [...PEAK_KEYS, ...INSTANTANEOUS_KEYS, ...POWER_KEYS, 'meanTorque'],
};

function getSections(context: GeneratorContext): ExplanationSection[] {
  const { level, translate } = context;
  const formulas = createFormulas(context);
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle') },
        createSection(translate, level, 'moreVoltage', [formulas.substitutedPeakProduct]),
        createSection(translate, level, 'alternation', [formulas.turnRate]),
        createSection(translate, level, 'energy'),
      ];
    case 'highSchool':
      return [
        {
          text: translate('highSchool.principle'),
          formulas: [formulas.flux, formulas.sinusoid, formulas.peak],
        },
        createSection(translate, level, 'direction', [formulas.sideEmf]),
        createSection(translate, level, 'power', [formulas.power, formulas.meanPower, formulas.rms]),
      ];
    case 'university':
      return [
        {
          text: translate('university.principle'),
          formulas: [formulas.flux, formulas.faraday, formulas.peak],
        },
        createSection(translate, level, 'motionalEmf', [formulas.motionalEmf]),
        createSection(translate, level, 'energy', [
          formulas.torque,
          formulas.power,
          formulas.meanPower,
          formulas.meanTorque,
        ]),
      ];
  }
}

export function getExplanation(context: GeneratorContext): Explanation {
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: describeVariables(
      context,
      VARIABLES_BY_LEVEL[context.level],
      VARIABLES,
      formatValues(context),
    ),
  };
}

export function describeState(context: GeneratorContext): string {
  return context.translate('description', formatValues(context));
}
