import { tex } from '../../components/formula/formulaSource';
import { formatQuantity } from '../../i18n/formatQuantity';
import type {
  ExplainedVariable,
  Explanation,
  ExplanationLevel,
  ExplanationSection,
  Question,
} from '../../types/explanation';
import type { ColorName } from '../../types/palette';
import {
  createPeakFormulas,
  createUniversityFormulas,
  formatValues,
  getFormula,
  type ValueName,
} from './formulas';
import { predictSlowPassPeak } from './measurement';
import { getMeasurement } from './model';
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

type VariableRow = readonly [name: ValueName, symbol: string, color: ColorName];

const TURN_COUNT_ROW: VariableRow = ['turnCount', 'N', 'primary'];
const CIRCUIT_ROWS: readonly VariableRow[] = [
  ['current', 'I', 'current'],
  ['resistance', 'R', 'onSurface'],
];
const FARADAY_ROWS: readonly VariableRow[] = [['emf', 'ε', 'voltage'], TURN_COUNT_ROW, ['flux', 'Φ', 'flux']];
const VARIABLE_ROWS: Record<ExplanationLevel, readonly VariableRow[]> = {
  middleSchool: [
    ['voltage', 'V', 'voltage'],
    TURN_COUNT_ROW,
    ['turnVoltage', 'V_1', 'flux'],
    ...CIRCUIT_ROWS,
  ],
  highSchool: [...FARADAY_ROWS, ['fluxRate', tex`\frac{ΔΦ}{Δt}`, 'flux'], ...CIRCUIT_ROWS],
  university: [
    ...FARADAY_ROWS,
    ['position', 'x', 'onSurface'],
    ['velocity', 'v', 'onSurface'],
    ...CIRCUIT_ROWS,
  ],
};

/** The sheet usually opens on a still magnet, where every present value is zero, so a peak is worked out too. */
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
      return [
        { heading: translate('headings.size'), text: translate('middleSchool.size') },
        { heading: translate('headings.direction'), text: translate('middleSchool.direction') },
      ];
    case 'highSchool':
      return [
        { heading: translate('headings.lenz'), text: translate('highSchool.lenz') },
        { heading: translate('headings.energy'), text: translate('highSchool.energy') },
      ];
    case 'university': {
      const formulas = createUniversityFormulas(context);
      return [
        {
          heading: translate('headings.pulse'),
          text: translate('university.pulse'),
          formulas: [formulas.flux, formulas.fluxConstants, formulas.chainRule],
        },
        {
          heading: translate('headings.charge'),
          text: translate('university.charge'),
          formulas: [formulas.charge],
        },
        {
          heading: translate('headings.frames'),
          text: translate('university.frames'),
          formulas: [formulas.circulation],
        },
      ];
    }
  }
}

function getVariables(context: InductionContext): ExplainedVariable[] {
  const values = formatValues(context);
  return VARIABLE_ROWS[context.level].map(([name, symbol, color]) => ({
    symbol,
    color,
    name: context.translate(`variables.${name}.name`),
    meaning: context.translate(`variables.${name}.meaning`),
    value: values[name],
  }));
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
    variables: getVariables(context),
  };
}
