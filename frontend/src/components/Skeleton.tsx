import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { GUTTER, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

/** A local query usually finishes sooner, and a skeleton would only flicker. */
const APPEARANCE_DELAY_MS = 120;

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
  /** Pads by the gutter, for a skeleton that spans the screen. */
  isPadded?: boolean;
}

export function Skeleton({ rowCount = 5, rowHeight = 72, isPadded = false }: SkeletonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={[styles.list, isPadded && styles.padded]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.row,
            {
              height: rowHeight,
              backgroundColor: colors.track,
              opacity: 1 - index / (rowCount + 1),
            },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  padded: { flex: 1, overflow: 'hidden', paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  row: { borderRadius: radius.lg },
});
