/** What every simulation's definition must satisfy. */
import fc from 'fast-check';
import {
  createContext,
  createParametersArbitrary,
  getExampleState,
  getExplanationFormulas,
  setParameters,
} from '../../test/support/simulationFixtures';
import { listMarks } from '../components/formula/boxes';
import { fitFormula } from '../components/formula/layOutFormula';
import { parseFormula } from '../components/formula/parseFormula';
import { createSliderStops } from '../components/parameters/sliderStops';
import { createStateParser } from '../storage/stateSchemas';
import { SimulationStore } from '../stores/SimulationStore';
import { EXPLANATION_LEVELS } from '../types/explanation';
import { CATALOG } from './catalog';

const parseState = createStateParser(CATALOG);
/** The formula width inside the explanation sheet of a 320 pt screen. */
const SMALL_PHONE_FIT = { availableWidth: 264, preferredFontSize: 19, minimumFontSize: 15.5 };

/** JSON writes −0 as 0, which `toEqual` would report as a difference. */
function replaceNegativeZeros(value) {
  if (typeof value !== 'object' || value === null) {
    return value === 0 ? 0 : value;
  }
  return Array.isArray(value)
    ? value.map(replaceNegativeZeros)
    : Object.fromEntries(Object.entries(value).map(([key, item]) => [key, replaceNegativeZeros(item)]));
}

function listPlaceholders(strings, path = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? Array.from(
          value.matchAll(/\{\{(\w+)\}\}/g),
          ([, name]) => `${path}${key.replace(/_(one|other)$/, '')}:${name}`,
        )
      : listPlaceholders(value, `${path}${key}.`),
  );
}

describe.each(CATALOG.map((definition) => [definition.type, definition]))('%s', (type, definition) => {
  /** States that a user can reach: an example, then any parameters, then some time. */
  const reachableStates = fc
    .tuple(
      fc.constantFrom(...definition.examples),
      createParametersArbitrary(definition.parameters),
      fc.integer({ min: 0, max: 40 }),
    )
    .map(([example, parameters, frameCount]) => {
      const store = new SimulationStore(definition);
      store.loadExample(example.key);
      setParameters(store, parameters);
      for (let frame = 0; frame < frameCount; frame++) {
        store.advanceFrame(0.05);
      }
      return store.captureState();
    });

  test('every default is a slider stop', () => {
    const sliders = Object.values(definition.parameters).filter(({ kind }) => kind === 'number');

    expect(sliders.filter((slider) => !createSliderStops(slider).includes(slider.defaultValue))).toEqual([]);
  });

  test('has at least three examples', () => {
    expect(definition.examples.length).toBeGreaterThanOrEqual(3);
  });

  test.each(definition.examples.map(({ key }) => key))('the example %s is a valid state', (key) => {
    const state = getExampleState(definition, key);

    expect(parseState(type, state)).toEqual(state);
  });

  test.each(EXPLANATION_LEVELS)(
    'the %s question has a text for each answer, and links to an example',
    (level) => {
      const { answerKeys, correctAnswerKey, exampleKey } = definition.questions[level];

      expect(Object.keys(definition.strings.en.questions[level].answers).sort()).toEqual(
        [...answerKeys].sort(),
      );
      expect(answerKeys).toContain(correctAnswerKey);
      expect(definition.examples.map(({ key }) => key)).toContain(exampleKey);
    },
  );

  test('both languages use the same placeholders', () => {
    expect(new Set(listPlaceholders(definition.strings.ja))).toEqual(
      new Set(listPlaceholders(definition.strings.en)),
    );
  });

  test('the middle-school formulas have no sums or calculus', () => {
    const context = createContext(definition, { level: 'middleSchool' });

    expect(
      [definition.getFormula(context), ...getExplanationFormulas(definition, context)].join(),
    ).not.toMatch(/[∑∫∮∇∂]|\\text\{d\}\s*t/);
  });

  test('the Japanese middle-school explanation avoids the field terms of the higher levels', () => {
    const context = createContext(definition, { level: 'middleSchool', language: 'ja' });

    expect(JSON.stringify(definition.getExplanation(context))).not.toMatch(/電場|磁場|磁束密度/);
  });

  test('any reachable state survives a round trip through JSON', () => {
    fc.assert(
      fc.property(reachableStates, (state) => {
        const restoredState = parseState(type, JSON.parse(JSON.stringify(state)));

        expect(restoredState).toEqual(replaceNegativeZeros(state));
      }),
    );
  });

  describe.each(['en', 'ja'].flatMap((language) => EXPLANATION_LEVELS.map((level) => ({ language, level }))))(
    'in $language at $level',
    (options) => {
      const baseContext = createContext(definition, options);

      test('all text is complete in any reachable state', () => {
        fc.assert(
          fc.property(reachableStates, (state) => {
            const context = { ...baseContext, ...state };
            const text = JSON.stringify([
              definition.getFormula(context),
              definition.getExplanation(context),
              definition.describeState(context),
            ]);

            expect(text).not.toMatch(/NaN|Infinity|undefined|\{\{\w+\}\}|−0(?![.\d])|\de[+-]\d/);
          }),
          { numRuns: 25 },
        );
      });

      test('every formula fits a 320 pt screen at a legible size, in the formula font', () => {
        fc.assert(
          fc.property(reachableStates, (state) => {
            const context = { ...baseContext, ...state };
            for (const source of [
              definition.getFormula(context),
              ...getExplanationFormulas(definition, context),
            ]) {
              const { fontSize, box } = fitFormula(parseFormula(source), SMALL_PHONE_FIT);
              const fallbackCharacters = listMarks(box).filter(
                (mark) => 'text' in mark && !/[\u3000-\uFF60]/.test(mark.text),
              );

              expect({ source, isLegible: fontSize >= 14, fallbackCharacters }).toEqual({
                source,
                isLegible: true,
                fallbackCharacters: [],
              });
            }
          }),
          { numRuns: 15 },
        );
      });
    },
  );
});
