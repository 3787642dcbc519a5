import { items } from '@/database/schema/items';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';
import { setTestTimeZone } from '@/testing/timeZone';

import { listStudyDays, readStreak, recordAnswer } from './studyDays';
import { addItem, advanceDays, logEvent, reviewAt } from './testing/reviewFixtures';

const TWO_DAYS = ['2027-01-10T09:00Z', '2027-01-11T09:00Z'];

let scope: TestScope;

beforeEach(async () => {
  setTestTimeZone('UTC');
  scope = await createTestScope();
});

it('counts consecutive days once each', async () => {
  await reviewAt(scope, ['2027-01-08T09:00Z', ...TWO_DAYS, '2027-01-11T18:00Z']);
  expect(await readStreak(scope)).toBe(2);
});

it('keeps the streak on a day that has no answer yet', async () => {
  await reviewAt(scope, TWO_DAYS);
  advanceDays(scope, 1);
  expect(await readStreak(scope)).toBe(2);
});

it('ends the streak after a whole day without an answer', async () => {
  await reviewAt(scope, TWO_DAYS);
  advanceDays(scope, 2);
  expect(await readStreak(scope)).toBe(0);
});

it('keeps the streak when the reviewed item is deleted', async () => {
  await reviewAt(scope, TWO_DAYS);
  await scope.database.delete(items);
  expect(await readStreak(scope)).toBe(2);
});

it('keeps a streak to its direction', async () => {
  await reviewAt(scope, TWO_DAYS);
  expect(
    await readStreak(await addTestDirection(scope, { baseLang: 'en', targetLang: 'es' })),
  ).toBe(0);
});

it('counts a streak of more than a year', async () => {
  for (let dayIndex = 0; dayIndex < 400; dayIndex += 1) {
    advanceDays(scope, 1);
    await recordAnswer(scope.database, scope.direction.id, scope.getNow());
  }
  expect(await readStreak(scope)).toBe(400);
});

it.each([
  ['examCorrect', 1],
  ['examWrong', 1],
  ['detail', 0],
  ['pronounce', 0],
] as const)('gives a day with only %s a streak of %i', async (type, expectedStreak) => {
  await logEvent(scope, await addItem(scope, 'A [ferry].'), type);
  expect(await readStreak(scope)).toBe(expectedStreak);
});

it('counts the 23-hour day of a daylight saving change', async () => {
  setTestTimeZone('America/New_York');
  await reviewAt(scope, [
    '2027-03-13T23:30-05:00',
    '2027-03-14T23:30-04:00',
    '2027-03-15T00:10-04:00',
  ]);
  expect(await readStreak(scope)).toBe(3);
});

it('counts both ends of a 25-hour day as one day', async () => {
  setTestTimeZone('America/New_York');
  await reviewAt(scope, ['2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00']);
  expect(await readStreak(scope)).toBe(1);
});

it('counts a day whose midnight daylight saving skips', async () => {
  setTestTimeZone('America/Havana');
  await reviewAt(scope, [
    '2027-03-13T23:50-05:00',
    '2027-03-14T01:05-04:00',
    '2027-03-15T00:05-04:00',
  ]);
  expect(await readStreak(scope)).toBe(3);
});

it('regroups the same answers after a change of time zone', async () => {
  await reviewAt(scope, ['2027-01-10T15:00Z', '2027-01-10T17:00Z']);
  const streakInUtc = await readStreak(scope);
  setTestTimeZone('Asia/Taipei');
  expect([streakInUtc, await readStreak(scope)]).toEqual([1, 2]);
});

it('splits answers at midnight in a zone with a 45-minute offset', async () => {
  setTestTimeZone('Asia/Kathmandu');
  await reviewAt(scope, [
    '2027-01-10T23:58+05:45',
    '2027-01-10T23:59+05:45',
    '2027-01-11T00:00+05:45',
  ]);
  const days = await listStudyDays(scope, Date.parse('2027-01-10T12:00+05:45'), 3);
  expect(days.map(({ answerCount }) => answerCount)).toEqual([2, 1, 0]);
});
