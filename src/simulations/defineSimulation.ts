import type { ParameterValues } from '../types/parameters';
import type { SimulationDefinition, SimulationStrings } from '../types/simulation';

/**
 * Checks a definition against its own parameter, model and string types, then erases them so that the
 * catalog can hold all simulations. The shell only ever passes a definition the values that it produced.
 */
export function defineSimulation<
  Parameters extends ParameterValues,
  Model extends object,
  Strings extends SimulationStrings,
>(definition: SimulationDefinition<Parameters, Model, Strings>): SimulationDefinition {
  return definition as unknown as SimulationDefinition;
}
