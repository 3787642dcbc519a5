import type { Language } from '@phrasefinch/contract/languages';

import { parseSpan } from '@/features/bank/testing/spans';

import { createLookupResult, createPhraseSpan, getSurroundingText } from './lookup';
import { createTestEntry } from './testing/entries';

function listPhraseHeadwords(surface: string, headword: string, language: Language): string[] {
  const response = {
    ...createTestEntry(headword, ['gloss']),
    otherEntries: [],
    isPartialMatch: false,
    phrase: null,
  };
  const { entries } = createLookupResult(response, { surface, kind: 'phrase' }, language);
  return entries.map((entry) => entry.headword);
}

describe('createLookupResult', () => {
  it('gives a word no entry if only its longer phrase matched', () => {
    const entry = createTestEntry('por favor', ['please']);
    const phrase = { entry, followingRanges: [{ start: 0, end: 6 }] };
    const response = { ...entry, otherEntries: [], isPartialMatch: false, phrase };
    expect(createLookupResult(response, { surface: 'por', kind: 'word' }, 'es')).toEqual({
      entries: [],
      phrase,
    });
  });

  it('keeps the entry of a part out of the entries', () => {
    const entry = createTestEntry('Tür', ['door']);
    const response = { ...entry, otherEntries: [], isPartialMatch: true, phrase: null };
    expect(createLookupResult(response, { surface: 'Haustür', kind: 'word' }, 'de')).toEqual({
      entries: [],
      partEntry: entry,
      phrase: null,
    });
  });

  it.each([
    ['駅まで歩く', '駅', 'ja'],
    ['食べた魚', '食べる', 'ja'],
    ['研究生命', '研究生', 'zh-Hans'],
  ] as const)('does not give the phrase %s the entry of %s', (surface, headword, language) => {
    expect(listPhraseHeadwords(surface, headword, language)).toEqual([]);
  });

  it.each([
    ['気をつけて', '気をつける', 'ja'],
    ['一石二鳥', '一石二鳥', 'zh-Hant'],
    ['called off', 'call off', 'en'],
    ['gibt … aus', 'ausgeben', 'de'],
  ] as const)('gives the phrase %s the entry of %s', (surface, headword, language) => {
    expect(listPhraseHeadwords(surface, headword, language)).toEqual([headword]);
  });
});

describe('createPhraseSpan', () => {
  const entry = createTestEntry('phrase', ['gloss']);

  it('joins a range that continues the tapped word', () => {
    const phrase = { entry, followingRanges: [{ start: 0, end: 8 }] };
    expect(createPhraseSpan(parseSpan('We [make] do with it.'), phrase).ranges).toEqual([
      { start: 3, end: 15 },
    ]);
  });

  it('keeps the gap of a split verb', () => {
    const phrase = { entry, followingRanges: [{ start: 6, end: 9 }] };
    expect(createPhraseSpan(parseSpan('Er [gibt] Geld aus.'), phrase).ranges).toEqual([
      { start: 3, end: 7 },
      { start: 13, end: 16 },
    ]);
  });
});

describe('getSurroundingText', () => {
  it('leaves out the gap of a span', () => {
    expect(getSurroundingText(parseSpan('I [picked] it [up] today.'))).toEqual({
      precedingText: 'I ',
      followingText: ' today.',
    });
  });

  it('does not cut the preceding text inside an emoji', () => {
    expect(getSurroundingText(parseSpan('😀😀😀😀😀😀 [yes]')).precedingText).toBe('😀😀😀😀😀 ');
  });
});
