import type { DictionaryEntry, DictionaryPhrase } from '@phrasefinch/contract/dictionary';
import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/apiError';
import { useIsOnline } from '@/api/connectivity';
import { useAccount } from '@/features/auth/accountContext';
import { useDirection, useRepository } from '@/features/directions/activeDirection';
import { MINUTE_MS } from '@/i18n/calendarDays';
import { reportError } from '@/services/crashReporting';

import { createDictionaryRepository } from './dictionaryRepository';
import { fetchLookupResult, type LookupRequest } from './lookup';

const LOOKUP_STALE_TIME_MS = 5 * MINUTE_MS;

export interface DictionaryLookup {
  status: 'loading' | 'found' | 'noEntry' | 'notInstalled' | 'offline' | 'failed';
  /** Best first. Empty unless `status` is `found`. */
  entries: DictionaryEntry[];
  partEntry: DictionaryEntry | undefined;
  phrase: DictionaryPhrase | null;
  error: Error | null;
  retryLookup: () => void;
}

/** Shows cached entries at once, and asks the backend for current ones and for a longer phrase. */
export function useDictionaryLookup(request: LookupRequest): DictionaryLookup {
  const { apiClient } = useAccount();
  const direction = useDirection();
  const repository = useRepository(createDictionaryRepository);
  const isOnline = useIsOnline();

  const cacheQuery = useQuery({
    queryKey: ['cachedEntries', direction.baseLang, request.surface],
    queryFn: () => repository.listCachedEntries(request.surface),
    gcTime: 0,
  });
  const serverQuery = useQuery({
    queryKey: ['dictionaryLookup', direction.baseLang, request],
    queryFn: async () => {
      const result = await fetchLookupResult(apiClient, direction, request);
      // A full disk must not hide an entry that has arrived.
      await repository.cacheEntries(request.surface, result.entries).catch(reportError);
      return result;
    },
    enabled: isOnline,
    staleTime: LOOKUP_STALE_TIME_MS,
  });

  const { data: result, error, isFetching } = serverQuery;
  const entries = result?.entries.length ? result.entries : (cacheQuery.data ?? []);

  function getStatus(): DictionaryLookup['status'] {
    if (entries.length > 0) return 'found';
    if (cacheQuery.isPending) return 'loading';
    if (result) return 'noEntry';
    if (isFetching) return 'loading';
    if (!isOnline || hasErrorCode(error, 'offline')) return 'offline';
    if (hasErrorCode(error, 'dictionaryNotInstalled')) return 'notInstalled';
    return error ? 'failed' : 'loading';
  }

  return {
    status: getStatus(),
    entries,
    partEntry: result?.partEntry,
    phrase: result?.phrase ?? null,
    error,
    retryLookup: () => void serverQuery.refetch(),
  };
}
