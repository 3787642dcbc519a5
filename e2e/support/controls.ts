import { expect, type Locator, type Page } from '@playwright/test';

const SCROLL_STEP_PIXELS = 1_500;
const SCROLL_STEP_TIMEOUT_MS = 500;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Finds a card or a row by one of its texts, since its name joins all of them. */
export function getButtonContaining(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(text, { exact: true }) });
}

/** Taps a button or a switch by its exact name. */
export function tapControl(page: Page, name: string): Promise<void> {
  return getButton(page, name)
    .or(page.getByRole('switch', { name, exact: true }))
    .tap();
}

/** Taps the backdrop above the open sheet. */
export async function closeSheet(page: Page): Promise<void> {
  await page.touchscreen.tap(195, 12);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Scrolls the list under the mouse pointer until `ratio` of `target` is in the viewport. */
export async function scrollUntilVisible(
  page: Page,
  target: Locator,
  ratio?: number,
): Promise<void> {
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    await expect(target).toBeInViewport({ ratio, timeout: SCROLL_STEP_TIMEOUT_MS });
  }).toPass();
}
