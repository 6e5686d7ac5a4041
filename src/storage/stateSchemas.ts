import { z, type ZodType } from 'zod';
import type { ParameterDefinition, ParameterValue } from '../types/parameters';
import type { Catalog, SimulationDefinition, SimulationState, SimulationType } from '../types/simulation';

function createValueSchema(parameter: ParameterDefinition): ZodType<ParameterValue> {
  switch (parameter.kind) {
    case 'number':
      return z.number().min(parameter.minimum).max(parameter.maximum);
    case 'choice':
      return z.literal(parameter.options);
    case 'toggle':
      return z.boolean();
  }
}

function createStateSchema({ parameters, modelSchema }: SimulationDefinition): ZodType<SimulationState> {
  // A missing key takes its default, so that a file stays readable after a parameter is added.
  const valueSchemas = Object.entries(parameters).map(
    ([key, parameter]) => [key, createValueSchema(parameter).default(parameter.defaultValue)] as const,
  );
  return z.object({
    parameters: z.object(Object.fromEntries(valueSchemas)),
    model: modelSchema,
    elapsedSeconds: z.number().min(0),
  });
}

/** Returns the validated state, or undefined if `json` is not a state of a simulation of that type. */
export type ParseState = (type: SimulationType, json: unknown) => SimulationState | undefined;

export function createStateParser(catalog: Catalog): ParseState {
  // Lazy schemas cost nothing at launch for the types that have nothing stored.
  const schemas = new Map(
    catalog.map((definition) => [definition.type, z.lazy(() => createStateSchema(definition))]),
  );
  return (type, json) => schemas.get(type)?.safeParse(json).data;
}
