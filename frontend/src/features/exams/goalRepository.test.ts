import { createTestScope } from '@/testing/testScope';
import { setTestTimeZone } from '@/testing/timeZone';

import { createGoalRepository } from './goalRepository';

/** `now` and `examTime` are local times in `timeZone`. */
async function setGoal(timeZone: string, now: string, examTime: string) {
  setTestTimeZone(timeZone);
  const scope = await createTestScope();
  scope.setNow(Date.parse(now));
  const repository = createGoalRepository(scope);
  const isStored = await repository.setExamDate(Date.parse(examTime));
  return { scope, repository, isStored };
}

it.each([
  ['the start of daylight saving', 'America/New_York', '2027-03-13T23:30', '2027-03-15T00:00'],
  ['the end of daylight saving', 'Europe/Berlin', '2027-10-30T00:10', '2027-11-01T23:50'],
  ['a day that has no midnight', 'America/Santiago', '2027-09-03T12:00', '2027-09-05T12:00'],
])('counts 2 calendar days across %s', async (_name, timeZone, now, examTime) => {
  const { repository } = await setGoal(timeZone, now, examTime);
  expect((await repository.findCountdown())?.dayCount).toBe(2);
});

it('keeps the exam day, and counts from the local day, after a change of time zone', async () => {
  const { repository } = await setGoal('Asia/Taipei', '2027-03-10T08:00', '2027-03-13T00:00');
  setTestTimeZone('America/Los_Angeles');
  expect(await repository.findCountdown()).toEqual({
    examTime: Date.parse('2027-03-13T00:00-08:00'),
    dayCount: 4,
  });
});

it('accepts today, even at an earlier hour', async () => {
  const { repository } = await setGoal('UTC', '2027-03-10T18:00', '2027-03-10T00:00');
  expect((await repository.findCountdown())?.dayCount).toBe(0);
});

it('rejects yesterday', async () => {
  const { repository, isStored } = await setGoal('UTC', '2027-03-10T00:05', '2027-03-09T23:55');
  expect({ isStored, countdown: await repository.findCountdown() }).toEqual({
    isStored: false,
    countdown: null,
  });
});

it('counts below zero once the day has passed', async () => {
  const { scope, repository } = await setGoal('UTC', '2027-03-10T12:00', '2027-03-10T12:00');
  scope.setNow(Date.parse('2027-03-11T00:00'));
  expect((await repository.findCountdown())?.dayCount).toBe(-1);
});
