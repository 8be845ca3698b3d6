// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en, es } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

export const i18n = createInstance({
  lng: 'es',
  fallbackLng: 'es',
  initAsync: false,
  resources: { es: { translation: es }, en: { translation: en } },
  // React Native renders text as text. HTML and XML builders escape their own input.
  interpolation: { escapeValue: false },
});

void i18n.init();
