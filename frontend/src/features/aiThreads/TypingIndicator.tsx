import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useTheme';

const FADE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

export function TypingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('ai.thinking')} style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(1, { duration: FADE_DURATION_MS }), -1, true)),
    );
  }, [delayMs, opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return <Animated.View style={[styles.dot, opacityStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: textVariants.bodyLarge.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.accent },
}));
