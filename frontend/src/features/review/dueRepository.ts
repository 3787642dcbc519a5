import { and, eq, gt, gte, lt, min } from 'drizzle-orm';

import { countDueItems } from '@/database/itemCounts';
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
    const [counts, nextDueAt] = await Promise.all([
      countDueItems(database, direction.id, now),
      findFirstDueTime(now),
    ]);
    return { dueCount: counts.total, duePhraseCount: counts.phrase, nextDueAt };
  }

  /** Counts the items that fall due on each calendar day. Today includes the overdue ones. */
  function readForecast(): Promise<ForecastDay[]> {
    const now = getNow();
    return Promise.all(
      Array.from({ length: FORECAST_DAY_COUNT }, async (_, dayOffset) => {
        const startsAt = getDayStart(now, dayOffset);
        const endsAt = getDayStart(now, dayOffset + 1);
        const isDueThatDay = and(
          isInDirection,
          gte(items.dueAt, startsAt),
          lt(items.dueAt, endsAt),
        );
        const dueCount =
          dayOffset === 0
            ? (await countDueItems(database, direction.id, endsAt - 1)).total
            : await database.$count(items, isDueThatDay);
        return { startsAt, dueCount };
      }),
    );
  }

  return { findFirstDueTime, readDueSummary, readForecast };
}
