import initSqlJs from 'sql.js';

import type { SqliteConnection, SqlValue } from '@/database/connection';

/** Opens real SQLite in memory. `close` keeps the data, as closing a file would. */
export async function openSqlJsConnection(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        // The schema has no BLOB column, so every value is an SqlValue.
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => undefined,
  };
}
