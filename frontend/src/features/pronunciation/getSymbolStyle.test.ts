import { getSymbolStyle } from './getSymbolStyle';

it('draws a nasal vowel in the system font', () => {
  expect(getSymbolStyle('ɔ̃')).toEqual({ fontFamily: 'System' });
});

it('leaves the font of a precomposed letter alone', () => {
  expect(getSymbolStyle('ñ')).toBeUndefined();
});
