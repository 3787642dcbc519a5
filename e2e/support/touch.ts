import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 800;
const MOVE_STEP_COUNT = 8;
const FRAME_MS = 16;

interface Point {
  x: number;
  y: number;
}

/** An element's centre, or a point in the viewport. */
type TouchTarget = Locator | Point;

async function getPoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target.toString()} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch input through the DevTools protocol, since Playwright itself can only tap. */
async function touchAndMove(page: Page, from: TouchTarget, to: TouchTarget, holdMs: number) {
  if (!('x' in from)) await from.scrollIntoViewIfNeeded();
  const start = await getPoint(from);
  const end = await getPoint(to);
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    await page.waitForTimeout(FRAME_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function longPress(page: Page, target: TouchTarget): Promise<void> {
  return touchAndMove(page, target, target, LONG_PRESS_MS);
}

export function longPressAndDrag(page: Page, from: TouchTarget, to: TouchTarget): Promise<void> {
  return touchAndMove(page, from, to, LONG_PRESS_MS);
}

export function performSwipe(page: Page, from: TouchTarget, to: TouchTarget): Promise<void> {
  return touchAndMove(page, from, to, 0);
}
