import {
  createContext,
  getExampleState,
  getExplanationFormulas,
  getNumericValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { hall } from '.';
import { formatHallVoltage } from './formulas';
import { computeHallVoltage, computeSigns } from './model';

function getCorrectAnswer(level, outcomeByAnswer) {
  return outcomeByAnswer[hall.questions[level].correctAnswerKey];
}

test('the correct middleSchool answer is the edge on which the model gathers the carriers', () => {
  const { parameters } = getQuestionState(hall, 'middleSchool');

  expect(computeSigns(parameters).magneticForce).toBe(
    getCorrectAnswer('middleSchool', { upperEdge: 1, lowerEdge: -1, neither: 0 }),
  );
});

test('the correct highSchool answer is the edge and the reading of the model', () => {
  const { parameters } = getQuestionState(hall, 'highSchool');

  expect([computeSigns(parameters).magneticForce, formatHallVoltage(parameters)]).toEqual(
    getCorrectAnswer('highSchool', {
      upperPositive: [1, '+3.12 mV'],
      upperNegative: [1, '−3.12 mV'],
      lowerNegative: [-1, '−3.12 mV'],
    }),
  );
});

test('the correct university answer is the ratio by which the model changes the voltage', () => {
  const ratio = computeHallVoltage(getQuestionState(hall, 'university').parameters) / 3.12e-3;

  expect(ratio).toBeCloseTo(getCorrectAnswer('university', { tenth: 0.1, unchanged: 1, tenfold: 10 }));
});

test.each([
  ['silver', '−7.93 µV'],
  ['sensor', '−31.2 mV'],
])('the example %s gives the %s that its description rounds', (key, expectedText) => {
  expect(formatHallVoltage(getExampleState(hall, key).parameters)).toBe(expectedText);
});

describe('for electrons at 2 A to the right, 1.5 T into the screen, 1e24 m⁻³ and 0.5 mm', () => {
  const parameters = {
    carrierType: 'electrons',
    current: 2,
    fluxDensity: 1.5,
    fieldSign: -1,
    carrierDensity: 1e24,
    thickness: 5e-4,
  };

  test.each(['middleSchool', 'highSchool', 'university'])(
    'the %s formula under the canvas shows the voltage',
    (level) => {
      expect(getNumericValues(hall.getFormula(createContext(hall, { level, parameters })))).toEqual([
        '+37.4 mV',
      ]);
    },
  );

  test.each([
    ['middleSchool', ['−80.1 C/m²', '2 A', '−1.5 T', '−80.1 C/m²', '+37.4 mV']],
    ['highSchool', ['6 × 10⁻¹⁹ N', '3.74 V/m', '−2.5 m/s', '2 A', '−1.5 T', '−80.1 C/m²', '+37.4 mV']],
    ['university', ['3.74 V/m', '−6.24 × 10⁻⁶ m³/C', '2 A', '−1.5 T', '0.5 mm', '+37.4 mV']],
  ])('the %s explanation shows the values', (level, expectedValues) => {
    const formulas = getExplanationFormulas(hall, createContext(hall, { level, parameters }));

    expect(formulas.flatMap(getNumericValues)).toEqual(expectedValues);
  });

  test('the description gives the directions, the polarity and the reading', () => {
    expect(hall.describeState(createContext(hall, { parameters }))).toBe(
      'Current flows to the right through a slab, in a magnetic field that points into the screen. ' +
        'Electrons drift to the left and gather on the upper edge. ' +
        'The lower edge is positive and the upper edge is negative. The voltmeter reads +37.4 mV.',
    );
  });
});

test('the description includes the overheating caption above 1 V', () => {
  expect(hall.describeState(createContext(hall, { parameters: { carrierDensity: 1e22 } }))).toMatch(
    /would overheat\.$/,
  );
});
