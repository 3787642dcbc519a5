import type { Page } from '@playwright/test';

import { signInWithDirection } from './directions';

/** Signs in, creates a direction with the endonym `targetName`, and opens its map. */
export async function openPronunciationMap(page: Page, targetName: string): Promise<void> {
  await signInWithDirection(page, targetName === 'English' ? '繁體中文' : 'English', targetName);
  await page.getByRole('tab', { name: 'Review' }).tap();
  await page.getByRole('button', { name: /^Pronunciation map/ }).tap();
  await page.getByRole('heading', { name: /^Sounds of/ }).waitFor();
}

export function tapSound(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).tap();
}
