import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsOnline } from '@/api/connectivity';
import { createDatabaseQueryKey, invalidateDatabaseQueries } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';
import { createItemRepository } from '@/features/bank/itemRepository';
import { useDirectionScope, useRepository } from '@/features/directions/activeDirection';
import { MINUTE_MS } from '@/i18n/calendarDays';

import { fillMissingMeanings, MEANING_BATCH_SIZE } from './fillMissingMeanings';

const BATCH_PAUSE_MS = 2_000;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Fills in the meanings of the direction's items in the background. A batch runs when the newest
 * item without a meaning changes: after a save, and after a batch that made progress. A batch that
 * failed is repeated only on reconnection, on return to the app, or after RETRY_INTERVAL_MS.
 */
export function useMeaningLookup(): void {
  const scope = useDirectionScope();
  const { apiClient } = useAccount();
  const itemRepository = useRepository(createItemRepository);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  // Not useDatabaseQuery, which pauses while another screen covers Home.
  const { data: pendingItemId } = useQuery({
    queryKey: createDatabaseQueryKey('newestItemWithoutMeaning'),
    queryFn: async () => (await itemRepository.listItemsWithoutMeaning(1))[0]?.id ?? null,
  });

  async function runBatch(signal: AbortSignal): Promise<number> {
    let filledCount = 0;
    try {
      const client = isOnline ? apiClient : null;
      await fillMissingMeanings(scope, { client, signal, onItemFilled: () => (filledCount += 1) });
      if (filledCount === MEANING_BATCH_SIZE) {
        await new Promise((resolve) => setTimeout(resolve, BATCH_PAUSE_MS));
      }
      return filledCount;
    } finally {
      if (filledCount > 0) void invalidateDatabaseQueries(queryClient);
    }
  }

  // Outside the database keys, because every write waits for those to be read again.
  useQuery({
    queryKey: ['meaningLookup', pendingItemId, isOnline],
    queryFn: ({ signal }) => runBatch(signal),
    enabled: Boolean(pendingItemId),
    refetchInterval: RETRY_INTERVAL_MS,
    gcTime: 0,
  });
}
