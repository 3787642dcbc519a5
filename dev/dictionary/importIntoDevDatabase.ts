import { runImportCommand } from '@phrasefinch/backend/dictionary/importing/importCommand';

import { prepareDatabaseUrl } from './devDictionaryDatabase';

process.exitCode = await runImportCommand(process.argv.slice(2), prepareDatabaseUrl);
