import { useDatabaseQuery } from '@/database/queries';
import { useRepository } from '@/features/directions/activeDirection';
import { useServices } from '@/services/services';

import { createDueRepository } from './dueRepository';

/** How often a query that depends on the clock or the time zone is read again. */
export const CLOCK_REFRESH_INTERVAL_MS = 60_000;
const MIN_REFRESH_DELAY_MS = 1_000;

/** Reads what is due, again when the next item falls due and when the app returns to the foreground. */
export function useDueSummary() {
  const { getNow } = useServices();
  const { readDueSummary } = useRepository(createDueRepository);
  return useDatabaseQuery(['review', 'dueSummary'], readDueSummary, {
    refetchInterval: ({ state }) => {
      const delayMs = (state.data?.nextDueAt ?? Infinity) - getNow();
      return Math.min(Math.max(delayMs, MIN_REFRESH_DELAY_MS), CLOCK_REFRESH_INTERVAL_MS);
    },
  });
}

export function useDueCount(): number {
  return useDueSummary().data?.dueCount ?? 0;
}
