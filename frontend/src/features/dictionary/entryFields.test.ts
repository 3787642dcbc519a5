import { createEntryFields, formatReading, getSpokenText } from './entryFields';
import { createTestEntry } from './testing/entries';

const GO = createTestEntry('go', ['去', '進行'], 'ɡoʊ');
const TABERU = createTestEntry('食べる', ['to eat'], 'たべる');

describe('createEntryFields', () => {
  it('takes the lemma, the reading and the first sense', () => {
    expect(createEntryFields('Go', GO, 'en')).toEqual({
      lemma: 'go',
      reading: 'ɡoʊ',
      meaning: '去',
    });
  });

  it('does not give an inflected form the IPA of its lemma', () => {
    expect(createEntryFields('went', GO, 'en').reading).toBeUndefined();
  });

  it.each([
    ['食べました', '食べる', 'たべる', 'たべました'],
    ['盛り上げて', '盛り上げる', 'もりあげる', 'もりあげて'],
    ['勉強した', '勉強', 'べんきょう', 'べんきょうした'],
    ['美味しかった', 'おいしい', 'おいしい', 'おいしい'],
    ['来なかった', '来る', 'くる', undefined],
  ])('reads %s, a form of %s (%s), as %s', (surface, headword, reading, expected) => {
    const entry = createTestEntry(headword, ['gloss'], reading);
    expect(createEntryFields(surface, entry, 'ja').reading).toBe(expected);
  });
});

it.each([
  ['ɡoʊ', 'en', '/ɡoʊ/'],
  ['[ˈɡeːən]', 'de', '[ˈɡeːən]'],
  ['먹따', 'ko', '[먹따]'],
  ['たべる', 'ja', 'たべる'],
] as const)('formats the reading %s in %s as %s', (reading, language, expected) => {
  expect(formatReading(reading, language)).toBe(expected);
});

describe('getSpokenText', () => {
  it('speaks a Japanese entry by its kana', () => {
    expect(getSpokenText('食べました', TABERU, 'ja')).toBe('たべる');
  });

  it('turns a gap into a pause', () => {
    expect(getSpokenText('not only … but also', undefined, 'en')).toBe('not only, but also');
  });
});
