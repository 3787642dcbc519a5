import { materials } from '@/database/schema/materials';
import { reviewEvents } from '@/database/schema/reviewEvents';
import { createTestScope, TEST_START_TIME } from '@/testing/testScope';

import { createLearningRepository } from './learningRepository';
import { insertMaterial } from './testing/insertMaterial';
import { saveMarkedSpan } from './testing/spans';

async function saveFromMaterial() {
  const scope = await createTestScope();
  const { database } = scope;
  await insertMaterial(scope, 'The ferry left.');
  const { itemId } = await saveMarkedSpan(scope, 'The [ferry] left.', { segmentId: 'segment' });
  return {
    database,
    itemId,
    readLearning: () => createLearningRepository(scope).readLearning(itemId),
  };
}

async function readLearningAfterEvents() {
  const { database, itemId, readLearning } = await saveFromMaterial();
  await database.insert(reviewEvents).values([
    { id: 'first', itemId, type: 'reveal', at: TEST_START_TIME + 1 },
    { id: 'second', itemId, type: 'revisit', at: TEST_START_TIME + 2 },
    { id: 'third', itemId, type: 'revisit', isRevealFree: true, at: TEST_START_TIME + 3 },
    { id: 'fourth', itemId, type: 'examWrong', at: TEST_START_TIME + 4 },
  ]);
  return readLearning();
}

describe('readLearning', () => {
  it('names the material and line of a context', async () => {
    const { readLearning } = await saveFromMaterial();
    expect((await readLearning())?.contexts).toMatchObject([
      { material: { title: 'Island' }, segment: { index: 0, startMs: null } },
    ]);
  });

  it('keeps a context whose material has been deleted', async () => {
    const { database, readLearning } = await saveFromMaterial();
    await database.delete(materials);
    expect((await readLearning())?.contexts).toMatchObject([
      { sentence: 'The ferry left.', material: null, segment: null },
    ]);
  });

  it('lists the history newest first, down to the save', async () => {
    const learning = await readLearningAfterEvents();
    expect(learning?.history.map(({ type }) => type)).toEqual([
      'examWrong',
      'revealFreeRevisit',
      'revisit',
      'reveal',
      'saved',
    ]);
  });

  it('counts reviews and exam errors', async () => {
    expect(await readLearningAfterEvents()).toMatchObject({ reviewCount: 2, examErrorCount: 1 });
  });
});
