import { and, between, eq, gte, lt, type SQL, sql } from 'drizzle-orm';

import { DAY_MS } from '@/i18n/calendarDays';

import type { Queryable } from './accountDatabase';
import { dueCounts, intervalCounts } from './schema/itemCounts';
import { type ItemKind, items } from './schema/items';

export type ItemCounts = Record<ItemKind | 'total', number>;

type CountedTable = typeof items | typeof dueCounts | typeof intervalCounts;

async function readCounts(
  database: Queryable,
  table: CountedTable,
  condition: SQL | undefined,
): Promise<ItemCounts> {
  const aggregate = 'itemCount' in table ? sql`total(${table.itemCount})` : sql`count(*)`;
  const [{ total, phrase } = { total: 0, phrase: 0 }] = await database
    .select({
      total: sql<number>`${aggregate}`,
      phrase: sql<number>`${aggregate} FILTER (WHERE ${eq(table.kind, 'phrase')})`,
    })
    .from(table)
    .where(condition);
  return { total, phrase, word: total - phrase };
}

/** Counts all items, or those in a range of intervals. The bounds are whole days, `maxDays` exclusive. */
export function countItems(
  database: Queryable,
  directionId: string,
  { minDays = 0, maxDays }: { minDays?: number; maxDays?: number } = {},
): Promise<ItemCounts> {
  const isInRange = and(
    eq(intervalCounts.directionId, directionId),
    gte(intervalCounts.days, minDays),
    maxDays === undefined ? undefined : lt(intervalCounts.days, maxDays),
  );
  return readCounts(database, intervalCounts, isInRange);
}

/** Counts the items whose dueAt is at or before `time`. */
export async function countDueItems(
  database: Queryable,
  directionId: string,
  time: number,
): Promise<ItemCounts> {
  const days = Math.floor(time / DAY_MS);
  const isEarlierDay = and(eq(dueCounts.directionId, directionId), lt(dueCounts.days, days));
  // Only part of the day that contains `time` is due, so its items are counted one by one.
  const isDueOnLastDay = and(
    eq(items.directionId, directionId),
    between(items.dueAt, days * DAY_MS, time),
  );
  const [earlierDays, lastDay] = await Promise.all([
    readCounts(database, dueCounts, isEarlierDay),
    readCounts(database, items, isDueOnLastDay),
  ]);
  return {
    total: earlierDays.total + lastDay.total,
    phrase: earlierDays.phrase + lastDay.phrase,
    word: earlierDays.word + lastDay.word,
  };
}
