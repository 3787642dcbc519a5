import {
  type DictionaryQuery,
  type DictionaryResponse,
  dictionaryResponseSchema,
  MAX_FOLLOWING_TEXT_LENGTH,
  MAX_HEADWORD_LENGTH,
} from '@phrasefinch/contract/dictionary';

import type { ApiClient } from './apiClient';
import { hasErrorCode } from './apiError';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns null if the installed dictionaries have no entry for `query.headword`. */
export async function fetchDictionaryEntry(
  client: ApiClient,
  query: DictionaryQuery,
  signal?: AbortSignal,
): Promise<DictionaryResponse | null> {
  if (query.headword.length > MAX_HEADWORD_LENGTH) return null;
  // The cut can split a surrogate pair, which has no URL encoding.
  const followingText = query.followingText
    .slice(0, MAX_FOLLOWING_TEXT_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '');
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
