import { and, eq, gte, lt, notExists, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { studyPeriods } from '@/database/schema/reviewEvents';
import type { DirectionScope } from '@/database/scope';
import { getDayStart, MINUTE_MS } from '@/i18n/calendarDays';

const STUDY_PERIOD_MS = 15 * MINUTE_MS;
const STREAK_PAGE_DAY_COUNT = 200;
const DAY_START = sql<number>`day.value ->> 0`;
const DAY_END = sql<number>`day.value ->> 1`;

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

/** Returns a table `day` of local calendar days, from the one that contains `firstTime`. */
function createDayTable(firstTime: number, dayCount: number) {
  const dayStarts = Array.from({ length: dayCount + 1 }, (_, index) =>
    getDayStart(firstTime, index),
  );
  const dayRanges = dayStarts.slice(1).map((dayEnd, index) => [dayStarts[index], dayEnd]);
  return sql`json_each(${JSON.stringify(dayRanges)}) AS day`;
}

function matchPeriodsOfDay(directionId: string) {
  const { startsAt } = studyPeriods;
  return and(
    eq(studyPeriods.directionId, directionId),
    gte(startsAt, DAY_START),
    lt(startsAt, DAY_END),
  );
}

/** Returns `dayCount` calendar days of the phone's time zone, from the one that contains `firstTime`. */
export async function listStudyDays(
  { database, direction }: DirectionScope,
  firstTime: number,
  dayCount: number,
): Promise<StudyDay[]> {
  const answerCountOfDay = database
    .select({ answerCount: sql`total(${studyPeriods.answerCount})` })
    .from(studyPeriods)
    .where(matchPeriodsOfDay(direction.id));
  return database
    .select({ startsAt: DAY_START, answerCount: sql<number>`${answerCountOfDay}` })
    .from(createDayTable(firstTime, dayCount))
    .orderBy(sql`day.key`);
}

/** Counts the consecutive study days up to today. Today cannot break the streak before it ends. */
export async function readStreak(scope: DirectionScope): Promise<number> {
  const { database, direction } = scope;
  const now = scope.getNow();
  const [today] = await listStudyDays(scope, now, 1);
  const todayCount = today?.answerCount ? 1 : 0;
  const periodsOfDay = database.select().from(studyPeriods).where(matchPeriodsOfDay(direction.id));

  for (let firstDaysAgo = STREAK_PAGE_DAY_COUNT; ; firstDaysAgo += STREAK_PAGE_DAY_COUNT) {
    const [lastMissedDay] = await database
      .select({ index: sql<number>`day.key` })
      .from(createDayTable(getDayStart(now, -firstDaysAgo), STREAK_PAGE_DAY_COUNT))
      .where(notExists(periodsOfDay))
      .orderBy(sql`day.key DESC`)
      .limit(1);
    if (lastMissedDay) return todayCount + firstDaysAgo - lastMissedDay.index - 1;
  }
}
