import { compareStructural } from 'mobx';
import { clamp } from '../physics/scalars';
import type { NumberParameter, ParameterValues } from '../types/parameters';
import type { SimulationDefinition, SimulationExample, SimulationState } from '../types/simulation';

function getDefaultParameters(definition: SimulationDefinition): ParameterValues {
  return Object.fromEntries(
    Object.entries(definition.parameters).map(([key, { defaultValue }]) => [key, defaultValue]),
  );
}

export function createDefaultState(definition: SimulationDefinition): SimulationState {
  return { parameters: getDefaultParameters(definition), model: definition.initialModel, elapsedSeconds: 0 };
}

export function createExampleState(
  definition: SimulationDefinition,
  example: SimulationExample,
): SimulationState {
  return {
    parameters: { ...getDefaultParameters(definition), ...example.parameters } as ParameterValues,
    model: { ...definition.initialModel, ...example.model },
    elapsedSeconds: 0,
  };
}

/** True when the parameters and the user's arrangement equal the defaults. Elapsed time is ignored. */
export function isDefaultSetup(
  definition: SimulationDefinition,
  { parameters, model }: SimulationState,
): boolean {
  return (
    compareStructural(parameters, getDefaultParameters(definition)) &&
    compareStructural(
      definition.selectArrangement?.(model),
      definition.selectArrangement?.(definition.initialModel),
    )
  );
}

/** Limits `value` to the parameter's range, and rounds it if the parameter is a count. */
export function constrainValue({ minimum, maximum, notation }: NumberParameter, value: number): number {
  return clamp(notation === 'integer' ? Math.round(value) : value, minimum, maximum);
}
