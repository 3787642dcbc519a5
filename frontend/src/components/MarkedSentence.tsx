import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { splitByRanges, type TextRange } from '@/text/ranges';
import { radius } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText, type AppTextProps } from './AppText';

interface MarkedSentenceProps extends Omit<AppTextProps, 'children'> {
  sentence: string;
  ranges: TextRange[];
  /** Replaces the ranges by blanks of one width, so that neither eye nor screen reader gets the answer. */
  isBlanked?: boolean;
}

/** A sentence with its ranges highlighted as a saved item, or blanked. */
export function MarkedSentence({
  sentence,
  ranges,
  isBlanked = false,
  variant = 'bodyLarge',
  ...textProps
}: MarkedSentenceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const parts = splitByRanges(sentence, ranges);
  const { fontSize } = textVariants[variant];

  if (!isBlanked) {
    return (
      <AppText variant={variant} {...textProps}>
        {parts.map((part) =>
          part.isInRange ? (
            <Text key={part.start} style={styles.highlight}>
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )}
      </AppText>
    );
  }
  const spokenText = parts
    .map((part) => (part.isInRange ? ` ${t('common.blank')} ` : part.text))
    .join('');
  return (
    <AppText variant={variant} accessibilityLabel={spokenText} {...textProps}>
      {parts.map((part) =>
        part.isInRange ? (
          <View
            key={part.start}
            style={[styles.blank, { width: fontSize * 4.5, height: fontSize * 1.15 }]}
          />
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    backgroundColor: colors.warningSoft,
    textDecorationLine: 'underline',
    textDecorationColor: colors.savedUnderline,
  },
  blank: {
    borderRadius: radius.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.accent,
    backgroundColor: colors.primarySoft,
    transform: [{ translateY: 5 }],
  },
}));
