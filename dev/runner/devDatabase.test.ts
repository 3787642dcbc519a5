import { withDatabaseClient } from '@phrasefinch/backend/database/connection';
import { startTcpProxy } from '@phrasefinch/backend/testing/tcpProxy';
import {
  createEmptyTestDatabase,
  type TestDatabase,
} from '@phrasefinch/backend/testing/testDatabase';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { prepareDevDatabase } from './devDatabase';

let testDatabase: TestDatabase;

beforeEach(async () => {
  testDatabase = await createEmptyTestDatabase();
});
afterEach(() => testDatabase.drop());

async function executeSql(statement: string): Promise<unknown[]> {
  return (await withDatabaseClient(testDatabase.url, (client) => client.query(statement))).rows;
}

it('creates and migrates a missing database', async () => {
  await testDatabase.drop();
  await prepareDevDatabase(testDatabase.url, { shouldReset: false });
  expect(await executeSql('SELECT auth_subject FROM accounts')).toEqual([]);
});

it('lets simultaneous commands create a missing database', async () => {
  await testDatabase.drop();
  await Promise.all(
    Array.from({ length: 3 }, () => prepareDevDatabase(testDatabase.url, { shouldReset: false })),
  );
  expect(await executeSql('SELECT auth_subject FROM accounts')).toEqual([]);
});

it('names --reset when the tables do not match the migrations', async () => {
  await executeSql('CREATE TABLE accounts (id integer)');
  await expect(prepareDevDatabase(testDatabase.url, { shouldReset: false })).rejects.toThrow(
    'npm run dev -- --reset',
  );
});

it('recreates the database on reset', async () => {
  await executeSql('CREATE TABLE accounts (id integer)');
  await prepareDevDatabase(testDatabase.url, { shouldReset: true });
  expect(await executeSql('SELECT auth_subject FROM accounts')).toEqual([]);
});

it('names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
  const proxy = await startTcpProxy(testDatabase.url, 5432);
  await proxy.stop();
  await expect(prepareDevDatabase(proxy.url, { shouldReset: false })).rejects.toThrow(
    /^Cannot connect to PostgreSQL .*DATABASE_URL.*$/,
  );
});
