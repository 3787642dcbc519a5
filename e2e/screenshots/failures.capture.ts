import { captureScreen } from './captureScreen';
import { executeSql, signInWithDirection, tapControl, test } from '../support';
import { insertItems, openReviewTab } from '../support/review';

test.beforeEach(({ page }) => signInWithDirection(page));

test('crash', async ({ page, pageErrors }) => {
  await insertItems(page, [{ sentence: 'The ferry was [called off].' }]);
  // No card can be drawn with ranges that are not a list.
  await executeSql(page, "UPDATE contexts SET ranges = '1'");
  await openReviewTab(page);
  await tapControl(page, 'Start review');
  await page.getByRole('button', { name: 'Start again' }).waitFor();
  await captureScreen(page, 'crash');
  pageErrors.length = 0;
});

test('database from a newer version', async ({ page, pageErrors }) => {
  await executeSql(page, 'PRAGMA user_version = 999');
  await page.reload();
  await page.getByRole('heading', { name: 'Update Phrasefinch' }).waitFor();
  await captureScreen(page, 'database-error');
  pageErrors.length = 0;
});
