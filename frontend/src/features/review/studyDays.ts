import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { studyPeriods } from '@/database/schema/reviewEvents';
import type { DirectionScope } from '@/database/scope';

import { getDayStart } from './calendarDays';

const STUDY_PERIOD_MS = 15 * 60_000;
const STREAK_PAGE_DAY_COUNT = 120;

export interface StudyDay {
  startsAt: number;
  answerCount: number;
}

export async function recordAnswer(
  transaction: Queryable,
  directionId: string,
  time: number,
): Promise<void> {
  await transaction
    .insert(studyPeriods)
    .values({ directionId, startsAt: time - (time % STUDY_PERIOD_MS), answerCount: 1 })
    .onConflictDoUpdate({
      target: [studyPeriods.directionId, studyPeriods.startsAt],
      set: { answerCount: sql`${studyPeriods.answerCount} + 1` },
    });
}

/** Returns `dayCount` calendar days of the phone's time zone, from the one that contains `firstTime`. */
export async function listStudyDays(
  { database, direction }: DirectionScope,
  firstTime: number,
  dayCount: number,
): Promise<StudyDay[]> {
  const dayRanges = Array.from({ length: dayCount }, (_, index) => [
    getDayStart(firstTime, index),
    getDayStart(firstTime, index + 1),
  ]);
  const answerCountOfDay = database
    .select({ answerCount: sql`total(${studyPeriods.answerCount})` })
    .from(studyPeriods)
    .where(
      and(
        eq(studyPeriods.directionId, direction.id),
        gte(studyPeriods.startsAt, sql`day.value ->> 0`),
        lt(studyPeriods.startsAt, sql`day.value ->> 1`),
      ),
    );
  return database
    .select({
      startsAt: sql<number>`day.value ->> 0`,
      answerCount: sql<number>`${answerCountOfDay}`,
    })
    .from(sql`json_each(${JSON.stringify(dayRanges)}) AS day`)
    .orderBy(sql`day.key`);
}

/** Counts the consecutive study days up to today. Today cannot break the streak before it ends. */
export async function readStreak(scope: DirectionScope): Promise<number> {
  const today = getDayStart(scope.getNow());
  let streak = 0;
  for (let pageNumber = 1; ; pageNumber += 1) {
    const firstDay = getDayStart(today, 1 - pageNumber * STREAK_PAGE_DAY_COUNT);
    const days = await listStudyDays(scope, firstDay, STREAK_PAGE_DAY_COUNT);
    for (const day of days.reverse()) {
      if (day.answerCount > 0) streak += 1;
      else if (day.startsAt !== today) return streak;
    }
  }
}
