import type { Page } from '@playwright/test';

import { getDevServers } from './devContext';
import { reloadOpenApp } from './session';
import { fetchDevState, updateDevState } from '../../dev/controls/controlClient';
import type { DevState } from '../../dev/server/devState';

export const DAY_MS = 24 * 60 * 60_000;

interface SpokenUtterance {
  text: string;
  lang: string;
  rate: number;
}

/** What the dev app and the fake speech synthesis add to the page. */
type DevGlobals = typeof globalThis & {
  phrasefinchDev: { executeSql: (sql: string, params: unknown[]) => Promise<unknown[][]> };
  spokenUtterances: SpokenUtterance[];
};

export async function setDevState(page: Page, update: Partial<DevState>): Promise<void> {
  await updateDevState(getDevServers(page).controlUrl, update);
}

/** Moves the clock of the backend and the app forward. An open app is reloaded. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  const { clockOffsetMs } = await fetchDevState(getDevServers(page).controlUrl);
  await setDevState(page, { clockOffsetMs: clockOffsetMs + durationMs });
  await reloadOpenApp(page);
}

/** Runs a statement on the open account's SQLite database. Screens show a write after a reload. */
export async function executeSql(
  page: Page,
  sql: string,
  params: unknown[] = [],
): Promise<unknown[][]> {
  await page.waitForFunction(() => 'phrasefinchDev' in globalThis);
  return page.evaluate(
    (query) => (globalThis as DevGlobals).phrasefinchDev.executeSql(query.sql, query.params),
    { sql, params },
  );
}

/** Returns what the app has asked to speak since the page loaded, oldest first. */
export function getSpokenUtterances(page: Page): Promise<SpokenUtterance[]> {
  return page.evaluate(() => (globalThis as DevGlobals).spokenUtterances);
}

/** Refuses or allows requests to the backend, while the app itself can still be reloaded. */
export async function setBackendReachable(page: Page, isReachable: boolean): Promise<void> {
  const urlPattern = `${getDevServers(page).apiUrl}/**`;
  if (isReachable) await page.context().unroute(urlPattern);
  else await page.context().route(urlPattern, (route) => route.abort('connectionrefused'));
}

/** Returns an array that receives the JSON body of every later POST to `path`. */
export function recordPostBodies<Body>(page: Page, path: string): Body[] {
  const bodies: Body[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith(path)) {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
}
