import {
  executeSql,
  expect,
  getLatestCode,
  setBackendReachable,
  signIn,
  signInWithDirection,
  test,
} from './support';
import { openSetting, signOut } from './support/settings';

test.beforeEach(({ page }) => signInWithDirection(page));

test('a signed-in learner starts with the server down', async ({ page }) => {
  await setBackendReachable(page, false);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Materials' })).toBeVisible();
});

test('a second account on the same phone sees none of the first account’s data', async ({
  page,
}) => {
  await signOut(page);
  await signIn(page, 'second@example.com');
  await expect(page.getByText('What do you want to learn?')).toBeVisible();
});

test('signing out offline keeps the account’s data', async ({ page }) => {
  await setBackendReachable(page, false);
  await signOut(page);
  await setBackendReachable(page, true);
  await signIn(page);
  await expect(
    page.getByRole('button', { name: 'Switch direction, now 繁體中文 → English' }),
  ).toBeVisible();
});

test('an expired session is renewed with a new code', async ({ page, devServers }) => {
  await devServers.database.$client.query('DELETE FROM sessions');
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByRole('button', { name: 'Send me a code' }).tap();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(await getLatestCode(page));
  await page.getByRole('heading', { name: 'Materials' }).waitFor();
  await expect(page.getByText('Online features need a new code.')).toBeHidden();
});

test.describe('deleting the account', () => {
  test.beforeEach(async ({ page }) => {
    await openSetting(page, 'learner@example.com');
    await page.getByRole('button', { name: 'Delete account' }).tap();
  });

  test('removes it from the server', async ({ page, devServers }) => {
    await page.getByRole('button', { name: 'Delete everything' }).tap();
    await page.getByText('Your account was deleted').waitFor();
    const { rows } = await devServers.database.$client.query(
      "SELECT id FROM accounts WHERE auth_subject = 'learner@example.com'",
    );
    expect(rows).toEqual([]);
  });

  test('changes nothing when the server is unreachable', async ({ page }) => {
    await setBackendReachable(page, false);
    await page.getByRole('button', { name: 'Delete everything' }).tap();
    await page.getByText('Needs connection').waitFor();
    expect(await executeSql(page, 'SELECT count(*) FROM directions')).toEqual([[1]]);
  });
});
