import type { Language } from '@phrasefinch/contract/languages';

import { createEnglishTabs } from './maps/english';
import { createFrenchTabs } from './maps/french';
import { createGermanTabs } from './maps/german';
import { createJapaneseTabs } from './maps/japanese';
import { createKoreanTabs } from './maps/korean';
import { createMandarinTabs } from './maps/mandarin';
import { createSpanishTabs } from './maps/spanish';
import type { SoundTab } from './soundMap';

/** Each map is a function, so that none is built before its screen opens. All are model-written. */
const TAB_FACTORIES: Record<Language, () => SoundTab[]> = {
  en: createEnglishTabs,
  'zh-Hant': () => createMandarinTabs('zh-Hant'),
  'zh-Hans': () => createMandarinTabs('zh-Hans'),
  ja: createJapaneseTabs,
  ko: createKoreanTabs,
  es: createSpanishTabs,
  fr: createFrenchTabs,
  de: createGermanTabs,
};

export function createSoundTabs(language: Language): SoundTab[] {
  return TAB_FACTORIES[language]();
}
