import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getButtonContaining } from './controls';
import { longPressAndDrag } from './touch';

/** A line of the Player. */
export function getSentence(page: Page, sentence: string): Locator {
  return getButton(page, sentence);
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
  await getButton(page, 'Dismiss').tap();
}

/** Starts in the Player. */
export async function leavePlayerForWordBank(page: Page): Promise<void> {
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Word Bank' }).tap();
}

/** The row of the Word Bank that opens the item. */
export function getBankRow(page: Page, surface: string): Locator {
  return getButtonContaining(page, surface);
}
