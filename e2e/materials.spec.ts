import type { Page } from '@playwright/test';

import {
  createDirection,
  executeSql,
  expect,
  makeAccountPaid,
  openDirectionSwitcher,
  scrollUntilVisible,
  setBackendReachable,
  setDevState,
  signIn,
  signInWithDirection,
  tapControl,
  test,
} from './support';
import { completePurchase } from './support/billing';
import {
  addAudioMaterial,
  addSubtitleMaterial,
  addTextMaterial,
  chooseFile,
  createTextFile,
  getMaterialCard,
  openAddMaterial,
  SUBTITLE_FIXTURE,
  VIDEO_FIXTURE,
} from './support/materials';
import { getSentence } from './support/saving';
import { waitForUpload } from './support/storage';

const TEXT = 'The ferry was late. We waited.';
const FIRST_SUBTITLE_LINE = 'I never meant to stay this long.';

async function insertTextMaterials(page: Page, materialCount: number): Promise<void> {
  await executeSql(
    page,
    `WITH RECURSIVE numbers(number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < ?)
     INSERT INTO materials (id, direction_id, type, title, created_at)
     SELECT 'material-' || number, directions.id, 'text', 'Article ' || number, number FROM numbers, directions`,
    [materialCount],
  );
  await page.reload();
}

test('acceptance 1: a new account sees the Direction Picker and has no materials', async ({
  page,
}) => {
  await signIn(page);
  await expect(page.getByRole('button', { name: 'New direction' })).toBeVisible();
  expect(await executeSql(page, 'SELECT count(*) FROM materials')).toEqual([[0]]);

  await createDirection(page, '繁體中文', 'English');
  await expect(page.getByText('Add your first material')).toBeVisible();
});

test("acceptance 2: the list shows only the active direction's materials", async ({ page }) => {
  await makeAccountPaid(page);
  await signInWithDirection(page);
  await addTextMaterial(page, 'Ferry', TEXT);
  await tapControl(page, 'Back');
  await openDirectionSwitcher(page);
  await createDirection(page, 'English', '日本語');
  await addTextMaterial(page, '朝の電車', '電車が遅れました。');
  await tapControl(page, 'Back');
  await expect(getMaterialCard(page, '朝の電車')).toBeVisible();
  await expect(getMaterialCard(page, 'Ferry')).toBeHidden();

  await openDirectionSwitcher(page);
  await page.getByRole('radio', { name: /^繁體中文 → English/ }).tap();
  await expect(getMaterialCard(page, 'Ferry')).toBeVisible();
  await expect(getMaterialCard(page, '朝の電車')).toBeHidden();
});

