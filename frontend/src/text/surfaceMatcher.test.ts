import { LANGUAGES, type Language } from '@phrasefinch/contract/languages';
import fc from 'fast-check';

import { createMatchKey } from './matchKey';
import { createSurface } from './ranges';
import { createSurfaceMatcher } from './surfaceMatcher';
import { tokenizeSentence } from './tokens';

function findSurfaces(savedSurfaces: string[], sentence: string, language: Language): string[] {
  const matchKeys = savedSurfaces.map((surface) => createMatchKey(surface, language));
  return createSurfaceMatcher(matchKeys, language)
    .findMatches(sentence)
    .map(({ ranges }) => createSurface(sentence, ranges));
}

describe('findMatches', () => {
  it('returns the key and the ranges of each occurrence', () => {
    expect(createSurfaceMatcher(['cat'], 'en').findMatches('😀 Cat, cat')).toEqual([
      { matchKey: 'cat', ranges: [{ start: 3, end: 6 }] },
      { matchKey: 'cat', ranges: [{ start: 8, end: 11 }] },
    ]);
  });

  it('matches whole words only in a spaced language', () => {
    expect(findSurfaces(['cat'], 'a category of bobcat', 'en')).toEqual([]);
  });

  it('prefers the longest of overlapping items', () => {
    expect(findSurfaces(['we take', 'take care of', 'it'], 'We take care of it.', 'en')).toEqual([
      'take care of',
      'it',
    ]);
  });

  it('folds the sentence like a key', () => {
    expect(findSurfaces(["it's fine"], 'IT’S  ﬁne', 'en')).toEqual(['IT’S  ﬁne']);
  });

  it('matches a word after a French elision', () => {
    expect(findSurfaces(['été'], "C'est l'été.", 'fr')).toEqual(['été']);
  });

  it('matches a pattern, and another item inside its gap', () => {
    expect(
      findSurfaces(['not only … but also', 'fast'], 'Not only fast but also cheap.', 'en'),
    ).toEqual(['Not only … but also', 'fast']);
  });

  it('needs the parts of a pattern in order', () => {
    expect(findSurfaces(['gibt … aus'], 'Von hier aus gibt es keinen Bus.', 'de')).toEqual([]);
  });

  it('matches a span adjusted by character', () => {
    expect(findSurfaces(['圖書'], '我在圖書館。', 'zh-Hant')).toEqual(['圖書']);
  });

  it('does not match a short kana word inside another word', () => {
    expect(findSurfaces(['と'], 'ひとつと猫', 'ja')).toEqual(['と']);
  });

  it('finds any span of tokens in the sentence that it was saved from', () => {
    const unit = fc.constantFrom(..."al.,'’ -É1中国ｶﾞ😀\u00ad", ' ', '食べた', 'U.S.', '... ');
    const sentences = fc.string({ unit, maxLength: 20, size: 'max' });
    fc.assert(
      fc.property(
        sentences,
        fc.constantFrom(...LANGUAGES),
        fc.nat(3),
        fc.nat(3),
        (sentence, language, index, extraCount) => {
          const tokens = tokenizeSentence(sentence, language);
          const surface = sentence.slice(tokens[index]?.start, tokens[index + extraCount]?.end);
          fc.pre(index + extraCount < tokens.length);
          expect(findSurfaces([surface], sentence, language)).not.toEqual([]);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('changing the keys', () => {
  it('matches a key after addKey', () => {
    const matcher = createSurfaceMatcher([], 'en');
    matcher.addKey('a');
    expect(matcher.findMatches('a')).toEqual([{ matchKey: 'a', ranges: [{ start: 0, end: 1 }] }]);
  });

  it('stops matching a pattern after removeKey, and keeps a key that shares its first part', () => {
    const matcher = createSurfaceMatcher(['give', 'give … up'], 'en');
    matcher.removeKey('give … up');
    expect(matcher.findMatches('give it up').map(({ matchKey }) => matchKey)).toEqual(['give']);
  });
});
