import { type Language, LANGUAGES } from '@phrasefinch/contract/languages';
import fc from 'fast-check';

import type { TextRange } from '@/text/ranges';
import { tokenizeSentence } from '@/text/tokens';

import { createCells, groupTokenIndexes, splitCellByMarks } from './cells';

function listCellTexts(sentence: string, language: Language): string[] {
  const cells = createCells(sentence, tokenizeSentence(sentence, language));
  return cells.map(({ start, end }) => sentence.slice(start, end));
}

describe('createCells', () => {
  it.each([
    ['en', 'He said, “stop” (twice).', ['He ', 'said, ', '“stop” ', '(twice).']],
    ['en', '- Wait — now!', ['- Wait — ', 'now!']],
    ['en', 'Yes 😀 "ok"', ['Yes 😀 ', '"ok"']],
    ['es', 'Hola, ¿qué tal?', ['Hola, ', '¿qué ', 'tal?']],
    ['fr', 'Il dit : « oui » ! Bon', ['Il ', 'dit : ', '« oui » ! ', 'Bon']],
    ['de', '„Ja“ sagte »er« da', ['„Ja“ ', 'sagte ', '»er« ', 'da']],
    ['ja', '猫は、「水」だ。', ['猫', 'は、', '「水」', 'だ。']],
    ['zh-Hans', '他说：“好。”我笑', ['他', '说：', '“好。”', '我', '笑']],
  ] as const)('keeps the punctuation of %s %s with its words', (language, sentence, expected) => {
    expect(listCellTexts(sentence, language)).toEqual(expected);
  });

  it('loses no text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aé猫の한 ,.«»「」¿😀\n') });
    fc.assert(
      fc.property(text, text, fc.constantFrom(...LANGUAGES), (before, after, language) => {
        const sentence = `${before}a${after}`;
        expect(listCellTexts(sentence, language).join('')).toBe(sentence);
      }),
      { seed: 1 },
    );
  });
});

it('groups a French elision with the word after it', () => {
  expect(groupTokenIndexes(tokenizeSentence("Dès l’été qu'il aime", 'fr'))).toEqual([
    [0],
    [1, 2],
    [3, 4],
    [5],
  ]);
});

describe('splitCellByMarks', () => {
  function splitQuotedWord(savedRanges: TextRange[], selectedRanges: TextRange[]) {
    const cell = { start: 0, end: 6, token: { text: 'off', start: 1, end: 4 } };
    return splitCellByMarks(cell, { savedRanges, selectedRanges });
  }

  it('leaves the punctuation around a saved word unmarked', () => {
    expect(splitQuotedWord([{ start: 1, end: 4 }], [])).toEqual([
      { start: 0, end: 1, mark: 'none' },
      { start: 1, end: 4, mark: 'saved' },
      { start: 4, end: 6, mark: 'none' },
    ]);
  });

  it('draws the selection over a saved word', () => {
    expect(splitQuotedWord([{ start: 1, end: 4 }], [{ start: 0, end: 9 }])).toEqual([
      { start: 0, end: 6, mark: 'selected' },
    ]);
  });
});
