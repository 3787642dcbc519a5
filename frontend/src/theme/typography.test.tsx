import { Platform } from 'react-native';

import { getFontStyle } from './typography';

describe('getFontStyle', () => {
  it.each([
    { language: 'ja', ios: 'Hiragino Sans', android: 'NotoSansJP' },
    { language: 'zh-Hant', ios: 'PingFang TC', android: 'NotoSansTC' },
    { language: 'zh-Hans', ios: 'PingFang SC', android: 'NotoSansSC' },
  ] as const)(
    'gives $language a family with its own Han glyph forms',
    ({ language, ...families }) => {
      expect(getFontStyle(language, '400').fontFamily).toBe(Platform.select(families));
    },
  );

  it('draws semibold Han text with a bold face', () => {
    expect(getFontStyle('ja', '600').fontWeight).toBe(
      Platform.select({ ios: '600', android: '700' }),
    );
  });

  it('keeps Inter and the weight for other languages', () => {
    expect(getFontStyle('de', '600')).toEqual({ fontFamily: 'Inter', fontWeight: '600' });
  });
});
