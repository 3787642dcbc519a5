import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useTheme';

const RING_SIZE = 240;

interface HeroCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The gradient card. Its text uses the color `onHero`. A screen has one at most. */
export function HeroCard({ style, children }: HeroCardProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={styles.ring} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radius.xl, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -70,
    right: -52,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 24,
    borderColor: colors.heroTint,
    pointerEvents: 'none',
  },
}));
