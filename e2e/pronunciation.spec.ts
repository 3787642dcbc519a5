import { expect, getSpokenUtterances, tapControl, test } from './support';
import { denyMicrophone, removeVoices } from './support/player';
import { openPronunciationMap, tapSound } from './support/pronunciation';

test.beforeEach(({ page }) => openPronunciationMap(page, '日本語'));

test('speaks a tapped kana', async ({ page }) => {
  await tapSound(page, 'つ tsu');
  await expect.poll(() => getSpokenUtterances(page)).toMatchObject([{ text: 'ツ', lang: 'ja-JP' }]);
});

test('shows the example of a katakana', async ({ page }) => {
  await page.getByRole('tab', { name: 'Katakana' }).tap();
  await tapSound(page, 'カ ka');
  await expect(page.getByText('ka · カメラ (camera)')).toBeVisible();
});

test('compares a recording with the sound', async ({ page }) => {
  await tapControl(page, 'Record');
  await page.getByText(/^[1-9]\.\d s$/).waitFor();
  await tapControl(page, 'Stop');
  await tapControl(page, 'Compare');
  await expect.poll(() => getSpokenUtterances(page)).toMatchObject([{ text: 'ア' }]);
});

test('links to Settings if the microphone is denied', async ({ page }) => {
  await denyMicrophone(page);
  await tapControl(page, 'Record');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('says how to install a missing voice', async ({ page }) => {
  await removeVoices(page, 'ja-JP');
  await tapSound(page, 'つ tsu');
  await expect(page.getByText('No voice for Japanese')).toBeVisible();
});
