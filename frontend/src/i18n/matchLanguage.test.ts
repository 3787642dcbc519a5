import { matchLanguage } from './matchLanguage';

it.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['es-419', 'es'],
])('matches %s to %s', (languageTag, expected) => {
  expect(matchLanguage([languageTag])).toBe(expected);
});

it('skips unsupported languages', () => {
  expect(matchLanguage(['pt-BR', 'fr-CA', 'en-US'])).toBe('fr');
});

it('falls back to English', () => {
  expect(matchLanguage(['pt-BR'])).toBe('en');
});
