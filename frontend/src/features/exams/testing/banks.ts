import type { Question } from '@/database/schema/exams';
import type { DirectionScope } from '@/database/scope';
import type { NewItem } from '@/features/bank/saveItem';
import { saveMarkedSpan } from '@/features/bank/testing/spans';

import { createExam, type NewExam } from '../createExam';
import { createExamRepository, type ExamWithQuestions } from '../examRepository';
import type { Random } from '../questions/random';

/** A sentence with its item in brackets, alone or with the item's dictionary fields. */
export type BankEntry = string | [string, Partial<NewItem>];

export const FOUR_WORDS = [
  'She sells honey from a [stall] near the harbour.',
  'Leave the [dough] to rise overnight.',
  'The [tide] was too low for the boats to leave.',
  'He wiped the flour from his [apron] and smiled.',
];

/** The Park-Miller generator. `seed` is a positive integer. */
export function createSeededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export async function saveBank(scope: DirectionScope, entries: BankEntry[]): Promise<void> {
  for (const entry of entries) {
    const [markedSentence, fields] = typeof entry === 'string' ? [entry, {}] : entry;
    await saveMarkedSpan(scope, markedSentence, fields);
  }
}

export async function readExam(scope: DirectionScope, examId: string): Promise<ExamWithQuestions> {
  const exam = await createExamRepository(scope).findExam(examId);
  if (!exam) throw new Error(`Exam ${examId} does not exist`);
  return exam;
}

/** Creates a practice of 10 questions, unless `overrides` say otherwise. */
export async function createTestExam(
  scope: DirectionScope,
  overrides: Partial<NewExam> = {},
  seed = 1,
): Promise<ExamWithQuestions> {
  const exam = await createExam(
    scope,
    { kind: 'practice', questionCount: 10, ...overrides },
    createSeededRandom(seed),
  );
  if (!exam) throw new Error('The bank made no question');
  return readExam(scope, exam.id);
}

export function findQuestion(
  exam: ExamWithQuestions,
  isMatch: (question: Question) => boolean,
): Question {
  const question = exam.questions.find(isMatch);
  if (!question) throw new Error(`Exam ${exam.id} has no matching question`);
  return question;
}

export function getWrongIndex({ answerIndex }: Question): number {
  return answerIndex === 0 ? 1 : 0;
}
