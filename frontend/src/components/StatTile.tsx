import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';

export function StatTile({ tone, value, label }: { tone: Tone; value: string; label: string }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText variant="tabTitle" color={content} isCentered>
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

// A tile is as wide as its text needs, and moves to a new row rather than break a word.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
});
