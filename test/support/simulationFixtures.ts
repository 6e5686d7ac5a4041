/** Inputs for tests of a simulation's pure functions. */
import fc from 'fast-check';
import { createLocalization } from '../../src/i18n/createLocalization';
import { createDefaultState, createExampleState } from '../../src/stores/simulationStates';
import { SimulationStore } from '../../src/stores/SimulationStore';

function createValueArbitrary(parameter) {
  switch (parameter.kind) {
    case 'choice':
      return fc.constantFrom(...parameter.options);
    case 'toggle':
      return fc.boolean();
    default: {
      const { minimum, maximum, step, notation } = parameter;
      const interpolate = (fraction) =>
        step === 'logarithmic'
          ? minimum * (maximum / minimum) ** fraction
          : minimum + (maximum - minimum) * fraction;
      const innerValues = fc.integer({ min: 1, max: 999 }).map((index) => interpolate(index / 1000));
      return fc
        .oneof(fc.constantFrom(minimum, maximum), innerValues, innerValues)
        .map((value) => (notation === 'integer' ? Math.round(value) : value));
    }
  }
}

/** Generates parameter values over their full ranges, the ends included. */
export function createParametersArbitrary(parameterDefinitions) {
  const entries = Object.entries(parameterDefinitions).map(([key, parameter]) => [
    key,
    createValueArbitrary(parameter),
  ]);
  return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
}

/** Changes the parameters one at a time, as a user does. */
export function setParameters(store, parameters) {
  Object.entries(parameters).forEach(([key, value]) => store.setParameter(key, value));
}

export function createStore(definition, parameters = {}) {
  const store = new SimulationStore(definition);
  setParameters(store, parameters);
  return store;
}

export function getExampleState(definition, exampleKey) {
  return createExampleState(
    definition,
    definition.examples.find(({ key }) => key === exampleKey),
  );
}

/** Returns the state of the example that the question of `level` links to. */
export function getQuestionState(definition, level) {
  return getExampleState(definition, definition.questions[level].exampleKey);
}

/** Returns a quantity in the example of the question of `level`, divided by its value at the default parameters. */
export function computeQuestionRatio(definition, level, computeQuantity) {
  return (
    computeQuantity(getQuestionState(definition, level).parameters) /
    computeQuantity(createDefaultState(definition).parameters)
  );
}

/** Returns the argument of `getFormula`, `getExplanation` and `describeState`. `parameters` override the defaults. */
export function createContext(
  definition,
  { level = 'highSchool', language = 'en', parameters = {}, ...state } = {},
) {
  const defaultState = createDefaultState(definition);
  const translate = createLocalization(language, [definition]).simulationTranslators[definition.type];
  return {
    ...defaultState,
    ...state,
    parameters: { ...defaultState.parameters, ...parameters },
    level,
    translate,
  };
}

/** Returns the substituted values and other upright text of a formula, in order. */
export function getFormulaValues(source) {
  return Array.from(source.matchAll(/\\text\{([^}]*)\}/g), ([, text]) => text);
}

/** Returns the substituted values of a formula, without upright subscripts or the d of a derivative. */
export function getNumericValues(source) {
  return getFormulaValues(source).filter((text) => /\d/.test(text));
}

/** Returns the formula sources of an explanation. */
export function getExplanationFormulas(definition, context) {
  return definition.getExplanation(context).sections.flatMap(({ formulas = [] }) => formulas);
}
