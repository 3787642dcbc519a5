import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { contexts, type Item, items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';

import { type NewItem, revertSave, saveItem, type SaveResult } from './saveItem';
import { type ItemChanges, writeItemFields } from './writeItemFields';

export function createItemRepository(scope: DirectionScope) {
  const { database, direction } = scope;
  const isInDirection = eq(items.directionId, direction.id);

  async function findItemWhere(queryable: Queryable, condition: SQL): Promise<Item | null> {
    const [item] = await queryable.select().from(items).where(and(isInDirection, condition));
    return item ?? null;
  }

  function findItem(itemId: string): Promise<Item | null> {
    return findItemWhere(database, eq(items.id, itemId));
  }

  /** Newest first, each with the sentence of its latest context. */
  function listRecentItems(limit: number): Promise<(Item & { sentence: string })[]> {
    const latestSentence = database
      .select({ sentence: contexts.sentence })
      .from(contexts)
      .where(eq(contexts.itemId, items.id))
      .orderBy(desc(contexts.createdAt), desc(contexts.id))
      .limit(1);
    return database
      .select({
        ...getTableColumns(items),
        sentence: sql<string>`coalesce(${latestSentence}, ${items.surface})`,
      })
      .from(items)
      .where(isInDirection)
      .orderBy(desc(items.createdAt), desc(items.id))
      .limit(limit);
  }

  /** Returns items that the dictionary has not been asked about, newest first. */
  function listItemsWithoutMeaning(limit: number): Promise<Item[]> {
    return database
      .select()
      .from(items)
      .where(and(isInDirection, isNull(items.meaning)))
      .orderBy(desc(items.createdAt))
      .limit(limit);
  }

  /** Saves `newItem`. With `replacedSave`, reverts that save first, in the same transaction. */
  function saveSpan(newItem: NewItem, replacedSave?: SaveResult): Promise<SaveResult> {
    return database.runTransaction(async (transaction) => {
      if (replacedSave) await revertSave(transaction, replacedSave);
      return saveItem(transaction, scope, newItem);
    });
  }

  function undoSave(result: SaveResult): Promise<void> {
    return database.runTransaction((transaction) => revertSave(transaction, result));
  }

  /** Does nothing if the item has been deleted. */
  function updateItem(itemId: string, changes: ItemChanges): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const item = await findItemWhere(transaction, eq(items.id, itemId));
      if (item) await writeItemFields(transaction, item, changes);
    });
  }

  async function deleteItem(itemId: string): Promise<void> {
    await database.delete(items).where(and(isInDirection, eq(items.id, itemId)));
  }

  return {
    findItem,
    listRecentItems,
    listItemsWithoutMeaning,
    saveSpan,
    undoSave,
    updateItem,
    deleteItem,
  };
}
