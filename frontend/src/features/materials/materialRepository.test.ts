import { sql } from 'drizzle-orm';

import { contexts, items } from '@/database/schema/items';
import { segments } from '@/database/schema/materials';
import { saveItem } from '@/features/bank/saveItem';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

import { createMaterialRepository } from './materialRepository';

const FIRST_SENTENCE = 'The ferry was late.';
const SECOND_SENTENCE = 'The ferry was full.';
const FERRY_RANGE = { start: 4, end: 9 };

let scope: TestScope;
let repository: ReturnType<typeof createMaterialRepository>;

beforeEach(async () => {
  scope = await createTestScope();
  repository = createMaterialRepository(scope);
});

function createText(title = 'Ferry'): Promise<string> {
  const lines = [{ text: FIRST_SENTENCE }, { text: SECOND_SENTENCE }];
  return repository.createMaterial({ type: 'text', title, segments: lines });
}

async function listSegments() {
  return scope.database.select().from(segments).orderBy(segments.index);
}

/** Saves "ferry" from each of the first `lineCount` lines. */
async function saveFerry(lineCount: number): Promise<void> {
  for (const { id, text } of (await listSegments()).slice(0, lineCount)) {
    await scope.database.runTransaction((transaction) =>
      saveItem(transaction, scope, { sentence: text, segmentId: id, ranges: [FERRY_RANGE] }),
    );
  }
}

async function createOtherRepository() {
  return createMaterialRepository(
    await addTestDirection(scope, { baseLang: 'en', targetLang: 'ja' }),
  );
}

describe('createMaterial', () => {
  it('stores the lines in order, with their times and translations', async () => {
    const timedLine = { text: 'Hello.', translation: '你好。', startMs: 1_000, endMs: 2_000 };
    await repository.createMaterial({
      type: 'subtitle',
      title: 'Greeting',
      segments: [timedLine, { text: 'Bye.' }],
    });
    expect(await listSegments()).toMatchObject([
      { index: 0, ...timedLine },
      { index: 1, text: 'Bye.', translation: null, startMs: null, endMs: null },
    ]);
  });

  it('stores nothing when a line cannot be inserted', async () => {
    await scope.database.run(
      sql`CREATE TRIGGER fail_insert BEFORE INSERT ON segments WHEN new."index" = 1 BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );
    await expect(createText()).rejects.toThrow();
    expect(await repository.countAccountMaterials()).toBe(0);
  });

  it.each([' ', 'a'.repeat(121)])('refuses a title outside 1 to 120 characters', async (title) => {
    await expect(createText(title)).rejects.toThrow('title must have 1 to 120 characters');
  });
});

describe('listMaterials', () => {
  it('lists the newest first, up to the limit', async () => {
    for (const title of ['First', 'Second', 'Third']) await createText(title);
    const summaries = await repository.listMaterials(null, 2);
    expect(summaries.map(({ title }) => title)).toEqual(['Third', 'Second']);
  });

  it('filters by type', async () => {
    await createText();
    await repository.createMaterial({ type: 'audio', title: 'Podcast', segments: [] });
    expect(await repository.listMaterials('audio', 10)).toMatchObject([{ title: 'Podcast' }]);
  });

  it('counts an item that was saved from two lines once', async () => {
    await createText('With a saved word');
    await saveFerry(2);
    await createText('Without');
    const summaries = await repository.listMaterials(null, 10);
    expect(summaries.map(({ savedCount }) => savedCount)).toEqual([0, 1]);
  });
});

describe('another direction', () => {
  it('does not find the material', async () => {
    const materialId = await createText();
    expect(await (await createOtherRepository()).findMaterial(materialId)).toBeNull();
  });

  it('cannot replace its lines', async () => {
    const materialId = await createText();
    const otherRepository = await createOtherRepository();
    await expect(otherRepository.replaceSegments(materialId, [])).rejects.toThrow('no material');
  });

  it('counts it towards the account limit', async () => {
    await createText();
    expect(await (await createOtherRepository()).countAccountMaterials()).toBe(1);
  });
});

describe('replaceSegments', () => {
  it('keeps the material of a context whose line is gone', async () => {
    const materialId = await createText();
    await saveFerry(1);
    await repository.replaceSegments(materialId, [{ text: 'Something else.' }]);
    expect(await scope.database.select().from(contexts)).toMatchObject([
      { materialId, segmentId: null, sentence: FIRST_SENTENCE },
    ]);
  });

  it('links a context to the new line with the same text', async () => {
    const materialId = await createText();
    await saveFerry(1);
    await repository.replaceSegments(materialId, [{ text: 'Hello.' }, { text: FIRST_SENTENCE }]);
    const [, matchingSegment] = await listSegments();
    expect(await scope.database.select().from(contexts)).toMatchObject([
      { segmentId: matchingSegment?.id },
    ]);
  });

  it('updates the line count', async () => {
    const materialId = await createText();
    await repository.replaceSegments(materialId, [{ text: 'Hello.' }]);
    expect(await repository.findMaterial(materialId)).toMatchObject({ segmentCount: 1 });
  });
});

describe('deleteMaterial', () => {
  it('keeps the items, and sets segmentId to null in their contexts', async () => {
    const materialId = await createText();
    await saveFerry(1);
    await repository.deleteMaterial(materialId);
    expect(await scope.database.select().from(items)).toMatchObject([{ surface: 'ferry' }]);
    expect(await scope.database.select().from(contexts)).toMatchObject([{ segmentId: null }]);
  });
});
