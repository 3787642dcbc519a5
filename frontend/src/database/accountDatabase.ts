import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import { runInTransaction, type SqliteConnection, type SqlValue } from './connection';
import { createItemCountTriggers } from './itemCountTriggers';
import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';

/** The database or a transaction. */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  | 'select'
  | 'selectDistinct'
  | 'insert'
  | 'update'
  | 'delete'
  | 'run'
  | 'values'
  | 'with'
  | '$with'
  | '$count'
>;

export interface AccountDatabase extends Queryable {
  /**
   * Runs `task` atomically while every other statement waits. Inside it, query only through
   * `transaction`: a query on the database itself would wait for this call forever.
   */
  runTransaction: <Result>(task: (transaction: Queryable) => Promise<Result>) => Promise<Result>;
  /** Waits for queued statements. A second call does nothing more. */
  close: () => Promise<void>;
}

function createQueryable(execute: SqliteConnection['execute']): Queryable {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await execute(sql, parameters);
      // For `get`, Drizzle expects the first row or undefined, although its type says an array.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // This driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Migrates an account's SQLite file and wraps it for repositories. A failure closes the connection. */
export async function prepareAccountDatabase(
  connection: SqliteConnection,
): Promise<AccountDatabase> {
  try {
    // Foreign keys go on afterwards: a migration that rebuilds a table must not cascade its deletion.
    await migrateDatabase(connection, migrations);
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA foreign_keys = ON');
    await createItemCountTriggers(createQueryable(connection.execute));
  } catch (error) {
    await connection.close();
    throw error;
  }

  let closePromise: Promise<void> | undefined;
  const runExclusively = pLimit(1);
  const transaction = createQueryable(connection.execute);
  const database = createQueryable((sql, parameters) =>
    runExclusively(() => connection.execute(sql, parameters)),
  );
  return Object.assign(database, {
    runTransaction: <Result>(task: (transaction: Queryable) => Promise<Result>) =>
      runExclusively(() => runInTransaction(connection, () => task(transaction))),
    close: () => (closePromise ??= runExclusively(() => connection.close())),
  });
}
