import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { migrateDatabase } from '../database/migrate';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function executeOnServer(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: createDatabaseUrl('postgres') });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a migrated throwaway database on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `phrasefinch_test_${randomUUID().replaceAll('-', '')}`;
  await executeOnServer(`CREATE DATABASE ${databaseName}`);
  const url = createDatabaseUrl(databaseName);
  await migrateDatabase(url);
  return { url, drop: () => executeOnServer(`DROP DATABASE ${databaseName} WITH (FORCE)`) };
}
