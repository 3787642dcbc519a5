import { z } from 'zod';

export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans', 'ja', 'ko', 'es', 'fr', 'de'] as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const languagePairSchema = z.object({
  baseLang: languageSchema,
  targetLang: languageSchema,
});

const surfaceSchema = z.string().trim().min(1).max(MAX_AI_SURFACE_LENGTH);
const sentenceSchema = z.string().max(MAX_AI_SENTENCE_LENGTH);

const aiItemSchema = z.object({
  surface: surfaceSchema,
  sentence: sentenceSchema,
  meaning: z.string().max(MAX_AI_MEANING_LENGTH).optional(),
});
export type AiItem = z.infer<typeof aiItemSchema>;

/** Returns false for Chinese and Japanese, which are written without spaces between words. */
export function isSpacedLanguage(language: Language): boolean {
  return language !== 'ja' && language !== 'zh-Hant' && language !== 'zh-Hans';
}
