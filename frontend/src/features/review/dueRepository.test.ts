import { createTestScope, TEST_START_TIME, type TestScope } from '@/testing/testScope';
import { setTestTimeZone } from '@/testing/timeZone';

import { createDueRepository } from './dueRepository';
import { addItem } from './testing/reviewFixtures';

let scope: TestScope;

beforeEach(async () => {
  setTestTimeZone('UTC');
  scope = await createTestScope();
});

async function addItemsDueAt(isoTimes: string[]): Promise<void> {
  for (const [index, isoTime] of isoTimes.entries()) {
    await addItem(scope, `A [word${index}].`, { dueAt: Date.parse(isoTime) });
  }
}

async function readForecastCounts(): Promise<number[]> {
  return (await createDueRepository(scope).readForecast()).map(({ dueCount }) => dueCount);
}

it('counts the due items and finds the next due time', async () => {
  await addItem(scope, 'It was [called off].');
  await addItem(scope, 'A [ferry].');
  await addItem(scope, 'A [storm].', { dueAt: TEST_START_TIME + 1 });
  expect(await createDueRepository(scope).readDueSummary()).toEqual({
    dueCount: 2,
    duePhraseCount: 1,
    nextDueAt: TEST_START_TIME + 1,
  });
});

it('forecasts seven days, with overdue items under today', async () => {
  await addItemsDueAt([
    '2026-12-01T09:00Z',
    '2027-01-11T23:59Z',
    '2027-01-12T00:00Z',
    '2027-01-17T23:59Z',
    '2027-01-18T00:00Z',
  ]);
  expect(await readForecastCounts()).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

it('follows local midnight across a daylight saving change', async () => {
  setTestTimeZone('Europe/Berlin');
  scope.setNow(Date.parse('2027-03-27T12:00+01:00'));
  await addItemsDueAt(['2027-03-28T23:30+02:00', '2027-03-29T00:30+02:00']);
  expect(await readForecastCounts()).toEqual([0, 1, 1, 0, 0, 0, 0]);
});

it('moves an item to another day after a change of time zone', async () => {
  await addItemsDueAt(['2027-01-11T20:00Z']);
  const countsInUtc = await readForecastCounts();
  setTestTimeZone('Asia/Taipei');
  expect([countsInUtc, await readForecastCounts()]).toEqual([
    [1, 0, 0, 0, 0, 0, 0],
    [0, 1, 0, 0, 0, 0, 0],
  ]);
});
