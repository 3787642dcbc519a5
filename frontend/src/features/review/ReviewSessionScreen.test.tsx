import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope, type TestScope } from '@/testing/testScope';

import { addItem, listEvents, readItem } from './testing/reviewFixtures';

const DOUBLE_TAP_WAIT_MS = 400;

let scope: TestScope;
let phraseId: string;

beforeEach(async () => {
  scope = await createTestScope();
  phraseId = await addItem(scope, 'The trip was [called off] today.', { meaning: '取消' });
  await addItem(scope, 'We took the [ferry] home.');
  await renderSignedInApp(scope);
  // A tab's role differs between the platforms.
  fireEvent.press(await screen.findByLabelText(/^Review/));
  await pressControl('Start review');
  await screen.findByText('取消');
});

function waitForDoubleTapTimeout(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_WAIT_MS)));
}

it('gives a screen reader the sentence without its answer', () => {
  expect(screen.getByLabelText('The trip was blank today.')).toBeOnTheScreen();
});

it('names the last answer on the next card', async () => {
  await waitForDoubleTapTimeout();
  await pressControl('Next');
  expect(await screen.findByText('Last card: called off · back in 2 days')).toBeOnTheScreen();
});

it('logs one revisit for two presses of Next in one frame', async () => {
  await waitForDoubleTapTimeout();
  const nextButton = screen.getByRole('button', { name: 'Next' });
  fireEvent.press(nextButton);
  fireEvent.press(nextButton);
  await screen.findByText('2 / 2');
  expect(await listEvents(scope, phraseId)).toHaveLength(1);
});

it('adds 0.2 days once for audio played on the card and in its detail', async () => {
  await pressControl('Play audio');
  await pressControl('Open detail');
  await pressControl('Listen to called off');
  await waitFor(async () => expect(await listEvents(scope, phraseId)).toHaveLength(3));
  // One bonus for `pronounce`, and one for `detail`.
  expect((await readItem(scope, phraseId)).intervalDays).toBeCloseTo(1.4);
});
