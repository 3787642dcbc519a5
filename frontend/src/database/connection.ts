export type SqlValue = string | number | null;

/** One open SQLite file. expo-sqlite implements it on the phone, and sql.js in tests. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not mask the cause.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