test.describe('in a direction', () => {
  test.beforeEach(({ page }) => signInWithDirection(page));

  test('a filter chip shows only its type', async ({ page }) => {
    await insertTextMaterials(page, 1);
    await addSubtitleMaterial(page, 'Night Shift');
    await tapControl(page, 'Back');
    await page.getByRole('radio', { name: 'Subtitle' }).tap();
    await expect(getMaterialCard(page, 'Article 1')).toBeHidden();
    await expect(getMaterialCard(page, 'Night Shift')).toBeVisible();
  });

  test('scrolling reaches materials beyond the first page', async ({ page }) => {
    await insertTextMaterials(page, 65);
    await getMaterialCard(page, 'Article 65').hover();
    await scrollUntilVisible(page, getMaterialCard(page, 'Article 1'));
  });

  test('a material can be renamed', async ({ page }) => {
    await insertTextMaterials(page, 1);
    await tapControl(page, 'Options for Article 1');
    await tapControl(page, 'Rename');
    await page.getByRole('textbox', { name: 'Title' }).fill('Ferry');
    await tapControl(page, 'Save');
    await expect(getMaterialCard(page, 'Ferry')).toBeVisible();
  });

  test('deleting a material in the player returns to the list', async ({ page }) => {
    await addTextMaterial(page, 'Ferry', TEXT);
    await page.getByRole('button', { name: /^Options/ }).tap();
    await tapControl(page, 'Delete material');
    await page
      .getByRole('dialog', { name: 'Delete “Ferry”?' })
      .getByRole('button', { name: 'Delete material' })
      .tap();
    await expect(page.getByText('Add your first material')).toBeVisible();
  });

  test('the eleventh free material opens the paywall, and goes on after a purchase', async ({
    page,
  }) => {
    await insertTextMaterials(page, 10);
    await tapControl(page, 'Add material');
    await completePurchase(page);
    await expect(page.getByRole('heading', { name: 'Add material' })).toBeVisible();
  });

  for (const [action, role, name] of [
    ['switching type', 'radio', 'Video'],
    ['closing the screen', 'button', 'Close'],
  ] as const) {
    test(`${action} asks before typed text is lost`, async ({ page }) => {
      const textField = page.getByRole('textbox', { name: 'Text', exact: true });
      await openAddMaterial(page, 'Text');
      await textField.fill(TEXT);
      await page.getByRole(role, { name }).tap();
      await tapControl(page, 'Keep editing');
      await expect(textField).toHaveValue(TEXT);
    });
  }

  test('an unplayable file is refused', async ({ page }) => {
    await openAddMaterial(page, 'Video');
    await chooseFile(page, 'Choose a video file', createTextFile('film.mp4', 'Not a video'));
    await expect(page.getByRole('alert')).toContainText('This phone can’t play that file');
    await expect(page.getByRole('button', { name: 'Save and open' })).toBeDisabled();
  });

  test('a video can be attached to subtitles later', async ({ page }) => {
    await addSubtitleMaterial(page, 'Bakery');
    await page.getByRole('button', { name: /^Options/ }).tap();
    await chooseFile(page, 'Add audio or video', VIDEO_FIXTURE);
    await expect(page.locator('video')).toBeVisible();
    await waitForUpload(page, 'Bakery');
  });

  test.describe('audio without subtitles', () => {
    test.beforeEach(async ({ page }) => {
      await addAudioMaterial(page, 'Talk', { subtitles: null });
      await waitForUpload(page, 'Talk');
    });

    test('takes subtitles later', async ({ page }) => {
      await chooseFile(page, 'Add subtitles', SUBTITLE_FIXTURE);
      await expect(getSentence(page, FIRST_SUBTITLE_LINE)).toBeVisible();
    });

    test('takes a pasted transcript', async ({ page }) => {
      await tapControl(page, 'Paste a transcript');
      await page.getByRole('textbox', { name: 'Transcript' }).fill(TEXT);
      await tapControl(page, 'Save');
      await expect(getSentence(page, 'We waited.')).toBeVisible();
    });

    test('is transcribed into timed lines', async ({ page }) => {
      await page.getByRole('button', { name: /^Transcribe/ }).tap();
      await expect(page.getByRole('button', { name: /These peaches are ripe/ })).toBeVisible();
      expect(
        await executeSql(page, 'SELECT count(*) FROM segments WHERE start_ms IS NULL'),
      ).toEqual([[0]]);
    });

    test('says that a transcription found no speech', async ({ page }) => {
      await setDevState(page, { aiOutcome: 'noText' });
      await page.getByRole('button', { name: /^Transcribe/ }).tap();
      await expect(page.getByText('No speech was found in this recording.')).toBeVisible();
    });

    test('is transcribed at the second attempt after a failure', async ({ page }) => {
      await setDevState(page, { aiOutcome: 'midStreamError' });
      await page.getByRole('button', { name: /^Transcribe/ }).tap();
      await page.getByText('The AI couldn’t finish its answer.').waitFor();
      await setDevState(page, { aiOutcome: 'normal' });
      await page.getByRole('button', { name: /^Transcribe/ }).tap();
      await expect(page.getByRole('button', { name: /These peaches are ripe/ })).toBeVisible();
    });

    test('opens the paywall for a transcription over the daily limit', async ({ page }) => {
      await setDevState(page, { aiOutcome: 'dailyLimit' });
      await page.getByRole('button', { name: /^Transcribe/ }).tap();
      await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    });

    test('needs a connection to be transcribed', async ({ page }) => {
      await setBackendReachable(page, false);
      await page.reload();
      await getMaterialCard(page, 'Talk').tap();
      await expect(page.getByText('Transcribe', { exact: true }).locator('..')).toContainText(
        'Needs connection',
      );
    });
  });
});
