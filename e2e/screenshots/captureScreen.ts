import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
/** Lets sheets, bars and a new color scheme finish their transitions. */
const TRANSITION_DELAY_MS = 500;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) throw new Error('SCREENSHOT_DIRECTORY is not set');
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  await page.screenshot({ path: path.join(outputDirectory, `${fileName}.png`) });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).include('#root').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`,
      ),
    );
}

/** Saves the screen in dark and light and checks each with axe. A main screen is also saved at 320 × 568. */
export async function captureScreen(
  page: Page,
  name: string,
  { isMain = false } = {},
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
    expect.soft(await listSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
  if (!isMain) return;
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, `${name}.small`);
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Saves the screen once at 320 × 568, without axe, to show whether its text fits. */
export async function captureSmallScreen(page: Page, name: string): Promise<void> {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, `${name}.small`);
}
