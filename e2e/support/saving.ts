import { expect, type Locator, type Page } from '@playwright/test';

import { longPressAndDrag } from './touch';

/** A line of the Player. */
export function getSentence(page: Page, sentence: string): Locator {
  return page.getByRole('button', { name: sentence, exact: true });
}

/** The first occurrence of a word in a line of the Player, with any punctuation around it. */
export function getWord(page: Page, sentence: string, word: string): Locator {
  const pattern = new RegExp(`^[\\s.,!?“”、。「」]*${word}[\\s.,!?“”、。「」]*$`);
  return getSentence(page, sentence).getByText(pattern).first();
}

/** The summary of the panel that confirms a save. */
export function getSaveConfirmation(page: Page): Locator {
  return page.getByRole('status').filter({ hasText: /^.+(Phrase|Word) · / });
}

/** Holds `firstWord`, drags to `lastWord`, and waits for the confirmation. */
export async function selectSpan(
  page: Page,
  sentence: string,
  firstWord: string,
  lastWord = firstWord,
): Promise<void> {
  await longPressAndDrag(
    page,
    getWord(page, sentence, firstWord),
    getWord(page, sentence, lastWord),
  );
  await expect(getSaveConfirmation(page)).toContainText(lastWord);
}

/** Saves a span in the Player, and dismisses the confirmation. */
export async function saveSpan(
  page: Page,
  sentence: string,
  firstWord: string,
  lastWord = firstWord,
): Promise<void> {
  await selectSpan(page, sentence, firstWord, lastWord);
  await page.getByRole('button', { name: 'Dismiss', exact: true }).tap();
}

/** Starts in the Player. */
export async function leavePlayerForWordBank(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('tab', { name: 'Word Bank' }).tap();
}

/** The row of the Word Bank that opens the item. */
export function getBankRow(page: Page, surface: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(surface, { exact: true }) });
}
