// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';

import { createInstance } from 'i18next';
import type { Catalog, SimulationType } from '../types/simulation';
import type { Language, StringTree, Translate } from '../types/translation';
import { type AppStrings, en } from './strings/en';
import { ja } from './strings/ja';

const APP_NAMESPACE = 'app';
const APP_STRINGS = { en, ja };

export interface Localization {
  readonly language: Language;
  readonly translate: Translate<AppStrings>;
  readonly formatDate: (date: Date) => string;
  readonly simulationTranslators: Readonly<Record<SimulationType, Translate>>;
}

export function resolveLanguage(languageTag: string): Language {
  return /^ja(?:$|[-_])/i.test(languageTag) ? 'ja' : 'en';
}

export function createLocalization(language: Language, catalog: Catalog): Localization {
  const simulationStrings = Object.fromEntries(catalog.map(({ type, strings }) => [type, strings[language]]));
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { [APP_NAMESPACE]: APP_STRINGS[language], ...simulationStrings } },
    // Values are shown in Text components, never parsed as markup.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (_languages, namespace, key) =>
      console.error(`Missing ${language} string ${namespace}:${key}`),
  });

  function createTranslator<Strings = StringTree>(namespace: string): Translate<Strings> {
    // Readouts look up the same strings ten times a second, and a lookup in i18next is slow without a JIT.
    const templates = new Map<string, string>();
    return (key: string, values) => {
      if (values?.count !== undefined) {
        return i18n.t(key, { ns: namespace, count: values.count as number, replace: values });
      }
      const template = templates.get(key) ?? i18n.t(key, { ns: namespace, skipInterpolation: true });
      templates.set(key, template);
      return values ? i18n.services.interpolator.interpolate(template, values, language, {}) : template;
    };
  }

  const dateFormat = new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric' });
  return {
    language,
    translate: createTranslator<AppStrings>(APP_NAMESPACE),
    formatDate: (date) => dateFormat.format(date),
    simulationTranslators: Object.fromEntries(catalog.map(({ type }) => [type, createTranslator(type)])),
  };
}
