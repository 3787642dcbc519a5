import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { PAGE_SIZE } from './pageSize';
import { createDatabaseQueryKey } from './queries';

/**
 * Like `useDatabaseQuery`, for a list in pages of PAGE_SIZE rows. When `keyParts` change, as on
 * each keystroke of a search, the previous rows stay until the new ones arrive.
 */
export function usePagedQuery<Row>(
  keyParts: unknown[],
  readPage: (offset: number) => Promise<Row[]>,
) {
  const query = useInfiniteQuery({
    queryKey: createDatabaseQueryKey(...keyParts),
    queryFn: ({ pageParam: offset }) => readPage(offset),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  // A list reports its end only once, and a write can cancel the read of the next page.
  const { data: rows, hasNextPage, isFetching, isError, dataUpdatedAt, fetchNextPage } = query;
  const [exhaustedRows, setExhaustedRows] = useState<Row[]>();
  const needsNextPage = exhaustedRows === rows && hasNextPage && !isFetching && !isError;
  // A refetch can start and end between two renders, and then only `dataUpdatedAt` changes.
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, dataUpdatedAt, fetchNextPage]);

  return { query, loadNextPage: () => setExhaustedRows(rows) };
}
