import { createDatabase, dropDatabase } from '@phrasefinch/backend/database/administration';
import { DatabaseConnectionError } from '@phrasefinch/backend/database/errors';
import { migrateDatabase } from '@phrasefinch/backend/database/migrate';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/phrasefinch_dev';

const UNKNOWN_DATABASE = '3D000';
/** CREATE DATABASE reports a unique violation when another process runs it at the same time. */
const DUPLICATE_DATABASE = ['42P04', '23505'];
const DUPLICATE_OBJECTS = ['42P07', '42710'];

function getPostgresError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? getPostgresError(error.cause) : undefined;
}

function describeFailure(error: unknown, databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  const postgresError = getPostgresError(error);
  if (DUPLICATE_OBJECTS.includes(postgresError?.code ?? '')) {
    return `The tables of ${pathname.slice(1)} do not match the migrations: run \`npm run dev -- --reset\` to erase and recreate that database.`;
  }
  if (postgresError) {
    return `PostgreSQL at ${host} refused (${postgresError.message}): set DATABASE_URL to postgres://USER:PASSWORD@${host}${pathname} with a user who can create databases.`;
  }
  if (error instanceof DatabaseConnectionError) {
    return `Cannot connect to PostgreSQL at ${host}: start it, or set DATABASE_URL to its address, user and password.`;
  }
  return `Preparing the database at DATABASE_URL failed: ${String(error)}`;
}

function ignoreDuplicateDatabase(error: unknown): void {
  if (!DUPLICATE_DATABASE.includes(getPostgresError(error)?.code ?? '')) throw error;
}

async function createAndMigrate(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (getPostgresError(error)?.code !== UNKNOWN_DATABASE) throw error;
    await createDatabase(databaseUrl).catch(ignoreDuplicateDatabase);
    await migrateDatabase(databaseUrl);
  }
}

/** Creates the database if it is missing, and migrates it. An error's message is one line of advice. */
export async function prepareDevDatabase(
  databaseUrl: string,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  if (!URL.canParse(databaseUrl)) throw new Error('DATABASE_URL is not a postgres:// URL.');
  try {
    if (shouldReset) await dropDatabase(databaseUrl);
    await createAndMigrate(databaseUrl);
  } catch (cause) {
    throw new Error(describeFailure(cause, databaseUrl), { cause });
  }
}
