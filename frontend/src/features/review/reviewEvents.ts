import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { createId } from '@/database/createId';
import { items } from '@/database/schema/items';
import { type ReviewEvent, reviewEvents } from '@/database/schema/reviewEvents';
import type { DirectionScope } from '@/database/scope';

import { recalculatePriorities } from './refreshPriorities';
import { calculateNextSchedule, type Schedule } from './scheduling';
import { recordAnswer } from './studyDays';

type EventType = ReviewEvent['type'];

/** The events that make a day count as a study day. */
const ANSWER_TYPES: EventType[] = ['revisit', 'examCorrect', 'examWrong'];

interface EventOptions {
  /** For `revisit`: Next was pressed with no reveal, outside early practice. */
  isCleanReview?: boolean;
  /** For `pronounce` and `detail`: this card or visit has had the effect, so the event is only logged. */
  isRepeat?: boolean;
}

/**
 * Logs the event and applies its effect on the item's schedule and priority.
 * Returns the new schedule, or null if the direction has no such item.
 */
export async function logReviewEvent(
  transaction: Queryable,
  { direction, getNow }: DirectionScope,
  itemId: string,
  type: EventType,
  { isCleanReview = false, isRepeat = false }: EventOptions = {},
): Promise<Schedule | null> {
  const isThisItem = eq(items.id, itemId);
  const [schedule] = await transaction
    .select({ intervalDays: items.intervalDays, dueAt: items.dueAt })
    .from(items)
    .where(and(isThisItem, eq(items.directionId, direction.id)));
  if (!schedule) return null;

  const at = getNow();
  const event = { type, at, isRevealFree: isCleanReview && schedule.dueAt <= at };
  const nextSchedule = isRepeat ? schedule : calculateNextSchedule(schedule, event);
  await transaction.insert(reviewEvents).values({ id: createId(), itemId, ...event });
  await transaction
    .update(items)
    .set({ ...nextSchedule, lastExamWrongAt: type === 'examWrong' ? at : undefined })
    .where(isThisItem);
  await recalculatePriorities(transaction, isThisItem, at);
  if (ANSWER_TYPES.includes(type)) await recordAnswer(transaction, direction.id, at);
  return nextSchedule;
}
