import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import type { TextRange } from './ranges';
import { segmentChinese } from './tokenizers/chinese';
import { splitFrenchClitics } from './tokenizers/french';
import { segmentJapanese } from './tokenizers/japanese';
import { CJK_LETTERS, createWordSource, WORD_EXTENDER } from './tokenizers/wordPatterns';

export interface Token extends TextRange {
  text: string;
}

const SPACED_WORD = new RegExp(createWordSource('[\\p{L}\\p{N}]'), 'gu');
const CJK_CHARACTER = `[${CJK_LETTERS}](?:${WORD_EXTENDER}|[ﾞﾟ])*`;
const FOREIGN_WORD = createWordSource(`(?:(?![${CJK_LETTERS}])[\\p{L}\\p{N}])`);
const CHARACTER_OR_FOREIGN_WORD = new RegExp(`${CJK_CHARACTER}|${FOREIGN_WORD}`, 'gu');
const CJK_RUN_OR_FOREIGN_WORD = new RegExp(`(?:${CJK_CHARACTER})+|${FOREIGN_WORD}`, 'gu');
const CJK_START = new RegExp(`^[${CJK_LETTERS}]`, 'u');
// Decomposed kana, variation selectors, half-width kana and compatibility ideographs.
const UNNORMALIZED_CHARACTER = /[^々-〇ぁ-ゖゝゞァ-ヾ㐀-䶿一-鿿]/;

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

/** Segments a run of Chinese or Japanese characters, in the normalized form that lexicons list. */
function segmentRun(sentence: string, run: Token, language: Language): TextRange[] {
  function segmentText(text: string): TextRange[] {
    if (language !== 'ja') return segmentChinese(text);
    return segmentJapanese(text, sentence.charAt(run.start - 1), sentence.charAt(run.end));
  }

  if (!UNNORMALIZED_CHARACTER.test(run.text)) {
    return segmentText(run.text).map(({ start, end }) => ({
      start: run.start + start,
      end: run.start + end,
    }));
  }
  let normalizedText = '';
  const sourceOffsets: number[] = [];
  for (const character of splitIntoCharacters(run.text)) {
    const [codePoint = ''] = character.text.normalize('NFKC');
    sourceOffsets[normalizedText.length] = run.start + character.start;
    normalizedText += codePoint;
  }
  return segmentText(normalizedText).map(({ start, end }) => ({
    start: sourceOffsets[start] ?? run.end,
    end: sourceOffsets[end] ?? run.end,
  }));
}

/** Returns each Chinese or Japanese character as a token. Numbers and Latin words stay whole. */
export function splitIntoCharacters(sentence: string): Token[] {
  return findTokens(sentence, CHARACTER_OR_FOREIGN_WORD);
}

/** Returns the words of `sentence` in order, without spaces, punctuation or emoji. */
export function tokenizeSentence(sentence: string, language: Language): Token[] {
  if (!isSpacedLanguage(language)) {
    const ranges = findTokens(sentence, CJK_RUN_OR_FOREIGN_WORD).flatMap((run) =>
      CJK_START.test(run.text) ? segmentRun(sentence, run, language) : [run],
    );
    return createTokens(sentence, ranges);
  }
  const words = findTokens(sentence, SPACED_WORD);
  if (language !== 'fr') return words;
  return createTokens(
    sentence,
    words.flatMap((word) => splitFrenchClitics(sentence, word)),
  );
}
