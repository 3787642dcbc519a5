import { items } from '@/database/schema/items';
import { createItemRepository } from '@/features/bank/itemRepository';
import { parseSpan, saveItems, saveMarkedSpan } from '@/features/bank/testing/spans';
import { addTestDirection, createTestScope } from '@/testing/testScope';

import { createSavedItemIndex, type SavedItemIndex } from './savedItemIndex';

async function findKeys(index: SavedItemIndex, sentence = 'The ferry met a storm.') {
  const { findMatches } = await index.readSavedItems();
  return findMatches(sentence).map(({ matchKey }) => matchKey);
}

/** Returns an index that has already read its one item, "ferry". */
async function createLoadedIndex() {
  const scope = await createTestScope();
  const firstSave = await saveMarkedSpan(scope, 'The [ferry] left.');
  const index = createSavedItemIndex(scope);
  await index.readSavedItems();
  return { scope, index, firstSave };
}

describe('createSavedItemIndex', () => {
  it('reads keys beyond the first page', async () => {
    const scope = await createTestScope();
    const spans = Array.from({ length: 2_001 }, (_, index) => parseSpan(`[w${1_000 + index}]`));
    await saveItems(scope, spans);
    expect(await findKeys(createSavedItemIndex(scope), 'w1000 w2999 w3000 w3001')).toEqual([
      'w1000',
      'w2999',
      'w3000',
    ]);
  });

  it('adds an item that is saved later', async () => {
    const { scope, index } = await createLoadedIndex();
    await saveMarkedSpan(scope, 'A [storm] came.');
    expect(await findKeys(index)).toEqual(['ferry', 'storm']);
  });

  it('follows an undo and a save between two reads', async () => {
    const { scope, index, firstSave } = await createLoadedIndex();
    await createItemRepository(scope).saveSpan(parseSpan('A [storm] came.'), firstSave);
    expect(await findKeys(index)).toEqual(['storm']);
  });

  it('follows a deletion that bypasses the repository', async () => {
    const { scope, index } = await createLoadedIndex();
    await scope.database.delete(items);
    expect(await findKeys(index)).toEqual([]);
  });

  it('ignores a transaction that rolls back', async () => {
    const { scope, index } = await createLoadedIndex();
    const spans = [parseSpan('A [storm] came.'), parseSpan('No range.')];
    await expect(saveItems(scope, spans)).rejects.toThrow(RangeError);
    expect(await findKeys(index)).toEqual(['ferry']);
  });

  it('ignores an item of another direction', async () => {
    const { scope, index } = await createLoadedIndex();
    const otherScope = await addTestDirection(scope, { baseLang: 'ja', targetLang: 'en' });
    await saveMarkedSpan(otherScope, 'A [storm] came.');
    expect(await findKeys(index)).toEqual(['ferry']);
  });

  it('keeps its revision after a write that changes no key', async () => {
    const { scope, index, firstSave } = await createLoadedIndex();
    await createItemRepository(scope).updateItem(firstSave.itemId, { note: 'A boat' });
    expect((await index.readSavedItems()).revision).toBe(0);
  });
});
