import type { Reminders } from '@/services/reminders';

/** The longest delay that setTimeout accepts. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Uses the browser's notifications, which appear only while the page is open. */
export function createBrowserReminders(): Reminders {
  let timers: ReturnType<typeof setTimeout>[] = [];
  const tapListeners = new Set<() => void>();

  function showNotification(title: string, body: string): void {
    new Notification(title, { body }).addEventListener('click', () => {
      window.focus();
      tapListeners.forEach((onTap) => onTap());
    });
  }

  function clearTimers(): void {
    timers.forEach(clearTimeout);
    timers = [];
  }

  return {
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    async replaceReminders(reminders) {
      clearTimers();
      timers = reminders
        .filter(({ time }) => time - Date.now() <= MAX_TIMEOUT_MS)
        .map(({ time, title, body }) =>
          setTimeout(() => showNotification(title, body), time - Date.now()),
        );
    },
    cancelReminders: async () => clearTimers(),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
}
