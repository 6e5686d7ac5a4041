import {
  computeQuestionRatio,
  createContext,
  getExplanationFormulas,
  getNumericValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { generator } from '.';
import { computeEmf, computeFlux, computeFrequency, computeMeanTorque, computePeakEmf } from './model';

test('the correct middleSchool answer is what the model does in the linked example', () => {
  const changesByAnswer = { lower: [true, false], lessFrequent: [false, true], both: [true, true] };

  const changes = [computePeakEmf, computeFrequency].map(
    (computeQuantity) => computeQuestionRatio(generator, 'middleSchool', computeQuantity) < 1,
  );

  expect(changes).toEqual(changesByAnswer[generator.questions.middleSchool.correctAnswerKey]);
});

test('the correct highSchool answer is what the model does in the linked example', () => {
  const emfByAnswer = { greatest: 1.5, zero: 0, half: 0.75 };
  const { parameters } = getQuestionState(generator, 'highSchool');
  const phases = Array.from({ length: 360 }, (_, degrees) => (degrees * Math.PI) / 180);

  const [greatestFluxPhase] = phases.sort(
    (first, second) => computeFlux(parameters, second) - computeFlux(parameters, first),
  );

  expect(computeEmf(parameters, greatestFluxPhase)).toBeCloseTo(
    emfByAnswer[generator.questions.highSchool.correctAnswerKey],
  );
});

test('the example of the highSchool question has the peak that the question states', () => {
  expect(computePeakEmf(getQuestionState(generator, 'highSchool').parameters)).toBeCloseTo(1.5);
});

test('the correct university answer is what the model does in the linked example', () => {
  const ratioByAnswer = { doubles: 2, unchanged: 1, halves: 0.5 };

  expect(computeQuestionRatio(generator, 'university', computeMeanTorque)).toBeCloseTo(
    ratioByAnswer[generator.questions.university.correctAnswerKey],
  );
});

describe('with 200 turns in 1 T at 10 rad/s into 50 Ω, at 30°', () => {
  const state = {
    parameters: { fluxDensity: 1, turnCount: 200, angularFrequency: 10, loadResistance: 50 },
    model: { phase: Math.PI / 6 },
  };
  const peakValues = ['200', '1 T', '0.01 m²', '10 rad/s', '20 V'];

  test.each([
    ['middleSchool', ['20 V']],
    ['highSchool', ['20 V', '4 W']],
    ['university', ['20 V']],
  ])('the %s formula under the canvas shows the values', (level, expectedValues) => {
    expect(getNumericValues(generator.getFormula(createContext(generator, { level, ...state })))).toEqual(
      expectedValues,
    );
  });

  test.each([
    ['middleSchool', [...peakValues, '1.59 Hz']],
    ['highSchool', ['8.66 mWb', '10 V', ...peakValues, '2 W', '4 W', '14.1 V']],
    ['university', ['8.66 mWb', '20 V', ...peakValues, '2 W', '4 W', '0.4 N·m']],
  ])('the %s explanation shows the values', (level, expectedValues) => {
    expect(
      getExplanationFormulas(generator, createContext(generator, { level, ...state })).flatMap(
        getNumericValues,
      ),
    ).toEqual(expectedValues);
  });
});

test('the description of the canvas does not change with the phase', () => {
  const [first, second] = [1, 2].map((phase) =>
    generator.describeState(createContext(generator, { model: { phase } })),
  );

  expect(first).toBe(second);
});
