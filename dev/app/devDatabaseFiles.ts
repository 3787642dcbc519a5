import { sql } from 'drizzle-orm';

import type { AccountDatabase } from '@/database/accountDatabase';
import type { DatabaseFiles } from '@/services/databaseFiles';
import type { Services } from '@/services/services';

import type { DevClock } from './devClock';
import { seedDemoAccount } from '../demo/seedDemoAccount';
import { DEMO_ACCOUNT_ID } from '../server/demoAccount';

/** Lets browser tests and the console read and arrange the open account's rows. */
function exposeDatabase(database: AccountDatabase): void {
  function executeSql(statement: string, parameters: unknown[] = []): Promise<unknown[][]> {
    const chunks = statement
      .split('?')
      .map((text, index) =>
        index === 0 ? sql.raw(text) : sql`${parameters[index - 1]}${sql.raw(text)}`,
      );
    return database.values(sql.join(chunks));
  }
  Object.assign(globalThis, { phrasefinchDev: { executeSql } });
}

/** Sets the clock and fills the demo account before the app reads its database. */
export function wrapDatabaseFiles(services: Services, clock: DevClock): DatabaseFiles {
  return {
    ...services.databaseFiles,
    async openDatabase(accountId) {
      await clock.synchronizeOffset();
      const database = await services.databaseFiles.openDatabase(accountId);
      if (accountId === DEMO_ACCOUNT_ID)
        await seedDemoAccount({ accountId, database, getNow: clock.getNow }, services);
      exposeDatabase(database);
      return database;
    },
  };
}
