import { expect, type Page } from '@playwright/test';

import { executeSql } from './appState';

/** Starts on any tab. */
export async function openStorageCleanup(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /Storage cleanup/ }).tap();
  await page.getByRole('heading', { name: 'Storage cleanup' }).waitFor();
}

/** Starts on Storage Cleanup. */
export async function deleteCachedMedia(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Delete cached media/ }).tap();
  await page.getByRole('button', { name: 'Delete from this phone' }).tap();
  await page.getByText(/^Freed/).waitFor();
}

/** Waits until the material has a server copy. */
export async function waitForUpload(page: Page, title: string): Promise<void> {
  const query = 'SELECT count(*) FROM materials WHERE title = ? AND remote_key IS NOT NULL';
  await expect.poll(() => executeSql(page, query, [title])).toEqual([[1]]);
}
