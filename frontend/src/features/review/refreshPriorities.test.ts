import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { insertRows } from '@/database/insertRows';
import { items } from '@/database/schema/items';
import { reviewEvents } from '@/database/schema/reviewEvents';
import { DAY_MS } from '@/i18n/calendarDays';
import { createTestScope, type TestScope } from '@/testing/testScope';

import { refreshPriorities } from './refreshPriorities';
import { createReviewRepository } from './reviewRepository';
import { addItem, advanceDays, listEvents, logEvent, readItem } from './testing/reviewFixtures';

/** The formula for a phrase, written apart from the code under test. */
async function calculateExpectedPriority(scope: TestScope, itemId: string): Promise<number> {
  const now = scope.getNow();
  const { dueAt } = await readItem(scope, itemId);
  const events = await listEvents(scope, itemId);
  const wrongCount = events.filter(
    ({ type, at }) => type === 'examWrong' && now - at < 14 * DAY_MS,
  ).length;
  const revealFreeCount = events.filter(({ isRevealFree }) => isRevealFree).length;
  return 2 + 3 * wrongCount + (dueAt <= now ? 1 : 0) - 0.5 * revealFreeCount;
}

it('stores the formula’s priority after any events and any moves of the clock', async () => {
  const step = fc.record({
    action: fc.constantFrom(...reviewEvents.type.enumValues, 'reopen', 'none'),
    isCleanReview: fc.boolean(),
    clockShiftDays: fc.integer({ min: -16, max: 16 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 1, maxLength: 25, size: 'max' }),
      async (steps) => {
        const scope = await createTestScope();
        const itemId = await addItem(scope, 'It was [called off].');
        for (const { action, isCleanReview, clockShiftDays } of steps) {
          if (action === 'reopen') await createReviewRepository(scope).reopenCard(itemId);
          else if (action !== 'none') {
            await logEvent(scope, itemId, action, {
              isCleanReview: isCleanReview && action === 'revisit',
            });
          }
          advanceDays(scope, clockShiftDays);
          await refreshPriorities(scope);
          expect((await readItem(scope, itemId)).priority).toBe(
            await calculateExpectedPriority(scope, itemId),
          );
        }
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

it('refreshes more items than one transaction takes', async () => {
  const scope = await createTestScope();
  const item = await readItem(
    scope,
    await addItem(scope, 'A [ferry].', { dueAt: scope.getNow() + DAY_MS }),
  );
  const copies = Array.from({ length: 1_200 }, (_, index) => ({
    ...item,
    id: `${index}`,
    matchKey: `${index}`,
  }));
  await insertRows(scope.database, items, copies);

  advanceDays(scope, 1);
  await refreshPriorities(scope);

  expect(await scope.database.$count(items, eq(items.priority, 2))).toBe(1_201);
});
