import {
  executeSql,
  expect,
  getButton,
  longPress,
  setBackendReachable,
  setDevState,
  signInWithDirection,
  test,
} from './support';
import { choosePhoto, findWords } from './support/images';
import { getMaterialCard } from './support/materials';

const SAVED_CONTEXTS_SQL =
  'SELECT surface, sentence FROM items JOIN contexts ON item_id = items.id WHERE segment_id IS NOT NULL';

test.beforeEach(async ({ page }) => {
  await signInWithDirection(page);
  await choosePhoto(page);
});

test('only the confirmed words are saved, each with its sentence', async ({ page }) => {
  await findWords(page);
  await page.getByRole('button', { name: 'Select none' }).tap();
  await page.getByRole('checkbox', { name: 'sell out' }).tap();
  await page.getByRole('button', { name: 'Save 1 and open' }).tap();
  await page.getByRole('heading', { name: 'Textbook, unit 4' }).waitFor();
  expect(await executeSql(page, SAVED_CONTEXTS_SQL)).toEqual([
    ['sell out', 'The stall is about to sell out.'],
  ]);
});

test('a corrected spelling is saved in the word and its sentence', async ({ page }) => {
  await findWords(page);
  await page.getByRole('button', { name: 'Select none' }).tap();
  await longPress(page, page.getByRole('checkbox', { name: 'stall' }));
  await page.getByRole('button', { name: 'Fix the spelling' }).tap();
  await page.getByRole('textbox', { name: 'Spelling' }).fill('shop');
  await getButton(page, 'Save').tap();
  await page.getByRole('button', { name: 'Save 1 and open' }).tap();
  await page.getByRole('heading', { name: 'Textbook, unit 4' }).waitFor();
  expect(await executeSql(page, SAVED_CONTEXTS_SQL)).toEqual([
    ['shop', 'The shop is about to sell out.'],
  ]);
});

test('a photo added offline is kept, and read when opened online', async ({ page }) => {
  await setBackendReachable(page, false);
  await findWords(page);
  await page.getByRole('heading', { name: 'Needs connection' }).waitFor();
  await setBackendReachable(page, true);
  await page.reload();
  await getMaterialCard(page, 'Textbook, unit 4').tap();
  await expect(page.getByRole('heading', { name: 'Found 5' })).toBeVisible();
});

test('a photo without text says so', async ({ page }) => {
  await setDevState(page, { aiOutcome: 'noText' });
  await findWords(page);
  await expect(page.getByRole('heading', { name: 'No text found' })).toBeVisible();
});
