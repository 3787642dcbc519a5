import type { DictionaryEntry } from '@phrasefinch/contract/dictionary';

import type { ApiClient } from '@/api/apiClient';
import { hasErrorCode } from '@/api/apiError';
import type { Item } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';
import { createItemRepository } from '@/features/bank/itemRepository';

import { createDictionaryRepository } from './dictionaryRepository';
import { createEntryFields } from './entryFields';
import { fetchLookupResult, getSurroundingText } from './lookup';

export const MEANING_BATCH_SIZE = 20;

interface FillOptions {
  /** Null while offline, when only cached entries are used. */
  client: ApiClient | null;
  signal?: AbortSignal;
  onItemFilled?: () => void;
}

/**
 * Gives the newest batch of items with a null meaning their dictionary fields, one request at a
 * time. Rejects at the first failed request, which leaves the remaining items for a later call.
 */
export async function fillMissingMeanings(
  scope: DirectionScope,
  { client, signal, onItemFilled }: FillOptions,
): Promise<void> {
  const repository = createDictionaryRepository(scope);

  /** Returns null if the dictionary cannot be asked now. */
  async function listEntries(item: Item): Promise<DictionaryEntry[] | null> {
    const cachedEntries = await repository.listCachedEntries(item.surface);
    if (cachedEntries.length > 0) return cachedEntries;
    if (!client) return null;
    const span = await repository.findLatestSpan(item.id);
    const request = {
      surface: item.surface,
      kind: item.kind,
      ...(span && getSurroundingText(span)),
    };
    try {
      const { entries } = await fetchLookupResult(client, scope.direction, request, signal);
      await repository.cacheEntries(item.surface, entries);
      return entries;
    } catch (error) {
      // A surface that the server always rejects must not block the items behind it.
      if (hasErrorCode(error, 'invalidRequest')) return [];
      throw error;
    }
  }

  const pendingItems =
    await createItemRepository(scope).listItemsWithoutMeaning(MEANING_BATCH_SIZE);
  for (const item of pendingItems) {
    if (signal?.aborted) return;
    const entries = await listEntries(item);
    if (!entries) continue;
    const entry = entries.find(({ headword }) => headword === item.lemma) ?? entries[0];
    await repository.fillNullFields(
      item.surface,
      entry ? createEntryFields(item.surface, entry, scope.direction.targetLang) : { meaning: '' },
    );
    onItemFilled?.();
  }
}
