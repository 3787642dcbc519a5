import type { Page } from '@playwright/test';

import { chooseFile } from './materials';

/** Taps a button that opens the share sheet, and returns the path of the shared file. */
export async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).tap();
  return (await downloadPromise).path();
}

export function chooseBackup(page: Page, file: Parameters<typeof chooseFile>[2]): Promise<void> {
  return chooseFile(page, 'Restore from a file', file);
}
