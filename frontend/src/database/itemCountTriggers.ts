import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { DAY_MS } from '@/i18n/calendarDays';

type Runner = Pick<SqliteRemoteDatabase, 'run'>;

/** Adds the trigger's `new` item to the counts, or subtracts its `old` one. */
function createCountStatements(item: 'old' | 'new'): string {
  const daysByTable = {
    interval_counts: `CAST(${item}.interval_days AS INTEGER)`,
    due_counts: `${item}.due_at / ${DAY_MS}`,
  };
  const statements = Object.entries(daysByTable).map(([table, days]) => {
    const key = `${item}.direction_id, ${days}, ${item}.kind`;
    const hasKey = `(direction_id, days, kind) = (${key})`;
    return item === 'new'
      ? `INSERT INTO ${table} (direction_id, days, kind, item_count) VALUES (${key}, 1)
           ON CONFLICT DO UPDATE SET item_count = item_count + 1;`
      : `UPDATE ${table} SET item_count = item_count - 1 WHERE ${hasKey};
         DELETE FROM ${table} WHERE ${hasKey} AND item_count = 0;`;
  });
  return statements.join('\n');
}

const TRIGGERS = {
  count_inserted_item: `AFTER INSERT ON main.items BEGIN ${createCountStatements('new')} END`,
  count_deleted_item: `AFTER DELETE ON main.items BEGIN ${createCountStatements('old')} END`,
  count_updated_item: `AFTER UPDATE OF direction_id, kind, interval_days, due_at ON main.items
    BEGIN ${createCountStatements('old')} ${createCountStatements('new')} END`,
};

/**
 * Keeps the tables of schema/itemCounts.ts current on this connection. The triggers are temporary
 * because Drizzle's migrations neither create triggers nor keep them when they rebuild a table.
 * A migration that changes the counted columns must therefore also correct the counts.
 */
export async function createItemCountTriggers(database: Runner): Promise<void> {
  for (const [name, definition] of Object.entries(TRIGGERS)) {
    await database.run(sql.raw(`CREATE TEMP TRIGGER IF NOT EXISTS ${name} ${definition}`));
  }
}

/** For a transaction that writes the counts itself. A rollback brings the triggers back. */
export async function dropItemCountTriggers(transaction: Runner): Promise<void> {
  for (const name of Object.keys(TRIGGERS)) await transaction.run(sql.raw(`DROP TRIGGER ${name}`));
}
