import type { Page } from '@playwright/test';

/** Opens Settings from a tab, then the row whose name starts with `rowName`. */
export async function openSetting(page: Page, rowName: string): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: new RegExp(`^${rowName}`) }).tap();
}

export async function signOut(page: Page): Promise<void> {
  await openSetting(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
}
