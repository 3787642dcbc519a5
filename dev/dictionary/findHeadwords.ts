import { lookUpWord } from '@phrasefinch/backend/dictionary/lookup/lookUpWord';
import { listDictionaries } from '@phrasefinch/backend/dictionary/repository';
import { dictionaryQuerySchema, type DictionaryResponse } from '@phrasefinch/contract/dictionary';
import type { Language } from '@phrasefinch/contract/languages';

import { runWithDevDictionaries } from './devDictionaryDatabase';

/** Returns the distinct headwords of a response, best first. */
export function listHeadwords(response: DictionaryResponse | undefined): string[] {
  const entries = response ? [response, ...response.otherEntries] : [];
  return [...new Set(entries.map((entry) => entry.headword))];
}

/** Returns, for each line, the headwords that GET /dict finds. A line that it refuses has none. */
export function findHeadwords(
  language: Language,
  baseLang: Language,
  lines: string[],
): Promise<string[][]> {
  return runWithDevDictionaries(language, async (database) => {
    if (!(await listDictionaries(database)).some(({ lang }) => lang === language)) {
      console.error(
        `No ${language} dictionary is installed: set DICTIONARY_DIRECTORY, or run npm run dict:import`,
      );
    }

    const headwordLists: string[][] = [];
    for (const headword of lines) {
      const { data: query } = dictionaryQuerySchema.safeParse({
        lang: language,
        baseLang,
        headword,
      });
      headwordLists.push(listHeadwords(query && (await lookUpWord(database, query))));
    }
    return headwordLists;
  });
}
