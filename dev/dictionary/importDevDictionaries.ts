import { fork } from 'node:child_process';
import { once } from 'node:events';

interface DevDictionaryOptions {
  databaseUrl: string;
  dictionaryDirectory?: string;
  /** Ends the import. The source in progress is rolled back, and imported at the next start. */
  signal?: AbortSignal;
}

/** Imports the missing dictionaries in a child process, so that parsing delays no request. */
export async function importDevDictionaries({
  databaseUrl,
  dictionaryDirectory = '',
  signal,
}: DevDictionaryOptions): Promise<void> {
  const child = fork(new URL('importMissingMain.ts', import.meta.url), {
    env: { ...process.env, DATABASE_URL: databaseUrl, DICTIONARY_DIRECTORY: dictionaryDirectory },
    execArgv: ['--import', 'tsx'],
  });
  signal?.addEventListener('abort', () => child.kill());
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  // exitCode is null after a signal, which Ctrl+C sends to the child as well.
  if (exitCode) throw new Error(`The dictionary import ended with exit code ${exitCode}`);
}
