import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { createDatabaseQueryKey } from '@/database/queries';

import { PAGE_SIZE } from './examRepository';

/** Reads a list from SQLite in pages of PAGE_SIZE rows. */
export function usePagedQuery<Row>(name: string, readPage: (offset: number) => Promise<Row[]>) {
  const query = useInfiniteQuery({
    queryKey: createDatabaseQueryKey(name),
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
    gcTime: 0,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
