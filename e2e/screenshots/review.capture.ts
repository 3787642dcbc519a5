import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { DAY_MS, executeSql, signInWithDirection, test } from '../support';
import { addSubtitleMaterial } from '../support/materials';
import {
  finishCard,
  insertExamScores,
  insertItems,
  openProgress,
  openReviewTab,
  startReview,
} from '../support/review';
import { openSetting } from '../support/settings';

const DUE_ITEMS = [
  {
    sentence: 'The ferry was [called off] because of the storm.',
    meaning: '取消',
    intervalDays: 2.2,
    dueInDays: -2,
  },
  { sentence: 'So I had to [make do with] a room above the bakery.', meaning: '將就使用；湊合' },
  {
    sentence: 'Every morning the owner would [knead] the dough long before the first boat came in.',
  },
];
const UPCOMING_WORDS =
  'harbour crust oven tide flour shutter loaf gull pier yeast dawn apron rye crate'.split(' ');
const UPCOMING_ITEMS = UPCOMING_WORDS.map((word, index) => ({
  sentence: `She pointed at the [${word}].`,
  intervalDays: 2.2 ** (index % 6),
  dueInDays: 1 + (index ** 2 % 7),
}));
const STUDY_DAYS_AGO = [1, 2, 3, 4, 5, 6, 8, 9, 12, 13, 15];

test.beforeEach(({ page }) => signInWithDirection(page));

function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function insertHistory(page: Page): Promise<void> {
  await addSubtitleMaterial(page, 'The Island Bakery');
  await insertExamScores(page, [4, 6, 5, 7, 7, 9, 8]);
  for (const daysAgo of STUDY_DAYS_AGO) {
    await executeSql(
      page,
      'INSERT INTO study_periods (direction_id, starts_at, answer_count) SELECT id, ?, 12 FROM directions',
      [Date.now() - daysAgo * DAY_MS],
    );
  }
  await insertItems(page, [...DUE_ITEMS, ...UPCOMING_ITEMS]);
  await executeSql(
    page,
    'UPDATE contexts SET segment_id = (SELECT id FROM segments WHERE text = sentence)',
  );
}

test('review', async ({ page }) => {
  await insertHistory(page);
  await openReviewTab(page);
  await captureScreen(page, 'review', { isMain: true });

  await startReview(page);
  await finishCard(page);
  await captureScreen(page, 'review-card', { isMain: true });
  await tapButton(page, 'Reveal');
  await captureScreen(page, 'review-card-revealed');
  await finishCard(page);
  await captureScreen(page, 'review-card-without-meaning');
  await finishCard(page);
  await captureScreen(page, 'review-finish', { isMain: true });
  await tapButton(page, 'Done');
  await captureScreen(page, 'review-nothing-due');

  await openProgress(page);
  await captureScreen(page, 'progress', { isMain: true });
  await page.getByRole('img', { name: /of 10 right/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-charts');
});

test('empty bank', async ({ page }) => {
  await openReviewTab(page);
  await captureScreen(page, 'review-empty');
  await openProgress(page);
  await captureScreen(page, 'progress-empty');
});

test('reminder', async ({ page, context }) => {
  await insertItems(page, DUE_ITEMS);
  await context.grantPermissions([]);
  await openSetting(page, 'Review reminder');
  await page.getByRole('switch').tap();
  await page.getByRole('heading', { name: 'Notifications are off' }).waitFor();
  await captureScreen(page, 'reminder-denied');

  await context.grantPermissions(['notifications']);
  await page.reload();
  await openSetting(page, 'Review reminder');
  await page.getByText(/^Next reminder/).waitFor();
  await captureScreen(page, 'reminder', { isMain: true });
});
