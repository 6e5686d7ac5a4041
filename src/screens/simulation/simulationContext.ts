import { useSimulationTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import type { SimulationStore } from '../../stores/SimulationStore';
import type { SimulationContext } from '../../types/simulation';

export interface SimulationStoreProps {
  readonly store: SimulationStore;
}

/** Returns a function that reads the observables on which a simulation's text depends. */
export function useSimulationContextGetter(store: SimulationStore): () => SimulationContext {
  const { settings } = useAppStores();
  const translate = useSimulationTranslate(store.type);
  return () => ({ ...store.sampledState, level: settings.values.explanationLevel, translate });
}
