import {
  computeQuestionRatio,
  createContext,
  getExampleState,
  getExplanationFormulas,
  getNumericValues,
} from '../../../test/support/simulationFixtures';
import { ionic } from '.';
import { computeConductivity, computeDriftVelocity } from './electrolyte';

const DRIFT_RATIO_BY_ANSWER = { tenth: 0.1, halves: 0.5, unchanged: 1, doubles: 2, tenfold: 10 };
/** The ratios of the drift velocity and of the conductivity. */
const RATIOS_BY_ANSWER = { neitherChanges: [1, 1], driftDoubles: [2, 1], conductivityDoubles: [1, 2] };

test.each(['middleSchool', 'highSchool'])(
  'the correct %s answer is what the model does in the linked example',
  (level) => {
    expect(computeQuestionRatio(ionic, level, computeDriftVelocity)).toBeCloseTo(
      DRIFT_RATIO_BY_ANSWER[ionic.questions[level].correctAnswerKey],
    );
  },
);

test('the correct university answer is what the model does in the linked example', () => {
  const expectedRatios = RATIOS_BY_ANSWER[ionic.questions.university.correctAnswerKey];

  const ratios = [computeDriftVelocity, computeConductivity].map((computeQuantity) =>
    computeQuestionRatio(ionic, 'university', computeQuantity),
  );

  expect(ratios).toEqual(expectedRatios.map((ratio) => expect.closeTo(ratio)));
});

test('the potassium chloride example has the conductivity of the 0.01 mol/L calibration standard', () => {
  expect(computeConductivity(getExampleState(ionic, 'potassiumChloride').parameters)).toBeCloseTo(0.141, 3);
});

test('the middle-school text gives 6.7 min for 10 mm at 25 µm/s', () => {
  const { sections } = ionic.getExplanation(createContext(ionic, { level: 'middleSchool' }));

  expect(sections[1].text).toContain('about 6.7 min');
});

test.each([
  ['middleSchool', '電界', '電場'],
  ['highSchool', '電場', '電界'],
  ['university', '電場', '電界'],
])('the Japanese %s explanation calls the field %s', (level, expectedTerm, otherTerm) => {
  const text = JSON.stringify(ionic.getExplanation(createContext(ionic, { level, language: 'ja' })));

  expect(text).toContain(expectedTerm);
  expect(text).not.toContain(otherTerm);
});

describe('at 2 V, 0.5 mol/L, 4 × 10⁻⁸ m²/(V·s) and 323 K', () => {
  const parameters = { voltage: 2, concentration: 500, mobility: 4e-8, temperature: 323 };
  const driftValues = ['2 V', '0.01 m', '200 V/m', '12 µm/s'];
  const densityValues = ['500 mol/m³', '3.01 × 10²⁶ m⁻³'];
  const mobilityValue = '6 × 10⁻⁸ m²/(V·s)';

  test.each(['middleSchool', 'highSchool', 'university'])(
    'the %s formula under the canvas shows the values',
    (level) => {
      const source = ionic.getFormula(createContext(ionic, { level, parameters }));

      expect(getNumericValues(source)).toEqual(['12 µm/s', '5.79 S/m']);
    },
  );

  test.each([
    ['middleSchool', [...driftValues, '5.79 S/m']],
    ['highSchool', [...driftValues, ...densityValues, '1.16 kA/m²', '5.79 S/m', mobilityValue]],
    [
      'university',
      [...driftValues, ...densityValues, '5.79 S/m', '1.16 kA/m²', mobilityValue, '1.67 × 10⁻⁹ m²/s'],
    ],
  ])('the %s explanation shows the values', (level, expectedValues) => {
    const formulas = getExplanationFormulas(ionic, createContext(ionic, { level, parameters }));

    expect(formulas.flatMap(getNumericValues)).toEqual(expectedValues);
  });
});
