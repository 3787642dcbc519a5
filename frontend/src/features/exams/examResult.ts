import type { DirectionScope } from '@/database/scope';

import { createExamRepository } from './examRepository';
import { getOutcome, getVerdict, type Outcome } from './examRules';
import { createMistakeRepository } from './mistakeRepository';

export async function readExamResult(scope: DirectionScope, examId: string) {
  const { findExam, findPreviousExam } = createExamRepository(scope);
  const exam = await findExam(examId);
  if (!exam) return null;
  const listQuestions = (outcome: Outcome) =>
    exam.questions.filter((question) => getOutcome(question) === outcome);
  const wrongQuestions = listQuestions('wrong');
  const missedItemIds = wrongQuestions.flatMap(({ itemId }) => itemId ?? []);
  return {
    exam,
    verdict: getVerdict(exam, await findPreviousExam(exam)),
    wrongQuestions,
    rightQuestions: listQuestions('right'),
    skippedCount: listQuestions('skipped').length,
    waitingItemIds: await createMistakeRepository(scope).filterWaitingItemIds(missedItemIds),
  } as const;
}

export type ExamResult = NonNullable<Awaited<ReturnType<typeof readExamResult>>>;
