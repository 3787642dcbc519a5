import { test as baseTest, expect } from '@playwright/test';

import { connectContext } from './devContext';
import type { DevServers } from '../../dev/server/startDevServers';
import { startThrowawayServers } from '../../dev/server/startThrowawayServers';

/** Chromium logs every error status and every failed connection, which the app handles. */
const NETWORK_FAILURE = /^Failed to load resource|net::ERR_/;
const SERVER_START_TIMEOUT_MS = 120_000;

interface TestFixtures {
  /** Uncaught errors and console errors so far. The test fails if any is left at its end. */
  pageErrors: string[];
}

export const test = baseTest.extend<TestFixtures, { devServers: DevServers }>({
  devServers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const servers = await startThrowawayServers();
      await provide(servers);
      await servers.close();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  context: async ({ context, devServers }, provide) => {
    await devServers.reset();
    await connectContext(context, devServers);
    await provide(context);
  },

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !NETWORK_FAILURE.test(text)) errors.push(text);
      });
      await provide(errors);
      expect(errors, 'page errors and console errors').toEqual([]);
    },
    { auto: true },
  ],
});
