import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/theme/metrics';

import type { Transfer } from './transferStore';

interface TransferProgressProps {
  transfer: Transfer & { status: 'running' };
  style?: StyleProp<ViewStyle>;
}

/** Not a Notice, whose live region would make a screen reader announce every percent. */
export function TransferProgress({ transfer: { kind, progress }, style }: TransferProgressProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.column, style]}>
      <ProgressBar label={t('common.progress')} progress={progress} />
      <AppText variant="secondary" color="textSecondary">
        {t(`storage.progress.${kind}`, { percent: Math.floor(progress * 100) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.xs } });
