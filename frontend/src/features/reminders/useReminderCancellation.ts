import { useEffect } from 'react';

import { useSessionStore } from '@/features/auth/sessionStore';
import { useActiveDirectionStore } from '@/features/directions/activeDirection';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

/**
 * Cancels the phone's reminders when the session or the last direction ends. It is mounted above
 * Home, because reminders of an earlier start exist even if the database does not open.
 */
export function useReminderCancellation(): void {
  const { reminders } = useServices();

  useEffect(() => {
    function cancelReminders() {
      reminders.cancelReminders().catch(reportError);
    }

    const unsubscribeFromSession = useSessionStore.subscribe(({ session }) => {
      if (!session) cancelReminders();
    });
    const unsubscribeFromDirection = useActiveDirectionStore.subscribe((state, previousState) => {
      if (!state.direction && previousState.direction) cancelReminders();
    });
    return () => {
      unsubscribeFromSession();
      unsubscribeFromDirection();
    };
  }, [reminders]);
}
