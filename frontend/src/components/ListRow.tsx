import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row a button. */
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone = 'primary',
  onPress,
  trailing,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
