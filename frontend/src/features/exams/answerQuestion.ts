import { and, count, eq, isNull } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { exams, type Question, questions } from '@/database/schema/exams';
import type { DirectionScope } from '@/database/scope';
import { saveItem } from '@/features/bank/saveItem';
import { logReviewEvent } from '@/features/review/reviewEvents';

/** Logs the answer on its item, and returns that item's id. A missed unsaved token is saved first. */
async function logAnswer(
  transaction: Queryable,
  scope: DirectionScope,
  question: Question,
  isRight: boolean,
): Promise<string | null> {
  const { sentence, ranges, segmentId } = question;
  const { itemId } =
    question.isUnsavedToken && !isRight
      ? await saveItem(transaction, scope, { sentence, ranges, segmentId })
      : question;
  if (itemId !== null)
    await logReviewEvent(transaction, scope, itemId, isRight ? 'examCorrect' : 'examWrong');
  return itemId;
}

/**
 * Stores an answer with its effect on review and on the score, in one transaction. A `chosenIndex`
 * of null skips the question, which then does not count. A question takes only its first answer.
 */
export function answerQuestion(
  scope: DirectionScope,
  questionId: string,
  chosenIndex: number | null,
): Promise<void> {
  return scope.database.runTransaction(async (transaction) => {
    const isOpen = isNull(questions.answeredAt);
    const [row] = await transaction
      .select({ question: questions, exam: exams })
      .from(questions)
      .innerJoin(exams, eq(exams.id, questions.examId))
      .where(and(eq(questions.id, questionId), eq(exams.directionId, scope.direction.id), isOpen));
    if (!row) return;
    const { question, exam } = row;
    const isSkipped = chosenIndex === null;
    if (!isSkipped && question.options[chosenIndex] === undefined) {
      throw new RangeError(
        `chosenIndex must be an index below ${question.options.length}, received ${chosenIndex}`,
      );
    }

    // "My learning" pairs an event with its answer by this time, so the clock is read once.
    const answeredAt = scope.getNow();
    const isRight = chosenIndex === question.answerIndex;
    const itemId = isSkipped
      ? question.itemId
      : await logAnswer(transaction, { ...scope, getNow: () => answeredAt }, question, isRight);
    await transaction
      .update(questions)
      .set({ itemId, chosenIndex, answeredAt })
      .where(eq(questions.id, questionId));

    const [remaining] = await transaction
      .select({ questionCount: count() })
      .from(questions)
      .where(and(eq(questions.examId, exam.id), isOpen));
    await transaction
      .update(exams)
      .set({
        score: isRight ? exam.score + 1 : exam.score,
        total: isSkipped ? exam.total - 1 : exam.total,
        finishedAt: remaining?.questionCount === 0 ? answeredAt : null,
      })
      .where(eq(exams.id, exam.id));
  });
}
