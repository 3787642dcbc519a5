import { fileURLToPath } from 'node:url';

import type { BrowserContext, Page } from '@playwright/test';

import type { DevServers } from '../../dev/server/startDevServers';

const SPEECH_SCRIPT_PATH = fileURLToPath(new URL('fakeSpeechSynthesis.js', import.meta.url));

const serversByContext = new WeakMap<BrowserContext, DevServers>();

/** Points every page of `context` at `servers`, and gives it speech voices. */
export async function connectContext(context: BrowserContext, servers: DevServers): Promise<void> {
  serversByContext.set(context, servers);
  const { apiUrl, controlUrl } = servers;
  await context.addInitScript(
    `globalThis.phrasefinchDevUrls = ${JSON.stringify({ apiUrl, controlUrl })};`,
  );
  await context.addInitScript({ path: SPEECH_SCRIPT_PATH });
}

export function getDevServers(page: Page): DevServers {
  const servers = serversByContext.get(page.context());
  if (!servers) throw new Error('The page has no dev servers: import `test` from e2e/support');
  return servers;
}
