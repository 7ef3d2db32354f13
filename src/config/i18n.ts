// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Language } from '@semblante/domain';
import { createInstance, type i18n } from 'i18next';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { pt } from '../locales/pt';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, es: { translation: es }, pt: { translation: pt } },
    initAsync: false,
    // React draws names as text already; escaping here would show the entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
