import type { Locator, Page } from '@playwright/test';

import { getButton } from './controls';
import { getDevServers } from './devContext';
import { signInWithDirection } from './directions';
import { addTextMaterial } from './materials';
import { getSentence } from './saving';

/** Signs in, adds a text to a new direction, and ends in the Player. */
export async function startWithText(
  page: Page,
  text: string,
  [baseName, targetName] = ['繁體中文', 'English'],
): Promise<void> {
  await signInWithDirection(page, baseName, targetName);
  await addTextMaterial(page, 'Notes', text);
}

/** Starts in the Player. */
export async function openSentenceDetail(page: Page, sentence: string): Promise<void> {
  await getSentence(page, sentence).tap();
  await page.getByRole('heading', { name: 'Sentence', exact: true }).waitFor();
}

/** Taps a word in Sentence Detail, and returns the sheet of its Dictionary Card. */
export async function openDictionaryCard(page: Page, word: string): Promise<Locator> {
  await getButton(page, word).first().tap();
  const card = page.getByRole('dialog', { name: /^Dictionary/ });
  await card.waitFor();
  return card;
}

/** Answers every lookup with a long entry and a second candidate, which the demo dictionary lacks. */
export async function serveLongEntry(page: Page): Promise<void> {
  const senses = [
    ['verb', '離開；出發', 'go away from a place', 'The ship leaves at midnight.'],
    ['verb', '留下', 'cause to remain behind', 'She left her umbrella on the train.'],
    ['verb', '使處於某種狀態', 'make something stay in a state', 'Leave the door open.'],
    ['verb', '遺贈', 'give by will after one’s death', 'My aunt left me her books.'],
    ['verb', '委託', 'put into the care of someone', 'Leave the cooking to me.'],
    ['noun', '休假', 'time off from work', 'He is on leave until May.'],
  ].map(([partOfSpeech, gloss, definition, text]) => ({
    partOfSpeech,
    gloss,
    definition,
    examples: [{ text }],
  }));
  const common = { glossLang: 'zh-Hant', isGlossConverted: true, sources: ['ecdict', 'wordnet'] };
  const otherEntry = {
    ...common,
    headword: 'left',
    reading: 'left',
    senses: [{ partOfSpeech: 'adjective', gloss: '左邊的', examples: [] }],
  };
  const entry = { ...common, headword: 'leave', reading: 'liːv', senses };
  await page.route(`${getDevServers(page).apiUrl}/dict?*`, (route) =>
    route.fulfill({
      json: { ...entry, otherEntries: [otherEntry], isPartialMatch: false, phrase: null },
    }),
  );
}
