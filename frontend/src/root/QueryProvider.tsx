import {
  focusManager,
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { reportUnexpectedError } from '@/api/reportUnexpectedError';
import { showToast } from '@/components/Toast';
import { describeError } from '@/i18n/describeError';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      // SQLite works offline, and a request that cannot be sent must fail rather than queue.
      queries: { networkMode: 'always', retry: false },
      mutations: {
        networkMode: 'always',
        onError: (error) => showToast(describeError(error), 'danger'),
      },
    },
  });
}

/** Provides a query cache that is discarded with the tree under it. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      subscription.remove();
      queryClient.clear();
    };
  }, [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
