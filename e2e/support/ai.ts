import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { DAY_MS, executeSql } from './appState';
import { createDirection } from './directions';
import { addTextMaterial } from './materials';
import { signIn } from './session';

export const SAMPLE_SENTENCE = 'So I had to make do with a room above the bakery.';

/** Model-written, newest first. */
const PRACTICE_ITEMS = [
  ['called off', '取消', 'The ferry was called off because of the storm.'],
  ['turned out', '結果是', 'It turned out to be the best week of my life.'],
  ['make do with', '將就使用', SAMPLE_SENTENCE],
  ['in a hurry', '匆忙', 'Nobody there was in a hurry.'],
  ['meant to', '打算', 'I never meant to stay this long.'],
  ['bakery', '麵包店', SAMPLE_SENTENCE],
] as const;

export async function startLearningEnglish(page: Page): Promise<void> {
  await signIn(page);
  await createDirection(page, '繁體中文', 'English');
}

export async function insertPracticeItems(page: Page): Promise<void> {
  for (const [index, [surface, meaning, sentence]] of PRACTICE_ITEMS.entries()) {
    const id = randomUUID();
    const createdAt = Date.now() - index * 60_000;
    const kind = surface.includes(' ') ? 'phrase' : 'word';
    const start = sentence.indexOf(surface);
    await executeSql(
      page,
      `INSERT INTO items (id, direction_id, kind, surface, match_key, search_text, meaning, priority, interval_days, due_at, created_at)
       SELECT ?, id, ?, ?, ?, ?, ?, 1, 1, ?, ? FROM directions`,
      [id, kind, surface, surface, surface, meaning, createdAt + DAY_MS, createdAt],
    );
    await executeSql(
      page,
      'INSERT INTO contexts (id, item_id, sentence, ranges, created_at) VALUES (?, ?, ?, ?, ?)',
      [
        randomUUID(),
        id,
        sentence,
        JSON.stringify([{ start, end: start + surface.length }]),
        createdAt,
      ],
    );
  }
}

export async function openAiTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'AI', exact: true }).tap();
}

/** Signs in a new account, and ends on the AI tab with six saved items. */
export async function openAiPractice(page: Page): Promise<void> {
  await startLearningEnglish(page);
  await insertPracticeItems(page);
  await openAiTab(page);
  await page.getByRole('button', { name: 'Start talking' }).waitFor();
}

/** Signs in a new account, and ends in the Player of a text that has SAMPLE_SENTENCE. */
export async function openSampleText(page: Page): Promise<void> {
  await startLearningEnglish(page);
  await addTextMaterial(
    page,
    'The island bakery',
    `${SAMPLE_SENTENCE} Nobody there was in a hurry.`,
  );
}

export async function openSentenceDetail(page: Page, sentence = SAMPLE_SENTENCE): Promise<void> {
  await page.getByRole('button', { name: sentence }).tap();
  await page.getByRole('heading', { name: 'Explanation' }).waitFor();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: /^(Reply in|Ask a follow-up)/ }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

export async function waitForCompleteReplies(page: Page, replyCount: number): Promise<void> {
  await expect
    .poll(() => executeSql(page, 'SELECT count(*) FROM ai_messages WHERE latency_ms IS NOT NULL'))
    .toEqual([[replyCount]]);
  await page.getByRole('button', { name: 'Send', exact: true }).waitFor();
}

export async function choosePracticeOption(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Practice options' }).tap();
  await page.getByRole('dialog').getByRole('button', { name }).tap();
}
