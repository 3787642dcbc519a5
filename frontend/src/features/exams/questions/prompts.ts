import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { createMatchKey, foldText } from '@/text/matchKey';
import { GAP_SEPARATOR, splitByRanges, type TextRange } from '@/text/ranges';

import type { Subject } from './types';

const BLANK = '___';

const LETTER = /[\p{L}\p{N}]/u;
/** A shorter word is often the start of an unrelated one, as "car" is of "carpet". */
const MIN_STEM_LENGTH = 4;
const MIN_CONTEXT_LETTER_COUNT = 3;

function findOccurrences(text: string, part: string): TextRange[] {
  const ranges: TextRange[] = [];
  if (part === '') return ranges;
  for (
    let start = text.indexOf(part);
    start >= 0;
    start = text.indexOf(part, start + part.length)
  ) {
    ranges.push({ start, end: start + part.length });
  }
  return ranges;
}

/** Finds `part` as a word or as the stem of one. Both strings must be folded in the same way. */
function findWordOccurrences(text: string, part: string, language: Language): TextRange[] {
  const ranges = findOccurrences(text, part);
  // Korean particles attach to the word, so a word boundary says nothing there.
  if (!isSpacedLanguage(language) || language === 'ko') return ranges;
  return ranges.filter(
    ({ start, end }) =>
      !LETTER.test(text.charAt(start - 1)) &&
      (part.length >= MIN_STEM_LENGTH || !LETTER.test(text.charAt(end))),
  );
}

/** Whether a reader of `text` sees `surface` in it, with every part if it has gaps. */
export function isSurfaceVisible(text: string, surface: string, language: Language): boolean {
  const foldedText = foldText(text, language).toLowerCase();
  return createMatchKey(surface, language)
    .toLowerCase()
    .split(GAP_SEPARATOR)
    .every((part) => findWordOccurrences(foldedText, part, language).length > 0);
}

function findRepeats({ sentence, surface, ranges }: Subject, language: Language): TextRange[] {
  const lowerSentence = sentence.toLowerCase();
  // Extra blanks would misstate a pattern's gaps, and a letter such as İ shifts offsets when lowered.
  if (ranges.length > 1 || lowerSentence.length !== sentence.length) return [];
  return findWordOccurrences(lowerSentence, surface.toLowerCase(), language);
}

/**
 * Replaces the subject and its repeats with BLANK. Returns null if the answer is still visible,
 * or if too little of the sentence is left.
 */
export function createBlankedSentence(subject: Subject, language: Language): string | null {
  const blankedSentence = splitByRanges(subject.sentence, [
    ...subject.ranges,
    ...findRepeats(subject, language),
  ])
    .map((part) => (part.isInRange ? BLANK : part.text))
    .join('');
  const letterCount = [...blankedSentence].filter((character) => LETTER.test(character)).length;
  const isUsable =
    letterCount >= MIN_CONTEXT_LETTER_COUNT &&
    !isSurfaceVisible(blankedSentence, subject.surface, language);
  return isUsable ? blankedSentence : null;
}

export function findBlanks(prompt: string): TextRange[] {
  return findOccurrences(prompt, BLANK);
}

/** Returns the meaning, unless it spells out the surface or lemma, as "plural of cat" does. */
export function getConcealedMeaning(subject: Subject, language: Language): string | null {
  const { meaning, surface, lemma } = subject;
  if (!meaning) return null;
  const isRevealing = [surface, lemma].some(
    (form) => form && isSurfaceVisible(meaning, form, language),
  );
  return isRevealing ? null : meaning;
}
