import { expect, type Page } from '@playwright/test';

import { executeSql } from './appState';
import { getButton } from './controls';
import { openSentenceDetail } from './dictionary';
import { signInWithDirection } from './directions';
import { addTextMaterial } from './materials';
import { insertItem } from './review';

const SAMPLE_SENTENCE = 'So I had to make do with a room above the bakery.';

/** Model-written, newest first. */
const PRACTICE_ITEMS = [
  { sentence: 'The ferry was [called off] because of the storm.', meaning: '取消' },
  { sentence: 'It [turned out] to be the best week of my life.', meaning: '結果是' },
  { sentence: 'So I had to [make do with] a room above the bakery.', meaning: '將就使用' },
  { sentence: 'Nobody there was [in a hurry].', meaning: '匆忙' },
  { sentence: 'I never [meant to] stay this long.', meaning: '打算' },
  { sentence: 'So I had to make do with a room above the [bakery].', meaning: '麵包店' },
];

export async function insertPracticeItems(page: Page): Promise<void> {
  for (const [index, item] of PRACTICE_ITEMS.entries()) {
    await insertItem(page, { ...item, dueInDays: 1, createdAt: Date.now() - index * 60_000 });
  }
}

export async function openAiTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'AI', exact: true }).tap();
}

/** Signs in a new account, and ends on the AI tab with six saved items. */
export async function openAiPractice(page: Page): Promise<void> {
  await signInWithDirection(page);
  await insertPracticeItems(page);
  await openAiTab(page);
  await page.getByRole('button', { name: 'Start talking' }).waitFor();
}

/** Signs in a new account, and ends in the Player of a text that has SAMPLE_SENTENCE. */
export async function openSampleText(page: Page): Promise<void> {
  await signInWithDirection(page);
  await addTextMaterial(
    page,
    'The island bakery',
    `${SAMPLE_SENTENCE} Nobody there was in a hurry.`,
  );
}

export async function openExplanation(page: Page, sentence = SAMPLE_SENTENCE): Promise<void> {
  await openSentenceDetail(page, sentence);
  await page.getByRole('heading', { name: 'Explanation' }).waitFor();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: /^(Reply in|Ask a follow-up)/ }).fill(text);
  await getButton(page, 'Send').tap();
}

export async function waitForCompleteReplies(page: Page, replyCount: number): Promise<void> {
  await expect
    .poll(() => executeSql(page, 'SELECT count(*) FROM ai_messages WHERE latency_ms IS NOT NULL'))
    .toEqual([[replyCount]]);
  await getButton(page, 'Send').waitFor();
}

export async function choosePracticeOption(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Practice options' }).tap();
  await page.getByRole('dialog').getByRole('button', { name }).tap();
}
