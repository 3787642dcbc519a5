import { openSqlJsConnection } from '@/testing/sqlJsConnection';

import { type AccountDatabase, prepareAccountDatabase } from './accountDatabase';
import { materials } from './schema/materials';
import { preferences } from './schema/preferences';

let database: AccountDatabase;

beforeEach(async () => {
  database = await prepareAccountDatabase(await openSqlJsConnection());
});

function runFailingTransaction(): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.insert(preferences).values({ key: 'inside', value: 1 });
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('task failed');
  });
}

describe('runTransaction', () => {
  it('rolls back every write of a task that throws', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('task failed');
    expect(await database.$count(preferences)).toBe(0);
  });

  it('keeps a concurrent write out of the transaction that rolls back', async () => {
    await Promise.allSettled([
      runFailingTransaction(),
      database.insert(preferences).values({ key: 'outside', value: 2 }),
    ]);
    expect(await database.select().from(preferences)).toEqual([{ key: 'outside', value: 2 }]);
  });
});

it('enforces foreign keys', async () => {
  const insertion = database
    .insert(materials)
    .values({ id: 'm', directionId: 'missing', type: 'text', title: 'Title', createdAt: 0 });
  await expect(insertion).rejects.toMatchObject({
    cause: { message: 'FOREIGN KEY constraint failed' },
  });
});
