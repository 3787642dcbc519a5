import { expect, type Page } from '@playwright/test';

import { signIn } from './session';

/** Starts on the Direction Picker or Editor. The names are endonyms, such as "English" and "日本語". */
export async function createDirection(
  page: Page,
  baseName: string,
  targetName: string,
): Promise<void> {
  const newButton = page.getByRole('button', { name: 'New direction' });
  const baseGroup = page.getByRole('radiogroup', { name: 'I study in' });
  const targetGroup = page.getByRole('radiogroup', { name: 'I want to learn' });

  await newButton.or(baseGroup).first().waitFor();
  if (!(await baseGroup.isVisible())) await newButton.tap();
  await baseGroup.getByRole('radio', { name: baseName }).tap();
  await targetGroup.getByRole('radio', { name: targetName }).tap();
  await page.getByRole('button', { name: /^Start learning/ }).tap();
  await expect(baseGroup).toBeHidden();
}

/** Signs in a new account, and ends on the Materials tab of its first direction. */
export async function signInWithDirection(
  page: Page,
  baseName = '繁體中文',
  targetName = 'English',
): Promise<void> {
  await signIn(page);
  await createDirection(page, baseName, targetName);
}

export function openDirectionSwitcher(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Switch direction/ }).tap();
}
