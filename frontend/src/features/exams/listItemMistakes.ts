import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { exams, questions } from '@/database/schema/exams';
import type { DirectionScope } from '@/database/scope';

/** An item's wrong exam answers, newest first. `answeredAt` equals the `at` of the examWrong event. */
export function listItemMistakes(
  { database, direction }: DirectionScope,
  itemId: string,
): Promise<{ answeredAt: number; chosenOption: string }[]> {
  return database
    .select({
      answeredAt: sql<number>`${questions.answeredAt}`,
      chosenOption: sql<string>`${questions.options} ->> ${questions.chosenIndex}`,
    })
    .from(questions)
    .innerJoin(exams, eq(exams.id, questions.examId))
    .where(
      and(
        eq(questions.itemId, itemId),
        eq(exams.directionId, direction.id),
        ne(questions.chosenIndex, questions.answerIndex),
      ),
    )
    .orderBy(desc(questions.answeredAt));
}
