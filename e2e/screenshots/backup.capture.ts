import { signInAsDemo, test } from '../support';
import { captureScreen } from './captureScreen';
import { chooseBackup, downloadFile } from '../support/backup';
import { createTextFile } from '../support/materials';
import { openSetting } from '../support/settings';

test.beforeEach(({ page }) => signInAsDemo(page));

test('backup', async ({ page }) => {
  await openSetting(page, 'Back up and restore');
  const backupPath = await downloadFile(page, 'Back up now');
  await captureScreen(page, 'backup', { isMain: true });

  await chooseBackup(page, createTextFile('notes.txt', 'Shopping list'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'backup-refused');

  await chooseBackup(page, backupPath);
  await page.getByRole('button', { name: 'Replace my data' }).waitFor();
  await captureScreen(page, 'backup-confirm');
});

test('Anki export', async ({ page }) => {
  await openSetting(page, 'Export to Anki');
  await captureScreen(page, 'anki-export');
});
