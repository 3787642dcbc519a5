import {
  expect,
  recordPostBodies,
  setBackendReachable,
  setDevState,
  tapControl,
  test,
} from './support';
import { completePurchase, openDirectionPaywall } from './support/billing';

test('a second direction on the free tier opens the paywall with that reason', async ({ page }) => {
  await openDirectionPaywall(page);
  await expect(
    page.getByRole('heading', { name: 'Add a second direction with Plus' }),
  ).toBeVisible();
});

test('the blocked action continues after a purchase', async ({ page }) => {
  await openDirectionPaywall(page);
  await completePurchase(page);
  await expect(page.getByRole('radiogroup', { name: 'I want to learn' })).toBeVisible();
});

test('a double tap on Subscribe buys once', async ({ page }) => {
  await openDirectionPaywall(page);
  const receiptRequests = recordPostBodies(page, '/billing/receipt');
  await page.getByRole('button', { name: 'Subscribe' }).dblclick();
  await page.getByText('Welcome to Plus').waitFor();
  expect(receiptRequests).toHaveLength(1);
});

test('a cancelled purchase says that nothing was charged', async ({ page }) => {
  await setDevState(page, { billingOutcome: 'cancel' });
  await openDirectionPaywall(page);
  await tapControl(page, 'Subscribe');
  await expect(page.getByText('Purchase cancelled. You were not charged.')).toBeVisible();
});

test('a failed purchase shows an error', async ({ page }) => {
  await setDevState(page, { billingOutcome: 'failure' });
  await openDirectionPaywall(page);
  await tapControl(page, 'Subscribe');
  await expect(page.getByRole('alert')).toContainText('The app store couldn’t complete that');
});

test('a purchase whose receipt did not reach the backend can be restored', async ({ page }) => {
  await openDirectionPaywall(page);
  await setBackendReachable(page, false);
  await tapControl(page, 'Subscribe');
  await page.getByText('Your purchase is safe').waitFor();
  await setBackendReachable(page, true);
  await tapControl(page, 'Restore purchase');
  await expect(page.getByText('Welcome to Plus')).toBeVisible();
});
