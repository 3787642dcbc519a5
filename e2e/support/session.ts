import { expect, type Page } from '@playwright/test';

import { getDevServers } from './devContext';
import { fetchLatestEmail } from '../../dev/controls/controlClient';
import { DEMO_EMAIL } from '../../dev/server/demoAccount';
import { savePaidAccount } from '../../dev/server/devAccounts';

const LEARNER_EMAIL = 'learner@example.com';
const APP_START_TIMEOUT_MS = 60_000;
const ENGLISH_LABELS = { email: 'Email', send: 'Send me a code', code: 'Sign-in code' };

function isAppOpen(page: Page): boolean {
  return page.url() !== 'about:blank';
}

/** The app reads the clock and the tier at start. */
export async function reloadOpenApp(page: Page): Promise<void> {
  if (isAppOpen(page)) await page.reload();
}

export async function getLatestCode(page: Page, email = LEARNER_EMAIL): Promise<string> {
  const { code } = await fetchLatestEmail(getDevServers(page).controlUrl, email);
  if (!code) throw new Error(`The latest email to ${email} has no code`);
  return code;
}

/** Opens the app if needed, and signs in through the screens with the emailed code. */
export async function signIn(
  page: Page,
  email = LEARNER_EMAIL,
  labels = ENGLISH_LABELS,
): Promise<void> {
  if (!isAppOpen(page)) await page.goto('/');
  await page
    .getByRole('textbox', { name: labels.email, exact: true })
    .fill(email, { timeout: APP_START_TIMEOUT_MS });
  await page.getByRole('button', { name: labels.send }).tap();

  const codeField = page.getByRole('textbox', { name: labels.code, exact: true });
  await codeField.waitFor();
  await codeField.fill(await getLatestCode(page, email));
  await expect(codeField).toBeHidden({ timeout: APP_START_TIMEOUT_MS });
}

export function signInAsDemo(page: Page): Promise<void> {
  return signIn(page, DEMO_EMAIL);
}

/** Works before or after signing in. An open app is reloaded. */
export async function makeAccountPaid(page: Page, email = LEARNER_EMAIL): Promise<void> {
  await savePaidAccount(getDevServers(page).database, email);
  await reloadOpenApp(page);
}
