import type { Language } from '@phrasefinch/contract/languages';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { FONT_WEIGHTS, getFontStyle, type TextVariant, textVariants } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  isCentered?: boolean;
  /** Set on study text. It selects the Han glyph forms and the screen reader's voice. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  language,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const fontWeight = weight ? FONT_WEIGHTS[weight] : textVariants[variant].fontWeight;
  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS otherwise breaks Korean lines inside words.
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        textVariants[variant],
        getFontStyle(language, fontWeight),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
