import { openSqlJsConnection } from '@/testing/sqlJsConnection';

import { migrateDatabase, NewerDatabaseError } from './migrate';

const FIRST_MIGRATION = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('kept')"];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN author'];

async function openMigratedConnection(migrations: string[][]) {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, migrations);
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the migrations that are new', async () => {
    const connection = await openMigratedConnection([FIRST_MIGRATION]);
    await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
    expect(await connection.execute('SELECT * FROM notes')).toEqual([['kept', null]]);
  });

  it('changes nothing when a migration stops halfway', async () => {
    const connection = await openMigratedConnection([FIRST_MIGRATION]);
    const failingMigration = ['DELETE FROM notes', 'SELECT missing_column'];
    await expect(migrateDatabase(connection, [FIRST_MIGRATION, failingMigration])).rejects.toThrow(
      'no such column',
    );
    expect(await connection.execute('SELECT * FROM notes, pragma_user_version')).toEqual([
      ['kept', 1],
    ]);
  });

  it('refuses a database from a newer version', async () => {
    const connection = await openMigratedConnection([FIRST_MIGRATION, SECOND_MIGRATION]);
    await expect(migrateDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow(
      NewerDatabaseError,
    );
  });
});
