import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clearSession } from '@/features/auth/sessionStore';
import { loadActiveDirection } from '@/features/directions/activeDirection';
import { createDirectionRepository } from '@/features/directions/directionRepository';
import { addItem } from '@/features/review/testing/reviewFixtures';
import { createFakeReminders } from '@/testing/fakeReminders';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';
import { setTestTimeZone } from '@/testing/timeZone';

async function setReminderSwitch(isOn: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText('Remind me to review'), 'valueChange', isOn);
}

/** Starts the app with one due item, and turns the reminder on. */
async function turnOnReminder({ isAllowed = true } = {}) {
  setTestTimeZone('UTC');
  const scope = await createTestScope();
  await addItem(scope, 'A [ferry].');
  const reminders = createFakeReminders({ isAllowed });
  const { secureStore } = await renderSignedInApp(scope, { services: { reminders } });
  await pressControl('Settings');
  await pressControl(/Review reminder/);
  await setReminderSwitch(true);
  await screen.findByText(isAllowed ? /^Next reminder/ : 'Notifications are off');
  return { scope, reminders, secureStore };
}

it('schedules a reminder for this evening', async () => {
  const { reminders } = await turnOnReminder();
  await waitFor(() =>
    expect(reminders.getPendingReminders()[0]?.time).toBe(Date.parse('2027-01-11T20:00Z')),
  );
});

it('offers the phone’s settings when permission is denied', async () => {
  await turnOnReminder({ isAllowed: false });
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('cancels the reminders when turned off', async () => {
  const { reminders } = await turnOnReminder();
  await waitFor(() => expect(reminders.getPendingReminders()).toHaveLength(30));
  await setReminderSwitch(false);
  await waitFor(() => expect(reminders.getPendingReminders()).toEqual([]));
});

it('cancels the reminders on sign-out', async () => {
  const { reminders, secureStore } = await turnOnReminder();
  await waitFor(() => expect(reminders.getPendingReminders()).toHaveLength(30));
  await act(() => clearSession(secureStore));
  expect(reminders.getPendingReminders()).toEqual([]);
});

it('cancels the reminders when the last direction is deleted', async () => {
  const { scope, reminders } = await turnOnReminder();
  await waitFor(() => expect(reminders.getPendingReminders()).toHaveLength(30));
  await createDirectionRepository(scope).deleteDirection(scope.direction.id);
  await act(() => loadActiveDirection(scope));
  expect(reminders.getPendingReminders()).toEqual([]);
});

it('keeps the reminders when the app closes', async () => {
  const { reminders } = await turnOnReminder();
  await waitFor(() => expect(reminders.getPendingReminders()).toHaveLength(30));
  screen.unmount();
  expect(reminders.getPendingReminders()).toHaveLength(30);
});

it('opens Review when a reminder is tapped', async () => {
  const { reminders } = await turnOnReminder();
  act(() => reminders.tapReminder());
  expect(await screen.findByRole('heading', { name: '1 to review' })).toBeOnTheScreen();
});

it('opens Review when a reminder started the app', async () => {
  function subscribeToTaps(onTap: () => void) {
    onTap();
    return () => undefined;
  }
  const reminders = { ...createFakeReminders(), subscribeToTaps };
  await renderSignedInApp(await createTestScope(), { services: { reminders } });
  expect(await screen.findByRole('heading', { name: 'Nothing to review yet' })).toBeOnTheScreen();
});
