import { keepPreviousData } from '@tanstack/react-query';
import { useCalendars, Weekday } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Pill, PillRow } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import type { StudyDay } from '@/features/review/studyDays';
import { getDayStart } from '@/i18n/calendarDays';
import { formatDate, formatNumber } from '@/i18n/format';
import { useServices } from '@/services/services';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { listCalendarWeeks } from './calendarWeeks';
import { createProgressRepository } from './progressRepository';

const DAY_SIZE = 32;
const MAX_GRID_FONT_SCALE = 1.2;

export function StudyCalendar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listMonthDays } = useRepository(createProgressRepository);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthQuery = useDatabaseQuery(
    ['progress', 'month', monthOffset],
    () => listMonthDays(monthOffset),
    { placeholderData: keepPreviousData },
  );
  const firstDay = monthQuery.data?.[0];
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="rowTitle" aria-live="polite" style={styles.title}>
          {firstDay ? formatDate(firstDay.startsAt, 'monthAndYear') : t('common.loading')}
        </AppText>
        <IconButton
          icon="chevron-back"
          label={t('progress.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('progress.nextMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <QueryView query={monthQuery} isCompact>
        {(days) => (
          <>
            {firstDay && <MonthGrid monthStart={firstDay.startsAt} days={days} />}
            <MonthSummary days={days} />
          </>
        )}
      </QueryView>
    </Card>
  );
}

function MonthGrid({ monthStart, days }: { monthStart: number; days: StudyDay[] }) {
  const styles = useStyles();
  const firstWeekday = useCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  const weeks = listCalendarWeeks(monthStart, days.length, firstWeekday - Weekday.SUNDAY);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((startsAt) => (
          <View key={startsAt} style={styles.cell}>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            >
              {formatDate(startsAt, 'weekday')}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((startsAt) => {
            const day = days.find((candidate) => candidate.startsAt === startsAt);
            return (
              <View key={startsAt} style={styles.cell}>
                {day && <CalendarDay {...day} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function CalendarDay({ startsAt, answerCount }: StudyDay) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = getDayStart(useServices().getNow());
  const hasStudied = answerCount > 0;
  const idleColor = startsAt > today ? 'textSecondary' : 'textPrimary';
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.calendarDay', {
        date: formatDate(startsAt, 'full'),
        count: answerCount,
      })}
      style={[styles.day, hasStudied && styles.studiedDay, startsAt === today && styles.today]}
    >
      <AppText
        variant="secondary"
        weight={hasStudied ? 'bold' : 'regular'}
        color={hasStudied ? 'onPrimary' : idleColor}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {formatNumber(new Date(startsAt).getDate())}
      </AppText>
    </View>
  );
}

function MonthSummary({ days }: { days: StudyDay[] }) {
  const { t } = useTranslation();
  const studiedDays = days.filter((day) => day.answerCount > 0);
  const answerCount = studiedDays.reduce((total, day) => total + day.answerCount, 0);
  if (answerCount === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        {t('progress.noStudyDays')}
      </AppText>
    );
  }
  return (
    <PillRow>
      <Pill tone="primary" label={t('progress.studyDayCount', { count: studiedDays.length })} />
      <Pill label={t('progress.answerCount', { count: answerCount })} />
    </PillRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.xs },
  title: { flex: 1 },
  grid: { gap: 6 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  studiedDay: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.savedUnderline },
}));
