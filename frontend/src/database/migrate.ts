import { runInTransaction, type SqliteConnection } from './connection';

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(version: number, supportedVersion: number) {
    super(`Database version ${version} is newer than the supported version ${supportedVersion}`);
  }
}

/** Applies the migrations past `user_version` in one transaction, so an interruption changes nothing. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[][],
): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const version = Number(row?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  if (version === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(version).flat()) await connection.execute(statement);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
