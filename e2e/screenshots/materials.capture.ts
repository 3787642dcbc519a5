import { captureScreen } from './captureScreen';
import { setBackendReachable, signInWithDirection, tapControl, test } from '../support';
import {
  addAudioMaterial,
  addSubtitleMaterial,
  addTextMaterial,
  addVideoMaterial,
  chooseFile,
  createTextFile,
  getMaterialCard,
  openAddMaterial,
  SUBTITLE_FIXTURE,
  VIDEO_FIXTURE,
} from '../support/materials';
import { deleteCachedMedia, openStorageCleanup, waitForUpload } from '../support/storage';

const ARTICLE = `Why we sleep badly

Most of us put off going to bed. We tell ourselves that one more episode will do no harm, and we end up paying for it the next morning. Dr. Reyes has looked into the habit for ten years.`;

const BILINGUAL_SUBTITLES = `1
00:00:04,000 --> 00:00:06,500
Who's covering the night shift?
誰來值夜班？

2
00:00:07,000 --> 00:00:09,000
I drew the short straw again.
我又抽到下下籤了。

3
00:00:xx --> ??
Unreadable.

4
00:00:12,000 --> 00:00:15,000
Keep an eye on bed four, will you?
幫我留意四號床，好嗎？
`;

test.beforeEach(({ page }) => signInWithDirection(page));

test('adding a material', async ({ page }) => {
  await page.getByText('Add your first material').waitFor();
  await captureScreen(page, 'materials-empty');

  await openAddMaterial(page, 'Text');
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill(ARTICLE);
  await captureScreen(page, 'add-text', { isMain: true });

  await page.getByRole('radio', { name: 'Subtitle' }).tap();
  await page.getByRole('button', { name: 'Discard' }).tap();
  await chooseFile(page, 'Choose a subtitle file', createTextFile('notes.srt', 'Just notes'));
  await page.getByText('No timed lines found').waitFor();
  await captureScreen(page, 'add-subtitle-refused');

  const bilingualFile = createTextFile('Night Shift, episode 2.srt', BILINGUAL_SUBTITLES);
  await chooseFile(page, 'Choose a subtitle file', bilingualFile);
  await page.getByText('3 timed lines').waitFor();
  await captureScreen(page, 'add-subtitle');

  await page.getByRole('radio', { name: 'Video' }).tap();
  await page.getByRole('button', { name: 'Discard' }).tap();
  await captureScreen(page, 'add-video-empty');
  await chooseFile(page, 'Choose a video file', VIDEO_FIXTURE);
  await chooseFile(page, 'Choose a subtitle file', SUBTITLE_FIXTURE);
  await page.getByText('6 timed lines').waitFor();
  await captureScreen(page, 'add-video', { isMain: true });
});

test('the materials list and storage', async ({ page }) => {
  await addSubtitleMaterial(page, 'Night Shift, episode 2');
  await tapControl(page, 'Back');
  await addTextMaterial(page, 'Why we sleep badly', ARTICLE);
  await tapControl(page, 'Back');
  await setBackendReachable(page, false);
  await addAudioMaterial(page, 'Small talk at work', { subtitles: null });
  await page
    .getByText(/^Upload failed/)
    .last()
    .waitFor();
  await captureScreen(page, 'transcript-prompt-offline');
  await tapControl(page, 'Back');
  await setBackendReachable(page, true);
  await addVideoMaterial(page, 'The Island Bakery', { subtitles: null });
  await waitForUpload(page, 'The Island Bakery');
  await captureScreen(page, 'transcript-prompt');
  await chooseFile(page, 'Add subtitles', SUBTITLE_FIXTURE);
  await page.getByText('Added 6 lines').waitFor();
  await page.getByText('Added 6 lines').waitFor({ state: 'hidden' });
  await tapControl(page, 'Back');
  await captureScreen(page, 'materials', { isMain: true });

  await page.getByRole('button', { name: 'Options for Night Shift, episode 2' }).tap();
  await captureScreen(page, 'material-menu');
  await page.getByRole('button', { name: 'Rename' }).tap();
  await captureScreen(page, 'material-rename');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('radio', { name: 'Image' }).tap();
  await captureScreen(page, 'materials-filtered-empty');
  await page.getByRole('button', { name: 'Show all materials' }).tap();

  await openStorageCleanup(page);
  await captureScreen(page, 'storage-cleanup', { isMain: true });
  await deleteCachedMedia(page);
  await page.getByRole('button', { name: 'Delete the file of Small talk at work' }).tap();
  await captureScreen(page, 'storage-only-copy');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await getMaterialCard(page, 'The Island Bakery').tap();
  await page.getByRole('button', { name: 'Download' }).waitFor();
  await captureScreen(page, 'media-download-offer');
});
