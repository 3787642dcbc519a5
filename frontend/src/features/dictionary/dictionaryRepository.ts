import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';
import { and, desc, eq } from 'drizzle-orm';

import { dictEntries } from '@/database/schema/dictEntries';
import { contexts, type Item, items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';
import type { Span } from '@/features/bank/saveItem';
import { type ItemChanges, writeItemFields } from '@/features/bank/writeItemFields';
import { createMatchKey } from '@/text/matchKey';

import type { EntryFields } from './entryFields';

export interface SavedState {
  item: Item;
  /** Whether the item already has the sentence as a context. */
  hasSentence: boolean;
}

export function createDictionaryRepository({ database, direction, getNow }: DirectionScope) {
  const { baseLang, targetLang } = direction;
  const isInDirection = eq(items.directionId, direction.id);

  function createCacheKey(surface: string): string {
    return `${targetLang}:${baseLang}:${createMatchKey(surface, targetLang)}`;
  }

  function createSurfaceCondition(surface: string) {
    return and(isInDirection, eq(items.matchKey, createMatchKey(surface, targetLang)));
  }

  /** Best first, and empty if `surface` is not cached. */
  async function listCachedEntries(surface: string): Promise<DictionaryEntry[]> {
    const [row] = await database
      .select()
      .from(dictEntries)
      .where(eq(dictEntries.key, createCacheKey(surface)));
    if (!row) return [];
    const { key, lang, fetchedAt, otherEntries, ...bestEntry } = row;
    return [bestEntry, ...otherEntries];
  }

  /** An empty list is not cached, since the server can gain a dictionary later. */
  async function cacheEntries(
    surface: string,
    [bestEntry, ...otherEntries]: DictionaryEntry[],
  ): Promise<void> {
    if (!bestEntry) return;
    const values = { ...bestEntry, otherEntries, lang: targetLang, fetchedAt: getNow() };
    await database
      .insert(dictEntries)
      .values({ key: createCacheKey(surface), ...values })
      .onConflictDoUpdate({ target: dictEntries.key, set: values });
  }

  async function findSavedState(surface: string, sentence: string): Promise<SavedState | null> {
    const [row] = await database
      .select({ item: items, contextSentence: contexts.sentence })
      .from(items)
      .leftJoin(contexts, and(eq(contexts.itemId, items.id), eq(contexts.sentence, sentence)))
      .where(createSurfaceCondition(surface));
    return row ? { item: row.item, hasSentence: row.contextSentence !== null } : null;
  }

  async function findLatestSpan(itemId: string): Promise<Span | null> {
    const [row] = await database
      .select({
        segmentId: contexts.segmentId,
        sentence: contexts.sentence,
        ranges: contexts.ranges,
      })
      .from(contexts)
      .innerJoin(items, eq(items.id, contexts.itemId))
      .where(and(isInDirection, eq(items.id, itemId)))
      .orderBy(desc(contexts.createdAt))
      .limit(1);
    return row ?? null;
  }

  /** Reads and writes in one transaction, because the learner can edit the item at any time. */
  function updateSavedItem(
    surface: string,
    createChanges: (item: Item) => ItemChanges,
  ): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const [item] = await transaction.select().from(items).where(createSurfaceCondition(surface));
      if (item) await writeItemFields(transaction, item, createChanges(item));
    });
  }

  /** Sets the fields that the item has no value for. An empty meaning is a value. */
  function fillNullFields(surface: string, fields: EntryFields): Promise<void> {
    return updateSavedItem(surface, (item) => ({
      lemma: item.lemma ?? fields.lemma ?? null,
      reading: item.reading ?? fields.reading ?? null,
      meaning: item.meaning ?? fields.meaning,
    }));
  }

  /** Sets the meaning unless the item has one with text in it. */
  function fillEmptyMeaning(surface: string, meaning: string): Promise<void> {
    return updateSavedItem(surface, (item) => ({ meaning: item.meaning || meaning }));
  }

  /** Replaces all three fields, since the chosen sense can belong to another entry. */
  function replaceFields(surface: string, fields: EntryFields): Promise<void> {
    const { lemma = null, reading = null, meaning } = fields;
    return updateSavedItem(surface, () => ({ lemma, reading, meaning }));
  }

  return {
    listCachedEntries,
    cacheEntries,
    findSavedState,
    findLatestSpan,
    fillNullFields,
    fillEmptyMeaning,
    replaceFields,
  };
}
