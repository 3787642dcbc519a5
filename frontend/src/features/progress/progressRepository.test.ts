import { createId } from '@/database/createId';
import { exams } from '@/database/schema/exams';
import { addItem, reviewAt } from '@/features/review/testing/reviewFixtures';
import { createTestScope, type TestScope } from '@/testing/testScope';
import { setTestTimeZone } from '@/testing/timeZone';

import { createProgressRepository } from './progressRepository';

let scope: TestScope;
let repository: ReturnType<typeof createProgressRepository>;

beforeEach(async () => {
  setTestTimeZone('UTC');
  scope = await createTestScope();
  repository = createProgressRepository(scope);
});

async function addItemsWithIntervals(intervals: number[]): Promise<void> {
  for (const [index, intervalDays] of intervals.entries()) {
    await addItem(scope, `A [word${index}].`, { intervalDays });
  }
}

async function addExam(score: number, finishedAt: number | null): Promise<void> {
  await scope.database.insert(exams).values({
    id: createId(),
    directionId: scope.direction.id,
    kind: 'practice',
    startedAt: finishedAt ?? 0,
    finishedAt,
    score,
    total: 20,
  });
}

async function listScores(): Promise<number[]> {
  return (await repository.listExamScores()).map(({ score }) => score);
}

it('counts an item as lasting from 30 days', async () => {
  await addItemsWithIntervals([29.9, 30, 120]);
  expect(await repository.readTotals()).toMatchObject({ savedCount: 3, lastingCount: 2 });
});

it('puts each item in one interval group', async () => {
  await addItemsWithIntervals([1, 1.9, 2, 7, 29.9, 30, 90, 120]);
  expect((await repository.listIntervalGroups()).map(({ itemCount }) => itemCount)).toEqual([
    2, 1, 2, 1, 2,
  ]);
});

it('lists the last 12 scores, oldest first', async () => {
  for (let score = 1; score <= 13; score += 1) await addExam(score, score);
  expect(await listScores()).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);
});

it('leaves out an unfinished exam', async () => {
  await addExam(5, null);
  expect(await listScores()).toEqual([]);
});

it('lists the days of the previous month from the last day of a longer one', async () => {
  await reviewAt(scope, ['2027-02-28T23:59Z', '2027-03-01T00:00Z', '2027-03-31T12:00Z']);
  const answerCounts = (await repository.listMonthDays(-1)).map(({ answerCount }) => answerCount);
  expect(answerCounts).toEqual([...Array(27).fill(0), 1]);
});
