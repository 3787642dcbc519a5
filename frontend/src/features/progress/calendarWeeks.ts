import { getDayStart } from '@/i18n/calendarDays';

const WEEK_LENGTH = 7;

/** Returns the day starts of the whole weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function listCalendarWeeks(
  monthStart: number,
  monthLength: number,
  firstWeekday: number,
): number[][] {
  const leadingDayCount =
    (new Date(monthStart).getDay() - firstWeekday + WEEK_LENGTH) % WEEK_LENGTH;
  const weekCount = Math.ceil((leadingDayCount + monthLength) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (_, dayIndex) =>
      getDayStart(monthStart, weekIndex * WEEK_LENGTH + dayIndex - leadingDayCount),
    ),
  );
}
