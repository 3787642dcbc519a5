import { expect, type Page } from '@playwright/test';

import { executeSql } from './appState';
import { getButton } from './controls';

interface OpenQuestion {
  type: string;
  surface: string;
  answerIndex: number;
  /** As the header shows it, such as "3 / 10". */
  position: string;
}

export async function openExamsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Exams' }).tap();
  await page.getByRole('heading', { name: 'Accuracy by question type' }).waitFor();
}

/** Starts on the Exams tab, and ends on the first of 10 questions. */
export async function startExam(page: Page, kind: 'Practice' | 'Exam'): Promise<void> {
  await getButton(page, kind).tap();
  await getButton(page, `Start ${kind.toLowerCase()}`).tap();
  await page.getByRole('radiogroup', { name: 'Answers' }).waitFor();
}

/** Reads the latest exam's first open question from the database, since questions are random. */
export async function findOpenQuestion(page: Page): Promise<OpenQuestion | null> {
  const [row] = await executeSql(
    page,
    `SELECT type, surface, answer_index, ("index" + 1) || ' / ' || count FROM (
       SELECT *, count(*) OVER () AS count FROM questions WHERE exam_id = (SELECT max(id) FROM exams)
     ) WHERE answered_at IS NULL ORDER BY "index" LIMIT 1`,
  );
  if (!row) return null;
  const [type, surface, answerIndex, position] = row as [string, string, number, string];
  return { type, surface, answerIndex, position };
}

/** Selects the right option of the open question, or a wrong one, and returns the question. */
export async function selectOption(page: Page, isRight: boolean): Promise<OpenQuestion> {
  const question = await findOpenQuestion(page);
  if (!question) throw new Error('The latest exam has no open question');
  const wrongIndex = question.answerIndex === 0 ? 1 : 0;
  await page.getByText(question.position, { exact: true }).waitFor();
  await page
    .getByRole('radiogroup', { name: 'Answers' })
    .getByRole('radio')
    .nth(isRight ? question.answerIndex : wrongIndex)
    .tap();
  return question;
}

/** Answers the open question of a Practice or an Exam, moves on, and returns the question. */
export async function answerQuestion(page: Page, isRight: boolean): Promise<OpenQuestion> {
  const question = await selectOption(page, isRight);
  const isPractice = await getButton(page, 'Check').isVisible();
  await page.getByRole('button', { name: /^(Check|Next|Finish)$/ }).tap();
  if (isPractice) await getButton(page, 'Continue').tap();
  await expect(page.getByText(question.position, { exact: true })).toBeHidden();
  return question;
}

/** Answers every remaining question rightly, and ends on the result. */
export async function finishExam(page: Page): Promise<void> {
  while (await findOpenQuestion(page)) await answerQuestion(page, true);
  await page.getByRole('heading', { name: 'Result' }).waitFor();
}

export async function leaveExam(page: Page): Promise<void> {
  await getButton(page, 'Close').tap();
  await getButton(page, 'Leave').tap();
}

export async function pickWheelValue(page: Page, columnName: string, name: string): Promise<void> {
  const column = page.getByRole('radiogroup', { name: columnName });
  await column.getByRole('radio', { name, exact: true }).dispatchEvent('click');
}
