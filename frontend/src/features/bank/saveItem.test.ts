import { contexts, items } from '@/database/schema/items';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

import { createItemRepository } from './itemRepository';
import { insertMaterial } from './testing/insertMaterial';
import { parseSpan, saveItems, saveMarkedSpan } from './testing/spans';

async function listSurfaces({ database }: TestScope): Promise<string[]> {
  const rows = await database.select().from(items).orderBy(items.id);
  return rows.map(({ surface }) => surface);
}

async function listSentences({ database }: TestScope): Promise<string[]> {
  const rows = await database.select().from(contexts).orderBy(contexts.id);
  return rows.map(({ sentence }) => sentence);
}

describe('saveItem', () => {
  it.each([
    ['en', 'The [ferry] left.', 'ferry', 'word'],
    ['en', 'It was [called off].', 'called off', 'phrase'],
    ['en', 'A [well-known] author.', 'well-known', 'word'],
    ['en', '[Not only] cheap [but also] good.', 'Not only … but also', 'phrase'],
    ['de', 'Er [gibt] viel Geld [aus].', 'gibt … aus', 'phrase'],
    ['ja', 'この道具は昔[使われた]。', '使われた', 'word'],
    ['ja', '[気をつけて]ください。', '気をつけて', 'phrase'],
    ['zh-Hans', '我在[图书]馆。', '图书', 'word'],
  ] as const)('saves %s "%s" as "%s", a %s', async (targetLang, markedSentence, surface, kind) => {
    const scope = await createTestScope({ baseLang: 'ko', targetLang });
    expect(await saveMarkedSpan(scope, markedSentence)).toMatchObject({ surface, kind });
  });

  it('stores each range of a pattern in its context', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, '[Not only] cheap [but also] good.');
    const [context] = await scope.database.select().from(contexts);
    expect(context?.ranges).toEqual([
      { start: 0, end: 8 },
      { start: 15, end: 23 },
    ]);
  });

  it('adds a sentence to the item with the same match key', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, '[It’s late], he said.');
    await saveMarkedSpan(scope, "I know [it's  late].");
    expect(await listSurfaces(scope)).toEqual(['It’s late']);
    expect(await listSentences(scope)).toEqual(['It’s late, he said.', "I know it's  late."]);
  });

  it('adds nothing for the same item and sentence', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'A [rose] is a rose.');
    const result = await saveMarkedSpan(scope, 'A rose is a [rose].');
    expect(result).toMatchObject({ isNewItem: false, newContextId: null });
    expect(await listSentences(scope)).toEqual(['A rose is a rose.']);
  });

  it('keeps German surfaces that differ in case apart', async () => {
    const scope = await createTestScope({ baseLang: 'en', targetLang: 'de' });
    await saveMarkedSpan(scope, 'Das [Essen] ist gut.');
    await saveMarkedSpan(scope, 'Wir [essen] gut.');
    expect(await listSurfaces(scope)).toEqual(['Essen', 'essen']);
  });

  it('keeps the items of two directions apart', async () => {
    const firstScope = await createTestScope();
    const secondScope = await addTestDirection(firstScope, { baseLang: 'ja', targetLang: 'en' });
    await saveMarkedSpan(firstScope, 'The [ferry] left.');
    expect(await saveMarkedSpan(secondScope, 'The [ferry] left.')).toMatchObject({
      isNewItem: true,
    });
  });

  it('fills the lemma of an existing item, and keeps its meaning', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'She [went] home.', { meaning: 'left' });
    await saveMarkedSpan(scope, 'He [went] out.', { meaning: 'to move', lemma: 'go' });
    expect(await scope.database.select().from(items)).toMatchObject([
      { meaning: 'left', lemma: 'go' },
    ]);
  });

  it('links the context to the material of its line', async () => {
    const scope = await createTestScope();
    const { database } = scope;
    await insertMaterial(scope, 'The ferry left.');
    await saveMarkedSpan(scope, 'The [ferry] left.', { segmentId: 'segment' });
    expect(await database.select().from(contexts)).toMatchObject([
      { materialId: 'material', segmentId: 'segment' },
    ]);
  });

  it('saves from a line that has been deleted', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'The [ferry] left.', { segmentId: 'deleted' });
    expect(await scope.database.select().from(contexts)).toMatchObject([{ segmentId: null }]);
  });

  it('saves none of a batch in which one span is empty', async () => {
    const scope = await createTestScope();
    const spans = [parseSpan('The [ferry] left.'), parseSpan('No range.')];
    await expect(saveItems(scope, spans)).rejects.toThrow(
      'ranges must cover text within 9 characters, received []',
    );
    expect(await listSurfaces(scope)).toEqual([]);
  });
});

describe('undoSave', () => {
  it('deletes the item that the save created', async () => {
    const scope = await createTestScope();
    await createItemRepository(scope).undoSave(await saveMarkedSpan(scope, 'The [ferry] left.'));
    expect(await listSurfaces(scope)).toEqual([]);
  });

  it('deletes only the sentence that the save added to an item', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'The [ferry] left.');
    await createItemRepository(scope).undoSave(await saveMarkedSpan(scope, 'A [ferry] came.'));
    expect(await listSentences(scope)).toEqual(['The ferry left.']);
  });

  it('deletes nothing after a save that added nothing', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'The [ferry] left.');
    await createItemRepository(scope).undoSave(await saveMarkedSpan(scope, 'The [ferry] left.'));
    expect(await listSentences(scope)).toEqual(['The ferry left.']);
  });

  it('keeps an item to which a later save added a sentence', async () => {
    const scope = await createTestScope();
    const firstSave = await saveMarkedSpan(scope, 'The [ferry] left.');
    await saveMarkedSpan(scope, 'A [ferry] came.');
    await createItemRepository(scope).undoSave(firstSave);
    expect(await listSentences(scope)).toEqual(['A ferry came.']);
  });
});

describe('saveSpan with a replaced save', () => {
  it('replaces the item that the save created', async () => {
    const scope = await createTestScope();
    const replacedSave = await saveMarkedSpan(scope, 'It was [called] off.');
    await createItemRepository(scope).saveSpan(parseSpan('It was [called off].'), replacedSave);
    expect(await listSurfaces(scope)).toEqual(['called off']);
  });

  it('keeps an item that existed before the save', async () => {
    const scope = await createTestScope();
    await saveMarkedSpan(scope, 'She [called] me.');
    const replacedSave = await saveMarkedSpan(scope, 'It was [called] off.');
    await createItemRepository(scope).saveSpan(parseSpan('It was [called off].'), replacedSave);
    expect(await listSurfaces(scope)).toEqual(['called', 'called off']);
  });

  it('keeps the replaced item if the new span fails to save', async () => {
    const scope = await createTestScope();
    const replacedSave = await saveMarkedSpan(scope, 'It was [called] off.');
    await expect(
      createItemRepository(scope).saveSpan(parseSpan('No range.'), replacedSave),
    ).rejects.toThrow(RangeError);
    expect(await listSurfaces(scope)).toEqual(['called']);
  });
});
