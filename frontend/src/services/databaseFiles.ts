import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { type AccountDatabase, prepareAccountDatabase } from '@/database/accountDatabase';
import type { SqliteConnection, SqlValue } from '@/database/connection';

/** One SQLite file for each account. */
export interface DatabaseFiles {
  openDatabase: (accountId: string) => Promise<AccountDatabase>;
  /** The database must be closed first. */
  deleteDatabase: (accountId: string) => Promise<void>;
}

function getFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

function createConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // finalizeAsync rethrows the statement's last error, which would mask the original.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
    close: () => database.closeAsync(),
  };
}

export function createDeviceDatabaseFiles(): DatabaseFiles {
  return {
    async openDatabase(accountId) {
      // A shared connection could still be closing from this account's previous session.
      const database = await openDatabaseAsync(getFileName(accountId), { useNewConnection: true });
      return prepareAccountDatabase(createConnection(database));
    },
    deleteDatabase: (accountId) => deleteDatabaseAsync(getFileName(accountId)),
  };
}
