import { createContext, useContext } from 'react';
import type { SimulationType } from '../types/simulation';
import type { Translate } from '../types/translation';
import type { Localization } from './createLocalization';
import type { AppStrings } from './strings/en';

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (localization === null) {
    throw new Error('useLocalization requires a LocalizationContext provider');
  }
  return localization;
}

export function useTranslate(): Translate<AppStrings> {
  return useLocalization().translate;
}

export function useSimulationTranslate(type: SimulationType): Translate {
  return useLocalization().simulationTranslators[type];
}
