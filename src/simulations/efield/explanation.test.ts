import {
  createContext,
  getExampleState,
  getExplanationFormulas,
  getFormulaValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { EXPLANATION_LEVELS } from '../../types/explanation';
import { efield } from '.';
import { computeFieldStrength, computePotential } from './model';

/** The probe 0.25 m from a lone positive charge. */
const model = { sources: [{ id: '1', x: 0.5, y: 0.5, chargeSign: 1 }], probePosition: { x: 0.75, y: 0.5 } };

function readProbe(level) {
  const { sources, probePosition } = getQuestionState(efield, level).model;
  return {
    field: computeFieldStrength(sources, probePosition),
    potential: computePotential(sources, probePosition),
  };
}

test.each(EXPLANATION_LEVELS)('the %s formula shows the field at the probe', (level) => {
  expect(getFormulaValues(efield.getFormula(createContext(efield, { level, model })))).toEqual(['144 V/m']);
});

test('the formula of an empty canvas has no value', () => {
  expect(getFormulaValues(efield.getFormula(createContext(efield)))).toEqual([]);
});

test.each([
  ['middleSchool', ['1 nC', '144 V/m', '144 nN']],
  ['highSchool', ['1 nC', '0.25 m', '144 V/m', '144 V/m', '1 nC', '144 V/m', '144 nN', '36 V']],
  ['university', ['144 V/m', 'd', '1 nC', '113 V·m', '36 V']],
])('the %s explanation substitutes the present values', (level, expectedValues) => {
  const formulas = getExplanationFormulas(efield, createContext(efield, { level, model }));

  expect(formulas.flatMap(getFormulaValues)).toEqual(expectedValues);
});

test('middle-school question: the field between like charges is zero', () => {
  expect(readProbe('middleSchool').field).toBe(0);
  expect(efield.questions.middleSchool.correctAnswerKey).toBe('zero');
});

test('high-school question: twice the distance leaves a quarter of 144 V/m', () => {
  expect(readProbe('highSchool').field).toBeCloseTo(36, 0);
  expect(efield.questions.highSchool.correctAnswerKey).toBe('quarter');
});

test('university question: only the potential is zero in the middle of a dipole', () => {
  expect(readProbe('university')).toEqual({ field: expect.closeTo(449, 0), potential: 0 });
  expect(efield.questions.university.correctAnswerKey).toBe('potentialZero');
});

test.each([
  ['singleCharge', /^1 charge: 1 positive and 0 negative\./],
  ['quadrupole', /^4 charges: 2 positive and 2 negative\./],
])('the description of %s counts its charges', (exampleKey, expectedText) => {
  expect(efield.describeState(createContext(efield, getExampleState(efield, exampleKey)))).toMatch(
    expectedText,
  );
});
