import { createId } from '@/database/createId';
import { insertRows } from '@/database/insertRows';
import { type Exam, type ExamKind, exams, questions } from '@/database/schema/exams';
import type { DirectionScope } from '@/database/scope';

import { buildQuestions, type ExamPlan } from './questions/buildQuestions';
import { type FetchUsageQuestions, generateQuestions } from './questions/generateQuestions';
import { readQuestionSource } from './questions/questionSource';
import type { Random } from './questions/random';

export interface NewExam extends ExamPlan {
  kind: ExamKind;
  /** Writes new usage questions. Without it, those of earlier exams are reused. */
  fetchUsageQuestions?: FetchUsageQuestions;
}

/** Builds and stores an exam, all or nothing. Returns null if the bank makes no question. */
export async function createExam(
  scope: DirectionScope,
  { kind, fetchUsageQuestions, ...plan }: NewExam,
  random: Random = Math.random,
): Promise<Exam | null> {
  const source = await readQuestionSource(scope, random, plan.itemIds);
  const generatedQuestions = fetchUsageQuestions
    ? await generateQuestions(source.items, plan.questionCount, fetchUsageQuestions, random)
    : source.generatedQuestions;
  const drafts = buildQuestions({ ...source, generatedQuestions }, plan, random);
  if (drafts.length === 0) return null;

  const exam: Exam = {
    id: createId(),
    directionId: scope.direction.id,
    kind,
    startedAt: scope.getNow(),
    finishedAt: null,
    score: 0,
    total: drafts.length,
  };
  const questionRows = drafts.map((draft, index) => ({
    ...draft,
    id: createId(),
    examId: exam.id,
    index,
    chosenIndex: null,
    answeredAt: null,
  }));
  await scope.database.runTransaction(async (transaction) => {
    await transaction.insert(exams).values(exam);
    await insertRows(transaction, questions, questionRows);
  });
  return exam;
}
