import { type QueryClient, useQuery } from '@tanstack/react-query';

import { fetchAiStatus } from '@/api/ai';
import { useIsOnline } from '@/api/connectivity';
import { useAccount } from '@/features/auth/accountContext';

const USAGE_QUERY_ROOT = 'aiUsage';

/** Today's usage and the server's AI features. Reading them costs no AI request. */
export function useAiUsage() {
  const { account, apiClient } = useAccount();
  return useQuery({
    queryKey: [USAGE_QUERY_ROOT, account.tier],
    queryFn: () => fetchAiStatus(apiClient),
    enabled: useIsOnline(),
  });
}

/** Call it after an AI request, which may have been counted even if it failed. */
export function refreshAiUsage(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [USAGE_QUERY_ROOT] });
}
