import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
  (table) => [index('review_events_by_item').on(table.itemId, table.at)],
);

export type ReviewEvent = typeof reviewEvents.$inferSelect;
