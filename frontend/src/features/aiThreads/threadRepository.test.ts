import { insertMaterial } from '@/features/bank/testing/insertMaterial';
import { createTestScope, TEST_START_TIME, type TestScope } from '@/testing/testScope';

import { createThreadRepository } from './threadRepository';
import { clearAiThreads, measureAiThreads } from './threadStorage';

const SUBJECT = { mode: 'rewrite' } as const;
const ITEM = { id: 'item', surface: 'called off', sentence: 'It was called off.' };

let scope: TestScope;
let repository: ReturnType<typeof createThreadRepository>;

beforeEach(async () => {
  scope = await createTestScope();
  repository = createThreadRepository(scope);
});

function beginTurn(question: string) {
  return repository.beginTurn({ subject: SUBJECT, items: [ITEM], style: 'fast', question });
}

describe('threadRepository', () => {
  it('keeps a thread for each mode', async () => {
    await beginTurn('Hello');
    expect(await repository.findThread({ mode: 'output' })).toBeNull();
  });

  it('keeps a sentence’s explanation for each base language', async () => {
    const subject = { mode: 'sentence', segmentId: 'segment' } as const;
    await insertMaterial(scope, ITEM.sentence);
    await repository.beginTurn({ subject, items: [], style: 'fast' });
    const editedScope = { ...scope, direction: { ...scope.direction, baseLang: 'de' as const } };
    expect([
      await repository.findThread(subject),
      await createThreadRepository(editedScope).findThread(subject),
    ]).toMatchObject([{ explanationLang: 'zh-Hant' }, null]);
  });

  it('keeps messages in order when the clock is set back', async () => {
    await beginTurn('First');
    scope.setNow(TEST_START_TIME - 60_000);
    await beginTurn('Second');
    const thread = await repository.findThread(SUBJECT);
    expect(thread?.messages.map(({ text }) => text)).toEqual(['First', '', 'Second', '']);
  });

  it('starts a new thread with no items or messages', async () => {
    await beginTurn('Hello');
    await repository.startNewThread('rewrite');
    expect(await repository.findThread(SUBJECT)).toMatchObject({ items: [], messages: [] });
  });

  it('restores the items of a thread whose turn is cancelled', async () => {
    await repository.startNewThread('rewrite');
    await (await beginTurn('Hello')).cancel();
    expect(await repository.findThread(SUBJECT)).toMatchObject({ items: [] });
  });

  it('begins a turn with the chosen items, not with the seed items', async () => {
    await repository.setThreadItems('rewrite', [{ ...ITEM, surface: 'bakery' }]);
    expect((await beginTurn('Hello')).items).toMatchObject([{ surface: 'bakery' }]);
  });

  it('keeps the messages when the items change', async () => {
    await beginTurn('Hello');
    await repository.setThreadItems('rewrite', [{ ...ITEM, surface: 'bakery' }]);
    expect(await repository.findThread(SUBJECT)).toMatchObject({
      items: [{ surface: 'bakery' }],
      messages: [{ text: 'Hello' }, { text: '' }],
    });
  });
});

describe('threadStorage', () => {
  it('measures messages in UTF-8 bytes', async () => {
    await beginTurn('麵包');
    expect(await measureAiThreads(scope)).toEqual({ threadCount: 1, sizeBytes: 6 });
  });

  it('clears threads with their messages', async () => {
    await beginTurn('Hello');
    await clearAiThreads(scope);
    expect(await measureAiThreads(scope)).toEqual({ threadCount: 0, sizeBytes: 0 });
  });
});
