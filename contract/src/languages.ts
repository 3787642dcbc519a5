import { z } from 'zod';

export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans', 'ja', 'ko', 'es', 'fr', 'de'] as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const languagePairSchema = z.object({
  baseLang: languageSchema,
  targetLang: languageSchema,
});
export type LanguagePair = z.infer<typeof languagePairSchema>;

/** Returns false for Chinese and Japanese, which are written without spaces between words. */
export function isSpacedLanguage(language: Language): boolean {
  return language !== 'ja' && language !== 'zh-Hant' && language !== 'zh-Hans';
}
