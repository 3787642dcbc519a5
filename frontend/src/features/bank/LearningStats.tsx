import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatNumber } from '@/i18n/format';
import { type Tone, TONES } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { formatDueDay } from './formatDueDay';

interface LearningStatsProps {
  dueAt: number;
  now: number;
  reviewCount: number;
  examErrorCount: number;
}

export function LearningStats({ dueAt, now, reviewCount, examErrorCount }: LearningStatsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <StatTile value={formatDueDay(dueAt, now)} label={t('bank.nextDue')} tone="warning" />
      <StatTile
        value={formatNumber(reviewCount)}
        label={t('bank.reviews', { count: reviewCount })}
        tone="primary"
      />
      <StatTile
        value={formatNumber(examErrorCount)}
        label={t('bank.examErrors', { count: examErrorCount })}
        tone={examErrorCount > 0 ? 'danger' : 'success'}
      />
    </View>
  );
}

function StatTile({ value, label, tone }: { value: string; label: string; tone: Tone }) {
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

// A tile is as wide as its text needs, and moves to a new row rather than break a word.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 68,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
});
