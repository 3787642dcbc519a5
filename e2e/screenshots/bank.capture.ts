import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { DAY_MS, executeSql, signInWithDirection, test } from '../support';
import { addSubtitleMaterial, addTextMaterial } from '../support/materials';
import {
  getBankRow,
  getSentence,
  leavePlayerForWordBank,
  saveSpan,
  selectSpan,
} from '../support/saving';

const FERRY = 'The ferry was called off because of the storm.';
const ROOM = 'So I had to make do with a room above the bakery.';
const WEEK = 'It turned out to be the best week of my life.';
const HURRY = 'Nobody there was in a hurry.';
const JAPANESE = '雨が降りそうだったので、「気をつけて」と言われて図書館へ急いだ。';

/** Each item's surface, its meaning, and the days until it is due. */
const LEARNED_ITEMS = [
  ['make do with', '將就使用；湊合', 0],
  ['called off', '取消', 0],
  ['turned out', '結果是；原來是', 1],
  ['in a hurry', '匆忙地', 5],
  ['because of', '因為', 23],
] as const;

async function addLearningHistory(page: Page): Promise<void> {
  for (const [surface, meaning, dayCount] of LEARNED_ITEMS) {
    await executeSql(
      page,
      'UPDATE items SET meaning = ?, due_at = created_at + ?, created_at = created_at - ? WHERE surface = ?',
      [meaning, dayCount * DAY_MS, 9 * DAY_MS, surface],
    );
  }
  await executeSql(
    page,
    "UPDATE items SET priority = 6, last_exam_wrong_at = due_at, note = 'Always “with” before the noun' WHERE surface = 'make do with'",
  );
  const events = [
    ['reveal', 0, 5],
    ['revisit', 1, 3],
    ['examWrong', 0, 0],
  ] as const;
  for (const [type, isRevealFree, daysAgo] of events) {
    await executeSql(
      page,
      `INSERT INTO review_events (id, item_id, type, is_reveal_free, at)
       SELECT ?, id, ?, ?, due_at - ? FROM items WHERE surface = 'make do with'`,
      [type, type, isRevealFree, daysAgo * DAY_MS],
    );
  }
}

test('saving and the word bank', async ({ page }) => {
  await signInWithDirection(page);
  await page.getByRole('tab', { name: 'Word Bank' }).tap();
  await page.getByText('Nothing saved yet').waitFor();
  await captureScreen(page, 'bank-empty');

  await page.getByRole('button', { name: 'Open your materials' }).tap();
  await addSubtitleMaterial(page, 'The Island Bakery');
  await saveSpan(page, FERRY, 'called', 'off');
  await saveSpan(page, FERRY, 'because', 'of');
  await saveSpan(page, WEEK, 'turned', 'out');
  await saveSpan(page, HURRY, 'in', 'hurry');
  await saveSpan(page, ROOM, 'bakery');
  await selectSpan(page, ROOM, 'make', 'with');
  await captureScreen(page, 'span-saved', { isMain: true });

  await page.getByRole('button', { name: 'Adjust' }).tap();
  await page.getByRole('checkbox', { name: 'room' }).tap();
  await captureScreen(page, 'span-adjust', { isMain: true });
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await addLearningHistory(page);
  await leavePlayerForWordBank(page);
  await getBankRow(page, 'make do with').waitFor();
  await captureScreen(page, 'word-bank', { isMain: true });

  await page.getByRole('textbox', { name: 'Search the word bank' }).fill('bakery');
  await page.getByRole('button', { name: 'Show 1 word' }).waitFor();
  await captureScreen(page, 'bank-no-matches');
  await page.getByRole('button', { name: 'Clear search' }).tap();

  await getBankRow(page, 'make do with').tap();
  await page.getByText('Read the details').waitFor();
  await captureScreen(page, 'word-detail', { isMain: true });
  await page.getByRole('tab', { name: 'Entry' }).tap();
  await page.getByText(/^Sources/).waitFor();
  await captureScreen(page, 'word-detail-entry');
  await page.getByRole('button', { name: 'Options' }).tap();
  await captureScreen(page, 'word-detail-menu');
  await page.getByRole('button', { name: 'Edit note' }).tap();
  await captureScreen(page, 'word-detail-note');
});

test('saving in Japanese', async ({ page }) => {
  await signInWithDirection(page, 'English', '日本語');
  await addTextMaterial(page, '雨の日', `${JAPANESE}図書館は静かで、誰もいなかった。`);
  await selectSpan(page, JAPANESE, '図書館');
  await captureScreen(page, 'span-saved-japanese');
  await page.getByRole('button', { name: 'Adjust' }).tap();
  await captureScreen(page, 'span-adjust-japanese', { isMain: true });
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await getSentence(page, JAPANESE).tap();
  await captureScreen(page, 'span-chips-japanese');
});
