import { makeAccountPaid, setDevState, signInWithDirection, test } from '../support';
import { captureScreen } from './captureScreen';
import { openAiPractice, sendMessage } from '../support/ai';
import { openDirectionPaywall } from '../support/billing';
import { openSetting } from '../support/settings';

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

test('paywall at the AI limit', async ({ page }) => {
  await openAiPractice(page);
  await setDevState(page, { aiOutcome: 'dailyLimit' });
  await sendMessage(page, 'My flight was called off.');
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();
  await captureScreen(page, 'paywall-ai-limit');
});

test('paywall of a subscriber', async ({ page }) => {
  await makeAccountPaid(page);
  await signInWithDirection(page);
  await openSetting(page, 'Subscription');
  await page.getByText('You have Plus').waitFor();
  await captureScreen(page, 'paywall-subscribed');
});
