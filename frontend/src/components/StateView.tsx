import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Finch } from './Finch';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const SHORT_WINDOW_HEIGHT = 700;

interface StateViewProps {
  /** Shown as a badge that names the cause. */
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Draws a smaller finch and does not scroll, for use inside a card, sheet or scroll view. */
  isCompact?: boolean;
  /** The action buttons. */
  children?: ReactNode;
}

/** An empty, offline, error, permission or finished state. */
export function StateView({
  icon,
  tone = 'warning',
  title,
  message,
  isCompact = false,
  children,
}: StateViewProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isSmall = isCompact || height < SHORT_WINDOW_HEIGHT;
  const circleSize = isSmall ? 104 : 176;
  const content = (
    <View style={styles.content}>
      <View style={[styles.circle, { width: circleSize, height: circleSize }]}>
        <Finch size={circleSize * 0.64} />
        <View style={styles.badge}>
          <IconTile icon={icon} tone={tone} size={isSmall ? 36 : 48} />
        </View>
      </View>
      <AppText role="heading" variant={isCompact ? 'heading' : 'tabTitle'} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
  if (isCompact) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primarySoft,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: -spacing.xs,
    transform: [{ rotate: '8deg' }],
  },
  message: { maxWidth: 300 },
  actions: { width: '100%', maxWidth: 260, gap: spacing.md, marginTop: spacing.sm },
}));
