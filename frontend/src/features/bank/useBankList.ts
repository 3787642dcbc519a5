import { keepPreviousData } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/database/queries';
import type { ItemKind } from '@/database/schema/items';
import { usePagedQuery } from '@/database/usePagedQuery';
import { useRepository } from '@/features/directions/activeDirection';

import { createBankRepository } from './bankRepository';

export function useBankList(kind: ItemKind, query: string) {
  const { listItems } = useRepository(createBankRepository);
  return usePagedQuery(['bankItems', kind, query], (offset) => listItems(kind, query, offset));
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
    // Every keystroke is a query of its own: the last result stays meanwhile, and none is kept.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
