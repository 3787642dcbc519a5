import type { Page } from '@playwright/test';

import {
  advanceClock,
  DAY_MS,
  executeSql,
  expect,
  getButton,
  getSpokenUtterances,
  setBackendReachable,
  setDevState,
  signInWithDirection,
  performSwipe,
  test,
} from './support';
import {
  answerQuestion,
  findOpenQuestion,
  finishExam,
  leaveExam,
  openExamsTab,
  pickWheelValue,
  selectOption,
  startExam,
} from './support/exams';
import { insertItems, startReview } from './support/review';

const SENTENCES = [
  'So I had to [make do with] a room above the bakery.',
  'We always [run out of] bread before noon.',
  'The locals [look down on] anyone who takes the ferry.',
  'I stayed late to [catch up with] the orders.',
];

/** None of the items is due. */
async function openExamsWithItems(page: Page, itemCount = SENTENCES.length): Promise<void> {
  await signInWithDirection(page);
  await insertItems(
    page,
    SENTENCES.slice(0, itemCount).map((sentence) => ({ sentence, dueInDays: 5 })),
  );
  await openExamsTab(page);
}

function countUsageQuestions(page: Page): Promise<unknown[][]> {
  return executeSql(page, "SELECT count(*), sum(type = 'usage') FROM questions");
}

test('acceptance 7: a wrong answer appears in Mistakes and is due in review', async ({ page }) => {
  await openExamsWithItems(page);
  await startExam(page, 'Exam');
  const { surface } = await answerQuestion(page, false);
  await finishExam(page);
  await expect(page.getByRole('img', { name: '9 of 10 correct' })).toBeVisible();
  await getButton(page, 'Done').tap();

  await getButton(page, 'Mistakes').tap();
  await expect(page.getByRole('button', { name: /Missed once/ })).toContainText(surface);
  await getButton(page, 'Back').tap();

  await expect(page.getByRole('tab', { name: 'Review, 1 due' })).toBeVisible();
  await startReview(page);
  await getButton(page, 'Reveal').tap();
  await expect(
    page.getByText(surface, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
});

test('acceptance 8: with 3 items, Exam asks for at least 4', async ({ page }) => {
  await openExamsWithItems(page, 3);
  await getButton(page, 'Exam').tap();
  await expect(page.getByRole('heading', { name: 'Save at least 4 items to start' })).toBeVisible();
});

test('the result leads into a review of the missed item', async ({ page }) => {
  await openExamsWithItems(page);
  await startExam(page, 'Practice');
  await answerQuestion(page, false);
  await finishExam(page);
  await getButton(page, 'Review it now').tap();
  await expect(page.getByText('1 / 1', { exact: true })).toBeVisible();
});

test('an interrupted exam resumes at its first open question', async ({ page }) => {
  await openExamsWithItems(page);
  await startExam(page, 'Practice');
  await answerQuestion(page, true);
  await answerQuestion(page, false);
  await page.reload();
  await openExamsTab(page);
  await page.getByRole('button', { name: /^Continue your practice/ }).tap();
  await expect(page.getByText('3 / 10', { exact: true })).toBeVisible();
});

test('a double tap on Check answers once and keeps the feedback up', async ({ page }) => {
  await openExamsWithItems(page);
  await startExam(page, 'Practice');
  await selectOption(page, false);
  await getButton(page, 'Check').dblclick({ delay: 40 });
  await expect(getButton(page, 'Continue')).toBeEnabled();
  expect(await executeSql(page, 'SELECT type FROM review_events')).toEqual([['examWrong']]);
});

test('a listening question plays by itself, and skipping it is no mistake', async ({ page }) => {
  await openExamsWithItems(page);
  await startExam(page, 'Practice');
  while ((await findOpenQuestion(page))?.type !== 'listening') await answerQuestion(page, true);
  await expect.poll(() => getSpokenUtterances(page)).toHaveLength(1);
  await getButton(page, 'Can’t listen now').tap();
  await leaveExam(page);
  await getButton(page, 'Mistakes').tap();
  await expect(page.getByRole('heading', { name: 'No mistakes yet' })).toBeVisible();
});

test('mistakes can be practised on their own', async ({ page }) => {
  await openExamsWithItems(page);
  await startExam(page, 'Practice');
  const { surface } = await answerQuestion(page, false);
  await leaveExam(page);
  await getButton(page, 'Mistakes').tap();
  await getButton(page, 'Practise mistakes').tap();
  await page.getByText('1 / 2', { exact: true }).waitFor();
  expect(await findOpenQuestion(page)).toMatchObject({ surface });
});

test('local questions replace malformed generated ones', async ({ page }) => {
  await openExamsWithItems(page);
  await setDevState(page, { aiOutcome: 'malformedQuestions' });
  await startExam(page, 'Exam');
  expect(await countUsageQuestions(page)).toEqual([[10, 1]]);
});

test('offline, Exam says so and starts a practice instead', async ({ page }) => {
  await openExamsWithItems(page);
  await setBackendReachable(page, false);
  await getButton(page, 'Exam').tap();
  await expect(page.getByRole('dialog').getByText('Needs connection')).toBeVisible();
  await getButton(page, 'Start practice instead').tap();
  await expect(getButton(page, 'Check')).toBeVisible();
});

test('at the AI limit, Exam offers a practice', async ({ page }) => {
  await openExamsWithItems(page);
  await setDevState(page, { aiOutcome: 'dailyLimit' });
  await getButton(page, 'Exam').tap();
  await expect(getButton(page, 'Start practice instead')).toBeVisible();
});

test('the exam date counts down as days pass', async ({ page }) => {
  await openExamsWithItems(page, 0);
  await page.getByRole('button', { name: /No date yet/ }).tap();
  await getButton(page, 'Set date · 30 days to go').tap();
  await page.getByText('30 days to go', { exact: true }).waitFor();
  await advanceClock(page, 2 * DAY_MS);
  await openExamsTab(page);
  await expect(page.getByText('28 days to go')).toBeVisible();
});

test('the wheel stops at today', async ({ page }) => {
  await openExamsWithItems(page, 0);
  await page.getByRole('button', { name: /No date yet/ }).tap();
  await pickWheelValue(page, 'Year', String(new Date().getFullYear() - 1));
  await expect(getButton(page, 'Set date · today')).toBeVisible();
});

test('a swipe turns the wheel', async ({ page }) => {
  await openExamsWithItems(page, 0);
  await page.getByRole('button', { name: /No date yet/ }).tap();
  const checkedYear = page
    .getByRole('radiogroup', { name: 'Year' })
    .getByRole('radio', { checked: true });
  await checkedYear.tap();
  const initialYear = await checkedYear.innerText();
  await performSwipe(page, checkedYear, page.getByRole('dialog').getByRole('heading'));
  await expect(checkedYear).not.toHaveText(initialYear);
});
