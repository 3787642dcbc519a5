import {
  type DictionaryQuery,
  type DictionaryResponse,
  dictionaryResponseSchema,
  MAX_FOLLOWING_TEXT_LENGTH,
  MAX_HEADWORD_LENGTH,
} from '@phrasefinch/contract/dictionary';

import { truncateText } from '@/text/truncateText';

import type { ApiClient } from './apiClient';
import { hasErrorCode } from './apiError';

/** Returns null if the installed dictionaries have no entry for `query.headword`. */
export async function fetchDictionaryEntry(
  client: ApiClient,
  query: DictionaryQuery,
  signal?: AbortSignal,
): Promise<DictionaryResponse | null> {
  if (query.headword.length > MAX_HEADWORD_LENGTH) return null;
  // Half a surrogate pair would have no URL encoding.
  const followingText = truncateText(query.followingText, MAX_FOLLOWING_TEXT_LENGTH);
  try {
    return await client.requestJson(
      { method: 'GET', path: '/dict', query: { ...query, followingText }, signal },
      dictionaryResponseSchema,
    );
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) return null;
    throw error;
  }
}
