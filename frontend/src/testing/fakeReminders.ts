import type { Reminder, Reminders } from '@/services/reminders';

interface FakeReminders extends Reminders {
  getPendingReminders: () => Reminder[];
  tapReminder: () => void;
}

/** `isAllowed` is the learner's answer to the permission prompt. */
export function createFakeReminders({ isAllowed = true } = {}): FakeReminders {
  let isGranted = false;
  let pendingReminders: Reminder[] = [];
  const tapListeners = new Set<() => void>();
  return {
    hasPermission: async () => isGranted,
    async requestPermission() {
      isGranted = isAllowed;
      return isGranted;
    },
    async replaceReminders(reminders) {
      pendingReminders = reminders;
    },
    async cancelReminders() {
      pendingReminders = [];
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    getPendingReminders: () => pendingReminders,
    tapReminder: () => tapListeners.forEach((onTap) => onTap()),
  };
}
