import { fileURLToPath } from 'node:url';

import { expect, type Locator, type Page } from '@playwright/test';

import { getButtonContaining } from './controls';

/** A path, or a file made up by the test. */
type InputFile = string | { name: string; mimeType: string; buffer: Buffer };

interface MediaOptions {
  /** The default is SUBTITLE_FIXTURE. */
  subtitles?: InputFile | null;
}

function getFixturePath(fileName: string): string {
  return fileURLToPath(new URL(`../fixtures/${fileName}`, import.meta.url));
}

/** Six lines that start at 0:01, 0:05, 0:09, 0:13, 0:17 and 0:21. Both recordings last 0:25. */
export const SUBTITLE_FIXTURE = getFixturePath('island-bakery.srt');
export const VIDEO_FIXTURE = getFixturePath('island-bakery.mp4');
const AUDIO_FIXTURE = getFixturePath('island-bakery.mp3');

export function createTextFile(name: string, text: string): InputFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

/** Taps a button that opens the file picker, and picks `file`. */
export async function chooseFile(page: Page, buttonName: string, file: InputFile): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).tap();
  await (await chooserPromise).setFiles(file);
}

/** Starts on the Materials tab. */
export async function openAddMaterial(page: Page, typeName: string): Promise<void> {
  await page.getByRole('button', { name: 'Add material' }).first().tap();
  await page.getByRole('heading', { name: 'Add material' }).waitFor();
  await page.getByRole('radio', { name: typeName, exact: true }).tap();
}

async function saveMaterial(page: Page, title: string): Promise<void> {
  const saveButton = page.getByRole('button', { name: 'Save and open' });
  // The title is suggested once the file has been read, which also enables the button.
  await expect(saveButton).toBeEnabled();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await saveButton.tap();
  await expect(saveButton).toBeHidden();
}

async function addMediaMaterial(
  page: Page,
  typeName: 'Audio' | 'Video',
  title: string,
  { subtitles = SUBTITLE_FIXTURE }: MediaOptions,
): Promise<void> {
  await openAddMaterial(page, typeName);
  if (typeName === 'Audio') await chooseFile(page, 'Choose an audio file', AUDIO_FIXTURE);
  else await chooseFile(page, 'Choose a video file', VIDEO_FIXTURE);
  if (subtitles) {
    await chooseFile(page, 'Choose a subtitle file', subtitles);
    await page.getByRole('button', { name: 'Remove subtitles' }).waitFor();
  }
  await saveMaterial(page, title);
}

/** Starts on the Materials tab and ends in the Player, as do the other `add` steps. */
export async function addTextMaterial(page: Page, title: string, text: string): Promise<void> {
  await openAddMaterial(page, 'Text');
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill(text);
  await saveMaterial(page, title);
}

export async function addSubtitleMaterial(
  page: Page,
  title: string,
  subtitles: InputFile = SUBTITLE_FIXTURE,
): Promise<void> {
  await openAddMaterial(page, 'Subtitle');
  await chooseFile(page, 'Choose a subtitle file', subtitles);
  await saveMaterial(page, title);
}

export function addAudioMaterial(page: Page, title: string, options: MediaOptions = {}) {
  return addMediaMaterial(page, 'Audio', title, options);
}

export function addVideoMaterial(page: Page, title: string, options: MediaOptions = {}) {
  return addMediaMaterial(page, 'Video', title, options);
}

/** The button of the Materials tab that opens the material. */
export function getMaterialCard(page: Page, title: string): Locator {
  return getButtonContaining(page, title);
}
