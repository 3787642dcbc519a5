import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const REMINDER = { time: 1_800_000_000_000, title: 'Title', body: 'Body' };

function createReminders() {
  return createDeviceReminders(async () => Notifications);
}

afterEach(() => jest.clearAllMocks());

it('creates the channel on Android only', async () => {
  await createReminders().requestPermission('Reminders');
  expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['review-reminders', { name: 'Reminders', importance: 5 }]] : [],
  );
});

it('reports a refused permission', async () => {
  expect(await createReminders().requestPermission('Reminders')).toBe(false);
});

it('schedules a reminder by date, in the channel', async () => {
  await createReminders().replaceReminders([REMINDER], 'Reminders');
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'review-reminders' },
  });
});

it('leaves nothing pending when a cancellation follows an unfinished replacement', async () => {
  let pendingCount = 0;
  notifications.scheduleNotificationAsync.mockImplementation(async () => `${(pendingCount += 1)}`);
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    pendingCount = 0;
  });
  const reminders = createReminders();
  await Promise.all([
    reminders.replaceReminders([REMINDER, REMINDER], 'Reminders'),
    reminders.cancelReminders(),
  ]);
  expect(pendingCount).toBe(0);
});

it('reports the tap that started the app, and clears it', async () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(
    {} as Notifications.NotificationResponse,
  );
  const onTap = jest.fn();
  createReminders().subscribeToTaps(onTap);
  await waitFor(() => expect(onTap).toHaveBeenCalledTimes(1));
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('removes the listener if unsubscribed before the library has loaded', async () => {
  const remove = jest.fn();
  notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
  createReminders().subscribeToTaps(jest.fn())();
  await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
});
