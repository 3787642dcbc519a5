import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import type { ApiClient } from '@/api/apiClient';
import { setIsOnline, useIsOnline } from '@/api/connectivity';
import { reportUnexpectedError } from '@/api/reportUnexpectedError';
import { useServices } from '@/services/services';

import { refreshCachedAccount } from './refreshCachedAccount';

const RECONNECT_INTERVAL_MS = 15_000;

/** Keeps the cached account and the online state current. Returns the function that refreshes both. */
export function useAccountRefresh(apiClient: ApiClient): () => Promise<void> {
  const { network, secureStore } = useServices();
  const isOnline = useIsOnline();

  const refreshAccount = useCallback(async () => {
    try {
      await refreshCachedAccount(apiClient, secureStore);
    } catch (error) {
      // The client has already recorded an unreachable server or an expired session.
      reportUnexpectedError(error);
    }
  }, [apiClient, secureStore]);

  useEffect(() => {
    void refreshAccount();
    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      if (isConnected) void refreshAccount();
      else setIsOnline(false);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshAccount();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network, refreshAccount]);

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(() => void refreshAccount(), RECONNECT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, refreshAccount]);

  return refreshAccount;
}
