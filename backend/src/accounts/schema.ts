import { AI_STYLES } from '@phrasefinch/contract/account';
import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  /** The expiry of the latest verified receipt. The tier is derived from it. */
  paidUntil: timestamp({ withTimezone: true }),
  aiStyle: text({ enum: AI_STYLES }).notNull().default('balanced'),
  timeZone: text().notNull().default('UTC'),
});

export type AccountRow = typeof accounts.$inferSelect;
