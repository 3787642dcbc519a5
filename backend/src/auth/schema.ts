import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/schema';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

/** One row per address, so a newer code replaces the older one. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Fixed-window counters that all processes share. */
export const rateLimitWindows = pgTable('rate_limit_windows', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
