import type { DictionaryQuery, DictionaryResponse } from '@phrasefinch/contract/dictionary';
import { LRUCache } from 'lru-cache';

import { type EntryCache, lookUpWord } from './lookup/lookUpWord';
import { listGlossLanguages } from './lookup/rankMatches';
import { listDictionaries } from './repository';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';

const MAX_CACHED_WORD_COUNT = 10_000;
/** How long an import by another process can go unnoticed. */
const REFRESH_INTERVAL_MS = 1_000;

interface InstalledState {
  dictionaries: Awaited<ReturnType<typeof listDictionaries>>;
  /** Every import gives its dictionaries new ids. */
  version: string;
  cache: EntryCache;
  readAtMs: number;
}

export function createDictionaryService({ database, getNow }: CoreDependencies) {
  let state: InstalledState | undefined;

  async function getInstalledState(): Promise<InstalledState> {
    const nowMs = getNow().getTime();
    if (state && Math.abs(nowMs - state.readAtMs) < REFRESH_INTERVAL_MS) return state;
    const dictionaries = await listDictionaries(database);
    const version = dictionaries.map(({ id }) => id).join();
    // A new cache, not a cleared one: a lookup under way may still store what it read before.
    const cache: EntryCache =
      state?.version === version ? state.cache : new LRUCache({ max: MAX_CACHED_WORD_COUNT });
    state = { dictionaries, version, cache, readAtMs: nowMs };
    return state;
  }

  return {
    async getEntry(query: DictionaryQuery): Promise<DictionaryResponse> {
      const { lang, baseLang } = query;
      const { dictionaries, cache } = await getInstalledState();
      const glossLangs = listGlossLanguages(baseLang);
      const isInstalled = dictionaries.some(
        (dictionary) => dictionary.lang === lang && glossLangs.includes(dictionary.glossLang),
      );
      if (!isInstalled) {
        throw new HttpError(
          'dictionaryNotInstalled',
          `No dictionary is installed for lang ${lang} and baseLang ${baseLang}`,
        );
      }
      const response = await lookUpWord(database, query, cache);
      if (!response) throw new HttpError('notFound', `No ${lang} entry matches headword`);
      return response;
    },
  };
}
