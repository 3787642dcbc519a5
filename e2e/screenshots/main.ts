import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { resolveArgumentPath } from '../../backend/src/resolveArgumentPath';

const PLAYWRIGHT_CLI_PATH = createRequire(import.meta.url).resolve('@playwright/test/cli');
const CONFIG_PATH = fileURLToPath(new URL('playwright.config.ts', import.meta.url));

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots:capture -- <directory> [Playwright arguments]');
  process.exit(2);
}

const SCREENSHOT_DIRECTORY = resolveArgumentPath(outputDirectory);
const { status } = spawnSync(
  process.execPath,
  [PLAYWRIGHT_CLI_PATH, 'test', '--config', CONFIG_PATH, ...playwrightArguments],
  { env: { ...process.env, SCREENSHOT_DIRECTORY }, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
