import { tex } from '../../components/formula/formulaSource';
import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import type { ColorName } from '../../types/palette';
import type { StringKey } from '../../types/translation';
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

const VARIABLE_STYLES: Record<VariableKey, { readonly symbol: string; readonly color: ColorName }> = {
  emf: { symbol: 'ε', color: 'voltage' },
  peakEmf: { symbol: 'ε_0', color: 'voltage' },
  rmsEmf: { symbol: tex`V_{\text{e}}`, color: 'voltage' },
  flux: { symbol: 'Φ', color: 'flux' },
  turnCount: { symbol: 'N', color: 'primary' },
  fluxDensity: { symbol: 'B', color: 'flux' },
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
        {
          heading: translate('headings.moreVoltage'),
          text: translate('middleSchool.moreVoltage'),
          formulas: [formulas.substitutedPeakProduct],
        },
        {
          heading: translate('headings.alternation'),
          text: translate('middleSchool.alternation'),
          formulas: [formulas.turnRate],
        },
        { heading: translate('headings.energy'), text: translate('middleSchool.energy') },
      ];
    case 'highSchool':
      return [
        {
          text: translate('highSchool.principle'),
          formulas: [formulas.flux, formulas.sinusoid, formulas.peak],
        },
        {
          heading: translate('headings.direction'),
          text: translate('highSchool.direction'),
          formulas: [formulas.sideEmf],
        },
        {
          heading: translate('headings.power'),
          text: translate('highSchool.power'),
          formulas: [formulas.power, formulas.meanPower, formulas.rms],
        },
      ];
    case 'university':
      return [
        {
          text: translate('university.principle'),
          formulas: [formulas.flux, formulas.faraday, formulas.peak],
        },
        {
          heading: translate('headings.motionalEmf'),
          text: translate('university.motionalEmf'),
          formulas: [formulas.motionalEmf],
        },
        {
          heading: translate('headings.energy'),
          text: translate('university.energy'),
          formulas: [formulas.torque, formulas.power, formulas.meanPower, formulas.meanTorque],
        },
      ];
  }
}

export function getExplanation(context: GeneratorContext): Explanation {
  const { level, translate } = context;
  const values = formatValues(context);
  // Japanese textbooks name the field differently at middle-school level.
  const getNameKey = (key: VariableKey): StringKey<GeneratorStrings> =>
    key === 'fluxDensity' && level === 'middleSchool' ? 'middleSchool.fieldName' : `variables.${key}.name`;
  return {
    title: translate('subject'),
    sections: getSections(context),
    variables: VARIABLES_BY_LEVEL[level].map((key) => ({
      ...VARIABLE_STYLES[key],
      name: translate(getNameKey(key)),
      meaning: translate(`variables.${key}.meaning`),
      value: values[key],
    })),
  };
}

export function describeState(context: GeneratorContext): string {
  return context.translate('description', formatValues(context));
}
