import { useUpgradeRequest } from './useUpgradeRequest';

/** Returns a function that opens the paywall at the daily AI limit, and retries after a purchase. */
export function useAiLimitUpgrade(): (resetAt: string, retryRequest?: () => void) => void {
  const requestUpgrade = useUpgradeRequest();
  return function offerUpgrade(resetAt, retryRequest) {
    void requestUpgrade({ limit: 'aiRequests', resetAt }).then((isUpgraded) => {
      if (isUpgraded) retryRequest?.();
    });
  };
}
