import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { createMaterialRepository } from '@/features/materials/materialRepository';
import { SelectableSentence } from '@/features/saving/SelectableSentence';
import { createFakeAudio, type FakeAudio } from '@/testing/fakeAudio';
import { createFakeFileStore } from '@/testing/fakeFileStore';
import { createFakeSpeech } from '@/testing/fakeSpeech';
import { pressControl, renderSignedInApp } from '@/testing/renderApp';
import { createTestScope } from '@/testing/testScope';

// Every render of a row renders its sentence, so this spy counts the renders of rows.
jest.mock('@/features/saving/SelectableSentence', () => ({
  SelectableSentence: jest.fn(
    jest.requireActual('@/features/saving/SelectableSentence').SelectableSentence,
  ),
}));

const LINE_MS = 10_000;
const MEDIA_PATH = 'media/radio.mp3';

async function openPlayer(
  audio: FakeAudio,
  segmentCount = 3,
  speech = createFakeSpeech({ isManual: true }),
) {
  const scope = await createTestScope();
  const fileStore = createFakeFileStore();
  await fileStore.appendText(MEDIA_PATH, 'audio');
  await createMaterialRepository(scope).createMaterial({
    type: 'audio',
    title: 'Island radio',
    media: { localUri: MEDIA_PATH, sizeBytes: 5, remoteKey: 'radio' },
    segments: Array.from({ length: segmentCount }, (_, index) => ({
      text: `Line ${index + 1}.`,
      translation: `第${index + 1}句。`,
      startMs: index * LINE_MS,
      endMs: (index + 1) * LINE_MS,
    })),
  });
  await renderSignedInApp(scope, { services: { audio, fileStore, speech } });
  fireEvent.press(await screen.findByText('Island radio'));
  await screen.findByRole('button', { name: 'Line 1.' });
  const player = await waitFor(() => {
    if (!audio.players[0]) throw new Error('The player has opened no file');
    return audio.players[0];
  });
  return { player, speech };
}

/** Plays a 2,000-line material, and returns the sentences that render when it reaches `positionMs`. */
async function listRenderedSentences(positionMs: number, positionText: string) {
  const { player } = await openPlayer(createFakeAudio(), 2_000);
  await pressControl('Play');
  await waitFor(() => expect(player.status.isPaused).toBe(false));
  player.status.positionMs = 1_000;
  await screen.findByRole('slider', { value: { text: '0:01 of 1:00' } });
  const { mock } = jest.mocked(SelectableSentence).mockClear();
  player.status.positionMs = positionMs;
  await screen.findByRole('slider', { value: { text: positionText } });
  return mock.calls.map(([props]) => props.sentence);
}

async function recordVoice(audio: FakeAudio) {
  await openPlayer(audio);
  await pressControl('Shadow mode');
  await pressControl('Record');
  await screen.findByRole('button', { name: 'Stop' });
}

function moveAppToBackground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    act(() => listener('background'));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('Player', () => {
  it('renders two rows for a line change', async () => {
    expect(await listRenderedSentences(12_000, '0:12 of 1:00')).toEqual(['Line 1.', 'Line 2.']);
  });

  it('renders no row while the position moves inside a line', async () => {
    expect(await listRenderedSentences(7_000, '0:07 of 1:00')).toEqual([]);
  });

  it('lets a screen reader scrub', async () => {
    const { player } = await openPlayer(createFakeAudio());
    const slider = await screen.findByRole('slider', { value: { text: '0:00 of 1:00' } });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(player.status.positionMs).toBe(5_000);
  });

  it('shows only the tapped line in listening mode', async () => {
    await openPlayer(createFakeAudio());
    await pressControl('Listening mode', 'switch');
    await pressControl('Show line 2');
    expect(screen.getAllByRole('button', { name: /^Line \d\.$/ })).toHaveLength(1);
  });

  it('hides translations on request', async () => {
    await openPlayer(createFakeAudio());
    expect(screen.getByText('第1句。')).toBeOnTheScreen();
    await pressControl(/^Speed/);
    fireEvent(await screen.findByLabelText('Show translations'), 'valueChange', false);
    await waitFor(() => expect(screen.queryByText('第1句。')).toBeNull());
  });

  it('falls back to speech for a file that cannot be played', async () => {
    const { speech } = await openPlayer(createFakeAudio({ isPlayable: false }));
    await screen.findByText(/cannot play the file/);
    await pressControl('Play');
    await waitFor(() =>
      expect(speech.utterances).toEqual([{ text: 'Line 1.', language: 'en', rate: 1 }]),
    );
  });

  it('explains how to install a missing voice on this platform', async () => {
    await openPlayer(
      createFakeAudio({ isPlayable: false }),
      3,
      createFakeSpeech({ result: 'missingVoice' }),
    );
    await screen.findByText(/cannot play the file/);
    await pressControl('Play');
    expect(
      await screen.findByText(Platform.OS === 'ios' ? /Spoken Content/ : /Install voice data/),
    ).toBeOnTheScreen();
  });

  it('plays the padded source clip of a sentence that it has opened', async () => {
    const audio = createFakeAudio();
    await openPlayer(audio);
    await pressControl('Line 2.');
    await pressControl('Play sentence');
    await waitFor(() =>
      expect(audio.players[1]?.status).toMatchObject({ positionMs: 9_850, isPaused: false }),
    );
  });

  it('releases the media when it is left', async () => {
    const { player } = await openPlayer(createFakeAudio());
    await pressControl('Play');
    await pressControl('Back');
    await waitFor(() =>
      expect(player).toMatchObject({ isReleased: true, status: { isPaused: true } }),
    );
  });
});

describe('shadow mode', () => {
  it('ends a recording when the app moves to the background', async () => {
    await recordVoice(createFakeAudio());
    moveAppToBackground();
    expect(
      await screen.findByRole('button', { name: 'Compare', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('deletes the recording on moving to another line', async () => {
    const audio = createFakeAudio();
    await recordVoice(audio);
    await pressControl('Stop');
    await screen.findByRole('button', { name: 'Compare', disabled: false });
    await pressControl('Next line');
    expect(audio.recordingUris.size).toBe(0);
  });

  it('deletes a recording that is in progress when it is closed', async () => {
    const audio = createFakeAudio();
    await recordVoice(audio);
    await pressControl('Close shadow mode');
    await waitFor(() => expect(audio.recordingUris.size).toBe(0));
  });

  it('links to Settings when the microphone is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openPlayer(createFakeAudio({ isMicrophoneAllowed: false }));
    await pressControl('Shadow mode');
    await pressControl('Record');
    await pressControl('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
