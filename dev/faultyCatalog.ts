import type { Catalog, SimulationDefinition } from '../src/types/simulation';

/** Returns a catalog whose simulations throw while rendering after one second, to exercise the recovery screen. */
export function createFaultyCatalog(catalog: Catalog): Catalog {
  return catalog.map((definition): SimulationDefinition => ({
    ...definition,
    getFormula(context) {
      if (context.elapsedSeconds > 1) {
        throw new Error(`Injected rendering error at elapsedSeconds ${context.elapsedSeconds}`);
      }
      return definition.getFormula(context);
    },
  }));
}
