import type { Page } from '@playwright/test';

import {
  closeSheet,
  executeSql,
  expect,
  getSpokenUtterances,
  setBackendReachable,
  signIn,
  tapControl,
  test,
} from './support';
import {
  openDictionaryCard,
  openSentenceDetail,
  serveLongEntry,
  startWithText,
} from './support/dictionary';
import { saveSpan } from './support/saving';

const SENTENCE = 'We had to make do with a room above the bakery.';
const SECOND_SENTENCE = 'She left the bakery early.';
/** The app checks an unreachable backend every 15 seconds. */
const RECONNECTION_TIMEOUT_MS = 30_000;

function listItems(page: Page): Promise<unknown[][]> {
  return executeSql(page, 'select surface, kind, lemma, meaning from items order by created_at');
}

async function saveToBank(page: Page): Promise<void> {
  await tapControl(page, 'Save to bank');
  await page.getByText('Saved to your bank').waitFor();
}

test.describe('with an English text', () => {
  test.beforeEach(({ page }) => startWithText(page, `${SENTENCE} ${SECOND_SENTENCE}`));

  test('shows the reading, sense, example and source of a word', async ({ page }) => {
    await openSentenceDetail(page, SENTENCE);
    const card = await openDictionaryCard(page, 'bakery');
    await expect(card).toContainText(/ˈbeɪkəri.*麵包店.*The bakery opens at six.*Sources: Demo/);
  });

  test('speaks the headword', async ({ page }) => {
    await openSentenceDetail(page, SENTENCE);
    await openDictionaryCard(page, 'had');
    await tapControl(page, 'Listen to have');
    await expect.poll(() => getSpokenUtterances(page)).toMatchObject([{ text: 'have' }]);
  });

  test('saves the exact span of an offered phrase', async ({ page }) => {
    await openSentenceDetail(page, SENTENCE);
    await openDictionaryCard(page, 'make');
    await tapControl(page, 'Open the phrase make do with');
    await saveToBank(page);
    expect(await executeSql(page, 'select ranges from contexts')).toEqual([
      ['[{"start":10,"end":22}]'],
    ]);
  });

  test('saves the tapped form with its lemma and the tapped sense', async ({ page }) => {
    await serveLongEntry(page);
    await openSentenceDetail(page, SECOND_SENTENCE);
    const card = await openDictionaryCard(page, 'left');
    await card.getByRole('radio', { name: /留下/ }).tap();
    await saveToBank(page);
    expect(await listItems(page)).toEqual([['left', 'word', 'leave', '留下']]);
  });

  test('saves another candidate entry', async ({ page }) => {
    await serveLongEntry(page);
    await openSentenceDetail(page, SECOND_SENTENCE);
    const card = await openDictionaryCard(page, 'left');
    await card.getByRole('radio', { name: 'left', exact: true }).tap();
    await saveToBank(page);
    expect(await listItems(page)).toEqual([['left', 'word', 'left', '左邊的']]);
  });

  test('keeps "Save to bank" on a small screen under a long entry', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await serveLongEntry(page);
    await openSentenceDetail(page, SECOND_SENTENCE);
    await openDictionaryCard(page, 'left');
    await tapControl(page, 'Show 3 more meanings');
    await expect(page.getByRole('button', { name: 'Save to bank' })).toBeInViewport({ ratio: 1 });
  });

  test('adds a second sentence to a saved word', async ({ page }) => {
    await saveSpan(page, SENTENCE, 'bakery');
    await openSentenceDetail(page, SECOND_SENTENCE);
    await openDictionaryCard(page, 'bakery');
    await tapControl(page, 'Add this sentence');
    await expect.poll(() => executeSql(page, 'select count(*) from contexts')).toEqual([[2]]);
  });

  test('shows a cached word offline in another sentence', async ({ page }) => {
    await openSentenceDetail(page, SENTENCE);
    await expect(await openDictionaryCard(page, 'bakery')).toContainText('麵包店');
    await closeSheet(page);
    await tapControl(page, 'Back');
    await setBackendReachable(page, false);
    await openSentenceDetail(page, SECOND_SENTENCE);
    await expect(await openDictionaryCard(page, 'bakery')).toContainText('麵包店');
  });

  test('saves an uncached word offline and fills its meaning once online', async ({ page }) => {
    await setBackendReachable(page, false);
    await openSentenceDetail(page, SENTENCE);
    await expect(await openDictionaryCard(page, 'room')).toContainText('Needs connection');
    await saveToBank(page);
    await setBackendReachable(page, true);
    await expect
      .poll(() => listItems(page), { timeout: RECONNECTION_TIMEOUT_MS })
      .toEqual([['room', 'word', 'room', '房間']]);
  });

  test('fills the meaning of a span saved in the Player', async ({ page }) => {
    await saveSpan(page, SENTENCE, 'bakery');
    await expect.poll(() => listItems(page)).toEqual([['bakery', 'word', 'bakery', '麵包店']]);
  });

  test('saves the AI meaning of a word with no entry', async ({ page }) => {
    await openSentenceDetail(page, SENTENCE);
    await openDictionaryCard(page, 'above');
    await saveToBank(page);
    await tapControl(page, 'Ask AI for the meaning here');
    await expect
      .poll(() => listItems(page))
      .toEqual([['above', 'word', null, expect.stringMatching(/\p{Script=Han}/u)]]);
  });
});

test('says so when the language has no dictionary', async ({ page }) => {
  await startWithText(page, 'Das Haus ist alt.', ['English', 'Deutsch']);
  await openSentenceDetail(page, 'Das Haus ist alt.');
  await expect(await openDictionaryCard(page, 'Haus')).toContainText('No German dictionary yet');
});

test('names the gloss language if it is not the base language', async ({ page }) => {
  await startWithText(page, 'Hablaron mucho.', ['Deutsch', 'Español']);
  await openSentenceDetail(page, 'Hablaron mucho.');
  await expect(await openDictionaryCard(page, 'Hablaron')).toContainText('Meanings in English');
});

test('shows the IPADIC notice with no direction', async ({ page }) => {
  await signIn(page);
  await tapControl(page, 'Settings');
  await page.getByRole('button', { name: 'Sources and licences' }).tap();
  await tapControl(page, 'Full notice of IPADIC');
  await expect(page.getByRole('dialog', { name: 'IPADIC' })).toContainText('Nara Institute');
});
