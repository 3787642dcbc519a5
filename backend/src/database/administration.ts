import pg from 'pg';

import { withDatabaseClient } from './connection';

/** Runs a statement about the database of `databaseUrl` from its server's `postgres` database. */
async function executeOnServer(
  databaseUrl: string,
  createStatement: (quotedName: string) => string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const quotedName = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await withDatabaseClient(url.href, (client) => client.query(createStatement(quotedName)));
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, (name) => `CREATE DATABASE ${name}`);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
