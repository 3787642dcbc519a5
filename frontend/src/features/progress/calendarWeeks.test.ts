import { setTestTimeZone } from '@/testing/timeZone';

import { listCalendarWeeks } from './calendarWeeks';

function listDatesOfOctober(firstWeekday: number): number[][] {
  return listCalendarWeeks(new Date(2027, 9, 1).getTime(), 31, firstWeekday).map((week) =>
    week.map((dayStart) => new Date(dayStart).getDate()),
  );
}

it('starts the week on Monday', () => {
  expect(listDatesOfOctober(1)[0]).toEqual([27, 28, 29, 30, 1, 2, 3]);
});

it('starts the week on Sunday', () => {
  expect(listDatesOfOctober(0)[0]).toEqual([26, 27, 28, 29, 30, 1, 2]);
});

it('repeats no day when daylight saving ends', () => {
  setTestTimeZone('Europe/Berlin');
  expect(listDatesOfOctober(0).at(-1)).toEqual([31, 1, 2, 3, 4, 5, 6]);
});
