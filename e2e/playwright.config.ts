import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import { createLaunchOptions, PHONE_CONTEXT_OPTIONS } from './support/chromium';

// A directory per run lets runs overlap. Workers load this file again and inherit the variable.
process.env.E2E_OUTPUT_DIRECTORY ??= fileURLToPath(
  new URL(`../test-results/${process.pid}`, import.meta.url),
);

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  globalSetup: './support/serveApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report still lists a test that passes only on its retry, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    // Workers start after the global setup, which sets the variable.
    baseURL: process.env.E2E_APP_URL,
    launchOptions: createLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
