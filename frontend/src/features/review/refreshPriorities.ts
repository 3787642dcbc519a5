import { and, eq, gt, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { items } from '@/database/schema/items';
import { reviewEvents } from '@/database/schema/reviewEvents';
import type { DirectionScope } from '@/database/scope';

import { calculatePriority } from './priority';

/** After a long absence, other statements get their turn between batches of this size. */
const ITEMS_PER_TRANSACTION = 500;

/** Calculates the priorities of the items that match `condition` from their events, and stores them. */
export async function recalculatePriorities(
  transaction: Queryable,
  condition: SQL,
  now: number,
): Promise<void> {
  const inputRows = await transaction
    .select({
      id: items.id,
      kind: items.kind,
      dueAt: items.dueAt,
      examWrongTimes:
        sql`json_group_array(${reviewEvents.at}) FILTER (WHERE ${eq(reviewEvents.type, 'examWrong')})`.mapWith(
          (json: string): number[] => JSON.parse(json),
        ),
      revealFreeRevisitCount: sql<number>`total(${reviewEvents.isRevealFree})`,
    })
    .from(items)
    .leftJoin(reviewEvents, eq(reviewEvents.itemId, items.id))
    .where(condition)
    .groupBy(items.id);

  const results = inputRows.map((row) => ({ id: row.id, ...calculatePriority(row, now) }));
  await transaction
    .update(items)
    .set({
      priority: sql`result.value ->> 'priority'`,
      priorityValidFrom: sql`result.value ->> 'priorityValidFrom'`,
      priorityExpiresAt: sql`result.value ->> 'priorityExpiresAt'`,
    })
    .from(sql`json_each(${JSON.stringify(results)}) AS result`)
    .where(eq(items.id, sql`result.value ->> 'id'`));
}

/** Two searches rather than one OR, so that each uses its own index. */
async function listStaleItemIds({ database, direction, getNow }: DirectionScope) {
  function selectItemIds(condition: SQL) {
    return database
      .select({ id: items.id })
      .from(items)
      .where(and(eq(items.directionId, direction.id), condition));
  }

  const now = getNow();
  const rows = await selectItemIds(lte(items.priorityExpiresAt, now))
    .unionAll(selectItemIds(gt(items.priorityValidFrom, now)))
    .limit(ITEMS_PER_TRANSACTION);
  return rows.map(({ id }) => id);
}

/**
 * Recalculates the priorities that the clock has outdated, by moving forward or back.
 * Call it before any read that uses `priority`, and never inside a transaction.
 */
export async function refreshPriorities(scope: DirectionScope): Promise<void> {
  const itemIds = await listStaleItemIds(scope);
  if (itemIds.length === 0) return;
  await scope.database.runTransaction((transaction) =>
    recalculatePriorities(transaction, inArray(items.id, itemIds), scope.getNow()),
  );
  if (itemIds.length === ITEMS_PER_TRANSACTION) await refreshPriorities(scope);
}
