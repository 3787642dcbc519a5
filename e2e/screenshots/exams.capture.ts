import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import {
  advanceClock,
  DAY_MS,
  getButton,
  setBackendReachable,
  setDevState,
  signInWithDirection,
  test,
} from '../support';
import {
  answerQuestion,
  finishExam,
  leaveExam,
  openExamsTab,
  selectOption,
  startExam,
} from '../support/exams';
import { insertItems } from '../support/review';

const ITEMS = [
  { sentence: 'So I had to [make do with] a room above the bakery.', meaning: '將就使用' },
  { sentence: 'We always [run out of] bread before noon.', meaning: '用完' },
  { sentence: 'The locals [look down on] anyone who takes the ferry.', meaning: '看不起' },
  { sentence: 'I stayed late to [catch up with] the orders.', meaning: '趕上進度' },
  { sentence: 'She sells honey from a [stall] near the harbour.', meaning: '攤位' },
  { sentence: 'Leave the [dough] to rise overnight.', meaning: '麵團' },
  { sentence: 'The [tide] was too low for the boats to leave.', meaning: '潮汐' },
  { sentence: 'He wiped the flour from his [apron] and smiled.', meaning: '圍裙' },
];

async function openExams(page: Page, items: typeof ITEMS): Promise<void> {
  await signInWithDirection(page);
  await insertItems(
    page,
    items.map((item) => ({ ...item, dueInDays: 2 })),
  );
  await openExamsTab(page);
}

test('empty states and the exam date', async ({ page }) => {
  await openExams(page, ITEMS.slice(0, 3));
  await captureScreen(page, 'exams-empty');
  await getButton(page, 'Mistakes').tap();
  await captureScreen(page, 'mistakes-empty');
  await getButton(page, 'Back to Exams').tap();
  await getButton(page, 'History').tap();
  await captureScreen(page, 'exam-history-empty');
  await getButton(page, 'Back to Exams').tap();

  await page.getByRole('button', { name: /No date yet/ }).tap();
  await captureScreen(page, 'exam-date-wheel', { isMain: true });
  await page.getByRole('button', { name: /^Set date ·/ }).tap();
  await page.getByText('30 days to go', { exact: true }).waitFor();
  await advanceClock(page, 30 * DAY_MS);
  await openExamsTab(page);
  await captureScreen(page, 'exams-today');
  await advanceClock(page, DAY_MS);
  await openExamsTab(page);
  await captureScreen(page, 'exams-past-date');
  await getButton(page, 'Exam').tap();
  await captureScreen(page, 'exam-minimum');
});

test('an exam, its result and a practice', async ({ page }) => {
  await openExams(page, ITEMS);
  await page.getByRole('button', { name: /No date yet/ }).tap();
  await page.getByRole('button', { name: /^Set date ·/ }).tap();
  await startExam(page, 'Exam');
  const capturedTypes = new Set<string>();
  while (capturedTypes.size < 4) {
    const { type } = await selectOption(page, true);
    const isNewType = !capturedTypes.has(type);
    if (isNewType) await captureScreen(page, `question-${type}`, { isMain: type === 'listening' });
    capturedTypes.add(type);
    await answerQuestion(page, !isNewType || type === 'meaning');
  }
  await finishExam(page);
  await captureScreen(page, 'exam-result', { isMain: true });
  await getButton(page, 'Done').tap();
  await captureScreen(page, 'exams', { isMain: true });

  await startExam(page, 'Practice');
  await selectOption(page, true);
  await getButton(page, 'Check').tap();
  await captureScreen(page, 'practice-right');
  await getButton(page, 'Continue').tap();
  await selectOption(page, false);
  await getButton(page, 'Check').tap();
  await captureScreen(page, 'practice-wrong', { isMain: true });
  await leaveExam(page);
  await captureScreen(page, 'exams-resume');
  await getButton(page, 'Mistakes').tap();
  await captureScreen(page, 'mistakes');
  await getButton(page, 'Back').tap();
  await getButton(page, 'History').tap();
  await captureScreen(page, 'exam-history');
});

test('starting an exam', async ({ page }) => {
  await openExams(page, ITEMS);
  await getButton(page, 'Exam').tap();
  await captureScreen(page, 'exam-start');
  await setDevState(page, { aiOutcome: 'hang' });
  await getButton(page, 'Start exam').tap();
  await captureScreen(page, 'exam-generating');

  await setDevState(page, { aiOutcome: 'dailyLimit' });
  await page.reload();
  await openExamsTab(page);
  await getButton(page, 'Exam').tap();
  await getButton(page, 'Start practice instead').waitFor();
  await captureScreen(page, 'exam-limit');

  await setBackendReachable(page, false);
  await page.reload();
  await openExamsTab(page);
  await getButton(page, 'Exam').tap();
  await captureScreen(page, 'exam-offline');
});
