import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';
import { items } from './items';

export const reviewEvents = sqliteTable(
  'review_events',
  {
    id: text().primaryKey(),
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    type: text({
      enum: ['reveal', 'revisit', 'pronounce', 'detail', 'examCorrect', 'examWrong'],
    }).notNull(),
    /** True for a revisit of a due item that was not revealed. */
    isRevealFree: integer({ mode: 'boolean' }).notNull().default(false),
    at: integer().notNull(),
  },
  // The last two columns let a priority be calculated from the index alone.
  (table) => [
    index('review_events_by_item').on(table.itemId, table.at, table.type, table.isRevealFree),
  ],
);

/**
 * Cards and exam answers counted by quarter hour. Every time zone's midnight is on a quarter hour,
 * so the rows add up to calendar days in any zone. Unlike events, they outlive a deleted item.
 */
export const studyPeriods = sqliteTable(
  'study_periods',
  {
    directionId: createDirectionIdColumn(),
    startsAt: integer().notNull(),
    answerCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.directionId, table.startsAt] })],
);

export type ReviewEvent = typeof reviewEvents.$inferSelect;
