import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small metadata label. In a column it stretches, so put it in a PillRow there. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <AppText variant="caption" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function PillRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
