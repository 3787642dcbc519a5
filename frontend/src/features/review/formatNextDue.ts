import i18next from 'i18next';

import { countCalendarDays } from '@/i18n/calendarDays';
import { formatDate } from '@/i18n/format';

/** Says when the next item falls due: with the time for today and tomorrow, else with the date. */
export function formatNextDue(dueAt: number, now: number): string {
  const dayCount = countCalendarDays(now, dueAt);
  const time = formatDate(dueAt, 'time');
  if (dayCount === 0) return i18next.t('review.nextDueToday', { time });
  if (dayCount === 1) return i18next.t('review.nextDueTomorrow', { time });
  return i18next.t('review.nextDueLater', { date: formatDate(dueAt, 'dayAndMonth') });
}
