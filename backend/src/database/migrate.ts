import { createRequire } from 'node:module';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { withDatabaseClient } from './connection';

// Resolved through the package, because this module runs from both src/database/ and dist/.
const MIGRATIONS_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@phrasefinch/backend/package.json')),
  'migrations',
);

/** Applies pending migrations. An advisory lock lets several processes start at the same time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withDatabaseClient(databaseUrl, async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext('phrasefinch_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
