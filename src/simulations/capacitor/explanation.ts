import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
import {
  CHARGING_CURVES,
  createLiveFormulas,
  createParameterFormulas,
  DISCHARGING_CURVES,
  DISPLACEMENT_CURRENT,
  formatComponents,
  formatValues,
} from './formulas';
import { getFlowState } from './model';
import type { CapacitorStrings } from './strings/en';
import type { CapacitorContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['half', 'same', 'double'],
    correctAnswerKey: 'same',
    exampleKey: 'doubleResistance',
  },
  highSchool: {
    answerKeys: ['zero', 'sameFraction', 'halved'],
    correctAnswerKey: 'sameFraction',
    exampleKey: 'discharge',
  },
  university: {
    answerKeys: ['halves', 'unchanged', 'doubles'],
    correctAnswerKey: 'halves',
    exampleKey: 'doubleCapacitance',
  },
};

type VariableKey = keyof CapacitorStrings['variables'];

const VARIABLES: Record<VariableKey, VariableDefinition<CapacitorStrings>> = {
  timeConstant: { symbol: 'τ', color: 'onSurface' },
  resistance: { symbol: 'R', color: 'primary' },
  capacitance: { symbol: 'C', color: 'charge' },
  sourceVoltage: { symbol: 'V_0', color: 'voltage' },
  charge: { symbol: 'Q', color: 'charge' },
  current: { symbol: 'I', color: 'current' },
  voltage: { symbol: 'V', color: 'voltage' },
  resistorVoltage: { symbol: 'V_R', color: 'voltage' },
  time: { symbol: 't', color: 'onSurface' },
  energy: { symbol: 'U', color: 'onSurface' },
  startCharge: { symbol: 'Q_0', color: 'charge' },
  finalCharge: { symbol: 'Q_∞', color: 'charge' },
  segmentTime: { symbol: 'Δt', color: 'onSurface' },
};

const COMMON_VARIABLES: VariableKey[] = [
  'timeConstant',
  'resistance',
  'capacitance',
  'sourceVoltage',
  'charge',
  'current',
  'voltage',
];
const VARIABLES_BY_LEVEL: Record<ExplanationLevel, VariableKey[]> = {
  middleSchool: [...COMMON_VARIABLES, 'resistorVoltage'],
  highSchool: [...COMMON_VARIABLES, 'time', 'energy'],
  university: [...COMMON_VARIABLES, 'time', 'energy', 'startCharge', 'finalCharge', 'segmentTime'],
};

function getSections(context: CapacitorContext): ExplanationSection[] {
  const { parameters, level, translate } = context;
  const formulas = { ...createParameterFormulas(parameters), ...createLiveFormulas(context) };
  switch (level) {
    case 'middleSchool':
      return [
        { text: translate('middleSchool.principle'), formulas: [formulas.chargeProduct] },
        createSection(translate, level, 'slowing', [formulas.currentQuotient]),
        createSection(translate, level, 'timeConstant', [formulas.timeConstantProduct]),
        createSection(translate, level, 'discharging'),
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.charge, formulas.current] },
        createSection(translate, level, 'timeConstant', [formulas.timeConstant]),
        createSection(translate, level, 'charging', [...CHARGING_CURVES, formulas.chargedLevel]),
        createSection(translate, level, 'discharging', [...DISCHARGING_CURVES, formulas.dischargedLevel]),
        createSection(translate, level, 'energy', [formulas.energy]),
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.loopEquation] },
        createSection(translate, level, 'timeConstant', [formulas.solution, formulas.timeConstant]),
        createSection(translate, level, 'energy', [formulas.energy, formulas.heat]),
        createSection(translate, level, 'gap', [DISPLACEMENT_CURRENT]),
      ];
  }
}

export function getExplanation(context: CapacitorContext): Explanation {
  return {
    title: context.translate('explanationTitle'),
    sections: getSections(context),
    variables: describeVariables(
      context,
      VARIABLES_BY_LEVEL[context.level],
      VARIABLES,
      formatValues(context),
    ),
  };
}

/** Names the flow state rather than the live values, so that a screen reader is not interrupted at 10 Hz. */
export function describeState(context: CapacitorContext): string {
  const { parameters, translate } = context;
  return translate('description.circuit', {
    ...formatComponents(parameters),
    flow: translate(`description.${getFlowState(context)}`),
  });
}
