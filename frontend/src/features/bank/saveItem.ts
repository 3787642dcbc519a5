import type { Language } from '@phrasefinch/contract/languages';
import { and, eq, notExists } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { createId } from '@/database/createId';
import { contexts, type Item, type ItemKind, items } from '@/database/schema/items';
import { materials, segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';
import { createInitialSchedule } from '@/features/review/scheduling';
import { createMatchKey } from '@/text/matchKey';
import { createSurface, mergeRanges, type TextRange } from '@/text/ranges';
import { tokenizeSentence } from '@/text/tokens';

import { createSearchColumns } from './searchText';
import { writeItemFields } from './writeItemFields';

/** A sentence, and the line of a material that it comes from, if any. */
export interface SentenceSource {
  sentence: string;
  segmentId: string | null;
}

export interface Span extends SentenceSource {
  ranges: TextRange[];
}

export interface NewItem extends Span {
  lemma?: string;
  reading?: string;
  meaning?: string;
}

export interface SaveResult {
  itemId: string;
  kind: ItemKind;
  surface: string;
  isNewItem: boolean;
  /** Null if the item already had this sentence. */
  newContextId: string | null;
}

/** Counts the sentence's tokens, because a surface on its own can tokenize differently. */
export function getSpanKind({ sentence, ranges }: Span, language: Language): ItemKind {
  const [range, ...laterRanges] = mergeRanges(ranges);
  if (!range || laterRanges.length > 0) return 'phrase';
  const coveredTokens = tokenizeSentence(sentence, language).filter(
    (token) => token.start < range.end && range.start < token.end,
  );
  return coveredTokens.length > 1 ? 'phrase' : 'word';
}

async function insertItem(
  transaction: Queryable,
  { direction, getNow }: DirectionScope,
  newItem: NewItem,
  identity: Pick<Item, 'surface' | 'matchKey'>,
): Promise<Item> {
  const { lemma = null, reading = null, meaning = null } = newItem;
  const kind = getSpanKind(newItem, direction.targetLang);
  const now = getNow();
  const fields = { ...identity, lemma, reading, meaning, note: null };
  const [item] = await transaction
    .insert(items)
    .values({
      id: createId(),
      directionId: direction.id,
      kind,
      ...fields,
      ...createSearchColumns(fields),
      ...createInitialSchedule(kind, now),
      createdAt: now,
    })
    .returning();
  if (!item) throw new Error(`Inserting an item of direction ${direction.id} returned no row`);
  return item;
}

/** Adds dictionary fields that `item` lacks. A meaning that it has may be the learner's own. */
async function fillMissingFields(
  transaction: Queryable,
  item: Item,
  { lemma, reading, meaning }: NewItem,
): Promise<void> {
  if (!lemma && !reading && !meaning) return;
  await writeItemFields(transaction, item, {
    lemma: item.lemma ?? lemma ?? null,
    reading: item.reading ?? reading ?? null,
    meaning: item.meaning || (meaning ?? item.meaning),
  });
}

/** Returns null for both ids if the line has been deleted since its sentence was read. */
async function findSourceIds(
  transaction: Queryable,
  { direction }: DirectionScope,
  segmentId: string | null,
): Promise<{ segmentId: string | null; materialId: string | null }> {
  if (segmentId === null) return { segmentId: null, materialId: null };
  const [segment] = await transaction
    .select({ segmentId: segments.id, materialId: segments.materialId })
    .from(segments)
    .innerJoin(materials, eq(materials.id, segments.materialId))
    .where(and(eq(segments.id, segmentId), eq(materials.directionId, direction.id)));
  return segment ?? { segmentId: null, materialId: null };
}

/** Stores one item for each match key, and one context for each of its sentences. */
export async function saveItem(
  transaction: Queryable,
  scope: DirectionScope,
  newItem: NewItem,
): Promise<SaveResult> {
  const { sentence } = newItem;
  const ranges = mergeRanges(newItem.ranges);
  const surface = createSurface(sentence, ranges);
  const matchKey = createMatchKey(surface, scope.direction.targetLang);
  if (matchKey === '' || ranges.some(({ start, end }) => start < 0 || end > sentence.length)) {
    throw new RangeError(
      `ranges must cover text within ${sentence.length} characters, received ${JSON.stringify(newItem.ranges)}`,
    );
  }

  const [existingItem] = await transaction
    .select()
    .from(items)
    .where(and(eq(items.directionId, scope.direction.id), eq(items.matchKey, matchKey)));
  if (existingItem) await fillMissingFields(transaction, existingItem, newItem);
  const item =
    existingItem ?? (await insertItem(transaction, scope, newItem, { surface, matchKey }));

  const sourceIds = await findSourceIds(transaction, scope, newItem.segmentId);
  const [newContext] = await transaction
    .insert(contexts)
    .values({
      id: createId(),
      itemId: item.id,
      ...sourceIds,
      sentence,
      ranges,
      createdAt: scope.getNow(),
    })
    .onConflictDoNothing({ target: [contexts.itemId, contexts.sentence] })
    .returning({ id: contexts.id });

  return {
    itemId: item.id,
    kind: item.kind,
    surface: item.surface,
    isNewItem: !existingItem,
    newContextId: newContext?.id ?? null,
  };
}

/** Deletes the rows that one save created. Its item stays if a later save added a sentence to it. */
export async function revertSave(
  transaction: Queryable,
  { itemId, isNewItem, newContextId }: SaveResult,
): Promise<void> {
  if (newContextId === null) return;
  await transaction.delete(contexts).where(eq(contexts.id, newContextId));
  if (!isNewItem) return;
  const remainingContexts = transaction.select().from(contexts).where(eq(contexts.itemId, itemId));
  await transaction.delete(items).where(and(eq(items.id, itemId), notExists(remainingContexts)));
}
