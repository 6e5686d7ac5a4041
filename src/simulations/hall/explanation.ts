import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
import {
  createFormulas,
  formatHallVoltage,
  formatValues,
  HALL_COEFFICIENT_SYMBOL,
  HALL_VOLTAGE_SYMBOL,
  type VariableKey,
} from './formulas';
import { computeSigns, isOverheating } from './model';
import type { HallStrings } from './strings/en';
import type { HallContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['upperEdge', 'lowerEdge', 'neither'],
    correctAnswerKey: 'upperEdge',
    exampleKey: 'reversedField',
  },
  highSchool: {
    answerKeys: ['upperPositive', 'upperNegative', 'lowerNegative'],
    correctAnswerKey: 'lowerNegative',
    exampleKey: 'electrons',
  },
  university: {
    answerKeys: ['tenth', 'unchanged', 'tenfold'],
    correctAnswerKey: 'unchanged',
    exampleKey: 'thinFilm',
  },
};

const VARIABLES: Record<VariableKey, VariableDefinition<HallStrings>> = {
  hallVoltage: { symbol: HALL_VOLTAGE_SYMBOL, color: 'voltage' },
  current: { symbol: 'I', color: 'current' },
  fluxDensity: { symbol: 'B', color: 'flux', middleSchoolNameKey: 'middleSchool.fieldName' },
  carrierDensity: { symbol: 'n', color: 'primary' },
  carrierCharge: { symbol: 'q', color: 'onSurface' },
  thickness: { symbol: 't', color: 'onSurface' },
  width: { symbol: 'w', color: 'onSurface' },
  driftVelocity: { symbol: 'v', color: 'onSurface' },
  hallField: { symbol: 'E', color: 'positive' },
  hallCoefficient: { symbol: HALL_COEFFICIENT_SYMBOL, color: 'onSurface' },
};

const BASIC_VARIABLES = [
  'hallVoltage',
  'current',
  'fluxDensity',
  'carrierDensity',
  'carrierCharge',
  'thickness',
] as const;
const DERIVATION_VARIABLES = [...BASIC_VARIABLES, 'width', 'driftVelocity', 'hallField'] as const;
const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: BASIC_VARIABLES,
  highSchool: DERIVATION_VARIABLES,
  university: [...DERIVATION_VARIABLES, 'hallCoefficient'],
};

function getSections({ parameters, level, translate }: HallContext): ExplanationSection[] {
  const formulas = createFormulas(parameters);
  const principle = translate(`${level}.principle`);
  switch (level) {
    case 'middleSchool':
      return [
        { text: principle },
        createSection(translate, level, 'voltage', [formulas.sheetCharge, formulas.division]),
        createSection(translate, level, 'sign'),
      ];
    case 'highSchool':
      return [
        { text: principle, formulas: [formulas.lorentzForce] },
        createSection(translate, level, 'balance', [formulas.forceBalance]),
        createSection(translate, level, 'voltage', [formulas.driftVelocity, formulas.substitution]),
        createSection(translate, level, 'sign'),
      ];
    case 'university':
      return [
        { text: principle, formulas: [formulas.equationOfMotion, formulas.hallField] },
        createSection(translate, level, 'voltage', [
          formulas.hallCoefficient,
          formulas.coefficientSubstitution,
        ]),
        createSection(translate, level, 'sign'),
      ];
  }
}

export function getExplanation(context: HallContext): Explanation {
  return {
    title: context.translate('title'),
    sections: getSections(context),
    variables: describeVariables(
      context,
      VARIABLES_BY_LEVEL[context.level],
      VARIABLES,
      formatValues(context.parameters),
    ),
  };
}

/** Describes the steady state, so that the text does not change during the build-up. */
export function describeState({ parameters, translate }: HallContext): string {
  const signs = computeSigns(parameters);
  const description = translate('description.slab', {
    currentDirection: translate(`description.direction.${parameters.currentSign}`),
    fieldDirection: translate(`description.field.${parameters.fieldSign}`),
    carriers: translate(`parameters.carrierType.${parameters.carrierType}`),
    driftDirection: translate(`description.direction.${signs.driftVelocity}`),
    edge: translate(`description.edge.${signs.magneticForce}`),
    polarity: translate(`description.polarity.${signs.lowerEdgeCharge}`),
    hallVoltage: formatHallVoltage(parameters),
  });
  return isOverheating(parameters) ? translate('description.overheating', { description }) : description;
}
