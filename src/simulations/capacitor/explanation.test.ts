import {
  createContext,
  getExplanationFormulas,
  getNumericValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { capacitor } from '.';
import { formatLevel } from './formulas';
import { advanceCapacitor, EMPTY_CAPACITOR, getLiveSample } from './model';
import { sampleSegment } from './segment';

function sampleQuestionExample(level, seconds) {
  const { parameters, model } = getQuestionState(capacitor, level);
  return getLiveSample({ parameters, model: advanceCapacitor(model, parameters, seconds) });
}

describe('the correct answer is what the model does in the linked example', () => {
  const { middleSchool, highSchool, university } = capacitor.questions;

  test('at middle-school level', () => {
    const ratio = sampleQuestionExample('middleSchool', 60).charge / 500e-6;

    expect(ratio).toBeCloseTo({ half: 0.5, same: 1, double: 2 }[middleSchool.correctAnswerKey]);
  });

  test('at high-school level', () => {
    const answer = capacitor.strings.en.questions.highSchool.answers[highSchool.correctAnswerKey];

    expect(sampleQuestionExample('highSchool', 2).voltage).toBeCloseTo(parseFloat(answer), 2);
  });

  test('at university level', () => {
    const [fullSegment] = getQuestionState(capacitor, 'university').model.pastSegments;

    const ratio = sampleQuestionExample('university', 0).energy / sampleSegment(fullSegment, 0).energy;

    expect(ratio).toBeCloseTo({ halves: 0.5, unchanged: 1, doubles: 2 }[university.correctAnswerKey]);
  });
});

describe('with 20 kΩ, 50 µF and 10 V, 1 s after the start', () => {
  const parameters = { resistance: 20e3, capacitance: 50e-6, sourceVoltage: 10 };
  const model = { ...EMPTY_CAPACITOR, secondsSinceToggle: 1 };
  const TIME_CONSTANT = ['20 kΩ', '50 µF', '1.0 s'];
  const CHARGE = ['50 µF', '6.32 V', '316 µC'];
  const CURRENT = ['3.68 V', '20 kΩ', '184 µA'];

  test.each([
    ['middleSchool', TIME_CONSTANT],
    ['highSchool', TIME_CONSTANT],
    ['university', ['1.0 s']],
  ])('the %s formula under the canvas shows the values', (level, expectedValues) => {
    const source = capacitor.getFormula(createContext(capacitor, { level, parameters, model }));

    expect(getNumericValues(source)).toEqual(expectedValues);
  });

  test.each([
    ['middleSchool', [...CHARGE, ...CURRENT, ...TIME_CONSTANT]],
    ['highSchool', [...CHARGE, ...CURRENT, ...TIME_CONSTANT, '10 V', '6.32 V', '10 V', '3.68 V', '999 µJ']],
    ['university', ['316 µC', ...TIME_CONSTANT, '999 µJ', '2.5 mJ']],
  ])('the %s explanation shows the values', (level, expectedValues) => {
    const formulas = getExplanationFormulas(
      capacitor,
      createContext(capacitor, { level, parameters, model }),
    );

    expect(formulas.flatMap(getNumericValues)).toEqual(expectedValues);
  });
});

test('the loop equation has no source while discharging', () => {
  const context = createContext(capacitor, {
    level: 'university',
    parameters: { chargingMode: 'discharge' },
  });

  expect(capacitor.getFormula(context)).not.toContain('V_0');
});

test('the description does not change while charging continues', () => {
  const [earlyText, lateText] = [0.5, 3].map((secondsSinceToggle) =>
    capacitor.describeState(createContext(capacitor, { model: { ...EMPTY_CAPACITOR, secondsSinceToggle } })),
  );

  expect(lateText).toBe(earlyText);
});

test.each([
  { startVoltage: 0, appliedVoltage: 10, expectedText: '63%' },
  { startVoltage: 10, appliedVoltage: 0, expectedText: '37%' },
  { startVoltage: 5, appliedVoltage: 10, expectedText: '8.16 V' },
  { startVoltage: 0, appliedVoltage: 0, expectedText: undefined },
])(
  'the level at τ from $startVoltage V to $appliedVoltage V is labeled $expectedText',
  ({ startVoltage, appliedVoltage, expectedText }) => {
    const components = { resistance: 10e3, capacitance: 100e-6, appliedVoltage };

    expect(formatLevel({ ...components, startSeconds: 0, startCharge: startVoltage * 100e-6 })).toBe(
      expectedText,
    );
  },
);
