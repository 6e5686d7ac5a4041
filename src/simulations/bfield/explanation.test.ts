import {
  createContext,
  getExampleState,
  getExplanationFormulas,
  getFormulaValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { EXPLANATION_LEVELS } from '../../types/explanation';
import { bfield } from '.';
import { splitAngle } from './formulas';
import { computeCompassReading } from './model';

/** The compass 0.1 m beside a lone magnet. */
const { model } = getExampleState(bfield, 'singleMagnet');

function readCompass(level) {
  const { sources, probePosition } = getQuestionState(bfield, level).model;
  return computeCompassReading(sources, probePosition);
}

test.each(EXPLANATION_LEVELS)('the %s formula shows the field at the compass', (level) => {
  expect(getFormulaValues(bfield.getFormula(createContext(bfield, { level, model })))).toEqual(['100 µT']);
});

test.each([
  ['middleSchool', ['50 µT', '100 µT', '50 µT', '2']],
  ['highSchool', ['100 µT', '100 µT']],
  ['university', ['100 µT', '100 µT', 'd']],
])('the %s explanation substitutes the present values', (level, expectedValues) => {
  const formulas = getExplanationFormulas(bfield, createContext(bfield, { level, model }));

  expect(formulas.flatMap(getFormulaValues)).toEqual(expectedValues);
});

test('the variables give the position of the compass relative to the magnet', () => {
  const { variables } = bfield.getExplanation(createContext(bfield, { model }));

  expect(Object.fromEntries(variables.map(({ symbol, value }) => [symbol, value]))).toMatchObject({
    r: '0.1 m',
    θ: '90°',
  });
});

test.each([
  [-Math.PI, '180'],
  [1.5 * Math.PI, '−90'],
  [-0.001, '0'],
])('the angle %d reads %s°', (angle, expectedNumber) => {
  expect(splitAngle(angle).number).toBe(expectedNumber);
});

test('middle-school question: the needle beside the magnet points left', () => {
  expect(Math.cos(readCompass('middleSchool').angle)).toBeCloseTo(-1);
  expect(bfield.questions.middleSchool.correctAnswerKey).toBe('left');
});

test('high-school question: twice the distance leaves an eighth of 200 µT', () => {
  expect(1e6 * readCompass('highSchool').fluxDensity).toBeCloseTo(25);
  expect(bfield.questions.highSchool.correctAnswerKey).toBe('eighth');
});

test('university question: 55° from the axis, the needle is perpendicular to the magnet', () => {
  const { variables } = bfield.getExplanation(createContext(bfield, getQuestionState(bfield, 'university')));

  expect(variables.find(({ symbol }) => symbol === 'θ').value).toBe('55°');
  expect(readCompass('university').angle).toBeCloseTo(Math.PI / 2);
  expect(bfield.questions.university.correctAnswerKey).toBe('magicAngle');
});

test.each([
  ['singleMagnet', /^1 magnet\./],
  ['halbachArray', /^5 magnets\./],
])('the description of %s counts its magnets', (exampleKey, expectedText) => {
  expect(bfield.describeState(createContext(bfield, getExampleState(bfield, exampleKey)))).toMatch(
    expectedText,
  );
});
