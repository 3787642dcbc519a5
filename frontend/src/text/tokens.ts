import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import type { TextRange } from './ranges';
import { splitFrenchClitics } from './tokenizers/french';
import { CJK_LETTERS, createWordSource, WORD_EXTENDER } from './tokenizers/wordPatterns';

export interface Token extends TextRange {
  text: string;
}

const SPACED_WORD = new RegExp(createWordSource('[\\p{L}\\p{N}]'), 'gu');
const CHARACTER_OR_FOREIGN_WORD = new RegExp(
  `[${CJK_LETTERS}](?:${WORD_EXTENDER}|[ﾞﾟ])*|${createWordSource(`(?:(?![${CJK_LETTERS}])[\\p{L}\\p{N}])`)}`,
  'gu',
);

function findTokens(sentence: string, pattern: RegExp): Token[] {
  const tokens: Token[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(sentence); match; match = pattern.exec(sentence)) {
    tokens.push({ text: match[0], start: match.index, end: pattern.lastIndex });
  }
  return tokens;
}

function createTokens(sentence: string, ranges: TextRange[]): Token[] {
  return ranges.map(({ start, end }) => ({ text: sentence.slice(start, end), start, end }));
}

/** Returns each Chinese or Japanese character as a token. Numbers and Latin words stay whole. */
export function splitIntoCharacters(sentence: string): Token[] {
  return findTokens(sentence, CHARACTER_OR_FOREIGN_WORD);
}

/** Returns the words of `sentence` in order, without spaces, punctuation or emoji. */
export function tokenizeSentence(sentence: string, language: Language): Token[] {
  if (!isSpacedLanguage(language)) return splitIntoCharacters(sentence);
  const words = findTokens(sentence, SPACED_WORD);
  if (language !== 'fr') return words;
  return createTokens(
    sentence,
    words.flatMap((word) => splitFrenchClitics(sentence, word)),
  );
}
