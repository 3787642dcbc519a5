import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { createDatabaseQueryKey, useDatabaseQuery } from '@/database/queries';
import type { ItemKind } from '@/database/schema/items';
import { useRepository } from '@/features/directions/activeDirection';

import { BANK_PAGE_SIZE, createBankRepository } from './bankRepository';

/** Every keystroke is a query of its own: the last result stays up meanwhile, and none is kept. */
const SEARCH_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

export function useBankList(kind: ItemKind, query: string) {
  const { listItems } = useRepository(createBankRepository);
  return useInfiniteQuery({
    queryKey: createDatabaseQueryKey('bankItems', kind, query),
    queryFn: ({ pageParam: offset }) => listItems(kind, query, offset),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === BANK_PAGE_SIZE ? offset + BANK_PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
    ...SEARCH_OPTIONS,
  });
}

export function useBankTotals() {
  const { countItems } = useRepository(createBankRepository);
  return useDatabaseQuery(['bankTotals'], countItems);
}

export function useMatchCount(kind: ItemKind, query: string) {
  const { countMatches } = useRepository(createBankRepository);
  return useDatabaseQuery(
    ['bankMatchCount', kind, query],
    () => countMatches(kind, query),
    SEARCH_OPTIONS,
  );
}
