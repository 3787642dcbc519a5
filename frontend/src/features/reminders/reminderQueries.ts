import { useQuery } from '@tanstack/react-query';

import { readPreference } from '@/database/preferences';
import { createDatabaseQueryKey, useDatabaseQuery } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';
import { useActiveDirectionStore } from '@/features/directions/activeDirection';
import { useServices } from '@/services/services';

import { listReminderTimes, REMINDER_PREFERENCE } from './reminderSchedule';

/** The saved settings, and whether they are on while the phone refuses notifications. */
export function useReminderStatus() {
  const { database } = useAccount().scope;
  const { reminders } = useServices();
  return useDatabaseQuery(['reminders', 'status'], async () => {
    const settings = await readPreference(database, REMINDER_PREFERENCE);
    return { settings, isBlocked: settings.isEnabled && !(await reminders.hasPermission()) };
  });
}

/**
 * The times at which reminders should appear, read again after every write on any screen, and on
 * return to the foreground, when the day, the time zone or the permission may have changed.
 */
export function useUpcomingReminderTimes(): number[] | undefined {
  const { scope } = useAccount();
  const { reminders } = useServices();
  const direction = useActiveDirectionStore((state) => state.direction);
  return useQuery({
    queryKey: createDatabaseQueryKey('reminders', 'times'),
    queryFn: async () => {
      const times = direction ? await listReminderTimes({ ...scope, direction }) : [];
      return times.length > 0 && (await reminders.hasPermission()) ? times : [];
    },
  }).data;
}
