import { captureScreen } from './captureScreen';
import { longPress, setDevState, signInWithDirection, test } from '../support';
import { choosePhoto, findWords } from '../support/images';
import { openAddMaterial } from '../support/materials';

test.beforeEach(({ page }) => signInWithDirection(page));

test('image form', async ({ page }) => {
  await openAddMaterial(page, 'Image');
  await captureScreen(page, 'image-form-empty', { isMain: true });
});

test('image words', async ({ page }) => {
  await choosePhoto(page);
  await captureScreen(page, 'image-form');

  await setDevState(page, { aiOutcome: 'noText' });
  await findWords(page);
  await page.getByRole('heading', { name: 'No text found' }).waitFor();
  await captureScreen(page, 'image-no-text');

  await setDevState(page, { aiOutcome: 'normal' });
  await page.getByRole('button', { name: 'Try again' }).tap();
  await page.getByRole('checkbox', { name: 'pricey' }).tap();
  await captureScreen(page, 'image-words', { isMain: true });

  await longPress(page, page.getByRole('checkbox', { name: 'stall' }));
  await captureScreen(page, 'image-correction');
});

test('image over the limit', async ({ page }) => {
  await choosePhoto(page);
  await setDevState(page, { aiOutcome: 'dailyLimit' });
  await findWords(page);
  await page.getByRole('heading', { name: 'No AI requests left today' }).waitFor();
  await captureScreen(page, 'image-limit');
});
