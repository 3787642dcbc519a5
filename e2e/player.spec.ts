import type { Page } from '@playwright/test';

import {
  closeSheet,
  expect,
  getButton,
  getSpokenUtterances,
  signInWithDirection,
  performSwipe,
  tapControl,
  test,
} from './support';
import {
  addAudioMaterial,
  addSubtitleMaterial,
  addTextMaterial,
  addVideoMaterial,
  getMaterialCard,
} from './support/materials';
import {
  denyMicrophone,
  getCurrentLine,
  openPlaybackOptions,
  recordVoice,
  removeVoices,
} from './support/player';

const TITLE = 'The Island Bakery';
const SHORT_TEXT = 'The ferry was late. We waited on the pier. Nobody minded.';
const LONG_TEXT = Array.from(
  { length: 2_000 },
  (_, index) => `This is sentence number ${index + 1}, and it is long enough to wrap.`,
).join(' ');

function readVideo(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => {
    const { currentTime, paused, playbackRate, preservesPitch } = video;
    return { currentTime, paused, playbackRate, preservesPitch };
  });
}

function getSlider(page: Page) {
  return page.getByRole('slider', { name: 'Position' });
}

function getPlayButton(page: Page) {
  return getButton(page, 'Play');
}

async function listSpokenTexts(page: Page): Promise<string[]> {
  return (await getSpokenUtterances(page)).map(({ text }) => text);
}

async function tapSlider(page: Page, fraction: number): Promise<void> {
  const width = await getSlider(page).evaluate((slider) => slider.clientWidth);
  await getSlider(page).tap({ position: { x: width * fraction, y: 22 } });
}

async function reopenMaterial(page: Page): Promise<void> {
  await tapControl(page, 'Back');
  await getMaterialCard(page, TITLE).last().tap();
}

test.beforeEach(({ page }) => signInWithDirection(page));

test.describe('video', () => {
  test.beforeEach(async ({ page }) => {
    await addVideoMaterial(page, TITLE);
    await expect(page.locator('video')).toBeVisible();
  });

  test('acceptance 3: imported subtitles show their timing, and tapping one seeks the media', async ({
    page,
  }) => {
    await expect(page.getByRole('button', { name: /^Play from/ })).toHaveText([
      '0:01',
      '0:05',
      '0:09',
      '0:13',
      '0:17',
      '0:21',
    ]);
    await tapControl(page, 'Play from 0:17');
    await expect.poll(async () => (await readVideo(page)).paused).toBe(false);
    expect((await readVideo(page)).currentTime).toBeGreaterThanOrEqual(17);
    await expect(getCurrentLine(page)).toHaveText('0:17');
  });

  test('tapping a sentence seeks, pauses and opens Sentence Detail', async ({ page }) => {
    await page.getByRole('button', { name: /^So I had to make do/ }).tap();
    await expect(page.getByRole('heading', { name: 'Sentence', exact: true })).toBeVisible();
    expect(await readVideo(page)).toMatchObject({ currentTime: 9, paused: true });
  });

  test('a looped line starts again after its end', async ({ page }) => {
    await tapControl(page, 'Loop this line');
    await tapControl(page, 'Play from 0:05');
    const polling = { intervals: [100] };
    await expect.poll(async () => (await readVideo(page)).currentTime, polling).toBeGreaterThan(7);
    await expect.poll(async () => (await readVideo(page)).currentTime, polling).toBeLessThan(7);
    await expect(getCurrentLine(page)).toHaveText('0:05');
  });

  test('the speed changes and the pitch is kept', async ({ page }) => {
    await openPlaybackOptions(page);
    await page.getByRole('tab', { name: '0.5×' }).tap();
    await closeSheet(page);
    await tapControl(page, 'Play');
    await expect
      .poll(() => readVideo(page))
      .toMatchObject({ playbackRate: 0.5, preservesPitch: true });
  });

  test('a scrubbed position is resumed', async ({ page }) => {
    await tapSlider(page, 0.58);
    await expect(getCurrentLine(page)).toHaveText('0:13');
    await reopenMaterial(page);
    await expect.poll(async () => Math.floor((await readVideo(page)).currentTime)).toBe(14);
    await expect(getCurrentLine(page)).toHaveText('0:13');
  });
});

test.describe('audio', () => {
  test('the highlight follows the audio', async ({ page }) => {
    await addAudioMaterial(page, TITLE);
    await tapControl(page, 'Play from 0:05');
    await expect(getCurrentLine(page)).toHaveText('0:09');
  });

  test('audio without subtitles loops between two marks', async ({ page }) => {
    await addAudioMaterial(page, TITLE, { subtitles: null });
    await tapSlider(page, 0.42);
    await tapControl(page, 'Mark the start of a loop');
    await tapSlider(page, 0.54);
    await tapControl(page, 'Mark the end of the loop');
    await expect(page.getByText('Looping from 0:10 to 0:13')).toBeVisible();
    await tapControl(page, 'Play');
    await expect(getSlider(page)).toHaveAttribute('aria-valuetext', '0:11 of 0:25');
  });

  test('shadowing plays the original and then the recording', async ({ page }) => {
    await addAudioMaterial(page, TITLE);
    await tapControl(page, 'Shadow mode');
    await recordVoice(page);
    await tapControl(page, 'Compare');
    await expect(page.getByRole('button', { name: 'Stop the original' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Stop playing your recording' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Play your recording' })).toBeEnabled();
  });
});

