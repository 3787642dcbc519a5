import { advanceClock, DAY_MS, expect, signInWithDirection, test } from './support';
import {
  finishCard,
  insertExamScores,
  insertItems,
  openProgress,
  startReview,
} from './support/review';
import { openSetting } from './support/settings';

const PHRASE = { sentence: 'The trip was [called off].' };

test.beforeEach(({ page }) => signInWithDirection(page));

test('reviews on two days in a row make a streak', async ({ page }) => {
  await insertItems(page, [PHRASE, { sentence: 'We took the [ferry].', dueInDays: 0.5 }]);
  await startReview(page);
  await finishCard(page);
  await advanceClock(page, DAY_MS);
  await startReview(page);
  await finishCard(page);
  await page.getByRole('button', { name: 'Done' }).tap();

  await expect(page.getByText('2-day streak')).toBeVisible();
});

test('the calendar marks the day of a review, in its month only', async ({ page }) => {
  await insertItems(page, [PHRASE]);
  await startReview(page);
  await finishCard(page);
  await page.getByRole('button', { name: 'Done' }).tap();
  await openProgress(page);
  await expect(page.getByRole('img', { name: /: 1 answer$/ })).toBeVisible();

  await page.getByRole('button', { name: 'Previous month' }).tap();
  await expect(page.getByText(/^No study days this month/)).toBeVisible();
});

test('exam scores are charted with their average', async ({ page }) => {
  await insertExamScores(page, [6, 9]);
  await openProgress(page);

  await expect(page.getByRole('img', { name: /6 of 10 right.*9 of 10 right/ })).toBeVisible();
  await expect(page.getByText('Average 75%')).toBeVisible();
});

test('a reminder that is turned on stays on after a restart', async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await insertItems(page, [PHRASE]);
  await openSetting(page, 'Review reminder');
  await page.getByRole('switch', { name: 'Remind me to review' }).tap();
  await expect(page.getByText(/^Next reminder/)).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await expect(page.getByRole('button', { name: /^Review reminder.*8:00/ })).toBeVisible();
});

test('the reminder moves to the time chosen on the wheel', async ({ page }) => {
  await openSetting(page, 'Review reminder');
  await page.getByRole('button', { name: /^Time/ }).tap();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: '07' }).tap();
  await page.getByRole('radiogroup', { name: 'Minute' }).getByRole('radio', { name: '30' }).tap();
  await page.getByRole('button', { name: /^Remind me at/ }).tap();

  await expect(page.getByRole('button', { name: /^Time.*7:30/ })).toBeVisible();
});
