import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeSpeech } from '@/testing/fakeSpeech';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';

async function tapSound(name: string) {
  const speech = createFakeSpeech();
  await renderSignedInApp(await createTestScope(), { services: { speech } });
  fireEvent.press(await screen.findByLabelText('Review'));
  await pressControl(/^Pronunciation map/);
  await pressControl(name, 'radio');
  return speech;
}

it('speaks the example of a tapped phoneme', async () => {
  const speech = await tapSound('æ cat');
  await waitFor(() => expect(speech.utterances).toMatchObject([{ text: 'cat', language: 'en' }]));
});

it('shows the hint of a tapped phoneme', async () => {
  await tapSound('aɪ night');
  expect(await screen.findByText('Glide from “a” into “ɪ” in one syllable.')).toBeOnTheScreen();
});
