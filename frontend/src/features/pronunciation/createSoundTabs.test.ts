import { type Language, LANGUAGES } from '@phrasefinch/contract/languages';

import en from '@/i18n/locales/en.json';

import { createSoundTabs } from './createSoundTabs';
import { listUnits, type SoundUnit } from './soundMap';

function listLanguageUnits(language: Language): SoundUnit[] {
  return createSoundTabs(language).flatMap(listUnits);
}

function findUnit(language: Language, symbol: string): SoundUnit | undefined {
  return listLanguageUnits(language).find((unit) => unit.symbol === symbol);
}

it.each([
  ['en', [20, 24]],
  ['zh-Hant', [21, 39, 5]],
  ['zh-Hans', [21, 39, 5]],
  ['ja', [106, 106]],
  ['ko', [19, 21, 18]],
  ['es', [18, 23]],
  ['fr', [18, 18]],
  ['de', [20, 25]],
] as const)('has the expected unit count in each tab of %s', (language, unitCounts) => {
  expect(createSoundTabs(language).map((tab) => listUnits(tab).length)).toEqual(unitCounts);
});

describe.each(LANGUAGES)('the map of %s', (language) => {
  it('repeats no symbol within a tab', () => {
    for (const tab of createSoundTabs(language)) {
      const symbols = listUnits(tab).map(({ symbol }) => symbol);
      expect(symbols).toEqual([...new Set(symbols)]);
    }
  });

  it('gives each hint exactly the symbols that its text refers to', () => {
    for (const hint of listLanguageUnits(language).flatMap(({ hints }) => hints)) {
      const { key, first = '', second = '' } = typeof hint === 'string' ? { key: hint } : hint;
      const text = en.sounds.hints[key];
      expect([key, text.includes('{{first}}'), text.includes('{{second}}')]).toEqual([
        key,
        first !== '',
        second !== '',
      ]);
    }
  });

  it('speaks no IPA, zhuyin or lone Hangul letter', () => {
    const spokenTexts = listLanguageUnits(language).map(({ spokenText }) => spokenText);
    expect(spokenTexts.filter((text) => /^$|[ɐ-˿ㄅ-ㆎ]/.test(text))).toEqual([]);
  });
});

it('uses every hint of the English text', () => {
  const hints = LANGUAGES.flatMap(listLanguageUnits).flatMap((unit) => unit.hints);
  const hintKeys = new Set(hints.map((hint) => (typeof hint === 'string' ? hint : hint.key)));
  expect([...hintKeys].sort()).toEqual(Object.keys(en.sounds.hints).sort());
});

it('uses every gloss of the English text', () => {
  const glosses = LANGUAGES.flatMap(listLanguageUnits).map(({ example }) => example.gloss);
  const glossKeys = new Set(glosses.filter((gloss) => typeof gloss === 'string'));
  expect([...glossKeys].sort()).toEqual(Object.keys(en.sounds.glosses).sort());
});

it('has all 37 zhuyin letters', () => {
  const captions = listLanguageUnits('zh-Hant').map(({ caption }) => caption);
  expect(new Set(captions.join('').match(/[ㄅ-ㄩ]/g)).size).toBe(37);
});

it('writes a Chinese example in the script of the direction', () => {
  expect([findUnit('zh-Hant', 'm'), findUnit('zh-Hans', 'm')]).toMatchObject([
    { spokenText: '貓' },
    { spokenText: '猫' },
  ]);
});

it('leaves gaps in the や row of the kana table', () => {
  const cells = createSoundTabs('ja')[0]?.sections[0]?.cells.slice(35, 40);
  expect(cells?.map((cell) => cell?.symbol ?? null)).toEqual(['や', null, 'ゆ', null, 'よ']);
});

it('refers to katakana in the hint of a katakana', () => {
  expect(findUnit('ja', 'ガ')?.hints).toMatchObject([{ key: 'voiced', first: 'カ' }]);
});

it('takes no example in which the kana is part of a combined sound', () => {
  expect(findUnit('ja', 'じ')?.example.text).toBe('みょうじ');
});
