import type { Item, ItemKind } from '@/database/schema/items';
import { DAY_MS } from '@/i18n/calendarDays';

const BASE_PRIORITIES: Record<ItemKind, number> = { phrase: 2, word: 1 };
const EXAM_WRONG_WEIGHT = 3;
const EXAM_WRONG_WINDOW_MS = 14 * DAY_MS;
const OVERDUE_WEIGHT = 1;
const REVEAL_FREE_REVISIT_WEIGHT = 0.5;

interface PriorityInputs extends Pick<Item, 'kind' | 'dueAt'> {
  examWrongTimes: number[];
  revealFreeRevisitCount: number;
}

export type StoredPriority = Pick<Item, 'priority' | 'priorityValidFrom' | 'priorityExpiresAt'>;

/** Returns the priority at `now`, and the span of clock times for which it stays the same. */
export function calculatePriority(inputs: PriorityInputs, now: number): StoredPriority {
  const examWrongExpiryTimes = inputs.examWrongTimes.map((time) => time + EXAM_WRONG_WINDOW_MS);
  const recentExamWrongCount = examWrongExpiryTimes.filter((time) => time > now).length;
  const priority =
    BASE_PRIORITIES[inputs.kind] +
    EXAM_WRONG_WEIGHT * recentExamWrongCount +
    (inputs.dueAt <= now ? OVERDUE_WEIGHT : 0) -
    REVEAL_FREE_REVISIT_WEIGHT * inputs.revealFreeRevisitCount;

  const changeTimes = [inputs.dueAt, ...examWrongExpiryTimes];
  const pastChangeTimes = changeTimes.filter((time) => time <= now);
  const futureChangeTimes = changeTimes.filter((time) => time > now);
  return {
    priority,
    priorityValidFrom: pastChangeTimes.length > 0 ? Math.max(...pastChangeTimes) : null,
    priorityExpiresAt: futureChangeTimes.length > 0 ? Math.min(...futureChangeTimes) : null,
  };
}
