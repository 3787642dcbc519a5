import { captureScreen } from './captureScreen';
import { closeSheet, signInAsDemo, signInWithDirection, tapControl, test } from '../support';
import {
  addAudioMaterial,
  addSubtitleMaterial,
  addTextMaterial,
  addVideoMaterial,
  createTextFile,
  getMaterialCard,
} from '../support/materials';
import { denyMicrophone, openPlaybackOptions, recordVoice, removeVoices } from '../support/player';
import { saveSpan } from '../support/saving';

const ARTICLE = `Nobody moves to the island for the weather. The wind picks up in October and does not let up until May.
Yet every year a few visitors miss the last ferry on purpose. They take on odd jobs, get to know the fishermen and put off leaving.
Some of them end up staying for good. The baker was one of them. She still keeps her return ticket behind the till.`;

const BILINGUAL_SUBTITLES = `1
00:00:02,000 --> 00:00:05,000
Is this seat taken?
這個位子有人坐嗎？

2
00:00:06,000 --> 00:00:09,000
No, go ahead. I was just about to leave.
沒有，請坐。我正要離開。

3
00:00:10,000 --> 00:00:14,000
Do you happen to know when the next train is?
你知道下一班火車是幾點嗎？
`;

test.describe('own materials', () => {
  test.beforeEach(({ page }) => signInWithDirection(page));

  test('video', async ({ page }) => {
    await addVideoMaterial(page, 'The Island Bakery');
    await saveSpan(page, 'The ferry was called off because of the storm.', 'called', 'off');
    await tapControl(page, 'Loop this line');
    await tapControl(page, 'Play from 0:09');
    await captureScreen(page, 'player-video', { isMain: true });

    await tapControl(page, 'Pause');
    await tapControl(page, 'Listening mode');
    await tapControl(page, 'Show line 2');
    await captureScreen(page, 'player-listening');

    await tapControl(page, 'Listening mode');
    await tapControl(page, 'Shadow mode');
    await recordVoice(page);
    await captureScreen(page, 'player-shadow', { isMain: true });

    await tapControl(page, 'Close shadow mode');
    await openPlaybackOptions(page);
    await tapControl(page, 'Show subtitles later');
    await captureScreen(page, 'player-options', { isMain: true });
  });

  test('text', async ({ page }) => {
    await addTextMaterial(page, 'Missing the last ferry', ARTICLE);
    await tapControl(page, 'Next line');
    await captureScreen(page, 'player-text', { isMain: true });

    await removeVoices(page, 'en-US');
    await tapControl(page, 'Shadow mode');
    await captureScreen(page, 'player-missing-voice');

    await closeSheet(page);
    await denyMicrophone(page);
    await tapControl(page, 'Record');
    await captureScreen(page, 'player-microphone-denied');
  });

  test('translations and media without lines', async ({ page }) => {
    await addSubtitleMaterial(
      page,
      'On the train',
      createTextFile('train.srt', BILINGUAL_SUBTITLES),
    );
    await tapControl(page, 'Got it');
    await captureScreen(page, 'player-translations');

    await tapControl(page, 'Back');
    await addAudioMaterial(page, 'Island radio', { subtitles: null });
    await tapControl(page, 'Forward 5 seconds');
    await tapControl(page, 'Mark the start of a loop');
    await tapControl(page, 'Forward 5 seconds');
    await tapControl(page, 'Mark the end of the loop');
    await captureScreen(page, 'player-no-lines', { isMain: true });
  });
});

test('image', async ({ page }) => {
  await signInAsDemo(page);
  await getMaterialCard(page, 'Textbook, unit 4').last().tap();
  await page.getByRole('button', { name: 'Enlarge the picture' }).waitFor();
  await captureScreen(page, 'player-image');
});
