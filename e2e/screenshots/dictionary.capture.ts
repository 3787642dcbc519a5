import { captureScreen } from './captureScreen';
import { closeSheet, setBackendReachable, signIn, tapControl, test } from '../support';
import { getDevServers } from '../support/devContext';
import {
  openDictionaryCard,
  openSentenceDetail,
  serveLongEntry,
  startWithText,
} from '../support/dictionary';

const SENTENCE = 'So I had to make do with a room above the bakery.';

test('dictionary card', async ({ page }) => {
  await startWithText(page, SENTENCE);
  await openSentenceDetail(page, SENTENCE);
  await openDictionaryCard(page, 'bakery');
  await captureScreen(page, 'dictionary-card', { isMain: true });
  await closeSheet(page);

  await openDictionaryCard(page, 'make');
  await captureScreen(page, 'dictionary-phrase-offer');
  await tapControl(page, 'Open the phrase make do with');
  await tapControl(page, 'Save to bank');
  await captureScreen(page, 'dictionary-phrase-saved');
  await closeSheet(page);

  await openDictionaryCard(page, 'above');
  await tapControl(page, 'Ask AI for the meaning here');
  await captureScreen(page, 'dictionary-no-entry');
  await closeSheet(page);

  await setBackendReachable(page, false);
  await openDictionaryCard(page, 'room');
  await captureScreen(page, 'dictionary-offline');
});

test('long entry', async ({ page }) => {
  await startWithText(page, 'The last ferry left an hour ago.');
  await serveLongEntry(page);
  await openSentenceDetail(page, 'The last ferry left an hour ago.');
  await openDictionaryCard(page, 'left');
  await captureScreen(page, 'dictionary-long-entry', { isMain: true });
  await tapControl(page, 'Save to bank');
  await tapControl(page, 'Open');
  await page.getByRole('tab', { name: 'Entry' }).tap();
  await captureScreen(page, 'word-entry', { isMain: true });
});

test('card without an entry', async ({ page }) => {
  const sentence = 'A micro-bakery opened today.';
  await startWithText(page, sentence);
  await openSentenceDetail(page, sentence);
  await openDictionaryCard(page, 'micro-bakery');
  await page.getByText('One part of it').waitFor();
  await captureScreen(page, 'dictionary-partial-match');
  await closeSheet(page);

  const urlPattern = `${getDevServers(page).apiUrl}/dict?*`;
  await page.route(urlPattern, () => undefined);
  await openDictionaryCard(page, 'opened');
  await captureScreen(page, 'dictionary-loading');
  await closeSheet(page);

  await page.route(urlPattern, (route) => route.fulfill({ status: 500 }));
  await openDictionaryCard(page, 'today');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'dictionary-failed');
});

test('card without a dictionary', async ({ page }) => {
  const sentence = 'Die Fähre fährt heute nicht.';
  await startWithText(page, sentence, ['English', 'Deutsch']);
  await openSentenceDetail(page, sentence);
  await openDictionaryCard(page, 'Fähre');
  await page.getByText('No German dictionary yet').waitFor();
  await captureScreen(page, 'dictionary-not-installed');
});

test('licences', async ({ page }) => {
  await signIn(page);
  await tapControl(page, 'Settings');
  await page.getByRole('button', { name: 'Sources and licences' }).tap();
  await captureScreen(page, 'licences', { isMain: true });
});
