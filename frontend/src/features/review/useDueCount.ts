import { useEffect } from 'react';

import { CLOCK_REFRESH_INTERVAL_MS, useDatabaseQuery } from '@/database/queries';
import { useDirectionScope, useRepository } from '@/features/directions/activeDirection';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

import { createDueRepository } from './dueRepository';
import { refreshPriorities } from './refreshPriorities';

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

/** Also refreshes priorities as items fall due, so that a session or the bank seldom waits for it. */
export function useDueCount(): number {
  const scope = useDirectionScope();
  const dueCount = useDueSummary().data?.dueCount ?? 0;
  useEffect(() => {
    if (dueCount > 0) refreshPriorities(scope).catch(reportError);
  }, [scope, dueCount]);
  return dueCount;
}
