/** Han, kana, CJK punctuation and full-width forms. Korean is spaced, so Hangul is not included. */
const UNSPACED_CHARACTER = String.raw`[\p{Script=Han}\u3001-\u30ff\uff01-\uff9f]`;
/** Punctuation that spaced and unspaced scripts share: the character beside it decides. */
const SHARED_PUNCTUATION = '[…⋯—―“”‘’·,.!?]{0,6}';
const UNSPACED_END = new RegExp(`${UNSPACED_CHARACTER}${SHARED_PUNCTUATION}$`, 'u');
const UNSPACED_START = new RegExp(`^${SHARED_PUNCTUATION}${UNSPACED_CHARACTER}`, 'u');

/** Joins lines with a space, except between Chinese or Japanese characters. */
export function joinLines(lines: string[]): string {
  let text = '';
  let previousLine: string | undefined;
  for (const line of lines) {
    if (previousLine !== undefined) {
      const isUnspaced = UNSPACED_START.test(line) && UNSPACED_END.test(previousLine);
      if (!isUnspaced) text += ' ';
    }
    text += line;
    previousLine = line;
  }
  return text;
}
