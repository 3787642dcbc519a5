import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { CLOCK_REFRESH_INTERVAL_MS, useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import { createDueRepository, type ForecastDay } from '@/features/review/dueRepository';
import { formatDate, formatNumber } from '@/i18n/format';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ChartCard } from './ChartCard';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
const LABEL_PROPS = { variant: 'secondary', numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

export function ForecastChart({ streak }: { streak: number }) {
  const { t } = useTranslation();
  const { readForecast } = useRepository(createDueRepository);
  const forecastQuery = useDatabaseQuery(['progress', 'forecast'], readForecast, {
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  });
  const streakPill = streak > 0 && (
    <Pill tone="warning" icon="flame" label={t('review.streak', { count: streak })} />
  );
  return (
    <ChartCard title={t('review.forecastTitle')} badge={streakPill}>
      <QueryView query={forecastQuery} isCompact>
        {(days) => <ForecastBars days={days} />}
      </QueryView>
    </ChartCard>
  );
}

function ForecastBars({ days }: { days: ForecastDay[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxCount = Math.max(1, ...days.map(({ dueCount }) => dueCount));
  return (
    <View style={styles.chart}>
      {days.map(({ startsAt, dueCount }, index) => {
        const isToday = index === 0;
        const day = isToday ? t('common.today') : formatDate(startsAt, 'weekday');
        const height = Math.max(MIN_BAR_HEIGHT, (dueCount / maxCount) * MAX_BAR_HEIGHT);
        const color = isToday ? 'textPrimary' : 'textSecondary';
        return (
          <View
            key={startsAt}
            accessible
            role="img"
            aria-label={t('review.forecastDay', { day, count: dueCount })}
            style={styles.column}
          >
            <AppText {...LABEL_PROPS} color={color}>
              {formatNumber(dueCount)}
            </AppText>
            <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
            <AppText {...LABEL_PROPS} color={color}>
              {day}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  // Columns grow from their label's width, because "Today" is long in some languages.
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: 26, borderRadius: radius.sm, backgroundColor: colors.primarySoft },
  todayBar: { backgroundColor: colors.accent },
}));
