import { expect, type Page } from '@playwright/test';

import { DAY_MS, executeSql } from './appState';
import { getButton } from './controls';

interface ItemFixture {
  /** The item is the part in brackets, as in "It was [called off]." */
  sentence: string;
  meaning?: string;
  intervalDays?: number;
  /** From the real clock. The default is an item that is due. */
  dueInDays?: number;
  createdAt?: number;
}

/** Adds an item to the active direction without a material. */
export async function insertItem(
  page: Page,
  { sentence, meaning = '', intervalDays = 1, dueInDays = -1, createdAt = Date.now() }: ItemFixture,
): Promise<void> {
  const [before = '', surface = '', after = ''] = sentence.split(/[[\]]/);
  const kind = surface.includes(' ') ? 'phrase' : 'word';
  const dueAt = Math.round(Date.now() + dueInDays * DAY_MS);
  const ranges = [{ start: before.length, end: before.length + surface.length }];
  // The priority is stored as expired, so the app calculates it.
  await executeSql(
    page,
    `INSERT INTO items (id, direction_id, kind, surface, match_key, search_text, meaning, priority,
         priority_expires_at, interval_days, due_at, created_at)
       SELECT ?, id, ?, ?, ?, ?, ?, 0, 0, ?, ?, ? FROM directions WHERE active`,
    [surface, kind, surface, surface, surface, meaning, intervalDays, dueAt, createdAt],
  );
  await executeSql(
    page,
    'INSERT INTO contexts (id, item_id, sentence, ranges, created_at) VALUES (?, ?, ?, ?, ?)',
    [surface, surface, before + surface + after, JSON.stringify(ranges), createdAt],
  );
}

/** Also reloads the app, so that its screens show the items. */
export async function insertItems(page: Page, fixtures: ItemFixture[]): Promise<void> {
  for (const fixture of fixtures) await insertItem(page, fixture);
  await page.reload();
}

export async function openReviewTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Review/ }).tap();
}

/** Starts on any tab, and ends on the first card. */
export async function startReview(page: Page, buttonName = 'Start review'): Promise<void> {
  await openReviewTab(page);
  await page.getByRole('button', { name: buttonName }).tap();
  await page.getByRole('button', { name: 'Reveal' }).waitFor();
}

/** Presses Next, and waits for the next card or the finish screen. */
export async function finishCard(page: Page): Promise<void> {
  const position = await page.getByText(/^\d+ \/ \d+$/).innerText();
  await getButton(page, 'Next').tap();
  await expect(page.getByText(position, { exact: true })).toBeHidden();
}

export async function openProgress(page: Page): Promise<void> {
  await openReviewTab(page);
  await page.getByRole('button', { name: /^Progress/ }).tap();
}

/** Adds a finished exam of 10 questions for each score, three days apart and ending today. */
export async function insertExamScores(page: Page, scores: number[]): Promise<void> {
  for (const [index, score] of scores.entries()) {
    const time = Date.now() - (scores.length - 1 - index) * 3 * DAY_MS;
    await executeSql(
      page,
      `INSERT INTO exams (id, direction_id, kind, started_at, finished_at, score, total)
       SELECT ?, id, 'exam', ?, ?, ?, 10 FROM directions WHERE active`,
      [`exam-${index}`, time, time, score],
    );
  }
}
