import { randomUUID } from 'node:crypto';

import { createDatabase, dropDatabase } from '../database/administration';
import { addDefaultUser } from '../database/connection';
import { migrateDatabase } from '../database/migrate';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a throwaway database without tables on the server that DATABASE_URL names. */
export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const url = new URL(addDefaultUser(process.env.DATABASE_URL || 'postgres://localhost:5432'));
  url.pathname = `/phrasefinch_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(url.href);
  return { url: url.href, drop: () => dropDatabase(url.href) };
}

/** Creates a migrated throwaway database on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyTestDatabase();
  await migrateDatabase(testDatabase.url);
  return testDatabase;
}
