import type { Page } from '@playwright/test';

import { createDirection } from './directions';
import { signIn } from './session';

/** Signs in a free account and asks for a second direction. */
export async function openDirectionPaywall(page: Page): Promise<void> {
  await signIn(page);
  await createDirection(page, '繁體中文', 'English');
  await page.getByRole('button', { name: /^Switch direction/ }).tap();
  await page.getByRole('button', { name: 'New direction' }).tap();
  await page.getByRole('button', { name: 'Restore purchase' }).waitFor();
}
