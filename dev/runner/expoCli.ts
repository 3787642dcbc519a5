import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Keeps the Expo CLI off the network, and from opening a browser. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI on the dev project. */
export function spawnExpoCli(cliArguments: string[]): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
