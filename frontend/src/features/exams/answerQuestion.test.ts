import { eq, sql } from 'drizzle-orm';

import { contexts, items } from '@/database/schema/items';
import { reviewEvents } from '@/database/schema/reviewEvents';
import { logReviewEvent } from '@/features/review/reviewEvents';
import { addTestDirection, createTestScope, TEST_START_TIME } from '@/testing/testScope';

import { answerQuestion } from './answerQuestion';
import { readExamOverview } from './examOverview';
import { readExamResult } from './examResult';
import { listItemMistakes } from './listItemMistakes';
import { createMistakeRepository } from './mistakeRepository';
import {
  createTestExam,
  findQuestion,
  FOUR_WORDS,
  getWrongIndex,
  readExam,
  saveBank,
} from './testing/banks';

const ANSWER_TIME = TEST_START_TIME + 60_000;

/** Returns a practice and one of its questions about the saved word "tide". */
async function createFixture() {
  const scope = await createTestScope();
  await saveBank(scope, FOUR_WORDS);
  const exam = await createTestExam(scope);
  const question = findQuestion(exam, ({ surface }) => surface === 'tide');
  scope.setNow(ANSWER_TIME);
  const listEventTypes = async () =>
    (await scope.database.select().from(reviewEvents)).map(({ type }) => type);
  const answerWrongly = () => answerQuestion(scope, question.id, getWrongIndex(question));
  return { scope, exam, question, itemId: String(question.itemId), listEventTypes, answerWrongly };
}

describe('a wrong answer', () => {
  it('makes its item due at once', async () => {
    const { scope, itemId, answerWrongly } = await createFixture();
    await answerWrongly();
    expect(await scope.database.select().from(items).where(eq(items.id, itemId))).toMatchObject([
      { intervalDays: 1, dueAt: ANSWER_TIME },
    ]);
  });

  it('is listed in Mistakes', async () => {
    const { scope, answerWrongly } = await createFixture();
    await answerWrongly();
    expect(await createMistakeRepository(scope).listMistakes(0)).toMatchObject([
      { surface: 'tide', missCount: 1, missedAt: ANSWER_TIME, isWaiting: true },
    ]);
  });

  it('is listed for its item with the chosen option', async () => {
    const { scope, question, itemId, answerWrongly } = await createFixture();
    await answerWrongly();
    expect(await listItemMistakes(scope, itemId)).toEqual([
      { answeredAt: ANSWER_TIME, chosenOption: question.options[getWrongIndex(question)] },
    ]);
  });

  it('stops waiting once its item is reviewed', async () => {
    const { scope, itemId, answerWrongly } = await createFixture();
    await answerWrongly();
    expect((await readExamOverview(scope)).waitingMistakeCount).toBe(1);
    await scope.database.runTransaction((transaction) =>
      logReviewEvent(transaction, scope, itemId, 'reveal'),
    );
    expect((await readExamOverview(scope)).waitingMistakeCount).toBe(0);
  });

  it('stays in the result after its item is deleted', async () => {
    const { scope, exam, answerWrongly } = await createFixture();
    await answerWrongly();
    await scope.database.delete(items);
    expect((await readExamResult(scope, exam.id))?.wrongQuestions).toMatchObject([
      { surface: 'tide', itemId: null },
    ]);
  });

  it('does not save a deleted item again', async () => {
    const { scope, answerWrongly } = await createFixture();
    await scope.database.delete(items);
    await answerWrongly();
    expect(await scope.database.$count(items)).toBe(0);
  });

  it('counts once when sent twice', async () => {
    const { listEventTypes, answerWrongly } = await createFixture();
    await Promise.all([answerWrongly(), answerWrongly()]);
    expect(await listEventTypes()).toEqual(['examWrong']);
  });

  it('logs nothing if its last write fails', async () => {
    const { scope, listEventTypes, answerWrongly } = await createFixture();
    await scope.database.run(
      sql`CREATE TRIGGER fail_write BEFORE UPDATE ON exams BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );
    await expect(answerWrongly()).rejects.toThrow();
    expect(await listEventTypes()).toEqual([]);
  });
});

describe('an unsaved token', () => {
  it('joins the bank with its sentence when missed', async () => {
    const { scope, exam } = await createFixture();
    const question = findQuestion(exam, ({ isUnsavedToken }) => isUnsavedToken);
    await answerQuestion(scope, question.id, getWrongIndex(question));
    const rows = await scope.database
      .select({ surface: items.surface, sentence: contexts.sentence })
      .from(items)
      .innerJoin(contexts, eq(contexts.itemId, items.id))
      .where(eq(items.dueAt, ANSWER_TIME));
    expect(rows).toEqual([{ surface: question.surface, sentence: question.sentence }]);
  });

  it('stays unsaved when answered rightly', async () => {
    const { scope, exam } = await createFixture();
    const question = findQuestion(exam, ({ isUnsavedToken }) => isUnsavedToken);
    await answerQuestion(scope, question.id, question.answerIndex);
    expect(await scope.database.$count(items)).toBe(4);
  });
});

it('logs examCorrect for a right answer', async () => {
  const { scope, question, listEventTypes } = await createFixture();
  await answerQuestion(scope, question.id, question.answerIndex);
  expect(await listEventTypes()).toEqual(['examCorrect']);
});

it('leaves a skipped question out of the total and of review', async () => {
  const { scope, exam, question, listEventTypes } = await createFixture();
  await answerQuestion(scope, question.id, null);
  expect(await readExam(scope, exam.id)).toMatchObject({ score: 0, total: 9 });
  expect(await listEventTypes()).toEqual([]);
});

it('finishes the exam with its last answer', async () => {
  const { scope, exam, answerWrongly } = await createFixture();
  await answerWrongly();
  for (const { id, answerIndex } of exam.questions) await answerQuestion(scope, id, answerIndex);
  expect(await readExam(scope, exam.id)).toMatchObject({
    score: 9,
    total: 10,
    finishedAt: ANSWER_TIME,
  });
});

it('counts accuracy by question type', async () => {
  const { scope, exam } = await createFixture();
  const wrongCloze = findQuestion(exam, ({ type }) => type === 'cloze');
  const rightCloze = findQuestion(exam, ({ type, id }) => type === 'cloze' && id !== wrongCloze.id);
  await answerQuestion(scope, wrongCloze.id, getWrongIndex(wrongCloze));
  await answerQuestion(scope, rightCloze.id, rightCloze.answerIndex);
  expect((await readExamOverview(scope)).accuracies).toEqual([
    { type: 'cloze', score: 1, total: 2 },
  ]);
});

it('shows nothing of an exam in another direction', async () => {
  const { scope, answerWrongly } = await createFixture();
  await answerWrongly();
  const otherScope = await addTestDirection(scope, { baseLang: 'en', targetLang: 'ja' });
  expect(await readExamOverview(otherScope)).toEqual({
    itemCount: 0,
    resumableExam: null,
    accuracies: [],
    countdown: null,
    waitingMistakeCount: 0,
  });
});
