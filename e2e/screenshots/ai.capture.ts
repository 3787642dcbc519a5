import { captureScreen } from './captureScreen';
import { setBackendReachable, setDevState, signInWithDirection, test } from '../support';
import {
  choosePracticeOption,
  openAiPractice,
  openAiTab,
  openExplanation,
  openSampleText,
  sendMessage,
  waitForCompleteReplies,
} from '../support/ai';

test('AI practice', async ({ page }) => {
  await openAiPractice(page);
  await captureScreen(page, 'ai-start', { isMain: true });

  await page.getByRole('button', { name: 'Start talking' }).tap();
  await waitForCompleteReplies(page, 1);
  await sendMessage(page, 'My flight was called off, but it turned out well.');
  await waitForCompleteReplies(page, 2);
  await captureScreen(page, 'ai-practice', { isMain: true });

  await page.getByRole('button', { name: /^Use these/ }).tap();
  await captureScreen(page, 'ai-items');
  await page.touchscreen.tap(195, 20);

  await sendMessage(page, 'I had to make do with a tiny hotel.');
  await waitForCompleteReplies(page, 3);
  await setDevState(page, { aiOutcome: 'midStreamError' });
  await sendMessage(page, 'There was a bakery next door.');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'ai-stream-error');

  await page.getByRole('button', { name: 'Practice options' }).tap();
  await captureScreen(page, 'ai-menu');
  await page.getByRole('button', { name: /^Answer style/ }).tap();
  await captureScreen(page, 'answer-style', { isMain: true });
  await page.getByRole('button', { name: 'Back' }).tap();

  await choosePracticeOption(page, /^Choose words/);
  await page.getByRole('checkbox', { name: /^in a hurry/ }).tap();
  await captureScreen(page, 'choose-words', { isMain: true });
});

test('AI practice states', async ({ page }) => {
  await signInWithDirection(page);
  await openAiTab(page);
  await page.getByText('Save a few words first').waitFor();
  await captureScreen(page, 'ai-empty');

  await page.getByRole('button', { name: 'Go to Materials' }).tap();
  await setBackendReachable(page, false);
  await openAiTab(page);
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'ai-offline');
});

test('sentence detail', async ({ page }) => {
  await openSampleText(page);
  await openExplanation(page);
  await waitForCompleteReplies(page, 1);
  await captureScreen(page, 'sentence-detail', { isMain: true });

  await page.getByRole('button', { name: 'Is this formal?' }).tap();
  await waitForCompleteReplies(page, 2);
  await setDevState(page, { aiOutcome: 'hang' });
  await sendMessage(page, 'Can I use it with people?');
  await captureScreen(page, 'sentence-follow-up');
  await page.getByRole('button', { name: 'Stop', exact: true }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await setDevState(page, { aiOutcome: 'dailyLimit' });
  await openExplanation(page, 'Nobody there was in a hurry.');
  await page.getByRole('button', { name: 'Get more with Plus' }).waitFor();
  await captureScreen(page, 'sentence-limit');
});
