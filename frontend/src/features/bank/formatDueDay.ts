import i18next from 'i18next';

import { countCalendarDays } from '@/i18n/calendarDays';

/** Formats the day of `dueAt` as "Today", which includes overdue, "Tomorrow" or "In 5 days". */
export function formatDueDay(dueAt: number, now: number): string {
  const dayCount = countCalendarDays(now, dueAt);
  if (dayCount <= 0) return i18next.t('common.today');
  if (dayCount === 1) return i18next.t('common.tomorrow');
  return i18next.t('bank.inDays', { count: dayCount });
}
