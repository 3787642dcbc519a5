import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

const WORD_CHARACTER = String.raw`[\p{L}\p{M}\p{N}]`;

/**
 * Finds `surface` in `sentence` as whole words. Models change case, spacing and apostrophes when
 * they quote, so those are ignored. Korean particles may follow the surface without a space.
 * Without `language`, word boundaries are unknown and any occurrence counts.
 */
export function findSpan(
  sentence: string,
  surface: string,
  language: Language | undefined,
): { start: number; end: number } | undefined {
  const literal = surface
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/['’]/g, "['’]")
    .replace(/\s+/g, '\\s+');
  const hasWordStart = language !== undefined && isSpacedLanguage(language);
  const hasWordEnd = hasWordStart && language !== 'ko';
  const prefix = hasWordStart ? `(?<!${WORD_CHARACTER})` : '';
  const suffix = hasWordEnd ? `(?!${WORD_CHARACTER})` : '';
  const match = new RegExp(prefix + literal + suffix, 'iu').exec(sentence);
  return match ? { start: match.index, end: match.index + match[0].length } : undefined;
}
