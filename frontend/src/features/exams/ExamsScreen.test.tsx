import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDateWheel } from '@/testing/fakeDateWheel';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';

import { createTestExam, findQuestion, FOUR_WORDS, getWrongIndex, saveBank } from './testing/banks';

/** A tab's role is `button` on iOS and `tab` on Android. */
async function openExamsTab(): Promise<void> {
  fireEvent.press(await screen.findByLabelText('Exams'));
  await screen.findByRole('heading', { name: 'Accuracy by question type' });
}

it('asks for 4 items when the bank has 3', async () => {
  const scope = await createTestScope();
  await saveBank(scope, FOUR_WORDS.slice(0, 3));
  await renderSignedInApp(scope);
  await openExamsTab();
  await pressControl('Exam');
  expect(
    await screen.findByRole('heading', { name: 'Save at least 4 items to start' }),
  ).toBeOnTheScreen();
});

it('shows the countdown to the picked date', async () => {
  const dateWheel = createFakeDateWheel(new Date('2027-03-13T09:00:00Z'));
  await renderSignedInApp(await createTestScope(), { services: { dateWheel } });
  await openExamsTab();
  await pressControl(/No date yet/);
  await pressControl('Set date · 61 days to go');
  expect(await screen.findByText('61 days to go')).toBeOnTheScreen();
});

it('marks the right option after a wrong answer in a practice', async () => {
  const scope = await createTestScope();
  await saveBank(scope, FOUR_WORDS);
  const question = findQuestion(await createTestExam(scope), ({ index }) => index === 0);
  await renderSignedInApp(scope);
  await openExamsTab();
  await pressControl(/Continue your practice/);
  await pressControl(String(question.options[getWrongIndex(question)]), 'radio');
  await pressControl('Check');
  expect(
    await screen.findByRole('radio', { name: `${question.surface}, right answer` }),
  ).toBeOnTheScreen();
});
