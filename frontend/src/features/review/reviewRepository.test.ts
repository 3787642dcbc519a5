import { eq, sql } from 'drizzle-orm';

import { items } from '@/database/schema/items';
import { DAY_MS } from '@/i18n/calendarDays';
import {
  addTestDirection,
  createTestScope,
  TEST_START_TIME,
  type TestScope,
} from '@/testing/testScope';

import { createReviewRepository, type ReviewMode } from './reviewRepository';
import { addItem, advanceDays, listEvents, logEvent, readItem } from './testing/reviewFixtures';

const TOMORROW = TEST_START_TIME + DAY_MS;

let scope: TestScope;
let repository: ReturnType<typeof createReviewRepository>;

beforeEach(async () => {
  scope = await createTestScope();
  repository = createReviewRepository(scope);
});

async function listQueuedCards(mode: ReviewMode = 'due', itemIds?: string[]) {
  return repository.listCards(await repository.readQueue(mode, itemIds));
}

async function listQueuedSurfaces(mode?: ReviewMode, itemIds?: string[]): Promise<string[]> {
  return (await listQueuedCards(mode, itemIds)).map(({ item }) => item.surface);
}

describe('the queue', () => {
  it('puts a phrase before a word of higher priority', async () => {
    await logEvent(scope, await addItem(scope, 'A [ferry].'), 'examWrong');
    await addItem(scope, 'It was [called off].');
    expect(await listQueuedSurfaces()).toEqual(['called off', 'ferry']);
  });

  it('orders one kind by priority, then by the longest overdue', async () => {
    await addItem(scope, 'A [ferry].');
    await addItem(scope, 'A [storm].', { dueAt: TEST_START_TIME - DAY_MS });
    await logEvent(scope, await addItem(scope, 'A [bakery].'), 'examWrong');
    expect(await listQueuedSurfaces()).toEqual(['bakery', 'storm', 'ferry']);
  });

  it('stops favouring a wrong answer after 14 days', async () => {
    await addItem(scope, 'A [storm].', { dueAt: TEST_START_TIME - DAY_MS });
    await logEvent(scope, await addItem(scope, 'A [bakery].'), 'examWrong');
    advanceDays(scope, 14);
    expect(await listQueuedSurfaces()).toEqual(['storm', 'bakery']);
  });

  it('leaves out an item that is not yet due', async () => {
    await addItem(scope, 'A [ferry].', { dueAt: TEST_START_TIME + 1 });
    expect(await listQueuedSurfaces()).toEqual([]);
  });

  it('takes 50 items, and cuts words before phrases', async () => {
    for (let index = 0; index < 30; index += 1) {
      await addItem(scope, `A [word${index}].`);
      await addItem(scope, `A [long phrase${index}].`);
    }
    const kinds = (await listQueuedCards()).map(({ item }) => item.kind);
    expect(kinds).toEqual([...Array(30).fill('phrase'), ...Array(20).fill('word')]);
  });

  it('holds nothing of another direction, even by id', async () => {
    const otherScope = await addTestDirection(scope, { baseLang: 'en', targetLang: 'es' });
    const itemId = await addItem(otherScope, 'Un [barco].');
    expect([await listQueuedSurfaces(), await listQueuedSurfaces('due', [itemId])]).toEqual([
      [],
      [],
    ]);
  });

  it('holds the upcoming items in early practice', async () => {
    await addItem(scope, 'A [ferry].', { dueAt: TOMORROW });
    expect(await listQueuedSurfaces('early')).toEqual(['ferry']);
  });

  it('holds exactly the given items', async () => {
    await addItem(scope, 'A [storm].');
    const itemId = await addItem(scope, 'A [ferry].', { dueAt: TOMORROW });
    expect(await listQueuedSurfaces('due', [itemId])).toEqual(['ferry']);
  });

  it('has only the unanswered items after an interrupted session', async () => {
    await repository.finishCard(await addItem(scope, 'A [ferry].'), true);
    await repository.revealCard(await addItem(scope, 'A [bakery].'));
    await addItem(scope, 'A [storm].');
    expect(await listQueuedSurfaces()).toEqual(['storm']);
  });
});

describe('cards', () => {
  it('rotates through the item’s contexts', async () => {
    const itemId = await addItem(scope, 'The first [ferry].');
    await addItem(scope, 'The last [ferry].');
    const sentences = [];
    for (let reviewIndex = 0; reviewIndex < 3; reviewIndex += 1) {
      sentences.push((await listQueuedCards())[0]?.context?.sentence);
      await repository.finishCard(itemId, false);
    }
    expect(sentences).toEqual(['The first ferry.', 'The last ferry.', 'The first ferry.']);
  });

  it('skips an item deleted since the queue was read', async () => {
    const itemId = await addItem(scope, 'A [ferry].');
    const queue = await repository.readQueue('due');
    await scope.database.delete(items).where(eq(items.id, itemId));
    expect(await repository.listCards(queue)).toEqual([]);
  });
});

describe('answers', () => {
  it('logs a clean Next as a reveal-free revisit', async () => {
    const itemId = await addItem(scope, 'A [ferry].');
    await repository.finishCard(itemId, true);
    expect(await listEvents(scope, itemId)).toMatchObject([
      { type: 'revisit', isRevealFree: true, at: TEST_START_TIME },
    ]);
  });

  it('multiplies the interval once if a card is finished twice', async () => {
    const itemId = await addItem(scope, 'A [ferry].');
    await Promise.all([repository.finishCard(itemId, true), repository.finishCard(itemId, true)]);
    expect((await readItem(scope, itemId)).intervalDays).toBe(2.2);
  });

  it('changes nothing more on Next after a reveal', async () => {
    const itemId = await addItem(scope, 'A [ferry].', { intervalDays: 8 });
    await repository.revealCard(itemId);
    await repository.finishCard(itemId, false);
    expect(await readItem(scope, itemId)).toMatchObject({
      intervalDays: 1,
      dueAt: TOMORROW,
      priority: 1,
    });
  });

  it('leaves a reopened card as if it had been revealed in the first place', async () => {
    const itemId = await addItem(scope, 'A [ferry].', { intervalDays: 8 });
    await repository.finishCard(itemId, true);
    await repository.reopenCard(itemId);
    expect(await readItem(scope, itemId)).toMatchObject({
      intervalDays: 1,
      dueAt: TOMORROW,
      priority: 1,
    });
  });

  it('records the time of a wrong exam answer on the item', async () => {
    const itemId = await addItem(scope, 'A [ferry].');
    await logEvent(scope, itemId, 'examWrong');
    await logEvent(scope, itemId, 'detail');
    expect((await readItem(scope, itemId)).lastExamWrongAt).toBe(TEST_START_TIME);
  });

  it('logs nothing for an item of another direction', async () => {
    const otherScope = await addTestDirection(scope, { baseLang: 'en', targetLang: 'es' });
    const itemId = await addItem(otherScope, 'Un [barco].');
    await repository.revealCard(itemId);
    expect(await listEvents(scope, itemId)).toEqual([]);
  });

  it('stores neither the event nor its effect if the last write fails', async () => {
    const itemId = await addItem(scope, 'A [ferry].');
    await scope.database.run(sql`DROP TABLE study_periods`);
    await expect(repository.finishCard(itemId, true)).rejects.toThrow();
    expect([await listEvents(scope, itemId), (await readItem(scope, itemId)).intervalDays]).toEqual(
      [[], 1],
    );
  });
});
