import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PLAYWRIGHT_CLI_PATH = createRequire(import.meta.url).resolve('@playwright/test/cli');
const CONFIG_PATH = fileURLToPath(new URL('playwright.config.ts', import.meta.url));

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots:capture -- <directory> [Playwright arguments]');
  process.exit(2);
}

// npm runs scripts in the repository's root, and INIT_CWD is where the command was typed.
const SCREENSHOT_DIRECTORY = path.resolve(process.env.INIT_CWD ?? '.', outputDirectory);
const { status } = spawnSync(
  process.execPath,
  [PLAYWRIGHT_CLI_PATH, 'test', '--config', CONFIG_PATH, ...playwrightArguments],
  { env: { ...process.env, SCREENSHOT_DIRECTORY }, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
