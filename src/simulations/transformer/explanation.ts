import type { ExplainedVariable, Explanation, ExplanationLevel, Question } from '../../types/explanation';
import type { StringKey } from '../../types/translation';
import { createFormulas, formatValues, type FormulaName, type VariableName } from './formulas';
import { classifyTransformer } from './model';
import type { TransformerStrings } from './strings/en';
import type { TransformerContext } from './types';

export const QUESTIONS: Record<ExplanationLevel, Question> = {
  middleSchool: {
    answerKeys: ['halved', 'unchanged', 'doubled'],
    correctAnswerKey: 'doubled',
    exampleKey: 'stepUp',
  },
  highSchool: {
    answerKeys: ['halved', 'doubled', 'quadrupled'],
    correctAnswerKey: 'quadrupled',
    exampleKey: 'equalTurns',
  },
  university: {
    answerKeys: ['fluxHalved', 'voltageDoubled', 'unchanged'],
    correctAnswerKey: 'fluxHalved',
    exampleKey: 'doubleFrequency',
  },
};

interface SectionOutline {
  readonly heading?: keyof TransformerStrings['headings'];
  readonly textKey: StringKey<TransformerStrings>;
  readonly formulaNames?: readonly FormulaName[];
}

const OUTLINES: Record<ExplanationLevel, readonly SectionOutline[]> = {
  middleSchool: [
    { textKey: 'middleSchool.principle' },
    { heading: 'turns', textKey: 'middleSchool.turns', formulaNames: ['secondaryVoltage'] },
    { heading: 'energy', textKey: 'middleSchool.energy', formulaNames: ['inputPower', 'outputPower'] },
    { heading: 'picture', textKey: 'middleSchool.picture' },
  ],
  highSchool: [
    { textKey: 'highSchool.principle', formulaNames: ['inducedEmf', 'voltageRatio'] },
    { heading: 'power', textKey: 'highSchool.power', formulaNames: ['powerBalance', 'currentRatio'] },
    { heading: 'lenz', textKey: 'highSchool.lenz' },
    { heading: 'rms', textKey: 'highSchool.rms', formulaNames: ['peakVoltage'] },
  ],
  university: [
    { textKey: 'university.principle', formulaNames: ['terminalVoltage', 'voltageRatio'] },
    { heading: 'flux', textKey: 'university.flux', formulaNames: ['waveforms', 'peakFlux'] },
    {
      heading: 'ampereTurns',
      textKey: 'university.ampereTurns',
      formulaNames: ['ampereLaw', 'currentRatio'],
    },
    { heading: 'power', textKey: 'university.power', formulaNames: ['powerBalance', 'reflectedResistance'] },
  ],
};

const VARIABLES: readonly (Pick<ExplainedVariable, 'symbol' | 'color'> & { readonly key: VariableName })[] = [
  { key: 'primaryVoltage', symbol: 'V_1', color: 'voltage' },
  { key: 'secondaryVoltage', symbol: 'V_2', color: 'voltage' },
  { key: 'primaryTurnCount', symbol: 'N_1', color: 'primary' },
  { key: 'secondaryTurnCount', symbol: 'N_2', color: 'primary' },
  { key: 'primaryCurrent', symbol: 'I_1', color: 'current' },
  { key: 'secondaryCurrent', symbol: 'I_2', color: 'current' },
  { key: 'primaryPower', symbol: 'P_1', color: 'onSurface' },
  { key: 'secondaryPower', symbol: 'P_2', color: 'onSurface' },
  { key: 'loadResistance', symbol: 'R', color: 'primary' },
  { key: 'frequency', symbol: 'f', color: 'primary' },
  { key: 'peakFlux', symbol: 'Φ_0', color: 'flux' },
];

export function getExplanation({ parameters, level, translate }: TransformerContext): Explanation {
  const formulas = createFormulas(parameters);
  const values = formatValues(parameters);
  return {
    title: translate('subject'),
    sections: OUTLINES[level].map(({ heading, textKey, formulaNames }) => ({
      heading: heading && translate(`headings.${heading}`),
      text: translate(textKey),
      formulas: formulaNames?.map((name) => formulas[name]),
    })),
    variables: VARIABLES.map(({ key, symbol, color }) => ({
      symbol,
      color,
      name: translate(`variables.${key}.name`),
      meaning: translate(`variables.${key}.meaning`),
      value: values[key],
    })),
  };
}

export function describeState({ parameters, translate }: TransformerContext): string {
  const kind = translate(`kinds.${classifyTransformer(parameters)}`);
  return translate('description', { ...formatValues(parameters), kind });
}
