import {
  computeQuestionRatio,
  createContext,
  getExplanationFormulas,
  getFormulaValues,
} from '../../../test/support/simulationFixtures';
import { circuit } from '.';
import { computeCurrent, computePower } from './model';

const RATIO_BY_ANSWER = { halves: 0.5, unchanged: 1, doubles: 2, quadruples: 4 };

test.each([
  ['middleSchool', computeCurrent],
  ['highSchool', computePower],
  ['university', computePower],
])('the correct %s answer is what the model does in the linked example', (level, computeQuantity) => {
  const ratio = computeQuestionRatio(circuit, level, computeQuantity);

  expect(ratio).toBeCloseTo(RATIO_BY_ANSWER[circuit.questions[level].correctAnswerKey]);
});

describe('at 6 V and 20 Ω', () => {
  const parameters = { voltage: 6, resistance: 20 };

  test.each(['middleSchool', 'highSchool', 'university'])(
    'the %s formula under the canvas shows the values',
    (level) => {
      const source = circuit.getFormula(createContext(circuit, { level, parameters }));

      expect(getFormulaValues(source)).toEqual(['6 V', '20 Ω', '0.3 A']);
    },
  );

  test.each([
    ['middleSchool', ['6 V', '20 Ω', '0.3 A', '6 V', '0.3 A', '1.8 W']],
    ['highSchool', ['6 V', '20 Ω', '0.3 A', '1.8 W', '1.87 × 10¹⁸ s⁻¹']],
    ['university', ['50 mS', '6 V', '0.3 A', 'd', '1.8 W']],
  ])('the %s explanation shows the values', (level, expectedValues) => {
    const formulas = getExplanationFormulas(circuit, createContext(circuit, { level, parameters }));

    expect(formulas.flatMap(getFormulaValues)).toEqual(expectedValues);
  });
});
