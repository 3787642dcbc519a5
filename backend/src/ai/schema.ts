import { date, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/schema';

/** One row per account, overwritten each day, so that no two days can be open at once. */
export const usageCounters = pgTable('usage_counters', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  day: date().notNull(),
  aiRequests: integer().notNull(),
  /** Fixed by the day's first request. A later change of time zone does not move it. */
  resetAt: timestamp({ withTimezone: true }).notNull(),
  /** The zone whose midnight `resetAt` is. */
  timeZone: text().notNull(),
});

export type UsageCounter = typeof usageCounters.$inferSelect;
