import { expect, type Page } from '@playwright/test';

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
