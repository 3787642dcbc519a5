import { signInAsDemo, test } from '../support';
import { captureScreen } from './captureScreen';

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
