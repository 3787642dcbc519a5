import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { addItem } from '@/features/review/testing/reviewFixtures';
import { DAY_MS } from '@/i18n/calendarDays';
import {
  addTestDirection,
  createTestScope,
  TEST_START_TIME,
  type TestScope,
} from '@/testing/testScope';

import { countDueItems, countItems } from './itemCounts';
import { directions } from './schema/directions';
import { dueCounts } from './schema/itemCounts';
import { items } from './schema/items';

let scope: TestScope;

beforeEach(async () => {
  scope = await createTestScope();
});

describe('countItems', () => {
  it('counts phrases and words', async () => {
    await addItem(scope, 'The [ferry] was late.');
    await addItem(scope, 'The ferry was [late].');
    await addItem(scope, 'They [called off] the trip.');
    expect(await countItems(scope.database, scope.direction.id)).toEqual({
      total: 3,
      phrase: 1,
      word: 2,
    });
  });

  it('includes minDays and excludes maxDays', async () => {
    await addItem(scope, '[one]', { intervalDays: 1.9 });
    await addItem(scope, '[two]', { intervalDays: 2 });
    await addItem(scope, '[three]', { intervalDays: 6.9 });
    await addItem(scope, '[four]', { intervalDays: 7 });
    const counts = await countItems(scope.database, scope.direction.id, { minDays: 2, maxDays: 7 });
    expect(counts.total).toBe(2);
  });

  it('leaves out another direction', async () => {
    await addItem(await addTestDirection(scope, { baseLang: 'ja', targetLang: 'en' }), '[ferry]');
    expect((await countItems(scope.database, scope.direction.id)).total).toBe(0);
  });

  it('leaves out a deleted item', async () => {
    await addItem(scope, '[bakery]');
    await scope.database.delete(items).where(eq(items.id, await addItem(scope, '[ferry]')));
    expect((await countItems(scope.database, scope.direction.id)).total).toBe(1);
  });
});

describe('countDueItems', () => {
  it('counts an item from the millisecond at which it is due', async () => {
    await addItem(scope, '[one]', { dueAt: TEST_START_TIME });
    await addItem(scope, '[two]', { dueAt: TEST_START_TIME + 1 });
    const counts = await countDueItems(scope.database, scope.direction.id, TEST_START_TIME);
    expect(counts.total).toBe(1);
  });

  it('agrees with the due times of the items', async () => {
    const time = fc
      .record({
        days: fc.integer({ min: 20_830, max: 20_833 }),
        ms: fc.integer({ min: -1, max: 1 }),
      })
      .map(({ days, ms }) => days * DAY_MS + ms);
    await fc.assert(
      fc.asyncProperty(fc.array(time, { maxLength: 6 }), time, async (dueTimes, now) => {
        await scope.database.delete(items);
        for (const [index, dueAt] of dueTimes.entries())
          await addItem(scope, `[word${index}]`, { dueAt });
        const counts = await countDueItems(scope.database, scope.direction.id, now);
        expect(counts.total).toBe(dueTimes.filter((dueAt) => dueAt <= now).length);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

it('keeps no row for a day that its last item has left', async () => {
  await addItem(scope, '[ferry]', { dueAt: TEST_START_TIME + 9 * DAY_MS });
  expect(await scope.database.$count(dueCounts)).toBe(1);
});

it('deletes the counts with their direction', async () => {
  await addItem(scope, '[ferry]');
  await scope.database.delete(directions);
  expect(await scope.database.$count(dueCounts)).toBe(0);
});
