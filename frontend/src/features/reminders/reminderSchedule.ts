import { z } from 'zod';

import { type Preference, readPreference } from '@/database/preferences';
import type { DirectionScope } from '@/database/scope';
import { createDueRepository } from '@/features/review/dueRepository';
import { getDayStart } from '@/i18n/calendarDays';

/** iOS keeps at most 64 pending notifications. Each start of the app extends the series. */
const REMINDER_COUNT = 30;

const reminderSettingsSchema = z.object({
  isEnabled: z.boolean(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
type TimeOfDay = Pick<ReminderSettings, 'hour' | 'minute'>;

export const REMINDER_PREFERENCE: Preference<ReminderSettings> = {
  key: 'reviewReminder',
  schema: reminderSettingsSchema,
  defaultValue: { isEnabled: false, hour: 20, minute: 0 },
};

/** Returns the moment at which the phone's clock shows the time of day, on the day of `dayTime`. */
export function applyTimeOfDay(dayTime: number, { hour, minute }: TimeOfDay): number {
  return new Date(dayTime).setHours(hour, minute, 0, 0);
}

/** An item stays due until it is reviewed, so every day from the first due time has a reminder. */
export function calculateReminderTimes(
  timeOfDay: TimeOfDay,
  firstDueAt: number,
  now: number,
): number[] {
  const earliestTime = Math.max(firstDueAt, now + 1);
  const firstDayOffset = applyTimeOfDay(earliestTime, timeOfDay) < earliestTime ? 1 : 0;
  return Array.from({ length: REMINDER_COUNT }, (_, index) =>
    applyTimeOfDay(getDayStart(earliestTime, firstDayOffset + index), timeOfDay),
  );
}

export async function listReminderTimes(scope: DirectionScope): Promise<number[]> {
  const settings = await readPreference(scope.database, REMINDER_PREFERENCE);
  if (!settings.isEnabled) return [];
  const firstDueAt = await createDueRepository(scope).findFirstDueTime();
  return firstDueAt === null ? [] : calculateReminderTimes(settings, firstDueAt, scope.getNow());
}
