import { isSpacedLanguage, type Language } from '@phrasefinch/contract/languages';

import { splitBlocks } from './sentenceSplitting/blocks';
import { findSentenceEnds } from './sentenceSplitting/boundaries';

const MAX_SPACED_SENTENCE_LENGTH = 600;
const MAX_UNSPACED_SENTENCE_LENGTH = 250;

/** Where an overlong sentence is cut, best first. Each pattern matches up to its last such point. */
const CUT_PATTERNS = [
  /^.*(?:[.!?;:]\s|[。！？；：])/,
  /^.*(?:,\s|[，、])/,
  /^.*\s/,
  // Anywhere but inside a surrogate pair or before a combining mark.
  /^.*[^\ud800-\udbff](?=[^\u0300-\u036f\u3099\u309a\ufe0f])/,
];

/** Appends `sentence` to `sentences`, cut into parts of about half `maxLength` if it is longer. */
function appendSentence(sentences: string[], sentence: string, maxLength: number): void {
  const minPartLength = Math.floor(maxLength / 6);
  const maxPartLength = Math.floor(maxLength / 2);
  let start = 0;
  while (sentence.length > maxLength && sentence.length - start > maxPartLength + minPartLength) {
    const cutRegion = sentence.slice(start + minPartLength, start + maxPartLength);
    const pattern = CUT_PATTERNS.find((cutPattern) => cutPattern.test(cutRegion));
    const end = start + minPartLength + (pattern?.exec(cutRegion)?.[0] ?? cutRegion).length;
    appendSentence(sentences, sentence.slice(start, end), maxLength);
    start = end;
  }
  const lastPart = sentence.slice(start).trim();
  if (lastPart !== '') sentences.push(lastPart);
}

/**
 * Splits pasted text into trimmed, single-line sentences, in linear time. Only whitespace and
 * control characters are changed or dropped.
 */
export function splitSentences(text: string, language: Language): string[] {
  const maxLength = isSpacedLanguage(language)
    ? MAX_SPACED_SENTENCE_LENGTH
    : MAX_UNSPACED_SENTENCE_LENGTH;
  const sentences: string[] = [];
  for (const block of splitBlocks(text, language)) {
    let start = 0;
    for (const end of [...findSentenceEnds(block, language), block.length]) {
      appendSentence(sentences, block.slice(start, end), maxLength);
      start = end;
    }
  }
  return sentences;
}
