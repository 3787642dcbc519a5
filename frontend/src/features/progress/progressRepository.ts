import dayjs from 'dayjs';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { countItems } from '@/database/itemCounts';
import { exams } from '@/database/schema/exams';
import type { DirectionScope } from '@/database/scope';
import { listStudyDays, readStreak } from '@/features/review/studyDays';

const LASTING_INTERVAL_DAYS = 30;
const MAX_SCORE_COUNT = 12;

/** Each group ends where the next one starts. */
const INTERVAL_GROUPS = [
  { name: 'new', minDays: 0 },
  { name: 'days', minDays: 2 },
  { name: 'weeks', minDays: 7 },
  { name: 'months', minDays: LASTING_INTERVAL_DAYS },
  { name: 'longest', minDays: 90 },
] as const;

export interface IntervalGroup {
  name: (typeof INTERVAL_GROUPS)[number]['name'];
  itemCount: number;
}

export interface ExamScore {
  id: string;
  finishedAt: number;
  score: number;
  total: number;
}

export function createProgressRepository(scope: DirectionScope) {
  const { database, direction } = scope;

  async function countItemsByInterval(minDays: number, maxDays?: number): Promise<number> {
    return (await countItems(database, direction.id, { minDays, maxDays })).total;
  }

  async function readTotals() {
    return {
      savedCount: await countItemsByInterval(0),
      lastingCount: await countItemsByInterval(LASTING_INTERVAL_DAYS),
      streak: await readStreak(scope),
    };
  }

  function listIntervalGroups(): Promise<IntervalGroup[]> {
    return Promise.all(
      INTERVAL_GROUPS.map(async ({ name, minDays }, index) => ({
        name,
        itemCount: await countItemsByInterval(minDays, INTERVAL_GROUPS[index + 1]?.minDays),
      })),
    );
  }

  /** Returns the latest finished exams and practices, oldest first. */
  async function listExamScores(): Promise<ExamScore[]> {
    const scores = await database
      .select({
        id: exams.id,
        finishedAt: sql<number>`${exams.finishedAt}`,
        score: exams.score,
        total: exams.total,
      })
      .from(exams)
      .where(
        and(eq(exams.directionId, direction.id), isNotNull(exams.finishedAt), gt(exams.total, 0)),
      )
      .orderBy(desc(exams.startedAt))
      .limit(MAX_SCORE_COUNT);
    return scores.sort((first, second) => first.finishedAt - second.finishedAt);
  }

  /** Returns the days of the calendar month that is `monthOffset` months from the current one. */
  function listMonthDays(monthOffset: number) {
    const month = dayjs(scope.getNow()).startOf('month').add(monthOffset, 'month');
    return listStudyDays(scope, month.valueOf(), month.daysInMonth());
  }

  return { readTotals, listIntervalGroups, listExamScores, listMonthDays };
}
