const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `text` to at most `maxLength` UTF-16 code units, and never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}
