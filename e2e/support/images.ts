import { fileURLToPath } from 'node:url';

import type { Page } from '@playwright/test';

import { chooseFile, openAddMaterial } from './materials';

const TEXTBOOK_PHOTO = fileURLToPath(new URL('../../dev/demo/media/textbook.jpg', import.meta.url));

/** Starts on the Materials tab and ends on the image form with a photo chosen. */
export async function choosePhoto(page: Page): Promise<void> {
  await openAddMaterial(page, 'Image');
  await chooseFile(page, 'Choose photo', TEXTBOOK_PHOTO);
  await page.getByRole('textbox', { name: 'Title' }).fill('Textbook, unit 4');
}

export async function findWords(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Find words' }).tap();
}
