import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  useMutation,
  type UseMutationOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

const DATABASE_QUERY_ROOT = 'database';

/** How often a query that depends on the clock or the time zone is read again. */
export const CLOCK_REFRESH_INTERVAL_MS = 60_000;

/** Returns a query key that every database write invalidates. */
export function createDatabaseQueryKey(...parts: unknown[]): unknown[] {
  return [DATABASE_QUERY_ROOT, ...parts];
}

export async function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
  const filter = { queryKey: createDatabaseQueryKey() };
  // Invalidation alone would reuse a query's first read if that began before the write.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

/**
 * Reads from SQLite, again after every write, and again whenever its screen regains focus.
 * A screen in the background runs no query. `readData` returns null for a missing row.
 */
export function useDatabaseQuery<Data>(
  keyParts: unknown[],
  readData: () => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, 'placeholderData' | 'refetchInterval' | 'gcTime'> = {},
) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: createDatabaseQueryKey(...keyParts),
    queryFn: readData,
    enabled: isFocused,
    ...options,
  });
}

/**
 * Writes to SQLite, then refreshes the visible queries. `mutate` ignores a call while another is
 * running, so a double tap acts once. A failure shows a toast unless `onError` handles it.
 */
export function useDatabaseMutation<Result, Variables = void>(
  writeData: (variables: Variables) => Promise<Result>,
  options: Pick<UseMutationOptions<Result, Error, Variables>, 'onSuccess' | 'onError'> = {},
) {
  const queryClient = useQueryClient();
  const isRunningRef = useRef(false);
  const {
    mutate: startMutation,
    isPending,
    error,
    reset,
  } = useMutation({
    ...options,
    mutationFn: writeData,
    onSettled: async () => {
      await invalidateDatabaseQueries(queryClient);
      isRunningRef.current = false;
    },
  });

  const mutate = useCallback(
    (variables: Variables) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      startMutation(variables);
    },
    [startMutation],
  );

  return { mutate, isPending, error, reset };
}
