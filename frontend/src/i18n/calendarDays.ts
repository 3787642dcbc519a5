import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;

/** 24 elapsed hours, the unit of intervals. A calendar day can be shorter or longer. */
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the local midnight `dayOffset` calendar days after the day that contains `time`. */
export function getDayStart(time: number, dayOffset = 0): number {
  // Date's own arithmetic is several times faster than dayjs, and a streak walks thousands of days.
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** Returns the count of calendar days from `fromTime` to `toTime` in the phone's time zone. */
export function countCalendarDays(fromTime: number, toTime: number): number {
  return Math.round(dayjs(toTime).startOf('day').diff(dayjs(fromTime).startOf('day'), 'day', true));
}
