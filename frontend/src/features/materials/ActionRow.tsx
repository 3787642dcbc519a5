import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import type { MenuAction } from '@/components/MenuSheet';
import { Notice } from '@/components/Notice';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

interface ActionRowProps extends Omit<MenuAction, 'onPress'> {
  isBusy: boolean;
  errorMessage: string | null;
  onPress: (() => void) | undefined;
}

/** A list row whose action takes time and can fail. */
export function ActionRow({ isBusy, errorMessage, onPress, ...rowProps }: ActionRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const spinner = <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />;
  return (
    <View style={errorMessage !== null && styles.failedRow}>
      <ListRow
        {...rowProps}
        onPress={isBusy ? undefined : onPress}
        trailing={isBusy ? spinner : undefined}
      />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({ failedRow: { paddingBottom: spacing.md } });
