import { writePreference } from '@/database/preferences';
import { addItem } from '@/features/review/testing/reviewFixtures';
import { createTestScope } from '@/testing/testScope';
import { setTestTimeZone } from '@/testing/timeZone';

import { calculateReminderTimes, listReminderTimes, REMINDER_PREFERENCE } from './reminderSchedule';

const EVENING = { hour: 20, minute: 0 };
const LONG_AGO = '2027-01-01T00:00Z';

beforeEach(() => setTestTimeZone('UTC'));

function listFirstReminders(firstDueAt: string, now: string, timeOfDay = EVENING): string[] {
  return calculateReminderTimes(timeOfDay, Date.parse(firstDueAt), Date.parse(now))
    .slice(0, 2)
    .map((time) => `${new Date(time).toISOString().slice(0, 16)}Z`);
}

it('reminds daily from today while an item is due', () => {
  expect(listFirstReminders(LONG_AGO, '2027-01-11T09:00Z')).toEqual([
    '2027-01-11T20:00Z',
    '2027-01-12T20:00Z',
  ]);
});

it('starts tomorrow once today’s time has come', () => {
  expect(listFirstReminders(LONG_AGO, '2027-01-11T20:00Z')[0]).toBe('2027-01-12T20:00Z');
});

it('skips the days before the first item is due', () => {
  expect(listFirstReminders('2027-04-15T09:00Z', '2027-01-11T09:00Z')[0]).toBe('2027-04-15T20:00Z');
});

it('skips a day whose item falls due after the reminder time', () => {
  expect(listFirstReminders('2027-01-12T20:01Z', '2027-01-11T09:00Z')[0]).toBe('2027-01-13T20:00Z');
});

it('keeps the local time across a daylight saving change', () => {
  setTestTimeZone('Europe/Berlin');
  expect(listFirstReminders(LONG_AGO, '2027-03-27T09:00Z')).toEqual([
    '2027-03-27T19:00Z',
    '2027-03-28T18:00Z',
  ]);
});

it('reminds an hour later on the day that skips the chosen time', () => {
  setTestTimeZone('Europe/Berlin');
  expect(listFirstReminders(LONG_AGO, '2027-03-27T09:00Z', { hour: 2, minute: 30 })).toEqual([
    '2027-03-28T01:30Z',
    '2027-03-29T00:30Z',
  ]);
});

it('follows a change of time zone', () => {
  const [timeInUtc] = listFirstReminders(LONG_AGO, '2027-01-11T09:00Z');
  setTestTimeZone('Asia/Taipei');
  const [timeInTaipei] = listFirstReminders(LONG_AGO, '2027-01-11T09:00Z');
  expect([timeInUtc, timeInTaipei]).toEqual(['2027-01-11T20:00Z', '2027-01-11T12:00Z']);
});

it('has no reminders until they are turned on', async () => {
  const scope = await createTestScope();
  await addItem(scope, 'A [ferry].');
  expect(await listReminderTimes(scope)).toEqual([]);
});

it('has no reminders for an empty bank', async () => {
  const scope = await createTestScope();
  await writePreference(scope.database, REMINDER_PREFERENCE, { isEnabled: true, ...EVENING });
  expect(await listReminderTimes(scope)).toEqual([]);
});
