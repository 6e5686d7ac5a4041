import {
  createContext,
  getExplanationFormulas,
  getFormulaValues,
  getQuestionState,
} from '../../../test/support/simulationFixtures';
import { fitFormula } from '../../components/formula/layOutFormula';
import { parseFormula } from '../../components/formula/parseFormula';
import { createIndices } from '../../physics/scalars';
import { induction } from '.';
import { computeCurrent, getInducedPoles } from './faraday';
import { EMPTY_MEASUREMENT } from './measurement';
import { advanceInduction, getEmf } from './model';

const FRAME_SECONDS = 1 / 60;

/** Returns the EMF of each frame in the first 3 s of the example that a question links to. */
function runQuestionExample(level) {
  const { parameters, model: initialModel } = getQuestionState(induction, level);
  let model = initialModel;
  return createIndices(180).map(() => {
    model = advanceInduction(model, parameters, FRAME_SECONDS);
    return getEmf({ parameters, model });
  });
}

function computeCharge(emfs) {
  return Math.abs(emfs.reduce((charge, emf) => charge + computeCurrent(emf) * FRAME_SECONDS, 0));
}

function createModel(measurement) {
  return { magnetPosition: -0.03, pendingMoves: [], measurement: { ...EMPTY_MEASUREMENT, ...measurement } };
}

/** Omits the upright d of a derivative. */
function getNumericValues(source) {
  return getFormulaValues(source).filter((text) => text !== 'd');
}

describe('the correct answer is what the linked example does', () => {
  test('middle school: the needle swings left, then reads zero', () => {
    const emfs = runQuestionExample('middleSchool');
    const answerBySign = { '-1': 'staysLeft', 0: 'zero', 1: 'swingsRight' };

    expect(emfs[30]).toBeLessThan(0);
    expect(answerBySign[Math.sign(emfs.at(-1))]).toBe(induction.questions.middleSchool.correctAnswerKey);
  });

  test('high school: the pole at the left end', () => {
    const emfs = runQuestionExample('highSchool').filter((emf) => emf !== 0);

    expect(new Set(emfs.map((emf) => getInducedPoles(emf).left))).toEqual(
      new Set([induction.questions.highSchool.correctAnswerKey]),
    );
  });

  test('university: the charge on the way out, against 9.17 mC on the way in', () => {
    const emfs = runQuestionExample('university');
    const ratio = { same: 1, double: 2, half: 0.5 }[induction.questions.university.correctAnswerKey];

    expect(computeCharge(emfs.filter((emf) => emf < 0))).toBeCloseTo(9.17e-3, 5);
    expect(computeCharge(emfs.filter((emf) => emf > 0))).toBeCloseTo(ratio * 9.17e-3, 5);
  });
});

test.each([
  ['middleSchool', ['200', '2.5 mV', '0.5 V']],
  ['highSchool', ['200', '−2.5 mWb', 's', '0.5 V']],
  ['university', ['200', '−2.5 mWb', 's', '0.5 V']],
])('the %s formula under the canvas shows 200 turns at −2.5 mWb/s', (level, expectedValues) => {
  const model = createModel({ fluxRate: -2.5e-3 });

  const source = induction.getFormula(
    createContext(induction, { level, model, parameters: { turnCount: 200 } }),
  );

  expect(getNumericValues(source)).toEqual(expectedValues);
});

test.each(['middleSchool', 'highSchool', 'university'])(
  'the %s formula stays on one line of a 390 pt screen at its longest values',
  (level) => {
    const fit = { availableWidth: 350, preferredFontSize: 19, minimumFontSize: 15.5 };
    for (const fluxRate of [1.23e-3, -1.23e-3, 0.123e-3, -0.123e-3]) {
      const context = createContext(induction, {
        level,
        model: createModel({ fluxRate }),
        parameters: { turnCount: 222 },
      });
      const nodes = parseFormula(induction.getFormula(context));

      expect(fitFormula(nodes, fit).box.width).toBe(
        fitFormula(nodes, { ...fit, availableWidth: Infinity }).box.width,
      );
    }
  },
);

test.each([
  ['middleSchool', ['300', '(−4 mV)', '−1.2 V', '−1.2 V', '10 Ω', '−0.12 A']],
  ['highSchool', ['300', '4 mWb', 's', '−1.2 V', '−1.2 V', '10 Ω', '−0.12 A']],
  ['university', ['300', '4 mWb', 's', '−1.2 V', '−1.2 V', '10 Ω', '−0.12 A']],
])('the %s explanation of a still magnet substitutes the held peak', (level, expectedValues) => {
  const model = createModel({ peak: { turnCount: 300, fluxRate: 4e-3, speed: 0.2 } });

  const [, peakSection] = induction.getExplanation(createContext(induction, { level, model })).sections;

  expect(peakSection.formulas.flatMap(getNumericValues)).toEqual(expectedValues);
});

test('before any motion, the explanation substitutes the peak of a slow pass', () => {
  const [, peakSection] = induction.getExplanation(createContext(induction)).sections;

  expect(getNumericValues(peakSection.formulas[0])).toEqual(['100', '−2.17 mWb', 's', '0.217 V']);
});

test('the university explanation substitutes half of Φ₀ at a distance of d₀', () => {
  const context = createContext(induction, { level: 'university', model: createModel({}) });

  expect(getExplanationFormulas(induction, context).flatMap(getNumericValues).slice(-3)).toEqual([
    '500 µWb',
    '1 mWb',
    '30 mm',
  ]);
});

test('the description of an approaching north pole names the induced north pole', () => {
  const model = createModel({ velocity: 0.1, fluxRate: 1e-3 });

  expect(induction.describeState(createContext(induction, { model }))).toMatch(
    /moving right\. The needle swings left, and the coil’s left end is a north pole\.$/,
  );
});
