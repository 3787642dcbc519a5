import type { Page } from '@playwright/test';

import {
  advanceClock,
  DAY_MS,
  executeSql,
  expect,
  getButton,
  getSpokenUtterances,
  signInWithDirection,
  test,
} from './support';
import { addAudioMaterial, addTextMaterial } from './support/materials';
import { finishCard, insertItems, openReviewTab, startReview } from './support/review';
import { getSentence, saveSpan } from './support/saving';
import { waitForUpload } from './support/storage';

const SENTENCE = 'The ferry was called off because of the storm.';
const PHRASE = { sentence: 'The trip was [called off].', meaning: '取消' };
const WORD = { sentence: 'We took the [ferry] home.', meaning: '渡輪' };
const DOUBLE_TAP_INTERVAL_MS = 120;

test.beforeEach(({ page }) => signInWithDirection(page));

async function readInterval(page: Page, surface: string): Promise<unknown> {
  const rows = await executeSql(page, 'SELECT interval_days FROM items WHERE surface = ?', [
    surface,
  ]);
  return rows[0]?.[0];
}

async function listEventTypes(page: Page): Promise<unknown[]> {
  return (await executeSql(page, 'SELECT type FROM review_events ORDER BY id')).flat();
}

/** Taps the same point twice, whatever the first tap puts there. */
async function doubleTap(page: Page, buttonName: string): Promise<void> {
  const button = getButton(page, buttonName);
  await button.tap({ trial: true });
  const box = await button.boundingBox();
  if (!box) throw new Error(`The button ${buttonName} is not visible`);
  const tapCenter = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  await Promise.all([tapCenter(), page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS).then(tapCenter)]);
}

test('acceptance 5: a due phrase comes before a due word', async ({ page }) => {
  await addTextMaterial(page, 'The crossing', SENTENCE);
  await saveSpan(page, SENTENCE, 'ferry');
  await saveSpan(page, SENTENCE, 'called', 'off');
  await advanceClock(page, DAY_MS);

  await startReview(page);
  await expect(page.getByText('The ferry was because of the storm.')).toBeVisible();
  await finishCard(page);
  await expect(page.getByText('The was called off because of the storm.')).toBeVisible();
});

test('acceptance 6: a reveal resets an interval of 8 days to 1, due tomorrow', async ({ page }) => {
  await insertItems(page, [{ ...PHRASE, intervalDays: 8 }]);
  await startReview(page);
  await getButton(page, 'Reveal').tap();
  await expect(page.getByText('The trip was called off.')).toBeVisible();
  await finishCard(page);

  await expect(getButton(page, /called off.*Tomorrow/)).toBeVisible();
  expect(
    await executeSql(
      page,
      "SELECT interval_days, due_at - at FROM items JOIN review_events ON item_id = items.id WHERE type = 'reveal'",
    ),
  ).toEqual([[1, DAY_MS]]);
});

test('the Last card line reopens the card revealed', async ({ page }) => {
  await insertItems(page, [{ ...PHRASE, intervalDays: 8 }, WORD]);
  await startReview(page);
  await finishCard(page);
  await getButton(page, /^Last card: called off/).tap();

  await expect(page.getByText('The trip was called off.')).toBeVisible();
  expect(await readInterval(page, 'called off')).toBe(1);
});

test('a double tap on Next answers one card', async ({ page }) => {
  await insertItems(page, [PHRASE, WORD]);
  await startReview(page);
  await doubleTap(page, 'Next');
  await getButton(page, 'Reveal').tap();

  await expect.poll(() => listEventTypes(page)).toEqual(['revisit', 'reveal']);
});

test('Play audio speaks the sentence of a text', async ({ page }) => {
  await insertItems(page, [PHRASE]);
  await startReview(page);
  await getButton(page, 'Play audio').tap();

  await expect
    .poll(() => getSpokenUtterances(page))
    .toMatchObject([{ text: 'The trip was called off.' }]);
});

test.describe('a card from an audio material', () => {
  test.beforeEach(async ({ page }) => {
    await addAudioMaterial(page, 'The Island Bakery');
    // The lines move when the upload notice goes.
    await waitForUpload(page, 'The Island Bakery');
    await saveSpan(page, SENTENCE, 'called', 'off');
    await advanceClock(page, DAY_MS);
    await startReview(page);
  });

  test('plays the source clip, not speech', async ({ page }) => {
    await getButton(page, 'Play audio').tap();
    await expect(getButton(page, 'Stop audio')).toBeVisible();
    await expect(getButton(page, 'Play audio')).toBeVisible();
    expect(await getSpokenUtterances(page)).toEqual([]);
  });

  test('links to its line', async ({ page }) => {
    await getButton(page, 'Open this line in The Island Bakery').tap();
    await expect(getSentence(page, SENTENCE)).toBeVisible();
  });
});

test('an item deleted from its detail is skipped', async ({ page }) => {
  await insertItems(page, [PHRASE, WORD]);
  await startReview(page);
  await getButton(page, 'Open detail').tap();
  await getButton(page, /^Options/).tap();
  await getButton(page, 'Delete from word bank').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByText('1 / 1')).toBeVisible();
  await expect(page.getByText('渡輪')).toBeVisible();
});

test('a review that is interrupted goes on with the unanswered items', async ({ page }) => {
  await insertItems(page, [PHRASE, WORD]);
  await startReview(page);
  await finishCard(page);
  await page.reload();

  await startReview(page);
  await expect(page.getByText('1 / 1')).toBeVisible();
  await expect(page.getByText('渡輪')).toBeVisible();
});

test('early practice leaves the schedule alone', async ({ page }) => {
  await insertItems(page, [{ ...PHRASE, intervalDays: 8, dueInDays: 3 }]);
  await startReview(page, 'Practise early');
  await finishCard(page);

  await expect(page.getByRole('heading', { name: '1 item reviewed' })).toBeVisible();
  expect(await readInterval(page, 'called off')).toBe(8);
});

test('the due count rises by itself when an item falls due', async ({ page }) => {
  await page.clock.install();
  await insertItems(page, [{ ...PHRASE, dueInDays: 0.01 }]);
  await openReviewTab(page);
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();

  await page.clock.fastForward('15:00');
  await expect(page.getByRole('heading', { name: '1 to review' })).toBeVisible();
});

test('a session ends at 50 cards and offers to continue', async ({ page }) => {
  test.slow();
  await insertItems(
    page,
    Array.from({ length: 52 }, (_, index) => ({ sentence: `Say [word${index}] again.` })),
  );
  await startReview(page);
  for (let index = 0; index < 50; index += 1) await finishCard(page);

  await expect(page.getByRole('heading', { name: '50 items reviewed' })).toBeVisible();
  await getButton(page, 'Continue reviewing').tap();
  await expect(page.getByText('1 / 2')).toBeVisible();
});
