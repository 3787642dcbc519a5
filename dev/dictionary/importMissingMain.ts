import {
  describeError,
  runWithDatabase,
} from '@phrasefinch/backend/dictionary/importing/importCommand';

import { importMissingDictionaries } from './importMissingDictionaries';

// The channel to the dev backend closes however that process ends.
process.on('disconnect', () => process.exit(1));
process.channel?.unref();

const databaseUrl = process.env.DATABASE_URL ?? '';
const dictionaryDirectory = process.env.DICTIONARY_DIRECTORY;
try {
  await runWithDatabase(databaseUrl, (database) =>
    importMissingDictionaries(database, { dictionaryDirectory }),
  );
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
