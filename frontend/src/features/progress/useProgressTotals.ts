import { CLOCK_REFRESH_INTERVAL_MS, useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';

import { createProgressRepository } from './progressRepository';

export function useProgressTotals() {
  const { readTotals } = useRepository(createProgressRepository);
  return useDatabaseQuery(['progress', 'totals'], readTotals, {
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  });
}
