import {
  createDirection,
  executeSql,
  expect,
  makeAccountPaid,
  openDirectionSwitcher,
  setBackendReachable,
  signInWithDirection,
  tapControl,
  test,
} from './support';
import { insertPracticeItems, openAiTab, waitForCompleteReplies } from './support/ai';
import {
  addAudioMaterial,
  addVideoMaterial,
  chooseFile,
  getMaterialCard,
  VIDEO_FIXTURE,
} from './support/materials';
import { getBankRow, saveSpan } from './support/saving';
import { deleteCachedMedia, openStorageCleanup, waitForUpload } from './support/storage';

const TITLE = 'The Island Bakery';

test.beforeEach(async ({ page }) => {
  await makeAccountPaid(page);
  await signInWithDirection(page);
});

test('acceptance 12: deleting cached media lowers the size and keeps the items', async ({
  page,
}) => {
  await addVideoMaterial(page, TITLE);
  await waitForUpload(page, TITLE);
  await saveSpan(page, 'The ferry was called off because of the storm.', 'called', 'off');
  await tapControl(page, 'Back');
  await openStorageCleanup(page);
  await expect(page.getByRole('heading', { name: /^81\skB$/i })).toBeVisible();

  await deleteCachedMedia(page);
  await expect(page.getByRole('heading', { name: /^0\skB$/i })).toBeVisible();
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await page.getByRole('tab', { name: 'Word Bank' }).tap();
  await expect(getBankRow(page, 'called off')).toBeVisible();
});

test('the player downloads deleted media again', async ({ page }) => {
  await addVideoMaterial(page, TITLE);
  await waitForUpload(page, TITLE);
  await tapControl(page, 'Back');
  await openStorageCleanup(page);
  await deleteCachedMedia(page);
  await page.reload();

  await getMaterialCard(page, TITLE).tap();
  await tapControl(page, 'Download');
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
});

test('a failed upload keeps the material and offers Retry', async ({ page }) => {
  await setBackendReachable(page, false);
  await addAudioMaterial(page, TITLE);
  await tapControl(page, 'Back');
  const retryButton = page.getByRole('button', { name: /^Upload failed · Retry/ });
  await retryButton.waitFor();

  await setBackendReachable(page, true);
  await retryButton.tap();
  await waitForUpload(page, TITLE);
  await expect(retryButton).toBeHidden();
});

test('an upload that a restart interrupted can be started again', async ({ page }) => {
  await page.route('**/media', () => undefined);
  await addAudioMaterial(page, TITLE);
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await page.reload();
  await page.unroute('**/media');

  await page.getByRole('button', { name: 'Only on this phone · Upload' }).tap();
  await waitForUpload(page, TITLE);
});

test('an upload finishes after a switch of direction, and adds nothing to the new one', async ({
  page,
}) => {
  const heldUpload = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/media', (route) => resolve(() => route.continue()));
  });
  await addAudioMaterial(page, TITLE);
  await tapControl(page, 'Back');
  await openDirectionSwitcher(page);
  await createDirection(page, 'English', '日本語');

  const releaseUpload = await heldUpload;
  await releaseUpload();
  await waitForUpload(page, TITLE);
  await expect(page.getByText('Add your first material')).toBeVisible();
});

test('a missing file can be chosen again', async ({ page }) => {
  await addVideoMaterial(page, TITLE);
  await waitForUpload(page, TITLE);
  await executeSql(page, "UPDATE materials SET local_uri = 'absent.mp4', remote_key = NULL");
  await page.reload();

  await getMaterialCard(page, TITLE).tap();
  await expect(page.getByText('The file is no longer on this phone.')).toBeVisible();
  await chooseFile(page, 'Choose file', VIDEO_FIXTURE);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
});

test('Storage Cleanup retries a server deletion that failed', async ({ page }) => {
  await addAudioMaterial(page, TITLE);
  await waitForUpload(page, TITLE);
  await tapControl(page, 'Back');
  await setBackendReachable(page, false);
  await tapControl(page, `Options for ${TITLE}`);
  await tapControl(page, 'Delete material');
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete material' })
    .tap();
  await openStorageCleanup(page);
  await page.getByText(/^1 file of a deleted material/).waitFor();

  await setBackendReachable(page, true);
  await tapControl(page, 'Retry');
  await expect(page.getByText('Waiting to be deleted')).toBeHidden();
});

test('clearing AI threads deletes their messages and keeps the items', async ({ page }) => {
  await insertPracticeItems(page);
  await openAiTab(page);
  await tapControl(page, 'Start talking');
  await waitForCompleteReplies(page, 1);
  await openStorageCleanup(page);
  await tapControl(page, 'Clear AI threads');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Clear/ })
    .tap();
  await page.getByText('None stored').waitFor();
  expect(
    await executeSql(page, 'SELECT (SELECT count(*) FROM ai_messages), count(*) FROM items'),
  ).toEqual([[0, 6]]);
});
