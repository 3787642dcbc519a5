import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  variant?: 'thin' | 'session' | 'hero';
}

export function ProgressBar({ label, progress, variant = 'thin' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%` as const) }),
    [percent],
  );
  const isOnHero = variant === 'hero';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        {
          height: variant === 'session' ? 14 : 6,
          backgroundColor: isOnHero ? colors.heroTrack : colors.track,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: isOnHero ? colors.onHero : colors.accent },
          widthStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
