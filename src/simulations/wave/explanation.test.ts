import {
  createContext,
  getExplanationFormulas,
  getFormulaValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { SimulationStore } from '../../stores/SimulationStore';
import { EXPLANATION_LEVELS } from '../../types/explanation';
import { wave } from '.';
import { computeField, computeIntensity, computeWaveSpeed } from './model';

describe('the questions', () => {
  test('the middle-school example is what the model does at 2 Hz in a vacuum', () => {
    const store = new SimulationStore(wave);
    store.setParameter('isVacuum', true);

    store.setParameter('frequency', 2);

    expect(store.parameters).toEqual(getQuestionState(wave, 'middleSchool').parameters);
  });

  test('the correct middle-school answer is true of its example', () => {
    const { parameters } = getQuestionState(wave, 'middleSchool');

    expect({
      speedDoubles: computeWaveSpeed(parameters) === 2,
      wavelengthHalves: parameters.wavelength === 0.5,
      wavelengthDoubles: parameters.wavelength === 2,
    }).toHaveProperty(wave.questions.middleSchool.correctAnswerKey, true);
  });

  test('the correct high-school answer is true of its example', () => {
    const ratioByAnswer = { unchanged: 1, half: 0.5, quarter: 0.25 };

    const ratio =
      computeIntensity(getQuestionState(wave, 'highSchool').parameters) /
      computeIntensity({ amplitude: 0.8 });

    expect(ratio).toBeCloseTo(ratioByAnswer[wave.questions.highSchool.correctAnswerKey]);
  });

  test('the correct university answer is true of its example', () => {
    const ratioByAnswer = { forward: 1, backward: -1, zero: 0 };
    const waveform = { ...getQuestionState(wave, 'university').parameters, cycleCount: 0 };

    // The x component of E × B is E_y B_z, and the model gives both the same value.
    const [crestFlux, troughFlux] = [0, waveform.wavelength / 2].map(
      (position) => computeField(waveform, position) ** 2,
    );

    expect(troughFlux / crestFlux).toBeCloseTo(ratioByAnswer[wave.questions.university.correctAnswerKey]);
  });
});

describe('at a wavelength of 1.5, an amplitude of 0.3 and 4 Hz', () => {
  const parameters = { wavelength: 1.5, amplitude: 0.3, frequency: 4 };
  const speedValues = ['1.5', '4 Hz', '6 unit/s'];

  test.each(EXPLANATION_LEVELS)('the %s formula under the canvas shows the values', (level) => {
    expect(getFormulaValues(wave.getFormula(createContext(wave, { level, parameters })))).toEqual(
      speedValues,
    );
  });

  test.each([
    ['middleSchool', [...speedValues, '0.3', '0.3', '0.09']],
    ['highSchool', [...speedValues, '0.25 s', '3 × 10⁸ m/s', '3 × 10⁸ m/s', '1.5 m', '200 MHz', '0.09']],
    ['university', ['4.19 rad/unit', '25.1 rad/s', ...speedValues, '3 × 10⁸ m/s', '0.09']],
  ])('the %s explanation shows the values', (level, expectedValues) => {
    const formulas = getExplanationFormulas(wave, createContext(wave, { level, parameters }));

    expect(formulas.flatMap(getFormulaValues)).toEqual(expectedValues);
  });
});

test('the formula names the speed c in a vacuum', () => {
  expect(wave.getFormula(createContext(wave, { parameters: { isVacuum: true } }))).toMatch(/^c = /);
});

test.each(EXPLANATION_LEVELS)('the %s explanation covers Maxwell and the Poynting vector', (level) => {
  const text = JSON.stringify(wave.getExplanation(createContext(wave, { level })).sections);

  expect(text).toMatch(/Maxwell.*Poynting vector/);
});

test('the description leaves out a hidden field', () => {
  const description = wave.describeState(createContext(wave, { parameters: { showsMagneticField: false } }));

  expect(description).not.toMatch(/magnetic/);
});
