import type { Page } from '@playwright/test';

import { tapControl } from './controls';
import { openDirectionSwitcher, signInWithDirection } from './directions';

/** Signs in a free account and asks for a second direction. */
export async function openDirectionPaywall(page: Page): Promise<void> {
  await signInWithDirection(page);
  await openDirectionSwitcher(page);
  await page.getByRole('button', { name: 'New direction' }).tap();
  await page.getByRole('button', { name: 'Restore purchase' }).waitFor();
}

/** Starts on the paywall, and returns to the action that it blocked. */
export async function completePurchase(page: Page): Promise<void> {
  await tapControl(page, 'Subscribe');
  await tapControl(page, 'Continue');
}
