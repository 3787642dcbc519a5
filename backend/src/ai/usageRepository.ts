import { and, type Column, eq, gt, lt, lte, or, sql } from 'drizzle-orm';

import { type UsageCounter, usageCounters } from './schema';
import type { Database } from '../database/connection';

export async function findUsageCounter(
  database: Database,
  accountId: string,
): Promise<UsageCounter | undefined> {
  const [counter] = await database
    .select()
    .from(usageCounters)
    .where(eq(usageCounters.accountId, accountId));
  return counter;
}

/**
 * Adds one request in a single statement, so that simultaneous requests cannot pass `limit`.
 * A stored counter that has expired is replaced by `today`. Returns undefined at the limit.
 */
export async function incrementUsageCounter(
  database: Database,
  today: UsageCounter,
  { limit, now }: { limit: number; now: Date },
): Promise<UsageCounter | undefined> {
  const isExpired = lte(usageCounters.resetAt, now);
  const replaceIfExpired = (column: Column, value: unknown) =>
    sql`case when ${isExpired} then ${value} else ${column} end`;

  const [counter] = await database
    .insert(usageCounters)
    .values({ ...today, aiRequests: 1 })
    .onConflictDoUpdate({
      target: usageCounters.accountId,
      set: {
        aiRequests: sql`${replaceIfExpired(usageCounters.aiRequests, 0)} + 1`,
        day: replaceIfExpired(usageCounters.day, today.day),
        resetAt: replaceIfExpired(usageCounters.resetAt, today.resetAt),
        timeZone: replaceIfExpired(usageCounters.timeZone, today.timeZone),
      },
      setWhere: or(isExpired, lt(usageCounters.aiRequests, limit)),
    })
    .returning();
  return counter;
}

/** Removes one request, unless the day that ends at `resetAt` has already been replaced. */
export async function decrementUsageCounter(
  database: Database,
  accountId: string,
  resetAt: Date,
): Promise<void> {
  await database
    .update(usageCounters)
    .set({ aiRequests: sql`${usageCounters.aiRequests} - 1` })
    .where(
      and(
        eq(usageCounters.accountId, accountId),
        eq(usageCounters.resetAt, resetAt),
        gt(usageCounters.aiRequests, 0),
      ),
    );
}
