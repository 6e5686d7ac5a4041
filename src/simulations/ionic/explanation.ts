import { formatNumber } from '../../i18n/formatQuantity';
import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables } from '../explanationParts';
import { computeDriftVelocity, ELECTRODE_GAP } from './electrolyte';
import { FORMULAS } from './formulas';
import type { IonicParameters } from './parameters';
import type { IonicContext } from './types';
import { formatValues, type VariableKey, VARIABLES } from './variables';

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

/** Formats the time that an ion takes to drift from one electrode to the other. */
function formatCrossingMinutes(parameters: IonicParameters): string {
  const crossingSeconds = ELECTRODE_GAP / computeDriftVelocity(parameters);
  return formatNumber(crossingSeconds / SECONDS_PER_MINUTE, { significantDigits: 2 });
}

function getSections({ parameters, level, translate }: IonicContext): ExplanationSection[] {
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle') },
        {
          heading: translate('headings.drift'),
          text: translate('middleSchool.drift', { crossingMinutes: formatCrossingMinutes(parameters) }),
          formulas: [FORMULAS.fieldDivision(parameters), FORMULAS.driftProduct(parameters)],
        },
        createSection(translate, level, 'conductivity', [FORMULAS.conductivityProduct(parameters)]),
      ];
    case 'highSchool':
      return [
        {
          text: translate('highSchool.principle'),
          formulas: [FORMULAS.field(parameters), FORMULAS.drift(parameters)],
        },
        createSection(translate, level, 'bothSpecies', [
          FORMULAS.ionDensity(parameters),
          FORMULAS.currentDensity(parameters),
          FORMULAS.conductivity(parameters),
        ]),
        createSection(translate, level, 'temperature', [FORMULAS.mobility(parameters)]),
      ];
    case 'university':
      return [
        {
          text: translate('university.principle'),
          formulas: [
            FORMULAS.forceBalance(parameters),
            FORMULAS.field(parameters),
            FORMULAS.drift(parameters),
          ],
        },
        createSection(translate, level, 'bothSpecies', [
          FORMULAS.ionDensity(parameters),
          FORMULAS.conductivitySum(parameters),
          FORMULAS.currentDensity(parameters),
        ]),
        createSection(translate, level, 'diffusion', [
          FORMULAS.mobility(parameters),
          FORMULAS.einsteinRelation(parameters),
        ]),
      ];
  }
}

export function getExplanation(context: IonicContext): Explanation {
  const keys = VARIABLES_BY_LEVEL[context.level];
  return {
    title: context.translate('subject'),
    sections: getSections(context),
    variables: describeVariables(context, keys, VARIABLES, formatValues(context.parameters, keys)),
  };
}

export function describeState({ parameters, translate }: IonicContext): string {
  return translate('description', formatValues(parameters, DESCRIBED_VARIABLES));
}
