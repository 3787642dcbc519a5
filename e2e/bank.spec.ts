import type { Page } from '@playwright/test';

import {
  executeSql,
  expect,
  getButton,
  getSpokenUtterances,
  scrollUntilVisible,
  signInWithDirection,
  test,
} from './support';
import { addTextMaterial } from './support/materials';
import { getBankRow, getSentence, leavePlayerForWordBank, saveSpan } from './support/saving';

const FERRY = 'The ferry was called off at the café.';

async function openBank(page: Page): Promise<void> {
  await signInWithDirection(page);
  await addTextMaterial(page, 'The island', FERRY);
  await saveSpan(page, FERRY, 'called', 'off');
  await saveSpan(page, FERRY, 'café');
  await leavePlayerForWordBank(page);
}

test('a search without matches leads to those of the other kind', async ({ page }) => {
  await openBank(page);
  await page.getByRole('textbox', { name: 'Search the word bank' }).fill('CAFE');
  await page.getByRole('button', { name: 'Show 1 word' }).tap();
  await expect(getBankRow(page, 'café')).toBeVisible();
});

test('the list shows an edited meaning', async ({ page }) => {
  await openBank(page);
  await getBankRow(page, 'called off').tap();
  await page.getByRole('button', { name: /^Meaning/ }).tap();
  await page.getByRole('textbox', { name: 'Meaning' }).fill('停駛');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').tap();
  await expect(getBankRow(page, 'called off')).toContainText('停駛');
});

test('a visit with two listens adds 0.2 days for detail and 0.2 for pronounce', async ({
  page,
}) => {
  await openBank(page);
  await getBankRow(page, 'called off').tap();
  await page.getByRole('button', { name: 'Listen to called off' }).tap();
  await expect(page.getByText('Listened')).toHaveCount(1);
  await page.getByRole('button', { name: 'Play this sentence' }).tap();
  await expect(page.getByText('Listened')).toHaveCount(2);
  const sql = "SELECT round(interval_days, 1) FROM items WHERE surface = 'called off'";
  expect(await executeSql(page, sql)).toEqual([[1.4]]);
});

test('a context without media is spoken', async ({ page }) => {
  await openBank(page);
  await getBankRow(page, 'called off').tap();
  await page.getByRole('button', { name: 'Play this sentence' }).tap();
  await expect.poll(() => getSpokenUtterances(page)).toMatchObject([{ text: FERRY }]);
});

test('a context opens its line in the Player', async ({ page }) => {
  await openBank(page);
  await getBankRow(page, 'called off').tap();
  await page.getByRole('link', { name: FERRY }).tap();
  await expect(getSentence(page, FERRY)).toBeVisible();
});

test('the list loads further pages as it scrolls', async ({ page }) => {
  await openBank(page);
  await executeSql(
    page,
    `WITH RECURSIVE numbers(number) AS (SELECT 100 UNION ALL SELECT number + 1 FROM numbers WHERE number < 220)
     INSERT INTO items (id, direction_id, kind, surface, match_key, search_text, meaning, priority, interval_days, due_at, created_at)
     SELECT number, direction_id, kind, 'phrase ' || number, number, number, '', priority, 1, due_at + number, created_at
     FROM numbers, items WHERE kind = 'phrase'`,
  );
  await page.reload();
  await page.getByRole('tab', { name: 'Word Bank' }).tap();
  await getBankRow(page, 'phrase 102').hover();
  await scrollUntilVisible(page, getBankRow(page, 'phrase 220'));
});
