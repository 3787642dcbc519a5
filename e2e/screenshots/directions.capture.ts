import { captureScreen } from './captureScreen';
import {
  createDirection,
  getLatestCode,
  makeAccountPaid,
  openDirectionSwitcher,
  signIn,
  test,
} from '../support';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await captureScreen(page, 'sign-in', { isMain: true });

  await page.getByRole('textbox', { name: 'Email' }).fill('learner@example.com');
  await page.getByRole('button', { name: 'Send me a code' }).tap();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill((await getLatestCode(page)) === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('directions', async ({ page }) => {
  await makeAccountPaid(page);
  await signIn(page);
  await page.getByRole('button', { name: 'New direction' }).waitFor();
  await captureScreen(page, 'directions-empty');

  await createDirection(page, 'English', '日本語');
  await openDirectionSwitcher(page);
  await page.getByRole('button', { name: 'New direction' }).tap();
  await page.getByRole('radio', { name: '繁體中文' }).first().tap();
  await page.getByRole('radio', { name: 'English', exact: true }).last().tap();
  await captureScreen(page, 'direction-editor', { isMain: true });

  await page.getByRole('button', { name: 'Start learning English' }).tap();
  await openDirectionSwitcher(page);
  await captureScreen(page, 'directions');

  await page.getByRole('button', { name: 'Options for English → 日本語' }).tap();
  await page.getByRole('button', { name: 'Delete direction' }).tap();
  await captureScreen(page, 'direction-delete');
});
