import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { DatabaseConnectionError, isDatabaseUnavailable } from './errors';

const CONNECTION_TIMEOUT_MS = 5_000;
const MAX_POOL_SIZE = 20;
const POOL_WAIT_TIMEOUT_MS = 30_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** The pool or a transaction: repositories accept either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = Database & { $client: pg.Pool };

/** Defaults to the operating system's user, as psql does. pg reads only $USER, which may be unset. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user')) return databaseUrl;
  url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  return url.href;
}

function createClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

function throwConnectionError(cause: unknown): never {
  throw new DatabaseConnectionError(cause);
}

/** Runs `runQueries` on a connection of its own, outside any pool. */
export async function withDatabaseClient<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect().catch(throwConnectionError);
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

/** Drizzle's own method never releases its connection when BEGIN fails, as it does in an outage. */
function createTransactionMethod(pool: pg.Pool): Database['transaction'] {
  return async (runStatements, config) => {
    const client = await pool.connect().catch(throwConnectionError);
    let isBroken = false;
    try {
      const database: Database = drizzle(client, DRIZZLE_CONFIG);
      return await database.transaction(runStatements, config);
    } catch (error) {
      isBroken = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

/** Without `queryTimeoutMs` a query may take any time, which bulk imports need. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  { queryTimeoutMs }: { queryTimeoutMs?: number } = {},
): PooledDatabase {
  const pool = new pg.Pool({
    max: MAX_POOL_SIZE,
    // The pool applies this timeout to its queue, where a burst of requests may wait for longer
    // than a connection attempt should take. Its clients therefore get settings of their own.
    connectionTimeoutMillis: POOL_WAIT_TIMEOUT_MS,
    Client: class extends pg.Client {
      constructor() {
        super({ ...createClientConfig(databaseUrl), query_timeout: queryTimeoutMs });
      }
    },
  });
  // A lost connection ends the process unless its 'error' event has a listener. The pool emits it
  // for idle connections, and the client itself while it is checked out.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  const database: PooledDatabase = drizzle(pool, DRIZZLE_CONFIG);
  database.transaction = createTransactionMethod(pool);
  return database;
}
