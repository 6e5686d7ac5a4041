import { formatNumber } from '../../i18n/formatQuantity';
import type { Explanation, ExplanationLevel, Question } from '../../types/explanation';
import type { StringKey } from '../../types/translation';
import { computeDriftVelocity, ELECTRODE_GAP } from './electrolyte';
import { type FormulaKey, FORMULAS } from './formulas';
import type { IonicStrings } from './strings/en';
import type { IonicContext } from './types';
import { type VariableKey, VARIABLES } from './variables';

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
    answerKeys: ['neitherChanges', 'driftDoubles', 'conductivityDoubles'],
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
  'avogadroConstant',
  'currentDensity',
  'referenceMobility',
  'temperature',
];
const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: MIDDLE_SCHOOL_VARIABLES,
  highSchool: HIGH_SCHOOL_VARIABLES,
  university: [...HIGH_SCHOOL_VARIABLES, 'diffusionCoefficient', 'boltzmannConstant'],
};
const DESCRIBED_VARIABLES: readonly VariableKey[] = [
  'voltage',
  'concentration',
  'temperature',
  'driftVelocity',
  'conductivity',
];

export function getExplanation({ parameters, level, translate }: IonicContext): Explanation {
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
      formulas: formulaKeys?.map((key) => FORMULAS[key](parameters)),
    })),
    variables: VARIABLES_BY_LEVEL[level].map((key) => ({
      symbol: VARIABLES[key].symbol,
      color: VARIABLES[key].color,
      name: translate(getNameKey(key)),
      meaning: translate(`variables.${key}.meaning`),
      value: VARIABLES[key].formatValue(parameters),
    })),
  };
}

export function describeState({ parameters, translate }: IonicContext): string {
  const entries = DESCRIBED_VARIABLES.map((key) => [key, VARIABLES[key].formatValue(parameters)] as const);
  return translate('description', Object.fromEntries(entries));
}
