import {
  computeQuestionRatio,
  createContext,
  getExplanationFormulas,
  getFormulaValues,
  getNumericValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { transformer } from '.';
import { computePeakFlux, computeWindings } from './model';

const RATIO_BY_ANSWER = { halved: 0.5, unchanged: 1, doubled: 2, quadrupled: 4 };
const FLUX_AND_VOLTAGE_RATIOS_BY_ANSWER = { fluxHalved: [0.5, 1], voltageDoubled: [1, 2], unchanged: [1, 1] };

test('the correct middleSchool answer is the secondary voltage of the linked example', () => {
  const { secondary } = computeWindings(getQuestionState(transformer, 'middleSchool').parameters);
  const { answers } = transformer.strings.en.questions.middleSchool;

  expect(answers[transformer.questions.middleSchool.correctAnswerKey]).toBe(`${secondary.voltage} V`);
});

test('the correct highSchool answer is what the primary current does in the linked example', () => {
  const ratio = computeQuestionRatio(
    transformer,
    'highSchool',
    (parameters) => computeWindings(parameters).primary.current,
  );

  expect(ratio).toBe(RATIO_BY_ANSWER[transformer.questions.highSchool.correctAnswerKey]);
});

test('the correct university answer is what the flux and the secondary voltage do in the linked example', () => {
  const ratios = [
    computeQuestionRatio(transformer, 'university', computePeakFlux),
    computeQuestionRatio(
      transformer,
      'university',
      (parameters) => computeWindings(parameters).secondary.voltage,
    ),
  ];

  expect(ratios).toEqual(
    FLUX_AND_VOLTAGE_RATIOS_BY_ANSWER[transformer.questions.university.correctAnswerKey],
  );
});

describe('at 20 V, 60 Hz, 30:120 turns and 160 Ω', () => {
  const parameters = {
    primaryVoltage: 20,
    frequency: 60,
    primaryTurnCount: 30,
    secondaryTurnCount: 120,
    loadResistance: 160,
  };

  test.each([
    ['middleSchool', '20 V, 120, 30, 80 V'],
    ['highSchool', '4, 0.25'],
    ['university', '4, 0.25'],
  ])('the %s formula under the canvas shows the values', (level, expectedValues) => {
    const source = transformer.getFormula(createContext(transformer, { level, parameters }));

    expect(getFormulaValues(source).join(', ')).toBe(expectedValues);
  });

  test.each([
    ['middleSchool', '20 V, 120, 30, 80 V, 20 V, 2 A, 40 W, 80 V, 0.5 A, 40 W'],
    ['highSchool', '120, 30, 4, 40 W, 0.25, 20 V, 28.3 V'],
    ['university', '120, 30, 4, 2.5 mWb, 0.25, 40 W, 10 Ω'],
  ])('the %s explanation shows the values', (level, expectedValues) => {
    const formulas = getExplanationFormulas(transformer, createContext(transformer, { level, parameters }));
    const values = formulas.flatMap(getNumericValues);

    expect(values.join(', ')).toBe(expectedValues);
  });

  test('the variable table shows the values', () => {
    const { variables } = transformer.getExplanation(createContext(transformer, { parameters }));

    expect(Object.fromEntries(variables.map(({ symbol, value }) => [symbol, value]))).toEqual({
      V_1: '20 V',
      V_2: '80 V',
      N_1: '30',
      N_2: '120',
      I_1: '2 A',
      I_2: '0.5 A',
      P_1: '40 W',
      P_2: '40 W',
      R: '160 Ω',
      f: '60 Hz',
      Φ_0: '2.5 mWb',
    });
  });
});
