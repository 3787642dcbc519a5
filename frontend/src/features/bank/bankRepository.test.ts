import type { ItemKind } from '@/database/schema/items';
import { logReviewEvent } from '@/features/review/reviewEvents';
import { DAY_MS } from '@/i18n/calendarDays';
import {
  addTestDirection,
  createTestScope,
  TEST_START_TIME,
  type TestScope,
} from '@/testing/testScope';

import { createBankRepository } from './bankRepository';
import { createItemRepository } from './itemRepository';
import { parseSpan, saveItems, saveMarkedSpan } from './testing/spans';

async function listSurfaces(scope: TestScope, kind: ItemKind, query = '', offset = 0) {
  const rows = await createBankRepository(scope).listItems(kind, query, offset);
  return rows.map(({ surface }) => surface);
}

async function createFrenchBank(): Promise<TestScope> {
  const scope = await createTestScope({ baseLang: 'en', targetLang: 'fr' });
  await saveMarkedSpan(scope, "C'est l'[été].", { meaning: 'summer' });
  await saveMarkedSpan(scope, 'Il est [sûr].', { meaning: '100% certain' });
  await saveMarkedSpan(scope, 'Il pleut [en été].');
  const { itemId } = await saveMarkedSpan(scope, 'Un [chat] dort.', { meaning: 'cat' });
  await createItemRepository(scope).updateItem(itemId, { note: 'Silent_t' });
  return scope;
}

describe('listItems', () => {
  it('puts an item that was missed in an exam first', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'The [ferry] left.');
    const { itemId } = await saveMarkedSpan(scope, 'A [storm] came.');
    scope.setNow(TEST_START_TIME + 2 * DAY_MS);
    await scope.database.runTransaction((transaction) =>
      logReviewEvent(transaction, scope, itemId, 'examWrong'),
    );
    expect(await listSurfaces(scope, 'word')).toEqual(['storm', 'ferry']);
  });

  it('continues the second page where the first one ended', async () => {
    const scope = await createTestScope();
    const spans = Array.from({ length: 52 }, (_, index) => parseSpan(`[word${100 + index}]`));
    await saveItems(scope, spans);
    expect(await listSurfaces(scope, 'word', '', 50)).toEqual(['word150', 'word151']);
  });

  it('lists nothing of another direction', async () => {
    const scope = await addTestDirection(await createFrenchBank(), {
      baseLang: 'de',
      targetLang: 'fr',
    });
    expect(await listSurfaces(scope, 'word')).toEqual([]);
  });

  it.each([
    ['a surface without its accents or case', 'ETE', ['été']],
    ['a meaning', 'summ', ['été']],
    ['a note', 'silent', ['chat']],
    ['% as text', '%', ['sûr']],
    ['_ as text', '_', ['chat']],
    ['nothing across two fields', 'chat cat', []],
  ])('finds %s', async (_name, query, expectedSurfaces) => {
    expect(await listSurfaces(await createFrenchBank(), 'word', query)).toEqual(expectedSurfaces);
  });
});

describe('counts', () => {
  it('counts the items of each kind', async () => {
    const repository = createBankRepository(await createFrenchBank());
    expect(await repository.countItems()).toEqual({ phrase: 1, word: 3 });
  });

  it('counts the matches of a query in one kind', async () => {
    const repository = createBankRepository(await createFrenchBank());
    expect(await repository.countMatches('word', 'ete')).toBe(1);
  });
});
