import { and, count, desc, eq, inArray, isNotNull, lte, ne, sql } from 'drizzle-orm';

import { PAGE_SIZE } from '@/database/pageSize';
import { questions } from '@/database/schema/exams';
import { type Item, items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';

export interface Mistake extends Pick<Item, 'id' | 'surface' | 'meaning'> {
  missedAt: number;
  missCount: number;
  isWaiting: boolean;
}

/** A wrong answer makes its item due at that moment, and only a review moves `dueAt` past it. */
const isWaitingInReview = lte(items.dueAt, items.lastExamWrongAt);

export function createMistakeRepository({ database, direction }: DirectionScope) {
  const isInDirection = eq(items.directionId, direction.id);

  /** Lists the items that have been missed, the latest first. */
  function listMistakes(offset: number): Promise<Mistake[]> {
    const missCount = database
      .select({ missCount: count() })
      .from(questions)
      .where(and(eq(questions.itemId, items.id), ne(questions.chosenIndex, questions.answerIndex)));
    return database
      .select({
        id: items.id,
        surface: items.surface,
        meaning: items.meaning,
        missedAt: sql<number>`${items.lastExamWrongAt}`,
        missCount: sql<number>`(${missCount})`,
        isWaiting: sql`${isWaitingInReview}`.mapWith(Boolean),
      })
      .from(items)
      .where(and(isInDirection, isNotNull(items.lastExamWrongAt)))
      .orderBy(desc(items.lastExamWrongAt))
      .limit(PAGE_SIZE)
      .offset(offset);
  }

  function countWaitingMistakes(): Promise<number> {
    return database.$count(items, and(isInDirection, isWaitingInReview));
  }

  /** Returns those of `itemIds` that have not been reviewed since they were last missed. */
  async function filterWaitingItemIds(itemIds: string[]): Promise<string[]> {
    const rows = await database
      .select({ id: items.id })
      .from(items)
      .where(and(isInDirection, inArray(items.id, itemIds), isWaitingInReview));
    return rows.map(({ id }) => id);
  }

  return { listMistakes, countWaitingMistakes, filterWaitingItemIds };
}
