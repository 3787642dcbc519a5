import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { executeSql, expect, signInAsDemo, test } from './support';
import { chooseBackup, downloadFile } from './support/backup';
import { createTextFile } from './support/materials';
import { openSetting } from './support/settings';

const ITEM_COUNT_SQL = 'SELECT count(*) FROM items';

async function readAllRows(page: Page): Promise<unknown[][][]> {
  const tableNames = await executeSql(page, "SELECT name FROM sqlite_master WHERE type = 'table'");
  const tables = [];
  for (const [name] of tableNames) tables.push(await executeSql(page, `SELECT * FROM ${name}`));
  return tables;
}

async function confirmRestore(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Replace my data' }).tap();
  await page.getByRole('heading', { name: 'Materials' }).waitFor();
}

async function backUpDemoAccount(page: Page): Promise<string> {
  await openSetting(page, 'Back up and restore');
  return downloadFile(page, 'Back up now');
}

test.beforeEach(({ page }) => signInAsDemo(page));

test('a backup restored into an empty database gives identical rows in every table', async ({
  page,
}) => {
  const backupPath = await backUpDemoAccount(page);
  const expectedRows = await readAllRows(page);
  await executeSql(page, 'DELETE FROM directions');
  await executeSql(page, 'DELETE FROM dict_entries');
  await executeSql(page, "DELETE FROM preferences WHERE key <> 'isDemoSeeded'");
  await page.reload();

  await page.getByRole('button', { name: 'Restore from a backup' }).tap();
  await chooseBackup(page, backupPath);
  await confirmRestore(page);
  expect(await readAllRows(page)).toEqual(expectedRows);
});

test('the learner can go back to the data that a restore replaced', async ({ page }) => {
  const backupPath = await backUpDemoAccount(page);
  await executeSql(page, "DELETE FROM items WHERE surface <> 'ripe'");
  await chooseBackup(page, backupPath);
  await confirmRestore(page);

  await openSetting(page, 'Back up and restore');
  await page.getByRole('button', { name: 'Go back to before the last restore' }).tap();
  await confirmRestore(page);
  expect(await executeSql(page, ITEM_COUNT_SQL)).toEqual([[1]]);
});

test('a file that is not a backup is refused by name', async ({ page }) => {
  await openSetting(page, 'Back up and restore');
  await chooseBackup(page, createTextFile('notes.txt', 'Shopping list'));
  await expect(page.getByRole('alert')).toContainText('That file isn’t a Phrasefinch backup');
});

test.describe('the Anki export', () => {
  let text: string;

  test.beforeEach(async ({ page }) => {
    await openSetting(page, 'Export to Anki');
    text = await readFile(await downloadFile(page, 'Export file'), 'utf8');
  });

  test('has each item with its meaning and sentence', () => {
    expect(text).toContain(
      '\ncalled off\t取消\t\t\tThe ferry was <b>called off</b> because of the storm.\n',
    );
  });

  test('has nothing from another direction', () => {
    expect(text).not.toContain('mercado');
  });
});
