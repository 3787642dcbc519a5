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

  it('gives an inflected Japanese word the kana of its lemma', () => {
    expect(createEntryFields('食べました', TABERU, 'ja').reading).toBe('たべる');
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
