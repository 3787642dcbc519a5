import type { Language } from '@phrasefinch/contract/languages';

import { getAbbreviationRules } from './abbreviations';

/** A run of terminators with the quotes and brackets that close after it. */
interface Candidate {
  /** The current sentence up to the terminators, cut to its last CONTEXT_LENGTH characters. */
  textBefore: string;
  terminators: string;
  closers: string;
  textAfter: string;
}

const CONTEXT_LENGTH = 24;
// A spaced "»" closes a French quotation; elsewhere it may open one. "[1]" is a footnote mark.
const TERMINATORS_AND_CLOSERS =
  /([.!?…‼⁇。！？．｡]+(?: \.(?= |$))*)((?:["'”’“‘»«›‹)\]*_」』）】》〉]|\[\d{1,3}\]|\s[»›](?![A-Za-zÀ-ÿ]))*)/g;
const FULL_WIDTH_TERMINATOR = /[。！？．｡]/;
const ELLIPSIS = /…|\. ?\./;
const OPENING_QUOTES = /[“‘«‹].*$/;
const CJK_LETTER = /[ぁ-ヿ㐀-鿿]/;
const SHORT_CJK_QUOTATION =
  /「[^「」]{1,60}」|『[^『』]{1,60}』|（[^（）]{1,60}）|《[^《》]{1,60}》|“[^“”]{1,60}”|"[^"]{1,60}"/g;
const CONTINUING_PUNCTUATION = /^\s?(?:[,;:，、；：]|["'”’!?]+$)/;
const JAPANESE_PARTICLE_AFTER_QUOTE =
  /^(?:と(?!ころ|ても|にかく|もかく|きどき)|って|など|[をがはのにも](?![いじうしち]))/;
const JAPANESE_QUOTING_VERB = /^(?:と[思言聞い]|って)/;
const KOREAN_QUOTING_VERB = /^ (?:이?라[고며는]|하[고며는]|하면서) /;
const KOREAN_SENTENCE_ENDING = /[다요까죠]$/;
const NEXT_WORD = /[\p{L}\p{N}]+/u;
const LOWERCASE_START = /^[^\p{L}\p{N}]{1,3}(?!http|www\.)\p{Ll}/u;
const FULL_LOWERCASE_WORD = /\b(?!etc$)[a-z]{3,}$/;
const LEADING_PUNCTUATION = /^[^\p{L}\p{N}]+|^[ldLD]['’]/u;
const INITIALS = /^(?:[A-Za-zÀ-Þ]\.-?)*[A-Za-zÀ-Þ]$/;
const LIST_NUMBER = /^(?:#+ )?(?:[\d０-９]{1,3}(?:\.\d{1,2})*|[A-Za-z]|[IVX]{1,5})$/;
const GERMAN_ORDINAL = /^(?:(?:\d{1,2}\.[-–/]?)?\d{1,3}|[IVX]{1,5})$/;
const GERMAN_SPACED_ABBREVIATION = /\b(?:z\.\s?B|d\.\s?h|u\.\s?a)$/i;
const TRAILING_EMOJI = /^(?: ?(?:[☀-➿]|[\ud83c-\ud83e][\udc00-\udfff])[\ufe0f\u200d]*)+/;

function hasWord(words: Set<string>, word: string): boolean {
  return words.has(word) || words.has(word.toLowerCase());
}

function isFinalPeriod({ textBefore, textAfter }: Candidate, language: Language): boolean {
  const rules = getAbbreviationRules(language);
  const word = textBefore.slice(textBefore.lastIndexOf(' ') + 1).replace(LEADING_PUNCTUATION, '');
  if (hasWord(rules.leading, word)) return false;
  if (hasWord(rules.beforeNumber, word) && /^\s[\da-z]/.test(textAfter)) return false;

  const isAmbiguous =
    hasWord(rules.ambiguous, word) ||
    (INITIALS.test(word) && !(language === 'en' && /[a-z] I$/.test(textBefore))) ||
    (language === 'de' && GERMAN_ORDINAL.test(word)) ||
    // Korean dates are written "2024. 3. 1."
    (language === 'ko' && /^\d+$/.test(word));
  if (!isAmbiguous || /^\s[¿¡]/.test(textAfter)) return true;
  // A single letter with a period is another initial, as in "J. A. Smith".
  if (/^\s\S\./.test(textAfter) || GERMAN_SPACED_ABBREVIATION.test(textBefore)) return false;
  return rules.sentenceOpeners.has(NEXT_WORD.exec(textAfter)?.[0] ?? '');
}

function isSpacedBoundary(candidate: Candidate, language: Language): boolean {
  const { textBefore, terminators, closers, textAfter } = candidate;
  // Korean is often typed with no space after a sentence.
  if (closers === '' && KOREAN_SENTENCE_ENDING.test(textBefore) && /^[가-힣]/.test(textAfter)) {
    return !ELLIPSIS.test(terminators) && !KOREAN_QUOTING_VERB.test(` ${textAfter}`);
  }
  // A bracket before the terminators marks a comment or an omission: (!) or […].
  if (!/^\s/.test(textAfter) || /[([]$/.test(textBefore)) return false;
  const isBarePeriod = terminators === '.' && closers === '';
  if (LOWERCASE_START.test(textAfter) && language !== 'ko') {
    // Lowercase continues the sentence ("Why?" she asked), except in casually typed text. German
    // shortens too many words for that exception.
    if (!isBarePeriod || language === 'de' || !FULL_LOWERCASE_WORD.test(textBefore)) return false;
  }
  if (isBarePeriod) return isFinalPeriod(candidate, language);
  if (language === 'ko' && KOREAN_QUOTING_VERB.test(textAfter)) return false;
  if (!ELLIPSIS.test(terminators)) return true;
  return language === 'ko' ? KOREAN_SENTENCE_ENDING.test(textBefore) : !/^ I\b/.test(textAfter);
}

function isUnspacedBoundary({ textBefore, terminators, closers, textAfter }: Candidate): boolean {
  if (terminators === '．' && /[\d０-９A-ZＡ-Ｚ]$/.test(textBefore)) return false;
  if (terminators === '.' && /^\w/.test(textAfter)) return false;
  if (closers !== '') return !JAPANESE_PARTICLE_AFTER_QUOTE.test(textAfter);
  if (/[!?！？]/.test(terminators)) return !JAPANESE_QUOTING_VERB.test(textAfter);
  return terminators.includes('。') || !ELLIPSIS.test(terminators);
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
  TERMINATORS_AND_CLOSERS.lastIndex = 0;
  for (let match; (match = TERMINATORS_AND_CLOSERS.exec(block));) {
    const terminators = match[1] ?? '';
    let closers = match[2] ?? '';
    const textBefore = block
      .slice(Math.max(start, match.index - CONTEXT_LENGTH), match.index)
      .trimStart();
    const isUnspaced =
      FULL_WIDTH_TERMINATOR.test(terminators) || CJK_LETTER.test(textBefore.slice(-1));
    if (isUnspaced) {
      quotationMarks ??= markShortQuotations(block);
      // With no space between sentences, a quote after the terminators may open the next one.
      const opensQuotation =
        !quotationMarks[match.index] && quotationMarks[match.index + match[0].length];
      closers = opensQuotation ? closers.slice(0, -1) : closers.replace(OPENING_QUOTES, '');
    }
    const end = match.index + terminators.length + closers.length;
    const textAfter = block.slice(end, end + CONTEXT_LENGTH);
    if (textBefore === '' || textAfter === '' || CONTINUING_PUNCTUATION.test(textAfter)) continue;
    if ((terminators === '.' || terminators === '．') && LIST_NUMBER.test(textBefore)) continue;

    const candidate = { textBefore, terminators, closers, textAfter };
    const isBoundary = isUnspaced
      ? !quotationMarks?.[end] && isUnspacedBoundary(candidate)
      : isSpacedBoundary(candidate, language);
    if (isBoundary) {
      start = end + (TRAILING_EMOJI.exec(textAfter)?.[0].length ?? 0);
      ends.push(start);
    }
  }
  return ends;
}
