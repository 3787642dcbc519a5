// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { type Language, languageSchema } from '@phrasefinch/contract/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Only the language in use is evaluated. */
const LOCALE_LOADERS: Record<Language, () => object> = {
  en: () => en,
  'zh-Hant': () => require('./locales/zh-Hant.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
};

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
}

export async function changeAppLanguage(language: Language): Promise<void> {
  i18next.addResourceBundle(language, 'translation', LOCALE_LOADERS[language]());
  await i18next.changeLanguage(language);
}

export function getAppLanguage(): Language {
  return languageSchema.parse(i18next.language);
}
