import { expect, type Locator, type Page } from '@playwright/test';

import { tapControl } from './controls';

/** The time or number button of the highlighted line. */
export function getCurrentLine(page: Page): Locator {
  return page.locator('[aria-current="true"]');
}

export async function openPlaybackOptions(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Speed/ }).tap();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
}

/** Records through Chromium's fake microphone for about two seconds. */
export async function recordVoice(page: Page): Promise<void> {
  await tapControl(page, 'Record');
  await page
    .getByText(/^[2-9]\.\d s$/)
    .nth(1)
    .waitFor();
  await tapControl(page, 'Stop');
}

export async function denyMicrophone(page: Page): Promise<void> {
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

export async function removeVoices(page: Page, locale: string): Promise<void> {
  await page.evaluate((removedLocale) => {
    const voices = speechSynthesis.getVoices().filter((voice) => voice.lang !== removedLocale);
    speechSynthesis.getVoices = () => voices;
  }, locale);
}
