import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

/** The pool or a transaction: repositories accept either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = Database & { $client: pg.Pool };

export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, an idle connection that PostgreSQL closes would end the process.
  pool.on('error', onConnectionError);
  return drizzle(pool, { casing: 'snake_case' });
}
