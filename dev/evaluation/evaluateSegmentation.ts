import { resolveArgumentPath } from '@phrasefinch/backend/resolveArgumentPath';
import { isSpacedLanguage, LANGUAGES, type Language } from '@phrasefinch/contract/languages';

import type { TextRange } from '@/text/ranges';
import { splitSentences } from '@/text/sentences';
import { tokenizeSentence } from '@/text/tokens';

import { joinJapaneseInflections, readTreebank, type TreebankSentence } from './treebank';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const SENTENCE_END = /[.!?…。！？]["'”’»“」』)）]*$/;
const SENTENCES_PER_PARAGRAPH = 5;

/** Returns the F1 score in percent of two lists of keys, each without duplicates. */
function calculateF1(expectedKeys: string[], actualKeys: string[]): number {
  const expected = new Set(expectedKeys);
  const correctCount = actualKeys.filter((key) => expected.has(key)).length;
  return Number(((200 * correctCount) / (expectedKeys.length + actualKeys.length)).toFixed(1));
}

/** Returns a key for each word. Punctuation counts on neither side, because the app has no such tokens. */
function listWordKeys(
  sentences: TreebankSentence[],
  findWords: (sentence: TreebankSentence) => TextRange[],
): string[] {
  return sentences.flatMap((sentence, index) =>
    findWords(sentence)
      .filter(({ start, end }) => LETTER_OR_DIGIT.test(sentence.text.slice(start, end)))
      .map(({ start, end }) => `${index}:${start}-${end}`),
  );
}

/** Returns a key for each sentence, from its offsets in the text without whitespace. */
function listSentenceKeys(sentences: string[]): string[] {
  let offset = 0;
  return sentences.map((sentence) => {
    const start = offset;
    offset += sentence.replace(/[\s\p{Cc}]/gu, '').length;
    return `${start}-${offset}`;
  });
}

/** Joins gold sentences into paragraphs. One without a terminator, such as a title, ends its own. */
function joinParagraphs(sentences: string[], language: Language): string {
  const separator = isSpacedLanguage(language) ? ' ' : '';
  return sentences
    .map((sentence, index) => {
      const endsParagraph =
        (index + 1) % SENTENCES_PER_PARAGRAPH === 0 || !SENTENCE_END.test(sentence);
      return sentence + (endsParagraph ? '\n\n' : separator);
    })
    .join('');
}

function evaluateLanguage(sentences: TreebankSentence[], language: Language) {
  const wordSegmenter = new Intl.Segmenter(language, { granularity: 'word' });
  const sentenceSegmenter = new Intl.Segmenter(language, { granularity: 'sentence' });
  const goldWords = listWordKeys(sentences, ({ tokens }) =>
    language === 'ja' ? joinJapaneseInflections(tokens) : tokens,
  );
  const appWords = listWordKeys(sentences, ({ text }) => tokenizeSentence(text, language));
  const intlWords = listWordKeys(sentences, ({ text }) =>
    [...wordSegmenter.segment(text)].map(({ index, segment }) => ({
      start: index,
      end: index + segment.length,
    })),
  );

  const goldSentences = sentences.map(({ text }) => text);
  const goldSentenceKeys = listSentenceKeys(goldSentences);
  const text = joinParagraphs(goldSentences, language);
  const intlSentences = text
    .split('\n\n')
    .flatMap((paragraph) =>
      [...sentenceSegmenter.segment(paragraph)].map(({ segment }) => segment),
    );
  return {
    'word F1': calculateF1(goldWords, appWords),
    'word F1, Intl.Segmenter': calculateF1(goldWords, intlWords),
    'sentence F1': calculateF1(goldSentenceKeys, listSentenceKeys(splitSentences(text, language))),
    'sentence F1, Intl.Segmenter': calculateF1(goldSentenceKeys, listSentenceKeys(intlSentences)),
  };
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument === undefined) {
  console.error(
    'Usage: npm run evaluate:segmentation -- <directory of <language>.conllu.gz files>',
  );
  process.exit(2);
}

const directory = resolveArgumentPath(directoryArgument);
const scoresByLanguage: Partial<Record<Language, ReturnType<typeof evaluateLanguage>>> = {};
for (const language of LANGUAGES) {
  scoresByLanguage[language] = evaluateLanguage(await readTreebank(directory, language), language);
}
console.table(scoresByLanguage);
