import { createThreadRepository } from '@/features/aiThreads/threadRepository';
import { saveItems } from '@/features/bank/testing/spans';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

import { createPracticeRepository } from './practiceRepository';

async function saveWords(scope: TestScope, words: string[]): Promise<string[]> {
  const results = await saveItems(
    scope,
    words.map((word) => ({
      sentence: `${word} is here.`,
      segmentId: null,
      ranges: [{ start: 0, end: word.length }],
    })),
  );
  return results.map(({ itemId }) => itemId);
}

describe('practiceRepository', () => {
  it('seeds a session with the 15 newest items', async () => {
    const scope = await createTestScope();
    await saveWords(scope, [...'abcdefghijklmnopq']);
    const seedItems = await createPracticeRepository(scope).listSeedItems();
    expect(seedItems.map(({ surface }) => surface).join('')).toBe('qponmlkjihgfedc');
  });

  it('stores chosen items with their sentences', async () => {
    const scope = await createTestScope();
    await createPracticeRepository(scope).chooseItems('output', await saveWords(scope, ['Bread']));
    const thread = await createThreadRepository(scope).findThread({ mode: 'output' });
    expect(thread?.items).toMatchObject([{ surface: 'Bread', sentence: 'Bread is here.' }]);
  });

  it('does not store an item of another direction', async () => {
    const firstScope = await createTestScope();
    const itemIds = await saveWords(firstScope, ['Bread']);
    const scope = await addTestDirection(firstScope, { baseLang: 'en', targetLang: 'de' });
    await createPracticeRepository(scope).chooseItems('output', itemIds);
    expect((await createThreadRepository(scope).findThread({ mode: 'output' }))?.items).toEqual([]);
  });
});
