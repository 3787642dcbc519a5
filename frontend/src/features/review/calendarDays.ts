/** 24 elapsed hours, the unit of intervals. A calendar day can be shorter or longer. */
export const DAY_MS = 24 * 60 * 60_000;

/** Returns the local midnight `dayOffset` calendar days after the day that contains `time`. */
export function getDayStart(time: number, dayOffset = 0): number {
  // Date's own arithmetic is several times faster than dayjs, and a streak walks thousands of days.
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}
