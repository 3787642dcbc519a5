import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { reportError } from './crashReporting';

const CHANNEL_ID = 'review-reminders';

export interface Reminder {
  /** Epoch milliseconds. */
  time: number;
  title: string;
  body: string;
}

/** Local notifications, the only kind that the app has. */
export interface Reminders {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if it still can. Android lists the reminders under `channelName`. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Makes `reminders` the only pending notifications. */
  replaceReminders: (reminders: Reminder[], channelName: string) => Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelReminders: () => Promise<void>;
  /** Reports each tap once, including one that started the app. Returns a function that unsubscribes. */
  subscribeToTaps: (onTap: () => void) => () => void;
}

/** Called on first use, because importing the library registers a push token listener. */
function importNotifications() {
  return import('expo-notifications');
}

export function createDeviceReminders(loadNotifications = importNotifications): Reminders {
  // A replacement is many native calls, and two that interleave would leave duplicates.
  const runExclusively = pLimit(1);

  async function saveChannel(name: string): Promise<void> {
    if (Platform.OS !== 'android') return;
    const { AndroidImportance, setNotificationChannelAsync } = await loadNotifications();
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
  }

  async function hasPermission(): Promise<boolean> {
    const { getPermissionsAsync } = await loadNotifications();
    return (await getPermissionsAsync()).granted;
  }

  async function requestPermission(channelName: string): Promise<boolean> {
    // Android 13 shows the prompt only once the app has a channel.
    await saveChannel(channelName);
    const { requestPermissionsAsync } = await loadNotifications();
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  }

  async function replaceReminders(reminders: Reminder[], channelName: string): Promise<void> {
    const notifications = await loadNotifications();
    await saveChannel(channelName);
    await notifications.cancelAllScheduledNotificationsAsync();
    for (const { time, title, body } of reminders) {
      await notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: {
          type: notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
    }
  }

  async function cancelReminders(): Promise<void> {
    const notifications = await loadNotifications();
    await notifications.cancelAllScheduledNotificationsAsync();
    await notifications.dismissAllNotificationsAsync();
  }

  async function addTapListener(onTap: () => void) {
    const notifications = await loadNotifications();
    function handleTap() {
      // The library keeps the last response, which a later subscriber would take for a new tap.
      notifications.clearLastNotificationResponse();
      onTap();
    }

    if (notifications.getLastNotificationResponse()) handleTap();
    return notifications.addNotificationResponseReceivedListener(handleTap);
  }

  function subscribeToTaps(onTap: () => void): () => void {
    const subscriptionPromise = addTapListener(onTap).catch(reportError);
    return () => void subscriptionPromise.then((subscription) => subscription?.remove());
  }

  return {
    hasPermission,
    requestPermission,
    replaceReminders: (...parameters) => runExclusively(replaceReminders, ...parameters),
    cancelReminders: () => runExclusively(cancelReminders),
    subscribeToTaps,
  };
}
