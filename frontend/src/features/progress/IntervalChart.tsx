import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import { formatNumber } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { ChartCard } from './ChartCard';
import { createProgressRepository, type IntervalGroup } from './progressRepository';

export function IntervalChart() {
  const { t } = useTranslation();
  const { listIntervalGroups } = useRepository(createProgressRepository);
  const groupsQuery = useDatabaseQuery(['progress', 'intervals'], listIntervalGroups);
  return (
    <ChartCard title={t('progress.intervalsTitle')}>
      <QueryView query={groupsQuery} isCompact>
        {(groups) => <IntervalBars groups={groups} />}
      </QueryView>
    </ChartCard>
  );
}

function IntervalBars({ groups }: { groups: IntervalGroup[] }) {
  const { t } = useTranslation();
  const totalCount = groups.reduce((total, group) => total + group.itemCount, 0);
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t(totalCount > 0 ? 'progress.intervalsHint' : 'progress.noItems')}
      </AppText>
      {totalCount > 0 &&
        groups.map(({ name, itemCount }) => (
          <View key={name} style={styles.group}>
            <View style={styles.labels}>
              <AppText variant="secondary">{t(`progress.intervals.${name}`)}</AppText>
              <AppText variant="secondary" weight="semibold">
                {formatNumber(itemCount)}
              </AppText>
            </View>
            <ProgressBar
              label={t(`progress.intervals.${name}`)}
              progress={itemCount / totalCount}
            />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
