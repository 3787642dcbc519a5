import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';

import { examGoals } from '@/database/schema/exams';
import type { DirectionScope } from '@/database/scope';
import { countCalendarDays } from '@/i18n/calendarDays';

export interface Countdown {
  /** The start of the exam day in the phone's current time zone. */
  examTime: number;
  /** 0 on the day, and negative after it. */
  dayCount: number;
}

export function createGoalRepository({ database, direction, getNow }: DirectionScope) {
  const isInDirection = eq(examGoals.directionId, direction.id);

  async function findCountdown(): Promise<Countdown | null> {
    const [goal] = await database.select().from(examGoals).where(isInDirection);
    if (!goal) return null;
    const examTime = dayjs(goal.date).valueOf();
    return { examTime, dayCount: countCalendarDays(getNow(), examTime) };
  }

  /** Stores the calendar day of `examTime`. Returns false, and stores nothing, for a day before today. */
  async function setExamDate(examTime: number): Promise<boolean> {
    if (countCalendarDays(getNow(), examTime) < 0) return false;
    const date = dayjs(examTime).format('YYYY-MM-DD');
    await database
      .insert(examGoals)
      .values({ directionId: direction.id, date })
      .onConflictDoUpdate({ target: examGoals.directionId, set: { date } });
    return true;
  }

  async function removeExamDate(): Promise<void> {
    await database.delete(examGoals).where(isInDirection);
  }

  return { findCountdown, setExamDate, removeExamDate };
}
