import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';

import { DEFAULT_DATABASE_URL, prepareDevDatabase } from './devDatabase';
import { spawnExpoCli } from './expoCli';
import { formatInstructions } from './instructions';
import { readRunnerOptions } from './options';
import { importDevDictionaries } from '../dictionary/importDevDictionaries';
import { startDevServers } from '../server/startDevServers';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../../.data/media', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 10_000;

function printError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
}

async function startDevelopment(): Promise<void> {
  const options = await readRunnerOptions();
  const { isOnLan, ports } = options;
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await prepareDevDatabase(databaseUrl, options);

  const servers = await startDevServers({
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    ports,
    host: isOnLan ? '0.0.0.0' : undefined,
    environment: process.env,
  });

  // Expo inlines EXPO_PUBLIC_ variables into the dev app.
  process.env.EXPO_PUBLIC_DEV_API_PORT = String(ports.api);
  process.env.EXPO_PUBLIC_DEV_CONTROL_PORT = String(ports.control);
  const hostFlag = isOnLan ? '--lan' : '--localhost';
  const expo = spawnExpoCli(['start', '--web', '--port', String(ports.app), hostFlag]);
  const expoExit = once(expo, 'exit');

  const dictionaryImport = new AbortController();
  importDevDictionaries({
    databaseUrl,
    dictionaryDirectory: process.env.DICTIONARY_DIRECTORY,
    signal: dictionaryImport.signal,
  }).catch(printError);

  const shutdown = closeWithGrace(
    // npm and tsx each forward Ctrl-C, so a second signal is not a request to abort.
    { delay: SHUTDOWN_TIMEOUT_MS, logger: false, onSecondSignal: () => undefined },
    async ({ err }) => {
      if (err) console.error(err);
      dictionaryImport.abort();
      expo.kill();
      await Promise.all([expoExit, servers.close()]);
      if (expo.exitCode) process.exit(expo.exitCode);
    },
  );
  console.log(formatInstructions(options));

  await expoExit;
  shutdown.close();
}

try {
  await startDevelopment();
} catch (error) {
  printError(error);
  process.exit(1);
}
