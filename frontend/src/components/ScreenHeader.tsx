import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leading = 'back', trailing, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${leading}`)}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.center}>
        {children}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
  },
  side: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  center: { flex: 1 },
});
