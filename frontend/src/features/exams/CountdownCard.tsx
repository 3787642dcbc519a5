import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { Pill } from '@/components/Pill';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useDatabaseMutation } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import { countCalendarDays, getDayStart } from '@/i18n/calendarDays';
import { formatDate } from '@/i18n/format';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/metrics';

import { type Countdown, createGoalRepository } from './goalRepository';

/** Where the wheel starts when there is no date ahead. */
const SUGGESTED_DAY_COUNT = 30;

export function CountdownCard({ countdown }: { countdown: Countdown | null }) {
  const { t } = useTranslation();
  const { dateWheel, getNow } = useServices();
  const { setExamDate } = useRepository(createGoalRepository);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateChange = useDatabaseMutation(setExamDate, {
    // The wheel's minimum is out of date if it stayed open past midnight.
    onSuccess: (isStored) => {
      if (!isStored) showToast(t('exams.goal.tooEarly'), 'danger');
    },
  });
  const isAhead = countdown !== null && countdown.dayCount >= 0;

  function getHeadline(): string {
    if (!countdown) return t('exams.goal.none');
    if (countdown.dayCount < 0) return t('exams.goal.past');
    if (countdown.dayCount === 0) return t('exams.goal.today');
    return t('exams.goal.countdown', { count: countdown.dayCount });
  }

  function getConfirmLabel(date: Date): string {
    const count = countCalendarDays(getNow(), date.getTime());
    return count > 0 ? t('exams.goal.confirm', { count }) : t('exams.goal.confirmToday');
  }

  function confirmDate(date: Date) {
    setIsPickerOpen(false);
    dateChange.mutate(date.getTime());
  }

  return (
    <>
      <Touchable onPress={() => setIsPickerOpen(true)}>
        <HeroCard>
          <AppText variant="label" color="onHero">
            {t('exams.goal.title')}
          </AppText>
          <AppText
            variant={countdown && countdown.dayCount <= 0 ? 'title' : 'display'}
            color="onHero"
          >
            {getHeadline()}
          </AppText>
          <View style={styles.footer}>
            <AppText color="onHero" style={styles.date}>
              {countdown ? formatDate(countdown.examTime, 'full') : t('exams.goal.noneHint')}
            </AppText>
            <Pill
              tone="hero"
              icon="calendar"
              label={t(isAhead ? 'exams.goal.change' : 'exams.goal.set')}
            />
          </View>
        </HeroCard>
      </Touchable>
      {isPickerOpen && (
        <dateWheel.Picker
          mode="date"
          title={t('exams.goal.title')}
          initialValue={
            new Date(isAhead ? countdown.examTime : getDayStart(getNow(), SUGGESTED_DAY_COUNT))
          }
          minimumDate={new Date(getDayStart(getNow()))}
          getConfirmLabel={getConfirmLabel}
          onConfirm={confirmDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  date: { flexShrink: 1 },
});
