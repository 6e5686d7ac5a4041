import { formatNumber } from '../../i18n/formatQuantity';
import type { Explanation, ExplanationLevel, Question } from '../../types/explanation';
import type { StringKey } from '../../types/translation';
import { computeDriftVelocity, ELECTRODE_GAP } from './electrolyte';
import { createFormulas, formatValues, type FormulaKey, SYMBOLS, type VariableKey } from './formulas';
import type { IonicStrings } from './strings/en';
import type { IonicContext } from './types';

const SECONDS_PER_MINUTE = 60;

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['doubles', 'unchanged', 'halves'],
    correctAnswerKey: 'doubles',
    exampleKey: 'doubleVoltage',
  },
  highSchool: {
    answerKeys: ['tenfold', 'unchanged', 'tenth'],
    correctAnswerKey: 'unchanged',
    exampleKey: 'concentrated',
  },
  university: {
    answerKeys: ['neitherChanges', 'bothDouble', 'conductivityDoubles'],
    correctAnswerKey: 'conductivityDoubles',
    exampleKey: 'heatedHalfVoltage',
  },
};

interface SectionOutline {
  readonly headingKey?: keyof IonicStrings['headings'];
  readonly textKey: StringKey<IonicStrings>;
  readonly formulaKeys?: readonly FormulaKey[];
}

const SECTIONS: Record<ExplanationLevel, readonly SectionOutline[]> = {
  middleSchool: [
    { textKey: 'middleSchool.principle' },
    { headingKey: 'drift', textKey: 'middleSchool.drift', formulaKeys: ['fieldDivision', 'driftProduct'] },
    {
      headingKey: 'conductivity',
      textKey: 'middleSchool.conductivity',
      formulaKeys: ['conductivityProduct'],
    },
  ],
  highSchool: [
    { textKey: 'highSchool.principle', formulaKeys: ['field', 'drift'] },
    {
      headingKey: 'bothSpecies',
      textKey: 'highSchool.conductivity',
      formulaKeys: ['ionDensity', 'currentDensity', 'conductivity'],
    },
    { headingKey: 'temperature', textKey: 'highSchool.temperature', formulaKeys: ['mobility'] },
  ],
  university: [
    { textKey: 'university.principle', formulaKeys: ['forceBalance', 'field', 'drift'] },
    {
      headingKey: 'bothSpecies',
      textKey: 'university.conductivity',
      formulaKeys: ['ionDensity', 'conductivitySum', 'currentDensity'],
    },
    {
      headingKey: 'diffusion',
      textKey: 'university.diffusion',
      formulaKeys: ['mobility', 'einsteinRelation'],
    },
  ],
};

const MIDDLE_SCHOOL_VARIABLES: readonly VariableKey[] = [
  'driftVelocity',
  'conductivity',
  'voltage',
  'gap',
  'field',
  'mobility',
  'ionDensity',
  'ionCharge',
];
const HIGH_SCHOOL_VARIABLES: readonly VariableKey[] = [
  ...MIDDLE_SCHOOL_VARIABLES,
  'concentration',
  'currentDensity',
  'referenceMobility',
  'temperature',
];
const VARIABLES: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: MIDDLE_SCHOOL_VARIABLES,
  highSchool: HIGH_SCHOOL_VARIABLES,
  university: [...HIGH_SCHOOL_VARIABLES, 'diffusionCoefficient'],
};

export function getExplanation({ parameters, level, translate }: IonicContext): Explanation {
  const formulas = createFormulas(parameters);
  const values = formatValues(parameters);
  const crossingSeconds = ELECTRODE_GAP / computeDriftVelocity(parameters);
  const crossingMinutes = formatNumber(crossingSeconds / SECONDS_PER_MINUTE, { significantDigits: 2 });
  // Japanese textbooks name the field differently at middle-school level.
  const getNameKey = (key: VariableKey): StringKey<IonicStrings> =>
    key === 'field' && level === 'middleSchool' ? 'middleSchool.fieldName' : `variables.${key}.name`;
  return {
    title: translate('subject'),
    sections: SECTIONS[level].map(({ headingKey, textKey, formulaKeys }) => ({
      heading: headingKey && translate(`headings.${headingKey}`),
      text: translate(textKey, { crossingMinutes }),
      formulas: formulaKeys?.map((key) => formulas[key]),
    })),
    variables: VARIABLES[level].map((key) => ({
      symbol: SYMBOLS[key].symbol,
      color: SYMBOLS[key].color,
      name: translate(getNameKey(key)),
      meaning: translate(`variables.${key}.meaning`),
      value: values[key],
    })),
  };
}

export function describeState({ parameters, translate }: IonicContext): string {
  return translate('description', formatValues(parameters));
}
