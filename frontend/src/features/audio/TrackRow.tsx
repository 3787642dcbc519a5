import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { formatSeconds } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

interface TrackRowProps {
  name: string;
  buttonLabel: string;
  durationMs: number | undefined;
  isPlaying: boolean;
  isDisabled: boolean;
  onPress: () => void;
  /** A bar or a waveform. */
  children: ReactNode;
}

/** One of the two sounds that the learner compares. */
export function TrackRow({
  name,
  buttonLabel,
  durationMs,
  isPlaying,
  isDisabled,
  onPress,
  children,
}: TrackRowProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        variant="tinted"
        label={buttonLabel}
        isDisabled={isDisabled}
        onPress={onPress}
      />
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </AppText>
      <View style={styles.graph}>{children}</View>
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.duration}
      >
        {durationMs ? formatSeconds(durationMs) : ''}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { minWidth: 54 },
  graph: { flex: 1 },
  duration: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
