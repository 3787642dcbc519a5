import type { Language } from '@phrasefinch/contract/languages';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useContrastingSurface } from '@/components/surface';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useTheme';

import type { Mark } from './cells';

interface TokenChipProps extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  text: string;
  mark: Mark;
  language: Language;
}

export function TokenChip({ text, mark, language, ...touchableProps }: TokenChipProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[useContrastingSurface()];
  return (
    <Touchable accessibilityLanguage={language} {...touchableProps} style={styles.target}>
      <View style={[styles.chip, mark === 'none' ? { backgroundColor } : styles[mark]]}>
        <AppText
          variant="bodyLarge"
          language={language}
          color={mark === 'selected' ? 'onPrimary' : 'textPrimary'}
          isCentered
        >
          {text.trim()}
        </AppText>
      </View>
    </Touchable>
  );
}

const CHIP_MARGIN = 3;
const UNDERLINE_WIDTH = 2;

const useStyles = createThemedStyles((colors) => ({
  target: {
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: CHIP_MARGIN,
  },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + 2,
    paddingTop: UNDERLINE_WIDTH,
    borderRadius: radius.sm,
    borderBottomWidth: UNDERLINE_WIDTH,
    borderBottomColor: 'transparent',
  },
  saved: { backgroundColor: colors.warningSoft, borderBottomColor: colors.savedUnderline },
  selected: { backgroundColor: colors.primary },
}));
