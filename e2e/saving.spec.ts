import type { Locator, Page } from '@playwright/test';

import {
  executeSql,
  expect,
  getButton,
  longPress,
  scrollUntilVisible,
  signInWithDirection,
  performSwipe,
  test,
} from './support';
import { addTextMaterial, getMaterialCard } from './support/materials';
import {
  getBankRow,
  getSaveConfirmation,
  getSentence,
  getWord,
  leavePlayerForWordBank,
  saveSpan,
  selectSpan,
} from './support/saving';

const FERRY = 'The ferry was called off because of the storm, and nobody knew when it would sail.';
const PATTERN = 'It was not only cheap but also quiet.';
const MATCH = 'The match was called off too.';
const JAPANESE = 'この道具は昔、図書館で使われた。';
const SAVED_COLOR = 'rgb(255, 243, 214)';
const NO_COLOR = 'rgba(0, 0, 0, 0)';

async function openText(page: Page, text = `${FERRY} ${PATTERN} ${MATCH}`, targetName = 'English') {
  await signInWithDirection(page, '繁體中文', targetName);
  await addTextMaterial(page, 'The island', text);
}

function listItems(page: Page): Promise<unknown[][]> {
  return executeSql(page, 'SELECT surface, kind FROM items ORDER BY id');
}

function createLongText(): string {
  return Array.from(
    { length: 120 },
    (_, index) => `Visitor number ${index} bought ticket${index} today.`,
  ).join(' ');
}

async function getTop(locator: Locator): Promise<number | undefined> {
  return (await locator.boundingBox())?.y;
}

async function adjustSpan(page: Page, unitNames: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Adjust' }).tap();
  for (const name of unitNames) await page.getByRole('checkbox', { name, exact: true }).tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 4: a long-pressed two-word span appears under Phrases with its sentence', async ({
  page,
}) => {
  await openText(page);
  await selectSpan(page, FERRY, 'called', 'off');
  await leavePlayerForWordBank(page);

  await expect(page.getByRole('tab', { name: 'Phrases · 1', selected: true })).toBeVisible();
  await getBankRow(page, 'called off').tap();
  await expect(page.getByRole('link', { name: FERRY })).toContainText('The island');
});

test('a long press without a drag saves one word, without its punctuation', async ({ page }) => {
  await openText(page);
  await selectSpan(page, FERRY, 'storm');
  expect(await listItems(page)).toEqual([['storm', 'word']]);
});

test('a drag continues across a wrapped line in a list that scrolls', async ({ page }) => {
  await openText(page, `${FERRY} ${createLongText()}`);
  expect(await getTop(getWord(page, FERRY, 'storm'))).not.toBe(
    await getTop(getWord(page, FERRY, 'because')),
  );
  await selectSpan(page, FERRY, 'because', 'storm');
  expect(await listItems(page)).toEqual([['because of the storm', 'phrase']]);
});

test('a drag also selects backwards', async ({ page }) => {
  await openText(page, `${FERRY} ${createLongText()}`);
  await selectSpan(page, FERRY, 'storm', 'called');
  expect(await listItems(page)).toEqual([['called off because of the storm', 'phrase']]);
});

test('a mouse drag saves a span and does not open the sentence', async ({ page }) => {
  await openText(page);
  await getWord(page, FERRY, 'called').hover();
  await page.mouse.down();
  await expect(getWord(page, FERRY, 'called')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await getWord(page, FERRY, 'off').hover();
  await page.mouse.up();
  await getButton(page, 'Dismiss').click();
  expect(await listItems(page)).toEqual([['called off', 'phrase']]);
});

test('a swipe over the text scrolls and saves nothing', async ({ page }) => {
  await openText(page, `${FERRY} ${createLongText()}`);
  await expect(getSentence(page, FERRY)).toBeInViewport();
  await performSwipe(page, { x: 150, y: 520 }, { x: 150, y: 120 });
  await expect(getSentence(page, FERRY)).not.toBeInViewport();
  expect(await listItems(page)).toEqual([]);
});

test('a recycled row saves from the sentence that it now shows', async ({ page }) => {
  const sentence = 'Visitor number 119 bought ticket119 today.';
  await openText(page, `${FERRY} ${createLongText()}`);
  await getSentence(page, FERRY).hover();
  await scrollUntilVisible(page, getSentence(page, sentence), 1);
  await selectSpan(page, sentence, 'bought', 'ticket119');
  expect(await executeSql(page, 'SELECT sentence, ranges FROM contexts')).toEqual([
    [sentence, '[{"start":19,"end":35}]'],
  ]);
});

test('Undo removes the item and its highlight', async ({ page }) => {
  await openText(page);
  await selectSpan(page, FERRY, 'called', 'off');
  await expect(getWord(page, MATCH, 'called')).toHaveCSS('background-color', SAVED_COLOR);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(getWord(page, MATCH, 'called')).toHaveCSS('background-color', NO_COLOR);
  expect(await listItems(page)).toEqual([]);
});

test('a span that is already saved offers no Undo', async ({ page }) => {
  await openText(page);
  await saveSpan(page, FERRY, 'ferry');
  await selectSpan(page, FERRY, 'ferry');
  await expect(getSaveConfirmation(page)).toContainText('already saved with this sentence');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
});

test('Adjust replaces the span by a pattern with a gap', async ({ page }) => {
  await openText(page);
  await selectSpan(page, PATTERN, 'not', 'only');
  await adjustSpan(page, ['but', 'also']);
  expect(await listItems(page)).toEqual([['not only … but also', 'phrase']]);
});

test('a saved item is highlighted in another material until it is deleted', async ({ page }) => {
  await openText(page, FERRY);
  await saveSpan(page, FERRY, 'called', 'off');
  await getButton(page, 'Back').tap();
  await addTextMaterial(page, 'The match', MATCH);
  await expect(getWord(page, MATCH, 'off')).toHaveCSS('background-color', SAVED_COLOR);

  await leavePlayerForWordBank(page);
  await getBankRow(page, 'called off').tap();
  await page.getByRole('button', { name: 'Options' }).tap();
  await page.getByRole('button', { name: 'Delete from word bank' }).tap();
  await getButton(page, 'Delete').tap();
  await page.getByRole('tab', { name: 'Materials' }).tap();
  await getMaterialCard(page, 'The match').last().tap();
  await expect(getWord(page, MATCH, 'off')).toHaveCSS('background-color', NO_COLOR);
});

test('a very long word wraps inside the screen', async ({ page }) => {
  const word = 'Rindfleischetikettierungsüberwachungsaufgabenübertragungsgesetz';
  const sentence = `Das ${word} gilt.`;
  await openText(page, sentence, 'Deutsch');
  await expect(getWord(page, sentence, word)).toBeInViewport({ ratio: 1 });
});

test('a Japanese verb with its endings saves as one word', async ({ page }) => {
  await openText(page, JAPANESE, '日本語');
  await longPress(page, getWord(page, JAPANESE, '使われた'));
  await getSaveConfirmation(page).waitFor();
  expect(await listItems(page)).toEqual([['使われた', 'word']]);
});

test('Adjust changes a Japanese span by character', async ({ page }) => {
  await openText(page, JAPANESE, '日本語');
  await selectSpan(page, JAPANESE, '図書館');
  await adjustSpan(page, ['館']);
  expect(await listItems(page)).toEqual([['図書', 'word']]);
});
