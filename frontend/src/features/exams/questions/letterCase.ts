import type { Language } from '@phrasefinch/contract/languages';

import type { Subject } from './types';

const SENTENCE_START = /(?:^|[.!?:"“«¿¡])[^\p{L}\p{N}]*$/u;
const ALL_CAPITALS = /^\p{Lu}{2}\P{Ll}*$/u;
const INITIAL_CAPITAL = /^\p{Lu}/u;
const ENGLISH_FIRST_PERSON = /^I\b/;

export function getLetterCase(text: string): 'upper' | 'capitalized' | 'lower' {
  if (ALL_CAPITALS.test(text)) return 'upper';
  return INITIAL_CAPITAL.test(text) ? 'capitalized' : 'lower';
}

function lowerInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Rewrites `text` in the letter case of `template`. */
export function matchLetterCase(text: string, template: string): string {
  const letterCase = getLetterCase(template);
  if (letterCase === 'upper') return text.toUpperCase();
  const mixedText = getLetterCase(text) === 'upper' ? text.toLowerCase() : text;
  if (letterCase === 'lower') return lowerInitial(mixedText);
  return mixedText.charAt(0).toUpperCase() + mixedText.slice(1);
}

/** Returns the surface without a capital that it owes only to starting its sentence. */
export function getMidSentenceSurface(subject: Subject, language: Language): string {
  const { surface, lemma, sentence, ranges } = subject;
  if (getLetterCase(surface) !== 'capitalized') return surface;
  if (language === 'en' && ENGLISH_FIRST_PERSON.test(surface)) return surface;
  if (!SENTENCE_START.test(sentence.slice(0, ranges[0]?.start))) return surface;
  const keepsCapital = lemma ? INITIAL_CAPITAL.test(lemma) : language === 'de';
  return keepsCapital ? surface : lowerInitial(surface);
}
