import type { Page } from '@playwright/test';

import { expect, setBackendReachable, setDevState, test } from './support';
import { openDirectionPaywall } from './support/billing';

async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).tap();
}

test('a second direction on the free tier opens the paywall with that reason', async ({ page }) => {
  await openDirectionPaywall(page);
  await expect(
    page.getByRole('heading', { name: 'Add a second direction with Plus' }),
  ).toBeVisible();
});

test('the blocked action continues after a purchase', async ({ page }) => {
  await openDirectionPaywall(page);
  await tapButton(page, 'Subscribe');
  await tapButton(page, 'Continue');
  await expect(page.getByRole('radiogroup', { name: 'I want to learn' })).toBeVisible();
});

test('a double tap on Subscribe buys once', async ({ page }) => {
  await openDirectionPaywall(page);
  const receiptRequests: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/billing/receipt'))
      receiptRequests.push(request.url());
  });
  await page.getByRole('button', { name: 'Subscribe' }).dblclick();
  await page.getByText('Welcome to Plus').waitFor();
  expect(receiptRequests).toHaveLength(1);
});

test('a cancelled purchase says that nothing was charged', async ({ page }) => {
  await setDevState(page, { billingOutcome: 'cancel' });
  await openDirectionPaywall(page);
  await tapButton(page, 'Subscribe');
  await expect(page.getByText('Purchase cancelled. You were not charged.')).toBeVisible();
});

test('a failed purchase shows an error', async ({ page }) => {
  await setDevState(page, { billingOutcome: 'failure' });
  await openDirectionPaywall(page);
  await tapButton(page, 'Subscribe');
  await expect(page.getByRole('alert')).toContainText('The app store couldn’t complete that');
});

test('a purchase whose receipt did not reach the backend can be restored', async ({ page }) => {
  await openDirectionPaywall(page);
  await setBackendReachable(page, false);
  await tapButton(page, 'Subscribe');
  await page.getByText('Your purchase is safe').waitFor();
  await setBackendReachable(page, true);
  await tapButton(page, 'Restore purchase');
  await expect(page.getByText('Welcome to Plus')).toBeVisible();
});
