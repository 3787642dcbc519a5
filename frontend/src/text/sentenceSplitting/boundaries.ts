import type { Language } from '@phrasefinch/contract/languages';

import { getAbbreviationRules } from './abbreviations';

/** A run of terminators with the quotes and brackets that close after it. */
interface Candidate {
  /** The end of the current sentence up to the terminators, at most CONTEXT_LENGTH long. */
  textBefore: string;
  terminators: string;
  closers: string;
  textAfter: string;
  startsInLowercase: boolean;
}

const CONTEXT_LENGTH = 24;
// A spaced "»" closes a French quotation; elsewhere it may open one. "[1]" is a footnote mark.
const TERMINATORS_AND_CLOSERS =
  /([.!?…‼⁇。！？．｡]+(?: \.(?= |$))*)((?:["'”’“‘»«›‹)\]*_」』）】》〉]|\[\d{1,3}\]|\s[»›](?!\p{L}))*)/gu;
const FULL_WIDTH_TERMINATOR = /[。！？．｡]/;
const OPENING_QUOTES = /[“‘«‹].*$/;
const CJK_LETTER = /[ぁ-ヿ㐀-鿿]/;
const SHORT_CJK_QUOTATION =
  /「[^「」]{1,60}」|『[^『』]{1,60}』|（[^（）]{1,60}）|《[^《》]{1,60}》|“[^“”]{1,60}”/g;
const CONTINUING_PUNCTUATION = /^\s?[,;:，、；：]/;
const JAPANESE_QUOTATIVE =
  /^(?:と(?!ころ|ても|にかく|もかく|きどき)|って|など|[をがはのにも](?![いじうしち]))/;
const KOREAN_QUOTATIVE = /^ (?:이?라[고며는]|하[고며는]|하면서|고|며) /;
const NEXT_WORD = /[\p{L}\p{N}]+/u;
const LOWERCASE_START = /^\P{L}{0,3}\p{Ll}/u;
const LEADING_PUNCTUATION = /^[^\p{L}\p{N}]+|^[ldLD]['’]/u;
const INITIALS = /^(?:[A-Za-zÀ-Þ]\.-?)*[A-Za-zÀ-Þ]$/;
const LIST_NUMBER = /^(?:#+ )?(?:[\d０-９]{1,3}(?:\.\d{1,2})*|[A-Za-z]|[IVX]{1,5})$/;
const GERMAN_ORDINAL = /^(?:(?:\d{1,2}\.[-–/]?)?\d{1,3}|[IVX]{1,5})$/;
const DIGIT_START = /^[\d０-９]/;
const SPACED_ELLIPSIS_OR_DOTS = /…|\. ?\./;
const TRAILING_EMOJI = /^(?: ?(?:[☀-➿]|[\ud83c-\ud83e][\udc00-\udfff])[\ufe0f\u200d]*)+/;

function hasWord(words: Set<string>, word: string): boolean {
  return words.has(word) || words.has(word.toLowerCase());
}

function isFinalPeriod({ textBefore, textAfter }: Candidate, language: Language): boolean {
  const rules = getAbbreviationRules(language);
  const wordStart = Math.max(textBefore.lastIndexOf(' '), textBefore.lastIndexOf('\u00a0')) + 1;
  const word = textBefore.slice(wordStart).replace(LEADING_PUNCTUATION, '');
  if (hasWord(rules.leading, word)) return false;
  if (hasWord(rules.beforeNumber, word) && DIGIT_START.test(textAfter.trimStart())) return false;

  const isAmbiguous =
    hasWord(rules.ambiguous, word) ||
    INITIALS.test(word) ||
    (language === 'de' && GERMAN_ORDINAL.test(word)) ||
    (language === 'ko' && /^\d+$/.test(word));
  if (!isAmbiguous) return true;
  if (/(?:^|[\s(])(?:z\.\s?B|d\.\s?h)$/i.test(textBefore)) return false;
  if (/^\s[¿¡]/.test(textAfter)) return true;
  // A single letter with a period is another initial, as in "J. A. Smith".
  if (/^\s\S\./.test(textAfter)) return false;
  return rules.sentenceOpeners.has(NEXT_WORD.exec(textAfter)?.[0] ?? '');
}

function isSpacedBoundary(candidate: Candidate, language: Language): boolean {
  const { textBefore, terminators, closers, textAfter, startsInLowercase } = candidate;
  if (!/^\s/.test(textAfter) || /[([]$/.test(textBefore)) return false;
  if (language === 'ko' && KOREAN_QUOTATIVE.test(textAfter)) return false;

  const isEllipsis = SPACED_ELLIPSIS_OR_DOTS.test(terminators);
  if (isEllipsis && language === 'ko') return /[다요까죠]$/.test(textBefore);
  // Lowercase continues the sentence ("Why?" she asked), except in text typed without capitals.
  if (LOWERCASE_START.test(textAfter) && !DIGIT_START.test(textAfter.trimStart())) {
    if (!startsInLowercase || isEllipsis || closers !== '') return false;
  }
  if (isEllipsis) return !/^ I\b/.test(textAfter);
  return terminators !== '.' || closers !== '' || isFinalPeriod(candidate, language);
}

function isUnspacedBoundary({ textBefore, terminators, closers, textAfter }: Candidate): boolean {
  if (terminators === '．' && /[\d０-９A-ZＡ-Ｚ]$/.test(textBefore)) return false;
  if (closers === '' && SPACED_ELLIPSIS_OR_DOTS.test(terminators)) {
    return /[。！？!?]/.test(terminators);
  }
  const canBeQuoted = closers !== '' || /[!?！？]/.test(terminators);
  if (!canBeQuoted) return true;
  return closers === ''
    ? !/^(?:と[思言聞い]|って)/.test(textAfter)
    : !JAPANESE_QUOTATIVE.test(textAfter);
}

/** Returns 1 at each offset inside a short Chinese or Japanese quotation, which is kept whole. */
function markShortQuotations(block: string): Uint8Array {
  const marks = new Uint8Array(block.length + 1);
  for (const match of block.matchAll(SHORT_CJK_QUOTATION)) {
    marks.fill(1, match.index + 1, match.index + match[0].length);
  }
  return marks;
}

/** Returns the offsets in `block`, a paragraph on one line, at which a sentence ends. */
export function findSentenceEnds(block: string, language: Language): number[] {
  const ends: number[] = [];
  let quotationMarks: Uint8Array | undefined;
  let start = 0;
  for (const match of block.matchAll(TERMINATORS_AND_CLOSERS)) {
    const [, terminators = '', punctuationAfter = ''] = match;
    const textBefore = block
      .slice(Math.max(start, match.index - CONTEXT_LENGTH), match.index)
      .trimStart();
    const isUnspaced =
      FULL_WIDTH_TERMINATOR.test(terminators) || CJK_LETTER.test(textBefore.slice(-1));
    // With no space after a sentence, a quote that follows it may open the next one.
    const closers = isUnspaced ? punctuationAfter.replace(OPENING_QUOTES, '') : punctuationAfter;
    const end = match.index + terminators.length + closers.length;
    const textAfter = block.slice(end, end + CONTEXT_LENGTH);
    if (textBefore === '' || CONTINUING_PUNCTUATION.test(textAfter)) continue;
    if (/^[.．]$/.test(terminators) && LIST_NUMBER.test(textBefore)) continue;

    const startsInLowercase = LOWERCASE_START.test(block.slice(start, start + CONTEXT_LENGTH));
    const candidate = { textBefore, terminators, closers, textAfter, startsInLowercase };
    if (isUnspaced) {
      quotationMarks ??= markShortQuotations(block);
      if (quotationMarks[end] === 1 || !isUnspacedBoundary(candidate)) continue;
    } else if (!isSpacedBoundary(candidate, language)) {
      continue;
    }
    start = end + (TRAILING_EMOJI.exec(textAfter)?.[0].length ?? 0);
    ends.push(start);
  }
  return ends;
}
