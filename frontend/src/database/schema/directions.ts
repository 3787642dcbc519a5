import { LANGUAGES } from '@phrasefinch/contract/languages';
import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const directions = sqliteTable(
  'directions',
  {
    id: text().primaryKey(),
    accountId: text().notNull(),
    baseLang: text({ enum: LANGUAGES }).notNull(),
    targetLang: text({ enum: LANGUAGES }).notNull(),
    createdAt: integer().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('directions_pair').on(table.baseLang, table.targetLang),
    uniqueIndex('directions_single_active')
      .on(table.active)
      .where(sql`active = 1`),
    check('directions_languages_differ', sql`base_lang <> target_lang`),
  ],
);

export type Direction = typeof directions.$inferSelect;

/** The column that ties a row to its direction, and deletes the row with it. */
export function createDirectionIdColumn() {
  return text()
    .notNull()
    .references(() => directions.id, { onDelete: 'cascade' });
}
