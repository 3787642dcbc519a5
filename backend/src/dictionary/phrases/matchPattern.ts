import { PLACEHOLDERS } from './patterns';
import type { Word } from './words';

/** The number of words that each kind of gap can skip. */
const MAX_GAP_LENGTHS = new Map<string, number>([
  [PLACEHOLDERS.gap, 6],
  [PLACEHOLDERS.object, 3],
  [PLACEHOLDERS.restOfClause, Infinity],
]);
const WORD_CLASSES = new Map<string, RegExp>([
  [PLACEHOLDERS.objectPronoun, /^(?:me|you|him|her|it|us|them|this|that)$/],
  [PLACEHOLDERS.possessive, /^(?:my|your|his|her|its|our|their|.+'s)$/],
  [PLACEHOLDERS.reflexive, /.sel(?:f|ves)$/],
]);
const CONJUNCTIONS = new Set(['and', 'but', 'because', 'or', 'und', 'aber', 'oder', 'denn']);

function isClauseEnd(nextWord: Word | undefined): boolean {
  return !nextWord || nextWord.followsPunctuation || CONJUNCTIONS.has(nextWord.keys[0] ?? '');
}

function matchElements(
  [element, ...rest]: string[],
  words: Word[],
  index: number,
  canFollowPunctuation = false,
): Word[] | undefined {
  if (element === undefined) return [];
  const word = words[index];
  if (element === PLACEHOLDERS.clauseEnd) return isClauseEnd(word) ? [] : undefined;

  const maxGapLength = MAX_GAP_LENGTHS.get(element);
  if (maxGapLength) {
    for (let length = 0; length <= Math.min(maxGapLength, words.length - index); length++) {
      // "not only A, but also B" goes on after a comma. No gap holds one.
      const match = matchElements(rest, words, index + length, element === PLACEHOLDERS.gap);
      if (match || words[index + length]?.followsPunctuation) return match;
    }
    return undefined;
  }

  if (!word || (word.followsPunctuation && !canFollowPunctuation)) return undefined;
  const wordClass = WORD_CLASSES.get(element);
  if (!word.keys.some((key) => wordClass?.test(key) ?? key === element)) return undefined;
  const match = matchElements(rest, words, index + 1);
  return match && element !== PLACEHOLDERS.objectPronoun ? [word, ...match] : match;
}

/** Returns those of the words after a phrase's first word that belong to it, if they match. */
export function matchPattern(pattern: string, words: Word[]): Word[] | undefined {
  return matchElements(pattern.split(' '), words, 0);
}
