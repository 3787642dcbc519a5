import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { type Tone, TONES } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

export function StatTile({ tone, value, label }: { tone: Tone; value: string; label: string }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText variant="title" color={content} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color={content} isCentered>
        {label}
      </AppText>
    </View>
  );
}

export function StatRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
  },
});
