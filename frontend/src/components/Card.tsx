import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { SurfaceContext, useContrastingSurface } from './surface';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  const surface = useContrastingSurface();
  return (
    <SurfaceContext value={surface}>
      <View {...viewProps} style={[styles.card, { backgroundColor: colors[surface] }, style]} />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.xl },
});
