import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/schema';

/**
 * A row is inserted before the first byte reaches the store and removed after the last byte has
 * left it, so the cleanup job can find every file that a crashed process left behind.
 */
export const mediaFiles = pgTable(
  'media_files',
  {
    key: uuid().primaryKey().defaultRandom(),
    /** Null after the account is deleted, until the file is removed from the store. */
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    status: text({ enum: ['uploading', 'stored', 'deleted'] }).notNull(),
    /** While status is 'uploading', the share of the quota that the upload has reserved. */
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    contentType: text().notNull().default('application/octet-stream'),
    /** An upload that is not renewed by this time belongs to a process that has stopped. */
    leaseExpiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('media_files_account_id_index').on(table.accountId),
    index('media_files_cleanup_index')
      .on(table.status)
      .where(sql`${table.status} <> 'stored'`),
  ],
);

export type MediaFileRow = typeof mediaFiles.$inferSelect;
