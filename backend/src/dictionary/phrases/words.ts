import type { Language } from '@phrasefinch/contract/languages';

import { createLookupKey } from '../lookupKey';

export interface Word {
  start: number;
  end: number;
  /** The word's key, then the keys of other words that it can stand for. */
  keys: string[];
  followsPunctuation: boolean;
}

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*(?:['’‐‑-][\p{L}\p{N}\p{M}\p{Cf}]+)*/gu;
const ELIDED_WORD_PATTERN = /(?:[cdjlmnst]|(?:jus|lors|puis|quoi)?qu)['’]/;
const FRENCH_WORD_PATTERN = new RegExp(
  `${ELIDED_WORD_PATTERN.source}|${WORD_PATTERN.source}`,
  'giu',
);

/** Splits text in a spaced language. An elided French word, such as "d'", is a word of its own. */
export function splitWords(language: Language, text: string): Word[] {
  let previousEnd = 0;
  const pattern = language === 'fr' ? FRENCH_WORD_PATTERN : WORD_PATTERN;
  return Array.from(text.matchAll(pattern), ({ 0: word, index: start }) => {
    const followsPunctuation = /[^\s…]/.test(text.slice(previousEnd, start));
    previousEnd = start + word.length;
    return { start, end: previousEnd, keys: [createLookupKey(word)], followsPunctuation };
  });
}
