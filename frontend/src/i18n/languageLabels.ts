import type { Language } from '@phrasefinch/contract/languages';

/** Labels in each language's own script, which are the same in every app language. */
export const LANGUAGE_LABELS: Record<
  Language,
  { endonym: string; abbreviation: string; badge: string }
> = {
  en: { endonym: 'English', abbreviation: 'EN', badge: 'EN' },
  'zh-Hant': { endonym: '繁體中文', abbreviation: '繁中', badge: '繁' },
  'zh-Hans': { endonym: '简体中文', abbreviation: '简中', badge: '简' },
  ja: { endonym: '日本語', abbreviation: '日本語', badge: 'あ' },
  ko: { endonym: '한국어', abbreviation: '한국어', badge: '한' },
  es: { endonym: 'Español', abbreviation: 'ES', badge: 'ES' },
  fr: { endonym: 'Français', abbreviation: 'FR', badge: 'FR' },
  de: { endonym: 'Deutsch', abbreviation: 'DE', badge: 'DE' },
};
