import { getButton, signInAsDemo, test } from '../support';
import { captureScreen } from './captureScreen';
import { openDictionaryCard, openSentenceDetail } from '../support/dictionary';

const TABS = {
  materials: 'Materials',
  bank: 'Word Bank',
  review: 'Review',
  ai: 'AI',
  exams: 'Exams',
};

test('tabs of the demo account', async ({ page }) => {
  await signInAsDemo(page);
  for (const [name, label] of Object.entries(TABS)) {
    await page.getByRole('tab', { name: new RegExp(`^${label}`) }).tap();
    await captureScreen(page, `demo-${name}`);
  }
});

test('studying in the demo account', async ({ page }) => {
  await signInAsDemo(page);
  await page.getByRole('tab', { name: /^Review/ }).tap();
  await getButton(page, 'Start review').tap();
  await getButton(page, 'Reveal').waitFor();
  await captureScreen(page, 'demo-review-card');

  await getButton(page, 'Close').tap();
  await page.getByRole('tab', { name: 'Materials' }).tap();
  await getButton(page, 'Continue The Island Bakery').tap();
  await getButton(page, 'Got it').tap();
  await captureScreen(page, 'demo-player');

  await openSentenceDetail(page, 'So I had to make do with a room above the bakery.');
  await page.getByText('說明這是情勢所迫').waitFor();
  await openDictionaryCard(page, 'bakery');
  await captureScreen(page, 'demo-dictionary');
});
