import { useCallback, useState } from 'react';

import { useDatabaseMutation } from '@/database/queries';
import { useDirectionScope } from '@/features/directions/activeDirection';

import { logReviewEvent } from './reviewEvents';

type VisitEventType = 'pronounce' | 'detail';

/** A review card and the Word Detail that it opens are one visit, on two screens. */
const typesCountedOnCard = new Set<VisitEventType>();

/** Call it when a review card appears. */
export function startCardVisit(): void {
  typesCountedOnCard.clear();
}

/**
 * Returns a function that logs each `pronounce` and `detail`. Only the first of each type extends
 * the interval: per review card if `isOnCard` is true, else for as long as the caller is mounted.
 */
export function useVisitEvents(itemId: string, isOnCard = false): (type: VisitEventType) => void {
  const scope = useDirectionScope();
  const [typesCountedOnScreen] = useState(() => new Set<VisitEventType>());
  const countedTypes = isOnCard ? typesCountedOnCard : typesCountedOnScreen;

  async function logEvent(type: VisitEventType) {
    await scope.database.runTransaction((transaction) =>
      logReviewEvent(transaction, scope, itemId, type, { isRepeat: countedTypes.has(type) }),
    );
    countedTypes.add(type);
  }

  // A mutation ignores calls while it runs, so each type has its own.
  const { mutate: logPronounce } = useDatabaseMutation(() => logEvent('pronounce'));
  const { mutate: logDetail } = useDatabaseMutation(() => logEvent('detail'));
  return useCallback(
    (type) => (type === 'pronounce' ? logPronounce() : logDetail()),
    [logPronounce, logDetail],
  );
}
