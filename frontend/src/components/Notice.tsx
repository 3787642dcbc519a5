import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message that takes its own space. */
export function Notice({ message, tone = 'warning', icon = 'alert-circle', action }: NoticeProps) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={18} color={content} />
      <AppText variant="secondary" weight="medium" color={content} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <TextButton label={action.label} onPress={action.onPress} color={content} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%' },
});
