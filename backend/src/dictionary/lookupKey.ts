export const ELLIPSIS = '…';

/** Folds what does not distinguish two dictionary words: width, case, apostrophes and spaces. */
export function createLookupKey(text: string): string {
  // Imports fold millions of words, most of which need none of the steps below.
  if (/^[a-zà-öø-ÿぁ-ゖァ-ヺ一-鿿가-힣]+$/i.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[’‘ʼ`]/g, "'")
    .replace(/[‐‑]/g, '-')
    .replaceAll('œ', 'oe')
    .replace(/\p{Cf}/gu, '')
    .replace(/\.{3,}/g, ` ${ELLIPSIS} `)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
