import { expect, getLatestCode, test } from '.';
import { fetchDevState } from '../../dev/controls/controlClient';

test('a narrow window shows no dev controls', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Send me a code' }).waitFor();
  await expect(page.locator('#dev-controls')).toBeEmpty();
});

test.describe('a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });
  test.beforeEach(({ page }) => page.goto('/'));

  test('shows the app at phone size', async ({ page }) => {
    expect(await page.locator('#root').boundingBox()).toMatchObject({ width: 390, height: 844 });
  });

  test('shows the latest sign-in code', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Email' }).fill('learner@example.com');
    await page.getByRole('button', { name: 'Send me a code' }).click();
    await page.getByRole('textbox', { name: 'Sign-in code' }).waitFor();
    await expect(page.getByLabel('Latest emailed code')).toHaveText(await getLatestCode(page));
  });

  test('advances the clock', async ({ page, devServers }) => {
    await page.getByRole('button', { name: '+1 day' }).click();
    await expect
      .poll(() => fetchDevState(devServers.controlUrl))
      .toMatchObject({ clockOffsetMs: 86_400_000 });
  });

  test('selects an outcome', async ({ page }) => {
    await page.getByRole('button', { name: 'no offers' }).click();
    await expect(page.getByRole('button', { name: 'no offers', pressed: true })).toBeVisible();
  });
});
