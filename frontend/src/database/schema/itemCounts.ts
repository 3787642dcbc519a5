// Counting items takes time in proportion to their number, so screens add up these rows instead.
// The triggers of ../itemCountTriggers.ts maintain them.
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createDirectionIdColumn } from './directions';

function createCountTable(name: string) {
  return sqliteTable(
    name,
    {
      directionId: createDirectionIdColumn(),
      days: integer().notNull(),
      kind: text({ enum: ['phrase', 'word'] }).notNull(),
      itemCount: integer().notNull(),
    },
    (table) => [primaryKey({ columns: [table.directionId, table.days, table.kind] })],
  );
}

/** Items by `intervalDays`, rounded down to `days`. */
export const intervalCounts = createCountTable('interval_counts');

/** Items by `dueAt`, rounded down to `days` since the epoch. */
export const dueCounts = createCountTable('due_counts');
