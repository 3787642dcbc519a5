import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from './accountDatabase';

const ROWS_PER_STATEMENT = 5_000;

/**
 * Inserts complete rows in bulk. Each statement crosses to native code with a single JSON
 * parameter, which is many times faster than one bound parameter for each value.
 */
export async function insertRows<Table extends SQLiteTable>(
  database: Queryable,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnValues = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));

  function encodeRow(row: Table['$inferSelect']): unknown[] {
    return columns.map(([key, column]) =>
      row[key] === null ? null : column.mapToDriverValue(row[key]),
    );
  }

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT).map(encodeRow));
    await database.insert(table).select(sql`SELECT ${columnValues} FROM json_each(${batch})`);
  }
}