test.describe('speech', () => {
  test('a text is read line by line, with the highlight following', async ({ page }) => {
    await addTextMaterial(page, TITLE, SHORT_TEXT);
    await tapControl(page, 'Play');
    await expect(getCurrentLine(page)).toHaveText('3');
    await expect(getPlayButton(page)).toBeVisible();
    expect(await listSpokenTexts(page)).toEqual([
      'The ferry was late.',
      'We waited on the pier.',
      'Nobody minded.',
    ]);
  });

  test('subtitles without media are spoken', async ({ page }) => {
    await addSubtitleMaterial(page, TITLE);
    await tapControl(page, 'Play from 0:09');
    await expect.poll(async () => (await listSpokenTexts(page))[0]).toMatch(/^So I had to make do/);
  });

  test('a long text reopens with its last line in view', async ({ page }) => {
    await addTextMaterial(page, TITLE, LONG_TEXT);
    await tapSlider(page, 0.75);
    await expect(getCurrentLine(page)).toHaveText(/^1[45]\d\d$/);
    await expect(getCurrentLine(page)).toBeInViewport();
    const lineNumber = await getCurrentLine(page).innerText();
    await reopenMaterial(page);
    await expect(getCurrentLine(page)).toHaveText(lineNumber);
    await expect(getCurrentLine(page)).toBeInViewport();
  });

  test('silent reading resumes where the learner has scrolled to', async ({ page }) => {
    await addTextMaterial(page, TITLE, LONG_TEXT);
    await expect(getCurrentLine(page)).toBeInViewport();
    await performSwipe(page, { x: 200, y: 600 }, { x: 200, y: 100 });
    await expect(getCurrentLine(page)).not.toBeInViewport();
    await reopenMaterial(page);
    await expect(getCurrentLine(page)).toHaveText(/^([4-9]|\d\d)$/);
  });

  test('returning from Sentence Detail keeps the line in view', async ({ page }) => {
    await addTextMaterial(page, TITLE, LONG_TEXT);
    await tapSlider(page, 0.75);
    await expect(getCurrentLine(page)).toHaveText(/^1[45]\d\d$/);
    const lineNumber = await getCurrentLine(page).innerText();
    await page.getByRole('button', { name: `This is sentence number ${lineNumber},` }).tap();
    await page.getByRole('heading', { name: 'Sentence', exact: true }).waitFor();
    await tapControl(page, 'Back');
    await expect(getCurrentLine(page)).toBeInViewport();
  });

  test('the list follows the current line', async ({ page }) => {
    await addTextMaterial(page, TITLE, LONG_TEXT);
    await tapControl(page, 'Play');
    await expect(getButton(page, 'Play line 13')).toBeInViewport({
      timeout: 30_000,
    });
  });

  test('the list stays where the learner has scrolled it', async ({ page }) => {
    await addTextMaterial(page, TITLE, LONG_TEXT);
    await tapControl(page, 'Loop this line');
    await tapControl(page, 'Play');
    await performSwipe(page, { x: 200, y: 600 }, { x: 200, y: 100 });
    await performSwipe(page, { x: 200, y: 600 }, { x: 200, y: 100 });
    // Chromium spends a tap on stopping the momentum of a scroll, but not a click.
    await page.getByRole('switch', { name: 'Loop this line' }).click();
    await expect(getSlider(page)).toHaveAttribute('aria-valuetext', 'Line 5 of 2,000');
    await expect(getCurrentLine(page)).not.toBeInViewport();
    await tapControl(page, 'Back to the current line');
    await expect(getCurrentLine(page)).toBeInViewport();
  });

  test('a missing voice is explained', async ({ page }) => {
    await addTextMaterial(page, TITLE, SHORT_TEXT);
    await removeVoices(page, 'en-US');
    await tapControl(page, 'Play');
    await expect(page.getByRole('dialog', { name: 'No voice for English' })).toContainText(
      'To install one',
    );
  });

  test('a denied microphone is explained, and the line still plays', async ({ page }) => {
    await addTextMaterial(page, TITLE, SHORT_TEXT);
    await denyMicrophone(page);
    await tapControl(page, 'Shadow mode');
    await tapControl(page, 'Record');
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await tapControl(page, 'Play the original');
    await expect
      .poll(() => listSpokenTexts(page))
      .toEqual(['The ferry was late.', 'The ferry was late.']);
  });
});
