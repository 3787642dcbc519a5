import { screen } from '@testing-library/react-native';

import type { AccountDatabase } from '@/database/accountDatabase';
import { NewerDatabaseError } from '@/database/migrate';
import { createFakeReminders } from '@/testing/fakeReminders';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';

/** Renders the app on a database whose first opening fails with `error`. */
async function renderWithOpenError(error: Error, reminders = createFakeReminders()) {
  const scope = await createTestScope();
  const databaseFiles = {
    openDatabase: jest
      .fn<Promise<AccountDatabase>, []>()
      .mockRejectedValueOnce(error)
      .mockResolvedValue(scope.database),
    deleteDatabase: jest.fn(),
  };
  await renderSignedInApp(scope, { services: { databaseFiles, reminders } });
  return databaseFiles;
}

describe('a database that does not open', () => {
  it('asks for an update when it is from a newer version', async () => {
    await renderWithOpenError(new NewerDatabaseError(2, 1));
    expect(screen.getByRole('heading', { name: 'Update Phrasefinch' })).toBeOnTheScreen();
  });

  it('names a full disk', async () => {
    await renderWithOpenError(new Error('database or disk is full'));
    expect(screen.getByRole('heading', { name: 'Your phone is out of space' })).toBeOnTheScreen();
  });

  it('opens on a retry without being deleted', async () => {
    const databaseFiles = await renderWithOpenError(new Error('disk I/O error'));
    await pressControl('Try again');
    await screen.findByRole('heading', { name: 'Materials' });
    expect(databaseFiles.deleteDatabase).not.toHaveBeenCalled();
  });

  it('cancels the reminders of an earlier start on sign-out', async () => {
    const reminders = createFakeReminders();
    await reminders.replaceReminders([{ time: 1, title: 'Review', body: 'Due' }], 'Reminders');
    await renderWithOpenError(new Error('disk I/O error'), reminders);
    await pressControl('Sign out');
    await screen.findByRole('heading', { name: 'Sign in' });
    expect(reminders.getPendingReminders()).toEqual([]);
  });
});
