import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDatabaseQueryKey } from '@/database/queries';
import type { Direction } from '@/database/schema/directions';
import type { DirectionScope } from '@/database/scope';
import { useDirectionScope } from '@/features/directions/activeDirection';
import type { TextRange } from '@/text/ranges';
import type { Token } from '@/text/tokens';

import { createSavedItemIndex, type SavedItemIndex } from './savedItemIndex';

/** An index outlives its screens, and is released when another direction becomes active. */
const indexesByDirection = new WeakMap<Direction, SavedItemIndex>();

function getSavedItemIndex(scope: DirectionScope): SavedItemIndex {
  const index = indexesByDirection.get(scope.direction) ?? createSavedItemIndex(scope);
  indexesByDirection.set(scope.direction, index);
  return index;
}

/** Returns the ranges of `sentence` that are saved items of the active direction. */
export function useSavedRanges(sentence: string, tokens: Token[]): TextRange[] {
  const scope = useDirectionScope();
  const { data: savedItems } = useQuery({
    queryKey: createDatabaseQueryKey('savedItems'),
    queryFn: () => getSavedItemIndex(scope).readSavedItems(),
    // A write invalidates the query, so a line that scrolls into view need not run it.
    staleTime: Infinity,
  });
  return useMemo(
    () => savedItems?.findMatches(sentence, tokens).flatMap(({ ranges }) => ranges) ?? [],
    [savedItems, sentence, tokens],
  );
}
