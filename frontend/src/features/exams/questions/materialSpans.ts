import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { createSurface, GAP_SEPARATOR, type TextRange } from '@/text/ranges';
import { type Token, tokenizeSentence } from '@/text/tokens';

import type { Subject, TokenizedLine } from './types';

/** Where words are capitalized, a capital marks a name. German capitalizes its nouns too. */
const LOWERCASE_WORD = /^\p{Ll}{4,}$/u;
const CHINESE_WORD = /^(?!.*[一這們麼為於還沒個來對從與並雖後時])[㐀-鿿]{2,}$/;
const CONTENT_WORD_PATTERNS: Record<Language, RegExp> = {
  en: LOWERCASE_WORD,
  es: LOWERCASE_WORD,
  fr: LOWERCASE_WORD,
  de: /^\p{L}\p{Ll}{3,}$/u,
  ja: /^(?:[㐀-鿿][々㐀-鿿ぁ-ゖ]+|[ァ-ヺ][ァ-ヺー]{2,})$/,
  ko: /^[가-힣]{2,}$/,
  // The stop word list is in Simplified characters, so the pattern excludes Traditional function words.
  'zh-Hans': CHINESE_WORD,
  'zh-Hant': CHINESE_WORD,
};
const STOP_WORD_LIST_NAMES = {
  en: 'en',
  es: 'es',
  fr: 'fr',
  de: 'de',
  ja: 'ja',
  ko: 'ko',
  'zh-Hans': 'zh',
  'zh-Hant': 'zh',
} as const;
const KANJI_OR_KATAKANA = /[々㐀-鿿ァ-ヺ]/;
const PUNCTUATION = /[^\p{L}\p{M}\s'’-]/u;

const stopWordSets = new Map<Language, Set<string>>();

/** The lists of 58 languages are evaluated when the first exam is built, not at start. */
function loadStopWords(language: Language): Set<string> {
  const lists: typeof import('stopwords-iso') = require('stopwords-iso/stopwords-iso.json');
  return new Set(lists[STOP_WORD_LIST_NAMES[language]]);
}

function isContentWord({ text }: Token, language: Language): boolean {
  const stopWords = stopWordSets.get(language) ?? loadStopWords(language);
  stopWordSets.set(language, stopWords);
  return CONTENT_WORD_PATTERNS[language].test(text) && !stopWords.has(text.toLowerCase());
}

/** In Japanese, 実験 is only part of the word 実験室. */
function isPartOfCompound({ start, end }: Token, sentence: string, language: Language): boolean {
  return (
    language === 'ja' && KANJI_OR_KATAKANA.test(sentence.charAt(start - 1) + sentence.charAt(end))
  );
}

function createSubject({ sentence, segmentId }: TokenizedLine, ranges: TextRange[]): Subject {
  const surface = createSurface(sentence, ranges);
  return {
    itemId: null,
    surface,
    lemma: null,
    reading: null,
    meaning: null,
    sentence,
    segmentId,
    ranges,
  };
}

/** Returns the words of `lines` that are neither function words, numbers nor capitalized names. */
export function listContentWords(lines: TokenizedLine[], language: Language): Subject[] {
  return lines.flatMap((line) =>
    line.tokens
      .filter((token) => isContentWord(token, language))
      .filter((token) => !isPartOfCompound(token, line.sentence, language))
      .map(({ start, end }) => createSubject(line, [{ start, end }])),
  );
}

/** Cuts parts of the given token counts from `firstIndex` on, with one token in each gap. */
function cutRanges(
  line: TokenizedLine,
  firstIndex: number,
  tokenCounts: number[],
): TextRange[] | null {
  const ranges: TextRange[] = [];
  let index = firstIndex;
  for (const tokenCount of tokenCounts) {
    const start = line.tokens[index]?.start;
    const end = line.tokens[index + tokenCount - 1]?.end;
    if (start === undefined || end === undefined) return null;
    if (PUNCTUATION.test(line.sentence.slice(start, end))) return null;
    ranges.push({ start, end });
    index += tokenCount + 1;
  }
  return ranges;
}

/** Returns spans of `lines` with as many parts and tokens as `surface`, to stand beside it as options. */
export function cutSpansLike(
  surface: string,
  lines: TokenizedLine[],
  language: Language,
): Subject[] {
  const tokenCounts = surface
    .split(GAP_SEPARATOR)
    .map((part) => Math.max(1, tokenizeSentence(part, language).length));
  // A Chinese or Japanese span that starts with a particle reads as a fragment.
  const canStartSpan = (token: Token) =>
    isSpacedLanguage(language) || isContentWord(token, language);
  return lines.flatMap((line) =>
    line.tokens.flatMap((token, index) => {
      const ranges = canStartSpan(token) && cutRanges(line, index, tokenCounts);
      return ranges ? createSubject(line, ranges) : [];
    }),
  );
}
