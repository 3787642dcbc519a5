import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { GAP_SEPARATOR } from './ranges';

// Anything but printable ASCII and precomposed Latin letters, kana, ideographs and Hangul.
const FOLDABLE_CHARACTER = /[^ -_a-~À-ÿぁ-ゖァ-ー一-鿿가-힣、。「」]/;
const APOSTROPHES = /[‘’‛ʼʹ′´`＇｀]/g;
const HYPHENS = /[‐‑]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]|\p{Variation_Selector}/gu;
const WHITESPACE = /\s+/g;
// NFKC has already turned "…" into three periods.
const ELLIPSIS = /\.{3,}/;
const TEXT_INSIDE_PUNCTUATION = /[\p{L}\p{N}\p{M}](?:.*[\p{L}\p{N}\p{M}])?/u;
// Latin, Greek and Cyrillic accents only: kana voicing marks are outside this block.
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function foldUnicode(text: string): string {
  // On Hermes, normalize() calls into the platform, so it is skipped where it changes nothing.
  if (!FOLDABLE_CHARACTER.test(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .replace(HYPHENS, '-');
}

/** Folds width, Unicode form, apostrophes, spaces and, except in German, case. Trims nothing. */
export function foldText(text: string, language: Language): string {
  const foldedText = isSpacedLanguage(language)
    ? foldUnicode(text).replace(WHITESPACE, ' ')
    : foldUnicode(text.replace(WHITESPACE, ''));
  return language === 'de' ? foldedText : foldedText.toLowerCase();
}

/** Returns the key under which two surfaces are the same item. Accents are significant. */
export function createMatchKey(surface: string, language: Language): string {
  const foldedSurface = foldText(surface, language);
  const parts = foldedSurface
    .split(ELLIPSIS)
    .flatMap((part) => TEXT_INSIDE_PUNCTUATION.exec(part)?.[0] ?? []);
  return parts.length > 0 ? parts.join(GAP_SEPARATOR) : foldedSurface.trim();
}

/** Returns the form in which stored text and queries are compared: without accents or case. */
export function createSearchKey(text: string): string {
  return foldUnicode(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replace(WHITESPACE, ' ')
    .trim();
}
