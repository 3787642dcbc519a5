import { createTestAccountScope } from '@/testing/testScope';

import { insertRows } from './insertRows';
import { type Direction, directions } from './schema/directions';
import { preferences } from './schema/preferences';

describe('insertRows', () => {
  it('stores text, numbers and booleans as Drizzle reads them', async () => {
    const { database } = await createTestAccountScope();
    const row: Direction = {
      id: '"a\'\\\n😀',
      accountId: '007',
      baseLang: 'en',
      targetLang: 'ja',
      createdAt: 1_799_658_000_000,
      active: true,
    };
    await insertRows(database, directions, [row]);
    expect(await database.select().from(directions)).toEqual([row]);
  });

  it('stores a string in a JSON column as JSON', async () => {
    const { database } = await createTestAccountScope();
    await insertRows(database, preferences, [{ key: 'time', value: '20:00' }]);
    expect(await database.select().from(preferences)).toEqual([{ key: 'time', value: '20:00' }]);
  });

  it('inserts more rows than one statement holds', async () => {
    const { database } = await createTestAccountScope();
    await insertRows(
      database,
      preferences,
      Array.from({ length: 5_001 }, (_, index) => ({ key: String(index), value: index })),
    );
    expect(await database.$count(preferences)).toBe(5_001);
  });
});
