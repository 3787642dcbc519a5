import type { Language } from '@phrasefinch/contract/languages';
import { Platform, type TextStyle } from 'react-native';

/** One family with four weights, so that the system's CJK fallback keeps `fontWeight`. */
export const FONT_FAMILY = 'Inter';

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

type FontWeight = (typeof FONT_WEIGHTS)[keyof typeof FONT_WEIGHTS];

const HAN_FONT_FAMILIES = Platform.select<Partial<Record<Language, string>>>({
  ios: { ja: 'Hiragino Sans', 'zh-Hant': 'PingFang TC', 'zh-Hans': 'PingFang SC' },
  // Embedded by plugins/withAndroidHanFonts.js.
  android: { ja: 'NotoSansJP', 'zh-Hant': 'NotoSansTC', 'zh-Hans': 'NotoSansSC' },
  default: {},
});

/** The system picks Han glyph forms by the phone's locale unless the font family decides them. */
export function getFontStyle(language: Language | undefined, fontWeight: FontWeight): TextStyle {
  const hanFontFamily = language && HAN_FONT_FAMILIES[language];
  if (!hanFontFamily) return { fontFamily: FONT_FAMILY, fontWeight };
  // Android draws an asset font's regular face for every weight under 700.
  const needsBoldFace = Platform.OS === 'android' && fontWeight === FONT_WEIGHTS.semibold;
  return { fontFamily: hanFontFamily, fontWeight: needsBoldFace ? FONT_WEIGHTS.bold : fontWeight };
}

export const textVariants = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  tabTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  prompt: { fontSize: 22, lineHeight: 34, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  reading: { fontSize: 18, lineHeight: 28, fontWeight: '400' },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
  bodyLarge: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  rowTitle: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
