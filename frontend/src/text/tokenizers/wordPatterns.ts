// Regular expression sources, for the `u` flag, that the tokenizers share.

/** Hiragana, katakana of both widths, ideographs and their iteration marks, as a class body. */
export const CJK_LETTERS =
  '々-〇ぁ-ゖゝ-ゟァ-ヺー-ヿㇰ-ㇿ㐀-䶿一-鿿\\uf900-\\ufaffｦ-ﾟ\\u{20000}-\\u{323af}';

/** Combining marks, the soft hyphen and the joiners continue a word but cannot start one. */
export const WORD_EXTENDER = '[\\p{M}\\u00ad\\u200c\\u200d\\u2060]';

// The repetitions are bounded so that a long run that is no address is scanned in linear time.
const WEB_ADDRESS = '(?:https?://|www\\.)[!#-&*-;=?-~]*[\\w/]';
const EMAIL_ADDRESS = '\\w[\\w.+-]{0,63}@[\\w-]{1,63}(?:\\.[\\w-]{1,63})+';
const INITIALISM = '(?:[A-Za-z]\\.){2,}(?![A-Za-z])';
const WORD_JOINER = "['’‘´`＇‐‑-]|(?<=[0-9０-９])[.,:．](?=[0-9０-９])|(?<=[A-Z])&(?=[A-Z])";

/** Returns the source that matches one word, number or address whose letters match `letter`. */
export function createWordSource(letter: string): string {
  const letterRun = `${letter}(?:${letter}|${WORD_EXTENDER})*`;
  return `${WEB_ADDRESS}|${EMAIL_ADDRESS}|${INITIALISM}|${letterRun}(?:(?:${WORD_JOINER})${letterRun})*`;
}

/** Returns the offset after the code point at `start`. */
export function getCharacterEnd(text: string, start: number): number {
  return start + ((text.codePointAt(start) ?? 0) > 0xffff ? 2 : 1);
}
