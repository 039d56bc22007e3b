import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber, formatRupees } from '../utils/numbers';
import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, hi: { translation: hi } };

i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text components render strings as they are; there is no HTML to escape.
  interpolation: { escapeValue: false },
});
i18next.services.formatter?.add('rupees', formatRupees);
i18next.services.formatter?.add('grouped', formatNumber);

/** Switches to the first of `preferredLanguages` that the app has, or else to English. */
export function applyLanguage(
  preferredLanguages: (string | undefined)[],
): void {
  const language =
    preferredLanguages.find(code => code && code in resources) ?? 'en';
  if (language !== i18next.language) {
    i18next.changeLanguage(language);
  }
}
