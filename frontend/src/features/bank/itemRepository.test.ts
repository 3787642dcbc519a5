import { addTestDirection, createTestScope, TEST_START_TIME } from '@/testing/testScope';

import { createItemRepository } from './itemRepository';
import { saveMarkedSpan } from './testing/spans';

describe('createItemRepository', () => {
  it('lists recent items, each with its latest sentence', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'The [ferry] left.');
    scope.setNow(TEST_START_TIME + 1);
    await saveMarkedSpan(scope, 'A [storm] came.');
    await saveMarkedSpan(scope, 'The [ferry] sank.');
    expect(await createItemRepository(scope).listRecentItems(5)).toMatchObject([
      { surface: 'storm', sentence: 'A storm came.' },
      { surface: 'ferry', sentence: 'The ferry sank.' },
    ]);
  });

  it('does not list an item with an empty meaning as lacking one', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'The [ferry] left.', { meaning: '' });
    await saveMarkedSpan(scope, 'A [storm] came.');
    expect(await createItemRepository(scope).listItemsWithoutMeaning(5)).toMatchObject([
      { surface: 'storm' },
    ]);
  });

  it('changes only the given fields', async () => {
    const scope = await createTestScope();
    const repository = createItemRepository(scope);
    const { itemId } = await saveMarkedSpan(scope, 'The [ferry] left.', { meaning: '渡輪' });
    await repository.updateItem(itemId, { note: 'Not “fairy”', meaning: undefined });
    expect(await repository.findItem(itemId)).toMatchObject({
      meaning: '渡輪',
      note: 'Not “fairy”',
    });
  });

  it('does not delete an item of another direction', async () => {
    const scope = await createTestScope();
    const { itemId } = await saveMarkedSpan(scope, 'The [ferry] left.');
    const otherScope = await addTestDirection(scope, { baseLang: 'ja', targetLang: 'en' });
    await createItemRepository(otherScope).deleteItem(itemId);
    expect(await createItemRepository(scope).findItem(itemId)).toMatchObject({ surface: 'ferry' });
  });
});
