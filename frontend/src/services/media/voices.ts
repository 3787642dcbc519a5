import type { Language } from '@phrasefinch/contract/languages';
import type { Voice } from 'expo-speech';

/** Locale prefixes, best first. A bare `zh` would also match zh-HK, whose voices speak Cantonese. */
const VOICE_LOCALES: Record<Language, string[]> = {
  en: ['en-US', 'en-GB', 'en-'],
  'zh-Hant': ['zh-TW', 'cmn-TW', 'zh-CN', 'cmn-'],
  'zh-Hans': ['zh-CN', 'cmn-CN', 'zh-TW', 'cmn-'],
  ja: ['ja-'],
  ko: ['ko-'],
  es: ['es-ES', 'es-'],
  fr: ['fr-FR', 'fr-'],
  de: ['de-DE', 'de-'],
};

/** Google's engine on Android names the voices that need a connection `...-network`. */
function isOfflineVoice(voice: Voice): boolean {
  return !voice.identifier.endsWith('-network');
}

export function findVoice(voices: Voice[], language: Language): Voice | undefined {
  const candidates = VOICE_LOCALES[language].flatMap((prefix) =>
    // The added hyphen lets a voice without a region, such as `de`, match too.
    voices.filter((voice) => `${voice.language}-`.startsWith(prefix)),
  );
  return candidates.find(isOfflineVoice) ?? candidates[0];
}
