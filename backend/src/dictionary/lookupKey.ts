export const ELLIPSIS = '…';

/** Folds what does not distinguish two dictionary words: width, case, apostrophes and spaces. */
export function createLookupKey(text: string): string {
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
