import { formatDate } from '@/i18n/format';
import { useServices } from '@/services/services';

import { useReminderStatus } from './reminderQueries';
import { applyTimeOfDay } from './reminderSchedule';

/** The reminder's formatted time of day, or null when it is off. */
export function useReminderTime(): string | null {
  const { getNow } = useServices();
  const status = useReminderStatus().data;
  if (!status?.settings.isEnabled || status.isBlocked) return null;
  return formatDate(applyTimeOfDay(getNow(), status.settings), 'time');
}
