import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';
import { materials, segments } from './materials';
import type { TextRange } from '../../text/ranges';

export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    directionId: createDirectionIdColumn(),
    kind: text({ enum: ['phrase', 'word'] }).notNull(),
    surface: text().notNull(),
    matchKey: text().notNull(),
    /** The surface, lemma, reading, meaning and note, folded by createSearchColumns. */
    searchText: text().notNull(),
    /** The characters of `searchText`, by createSearchMask. The default has every bit, and so excludes no query. */
    searchMask: integer().notNull().default(-1),
    lemma: text(),
    reading: text(),
    /** Null until the dictionary has been asked, and empty when it had no entry. */
    meaning: text(),
    note: text(),
    priority: real().notNull(),
    /** When the clock last changed `priority`, or null if it never has. An earlier clock invalidates it. */
    priorityValidFrom: integer(),
    /** When the clock next changes `priority`, or null if it never will. */
    priorityExpiresAt: integer(),
    intervalDays: real().notNull(),
    dueAt: integer().notNull(),
    lastExamWrongAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('items_by_match_key').on(table.directionId, table.matchKey),
    // With the search columns in the index, a search reads only the rows that match.
    index('items_by_priority').on(
      table.directionId,
      table.kind,
      sql`priority DESC`,
      table.dueAt,
      table.searchText,
      table.searchMask,
    ),
    index('items_by_due_time').on(table.directionId, table.dueAt, table.kind),
    index('items_by_priority_expiry').on(table.directionId, table.priorityExpiresAt),
    index('items_by_priority_validity').on(table.directionId, table.priorityValidFrom),
    index('items_by_interval').on(table.directionId, table.intervalDays),
    index('items_by_creation').on(table.directionId, table.createdAt),
    index('items_by_last_mistake')
      .on(table.directionId, table.lastExamWrongAt)
      .where(sql`last_exam_wrong_at IS NOT NULL`),
    index('items_with_open_mistake')
      .on(table.directionId)
      .where(sql`due_at <= last_exam_wrong_at`),
    index('items_without_meaning')
      .on(table.directionId, table.createdAt)
      .where(sql`meaning IS NULL`),
  ],
);

export const contexts = sqliteTable(
  'contexts',
  {
    id: text().primaryKey(),
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    materialId: text().references(() => materials.id, { onDelete: 'set null' }),
    segmentId: text().references(() => segments.id, { onDelete: 'set null' }),
    sentence: text().notNull(),
    ranges: text({ mode: 'json' }).$type<TextRange[]>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('contexts_by_item').on(table.itemId, table.sentence),
    index('contexts_by_material').on(table.materialId, table.itemId),
    index('contexts_by_segment').on(table.segmentId),
  ],
);

export type Item = typeof items.$inferSelect;
export type ItemKind = Item['kind'];
export type Context = typeof contexts.$inferSelect;
