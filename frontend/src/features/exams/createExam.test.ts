import type { UsageQuestion } from '@phrasefinch/contract/ai';

import { exams } from '@/database/schema/exams';
import { createMaterialRepository } from '@/features/materials/materialRepository';
import { createTestScope } from '@/testing/testScope';

import { createExam } from './createExam';
import type { ExamWithQuestions } from './examRepository';
import { readQuestionSource } from './questions/questionSource';
import { createSeededRandom, createTestExam, FOUR_WORDS, saveBank } from './testing/banks';

const USAGE_OPTIONS = [
  'It is the first one.',
  'It is the second one.',
  'It is the third one.',
  'It is the fourth one.',
];

function createUsageQuestion(
  itemIndex: number,
  overrides: Partial<UsageQuestion> = {},
): UsageQuestion {
  return { itemIndex, options: USAGE_OPTIONS, answerIndex: 1, explanation: '', ...overrides };
}

function listUsageAnswers({ questions }: ExamWithQuestions) {
  return questions
    .filter(({ type }) => type === 'usage')
    .map(({ options, answerIndex }) => options[answerIndex]);
}

async function createBankScope() {
  const scope = await createTestScope();
  await saveBank(scope, FOUR_WORDS);
  return scope;
}

it('asks about unsaved words of the materials in 2 of 10 questions', async () => {
  const scope = await createBankScope();
  const segments = [{ text: 'The baker kneaded rye loaves beside a glowing oven.' }];
  await createMaterialRepository(scope).createMaterial({ type: 'text', title: 'Bakery', segments });
  const { questions } = await createTestExam(scope);
  expect(questions.filter(({ isUnsavedToken }) => isUnsavedToken)).toHaveLength(2);
});

it('reuses the generated questions of an exam in a practice', async () => {
  const scope = await createBankScope();
  await createTestExam(scope, {
    kind: 'exam',
    fetchUsageQuestions: async () => [createUsageQuestion(0)],
  });
  expect(listUsageAnswers(await createTestExam(scope))).toEqual(['It is the second one.']);
});

it.each<[string, Partial<UsageQuestion>]>([
  ['an answerIndex out of range', { answerIndex: 4 }],
  ['an itemIndex out of range', { itemIndex: 9 }],
  ['duplicate options', { options: ['One is.', 'Two is.', 'two is.', 'Six is.'] }],
  [
    'a far longer answer',
    { options: ['One is.', 'This one is much longer.', 'Two is.', 'Six is.'] },
  ],
])('replaces a generated question with %s by a local one', async (_name, overrides) => {
  const exam = await createTestExam(await createBankScope(), {
    kind: 'exam',
    fetchUsageQuestions: async () => [createUsageQuestion(0, overrides), createUsageQuestion(1)],
  });
  expect({ total: exam.total, usageAnswers: listUsageAnswers(exam) }).toEqual({
    total: 10,
    usageAnswers: ['It is the second one.'],
  });
});

it('stores nothing when generation fails', async () => {
  const scope = await createBankScope();
  const fetchUsageQuestions = () => Promise.reject(new Error('offline'));
  await expect(
    createExam(scope, { kind: 'exam', questionCount: 10, fetchUsageQuestions }),
  ).rejects.toThrow('offline');
  expect(await scope.database.$count(exams)).toBe(0);
});

it('samples 100 to 125 words of a bank of 300', async () => {
  const scope = await createTestScope();
  await saveBank(
    scope,
    Array.from({ length: 300 }, (_, index) => `It is [word${index}].`),
  );
  const { items } = await readQuestionSource(scope, createSeededRandom(1));
  expect(items.length).toBeGreaterThanOrEqual(100);
  expect(items.length).toBeLessThanOrEqual(125);
});
