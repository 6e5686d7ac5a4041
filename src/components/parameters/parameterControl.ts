import type { ParameterValues } from '../../types/parameters';
import type { SimulationController } from '../../types/simulation';

export interface ParameterControlProps<Parameters = ParameterValues, Model = object> {
  readonly store: SimulationController<Parameters, Model>;
  readonly name: keyof Parameters & string;
}

/** A control handles any parameter of its kind, so it works on the store without the simulation's types. */
export function eraseStoreTypes<Parameters, Model>(
  store: SimulationController<Parameters, Model>,
): SimulationController {
  return store as unknown as SimulationController;
}
