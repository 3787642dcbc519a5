import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

import type { UsageCounter } from './schema';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';

type UsageDay = Pick<UsageCounter, 'day' | 'resetAt' | 'timeZone'>;

function getCalendarDay(time: Date, timeZone: string): UsageDay {
  const day = dayjs(time).tz(timeZone).format(DATE_FORMAT);
  // Adding a day to a zoned value keeps its old offset, which is wrong across daylight saving.
  const nextDay = dayjs.utc(day).add(1, 'day').format(DATE_FORMAT);
  return { day, resetAt: dayjs.tz(nextDay, timeZone).toDate(), timeZone };
}

/**
 * Returns the usage day that a request at `now` opens. After a change of zone it ends at the first
 * midnight of `timeZone` that is not before the midnight of `previousTimeZone`. Otherwise moving
 * one zone west every hour would open a new day every hour.
 */
export function calculateUsageDay(
  now: Date,
  timeZone: string,
  previousTimeZone = timeZone,
): UsageDay {
  const previousZoneDay = getCalendarDay(now, previousTimeZone);
  if (previousTimeZone === timeZone) return previousZoneDay;
  return getCalendarDay(new Date(previousZoneDay.resetAt.getTime() - 1), timeZone);
}
