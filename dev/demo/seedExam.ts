import type { DirectionScope } from '@/database/scope';
import { answerQuestion } from '@/features/exams/answerQuestion';
import { createExam } from '@/features/exams/createExam';
import { createExamRepository } from '@/features/exams/examRepository';

const QUESTION_COUNT = 10;

/** Takes a practice exam, and misses its first `mistakeCount` questions about saved items. */
export async function seedExam(scope: DirectionScope, mistakeCount: number): Promise<void> {
  const createdExam = await createExam(scope, { kind: 'practice', questionCount: QUESTION_COUNT });
  const exam = createdExam && (await createExamRepository(scope).findExam(createdExam.id));
  if (!exam) throw new Error(`Direction ${scope.direction.id} has too few items for an exam`);

  const missedQuestions = exam.questions
    .filter(({ itemId }) => itemId !== null)
    .slice(0, mistakeCount);
  for (const question of exam.questions) {
    const offset = missedQuestions.includes(question) ? 1 : 0;
    await answerQuestion(
      scope,
      question.id,
      (question.answerIndex + offset) % question.options.length,
    );
  }
}
