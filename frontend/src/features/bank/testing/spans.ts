import { eq } from 'drizzle-orm';

import { type Item, items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';

import { createItemRepository } from '../itemRepository';
import { type NewItem, saveItem, type SaveResult, type Span } from '../saveItem';

/** Builds a span from a sentence whose ranges are in brackets, as in "It was [called off]." */
export function parseSpan(markedSentence: string, segmentId: string | null = null): Span {
  const span: Span = { sentence: '', segmentId, ranges: [] };
  markedSentence.split(/[[\]]/).forEach((part, index) => {
    const start = span.sentence.length;
    if (index % 2 === 1) span.ranges.push({ start, end: start + part.length });
    span.sentence += part;
  });
  return span;
}

export function saveMarkedSpan(
  scope: DirectionScope,
  markedSentence: string,
  fields: Partial<NewItem> = {},
): Promise<SaveResult> {
  return createItemRepository(scope).saveSpan({ ...parseSpan(markedSentence), ...fields });
}

/** Saves all of `newItems` in one transaction. */
export function saveItems(scope: DirectionScope, newItems: NewItem[]): Promise<SaveResult[]> {
  return scope.database.runTransaction(async (transaction) => {
    const results: SaveResult[] = [];
    for (const newItem of newItems) results.push(await saveItem(transaction, scope, newItem));
    return results;
  });
}

export async function findItemBySurface(
  { database }: DirectionScope,
  surface: string,
): Promise<Item | null> {
  const [item] = await database.select().from(items).where(eq(items.surface, surface));
  return item ?? null;
}
