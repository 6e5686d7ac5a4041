import { tex } from '../../components/formula/formulaSource';
import { formatQuantity } from '../../i18n/formatQuantity';
import type { Explanation, ExplanationLevel, ExplanationSection, Question } from '../../types/explanation';
import { createSection, describeVariables, type VariableDefinition } from '../explanationParts';
import {
  createPeakFormulas,
  createUniversityFormulas,
  formatValues,
  getFormula,
  type VariableKey,
} from './formulas';
import { predictSlowPassPeak } from './measurement';
import { getMeasurement } from './model';
import type { InductionStrings } from './strings/en';
import type { InductionContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['staysLeft', 'swingsRight', 'zero'],
    correctAnswerKey: 'zero',
    exampleKey: 'stopInside',
  },
  highSchool: { answerKeys: ['north', 'south', 'none'], correctAnswerKey: 'south', exampleKey: 'pullAway' },
  university: {
    answerKeys: ['half', 'same', 'double'],
    correctAnswerKey: 'same',
    exampleKey: 'slowInFastOut',
  },
};

const VARIABLES: Record<VariableKey, VariableDefinition<InductionStrings>> = {
  emf: { symbol: 'ε', color: 'voltage' },
  voltage: { symbol: 'V', color: 'voltage' },
  turnVoltage: { symbol: 'V_1', color: 'flux' },
  turnCount: { symbol: 'N', color: 'primary' },
  flux: { symbol: 'Φ', color: 'flux' },
  fluxRate: { symbol: tex`\frac{ΔΦ}{Δt}`, color: 'flux' },
  position: { symbol: 'x', color: 'onSurface' },
  velocity: { symbol: 'v', color: 'onSurface' },
  current: { symbol: 'I', color: 'current' },
  resistance: { symbol: 'R', color: 'onSurface' },
};

const VARIABLES_BY_LEVEL: Record<ExplanationLevel, readonly VariableKey[]> = {
  middleSchool: ['voltage', 'turnCount', 'turnVoltage', 'current', 'resistance'],
  highSchool: ['emf', 'turnCount', 'flux', 'fluxRate', 'current', 'resistance'],
  university: ['emf', 'turnCount', 'flux', 'position', 'velocity', 'current', 'resistance'],
};

/** The sheet usually opens on a still magnet, where every present value is zero, so the values of a peak are substituted too. */
function getPeakSection({ parameters, model, level, translate }: InductionContext): ExplanationSection {
  const heldPeak = getMeasurement(model).peak;
  const peak = heldPeak ?? predictSlowPassPeak(parameters);
  const key = heldPeak ? 'heldPeak' : 'predictedPeak';
  return {
    heading: translate(`${key}.heading`),
    text: translate(`${key}.text`, { speed: formatQuantity(peak.speed, 'm/s') }),
    formulas: createPeakFormulas(level, peak),
  };
}

function getLevelSections(context: InductionContext): ExplanationSection[] {
  const { level, translate } = context;
  switch (level) {
    case 'middleSchool':
      return [createSection(translate, level, 'size'), createSection(translate, level, 'direction')];
    case 'highSchool':
      return [createSection(translate, level, 'lenz'), createSection(translate, level, 'energy')];
    case 'university': {
      const formulas = createUniversityFormulas(context);
      return [
        createSection(translate, level, 'pulse', [formulas.flux, formulas.fluxConstants, formulas.chainRule]),
        createSection(translate, level, 'charge', [formulas.charge]),
        createSection(translate, level, 'frames', [formulas.circulation]),
      ];
    }
  }
}

export function getExplanation(context: InductionContext): Explanation {
  const { level, translate } = context;
  return {
    title: translate('explanationTitle'),
    sections: [
      { text: translate(`${level}.principle`), formulas: [getFormula(context)] },
      getPeakSection(context),
      ...getLevelSections(context),
    ],
    variables: describeVariables(context, VARIABLES_BY_LEVEL[level], VARIABLES, formatValues(context)),
  };
}
