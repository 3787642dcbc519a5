import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.capture.ts',
  globalSetup: '../support/serveApp.ts',
  timeout: 300_000,
});
