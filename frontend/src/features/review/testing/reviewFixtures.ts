import { eq } from 'drizzle-orm';

import { type Item, items } from '@/database/schema/items';
import { type ReviewEvent, reviewEvents } from '@/database/schema/reviewEvents';
import type { DirectionScope } from '@/database/scope';
import type { NewItem } from '@/features/bank/saveItem';
import { saveMarkedSpan } from '@/features/bank/testing/spans';
import { DAY_MS } from '@/i18n/calendarDays';
import type { TestScope } from '@/testing/testScope';

import { recalculatePriorities } from '../refreshPriorities';
import { logReviewEvent } from '../reviewEvents';
import type { Schedule } from '../scheduling';

/** Saves the bracketed span of the sentence, due now unless `fields` has a `dueAt`. Returns its id. */
export async function addItem(
  scope: DirectionScope,
  markedSentence: string,
  { intervalDays = 1, dueAt = scope.getNow(), ...fields }: Partial<Schedule & NewItem> = {},
): Promise<string> {
  const { itemId } = await saveMarkedSpan(scope, markedSentence, fields);
  await scope.database.update(items).set({ intervalDays, dueAt }).where(eq(items.id, itemId));
  await recalculatePriorities(scope.database, eq(items.id, itemId), scope.getNow());
  return itemId;
}

export async function readItem({ database }: DirectionScope, itemId: string): Promise<Item> {
  const [item] = await database.select().from(items).where(eq(items.id, itemId));
  if (!item) throw new Error(`No item has the id ${itemId}`);
  return item;
}

export function listEvents({ database }: DirectionScope, itemId: string): Promise<ReviewEvent[]> {
  return database
    .select()
    .from(reviewEvents)
    .where(eq(reviewEvents.itemId, itemId))
    .orderBy(reviewEvents.id);
}

export async function logEvent(
  scope: DirectionScope,
  itemId: string,
  type: ReviewEvent['type'],
  options?: Parameters<typeof logReviewEvent>[4],
): Promise<void> {
  await scope.database.runTransaction((transaction) =>
    logReviewEvent(transaction, scope, itemId, type, options),
  );
}

/** Reviews one item at each ISO time, and leaves the clock at the last. */
export async function reviewAt(scope: TestScope, isoTimes: string[]): Promise<void> {
  const itemId = await addItem(scope, 'The [ferry] was late.');
  for (const isoTime of isoTimes) {
    scope.setNow(Date.parse(isoTime));
    await logEvent(scope, itemId, 'revisit');
  }
}

export function advanceDays(scope: TestScope, dayCount: number): void {
  scope.setNow(scope.getNow() + dayCount * DAY_MS);
}
