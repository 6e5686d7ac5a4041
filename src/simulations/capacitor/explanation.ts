import type {
  ExplainedVariable,
  Explanation,
  ExplanationLevel,
  ExplanationSection,
  Question,
} from '../../types/explanation';
import {
  type CapacitorValues,
  CHARGING_CURVES,
  createLiveFormulas,
  createParameterFormulas,
  DISCHARGING_CURVES,
  DISPLACEMENT_CURRENT,
  formatComponents,
  formatValues,
} from './formulas';
import { getFlowState } from './model';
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

type VariableKey = keyof CapacitorValues;

const SYMBOLS: Record<VariableKey, Pick<ExplainedVariable, 'symbol' | 'color'>> = {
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
        {
          heading: translate('headings.slowing'),
          text: translate('middleSchool.slowing'),
          formulas: [formulas.currentQuotient],
        },
        {
          heading: translate('headings.timeConstant'),
          text: translate('middleSchool.timeConstant'),
          formulas: [formulas.timeConstantProduct],
        },
        { heading: translate('headings.discharging'), text: translate('middleSchool.discharging') },
      ];
    case 'highSchool':
      return [
        { text: translate('highSchool.principle'), formulas: [formulas.charge, formulas.current] },
        {
          heading: translate('headings.timeConstant'),
          text: translate('highSchool.timeConstant'),
          formulas: [formulas.timeConstant],
        },
        {
          heading: translate('headings.charging'),
          text: translate('highSchool.charging'),
          formulas: [...CHARGING_CURVES, formulas.chargedLevel],
        },
        {
          heading: translate('headings.discharging'),
          text: translate('highSchool.discharging'),
          formulas: [...DISCHARGING_CURVES, formulas.dischargedLevel],
        },
        {
          heading: translate('headings.energy'),
          text: translate('highSchool.energy'),
          formulas: [formulas.energy],
        },
      ];
    case 'university':
      return [
        { text: translate('university.principle'), formulas: [formulas.loopEquation] },
        {
          heading: translate('headings.timeConstant'),
          text: translate('university.timeConstant'),
          formulas: [formulas.solution, formulas.timeConstant],
        },
        {
          heading: translate('headings.energy'),
          text: translate('university.energy'),
          formulas: [formulas.energy, formulas.heat],
        },
        {
          heading: translate('headings.gap'),
          text: translate('university.gap'),
          formulas: [DISPLACEMENT_CURRENT],
        },
      ];
  }
}

export function getExplanation(context: CapacitorContext): Explanation {
  const { level, translate } = context;
  const values = formatValues(context);
  return {
    title: translate('explanationTitle'),
    sections: getSections(context),
    variables: VARIABLES_BY_LEVEL[level].map((key) => ({
      ...SYMBOLS[key],
      name: translate(`variables.${key}.name`),
      meaning: translate(`variables.${key}.meaning`),
      value: values[key],
    })),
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
