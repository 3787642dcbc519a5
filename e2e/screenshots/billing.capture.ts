import { setDevState, test } from '../support';
import { captureScreen } from './captureScreen';
import { openDirectionPaywall } from '../support/billing';

test('paywall purchase', async ({ page }) => {
  await openDirectionPaywall(page);
  await captureScreen(page, 'paywall', { isMain: true });

  await setDevState(page, { billingOutcome: 'failure' });
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'paywall-failure');

  await setDevState(page, { billingOutcome: 'success' });
  await page.getByRole('button', { name: 'Subscribe' }).tap();
  await page.getByText('Welcome to Plus').waitFor();
  await captureScreen(page, 'paywall-success');
});

test('paywall without offers', async ({ page }) => {
  await setDevState(page, { billingOutcome: 'noOffers' });
  await openDirectionPaywall(page);
  await captureScreen(page, 'paywall-no-offers');

  await page.context().setOffline(true);
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'paywall-offline');
});
