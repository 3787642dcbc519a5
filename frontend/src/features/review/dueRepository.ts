import { and, count, eq, gt, gte, lt, lte, min, sql } from 'drizzle-orm';

import { items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';
import { getDayStart } from '@/i18n/calendarDays';

const FORECAST_DAY_COUNT = 7;

export interface DueSummary {
  dueCount: number;
  duePhraseCount: number;
  /** When the next item that is not yet due will be, or null if there is none. */
  nextDueAt: number | null;
}

export interface ForecastDay {
  startsAt: number;
  dueCount: number;
}

export function createDueRepository({ database, direction, getNow }: DirectionScope) {
  const isInDirection = eq(items.directionId, direction.id);

  /** Returns the earliest dueAt, after `afterTime` if one is given. */
  async function findFirstDueTime(afterTime?: number): Promise<number | null> {
    const [row] = await database
      .select({ dueAt: min(items.dueAt) })
      .from(items)
      .where(and(isInDirection, afterTime === undefined ? undefined : gt(items.dueAt, afterTime)));
    return row?.dueAt ?? null;
  }

  async function readDueSummary(): Promise<DueSummary> {
    const now = getNow();
    const [counts = { dueCount: 0, duePhraseCount: 0 }] = await database
      .select({
        dueCount: count(),
        duePhraseCount: sql<number>`count(*) FILTER (WHERE ${eq(items.kind, 'phrase')})`,
      })
      .from(items)
      .where(and(isInDirection, lte(items.dueAt, now)));
    return { ...counts, nextDueAt: await findFirstDueTime(now) };
  }

  /** Counts the items that fall due on each calendar day. Today includes the overdue ones. */
  function readForecast(): Promise<ForecastDay[]> {
    const now = getNow();
    return Promise.all(
      Array.from({ length: FORECAST_DAY_COUNT }, async (_, dayOffset) => {
        const startsAt = getDayStart(now, dayOffset);
        const isDueThatDay = and(
          isInDirection,
          dayOffset === 0 ? undefined : gte(items.dueAt, startsAt),
          lt(items.dueAt, getDayStart(now, dayOffset + 1)),
        );
        return { startsAt, dueCount: await database.$count(items, isDueThatDay) };
      }),
    );
  }

  return { findFirstDueTime, readDueSummary, readForecast };
}
