import type { TextRange } from '../ranges';

const APOSTROPHE_OR_HYPHEN = /['’‘´`ʼ‐‑-]/;
const ELIDED_WORD = /^(?:[cçdjlmnst]|(?:jus|lors|puis|quoi)?qu)['’‘´`ʼ](?=.)/i;
const TRAILING_PRONOUN =
  /(?:[‐‑-]t)?[‐‑-](je|tu|ils?|elles?|on|nous|vous|ce|moi|toi|lui|leur|les?|la|en|y)$/i;
const INDIVISIBLE_WORD =
  /^(?:c.est.à.dire|d.abord|d.accord|d.ailleurs|rendez.vous|garde.à.vous|chez.(?:moi|toi))$/i;

/** Splits the elided words (l'été) and hyphenated pronouns (dit-il) off the word at `range`. */
export function splitFrenchClitics(sentence: string, range: TextRange): TextRange[] {
  let { start, end } = range;
  if (!APOSTROPHE_OR_HYPHEN.test(sentence.slice(start, end))) return [range];

  const elidedWords: TextRange[] = [];
  const pronouns: TextRange[] = [];
  while (!INDIVISIBLE_WORD.test(sentence.slice(start, end))) {
    const word = sentence.slice(start, end);
    const elidedWord = ELIDED_WORD.exec(word)?.[0];
    const [suffix, pronoun] = TRAILING_PRONOUN.exec(word) ?? [];
    if (elidedWord) {
      elidedWords.push({ start, end: start + elidedWord.length });
      start += elidedWord.length;
    } else if (suffix && pronoun) {
      pronouns.unshift({ start: end - pronoun.length, end });
      end -= suffix.length;
    } else {
      break;
    }
  }
  return [...elidedWords, { start, end }, ...pronouns];
}
