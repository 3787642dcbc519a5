import { captureScreen } from './captureScreen';
import { signInWithDirection, test } from '../support';

test('settings', async ({ page }) => {
  await signInWithDirection(page);
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByText('AI requests left').waitFor();
  await captureScreen(page, 'settings', { isMain: true });

  await page.getByRole('button', { name: 'App language' }).tap();
  await captureScreen(page, 'app-language');

  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('button', { name: 'What leaves your phone' }).tap();
  await captureScreen(page, 'privacy');

  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('button', { name: 'learner@example.com' }).tap();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: 'Delete account' }).tap();
  await captureScreen(page, 'account-delete');
});

test('connection notices', async ({ page, devServers }) => {
  await signInWithDirection(page);
  await page.context().setOffline(true);
  await page.getByText('Offline.').waitFor();
  await captureScreen(page, 'home-offline');

  await devServers.database.$client.query('DELETE FROM sessions');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await captureScreen(page, 'session-expired');
});
