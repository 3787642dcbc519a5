import type { PooledDatabase } from '@phrasefinch/backend/database/connection';
import { runWithDatabase } from '@phrasefinch/backend/dictionary/importing/importCommand';
import type { Language } from '@phrasefinch/contract/languages';

import { importMissingDictionaries } from './importMissingDictionaries';
import { DEFAULT_DATABASE_URL, prepareDevDatabase } from '../runner/devDatabase';

/** Returns the address of the database that `npm run dev` uses, which is created if it is missing. */
export async function prepareDatabaseUrl(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await prepareDevDatabase(databaseUrl, { shouldReset: false });
  return databaseUrl;
}

/** Runs runTask on the dev database, after importing what is missing for language, or for all. */
export async function runWithDevDictionaries<Result>(
  language: Language | undefined,
  runTask: (database: PooledDatabase) => Promise<Result>,
): Promise<Result> {
  const dictionaryDirectory = process.env.DICTIONARY_DIRECTORY;
  return runWithDatabase(await prepareDatabaseUrl(), async (database) => {
    await importMissingDictionaries(database, { dictionaryDirectory, language });
    return runTask(database);
  });
}
