import { LANGUAGES, type Language } from '@phrasefinch/contract/languages';
import fc from 'fast-check';

import { createMatchKey, createSearchKey } from './matchKey';

describe('createMatchKey', () => {
  it.each<[description: string, language: Language, surface: string, expected: string]>([
    ['folds case', 'en', 'Take Off', 'take off'],
    ['keeps case in German', 'de', 'Essen', 'Essen'],
    ['keeps accents', 'es', 'Él', 'él'],
    ['folds Unicode form', 'fr', 'e\u0301te\u0301', 'été'],
    ['folds width', 'ja', 'ＣＤとﾊﾟﾝ', 'cdとパン'],
    ['folds apostrophes', 'en', 'it’s Jo´s', "it's jo's"],
    ['folds spaces', 'en', ' give\u00a0 up\n', 'give up'],
    ['drops spaces in Chinese', 'zh-Hans', '学习 中文', '学习中文'],
    ['drops soft hyphens', 'de', 'Wörter\u00adbuch', 'Wörterbuch'],
    ['drops outer punctuation only', 'es', '«¡Sí, claro!»', 'sí, claro'],
    ['keeps a gap', 'en', 'Not only, … but also', 'not only … but also'],
    ['reads a typed ellipsis as a gap', 'zh-Hans', '虽然……但是', '虽然 … 但是'],
    ['keeps a surface that has no letter', 'en', '?!', '?!'],
  ])('%s', (_description, language, surface, expected) => {
    expect(createMatchKey(surface, language)).toBe(expected);
  });

  it('maps a key to itself', () => {
    const surfaces = fc.string({ unit: fc.constantFrom(...'aÉ’ .…,-ｶﾞ中한\u00ad\u00a0') });
    fc.assert(
      fc.property(surfaces, fc.constantFrom(...LANGUAGES), (surface, language) => {
        const matchKey = createMatchKey(surface, language);
        expect(createMatchKey(matchKey, language)).toBe(matchKey);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('createSearchKey', () => {
  it.each([
    ['ignores accents and case', 'Élève', 'eleve'],
    ['spells out ligatures', 'Straße cœur', 'strasse coeur'],
    ['keeps kana voicing', 'ｶﾞがぱ', 'ガがぱ'],
    ['keeps Hangul syllables', '한국어', '한국어'],
  ])('%s', (_description, text, expected) => {
    expect(createSearchKey(text)).toBe(expected);
  });
});
