import { useSimulationTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import type { SimulationStore } from '../../stores/SimulationStore';
import type { SimulationContext, TextKind } from '../../types/simulation';

export interface SimulationStoreProps {
  readonly store: SimulationStore;
}

/** Returns a function that reads the observables on which a simulation's text depends. */
export function useSimulationContextGetter(
  store: SimulationStore,
  textKind: TextKind,
): () => SimulationContext {
  const { settings } = useAppStores();
  const translate = useSimulationTranslate(store.type);
  return () => ({ ...store.textStates[textKind], level: settings.values.explanationLevel, translate });
}
