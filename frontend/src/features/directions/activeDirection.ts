import { useMemo } from 'react';
import { create } from 'zustand';

import type { Direction } from '@/database/schema/directions';
import type { AccountScope, DirectionScope } from '@/database/scope';
import { useAccount } from '@/features/auth/accountContext';

import { createDirectionRepository } from './directionRepository';

interface ActiveDirectionState {
  direction: Direction | null;
  /** Increases when the rows under the screens have been replaced. */
  restartCount: number;
}

export const useActiveDirectionStore = create<ActiveDirectionState>(() => ({
  direction: null,
  restartCount: 0,
}));

/** Publishes the database's active direction. Call it after every write to the directions table. */
export async function loadActiveDirection(scope: AccountScope): Promise<void> {
  useActiveDirectionStore.setState({
    direction: await createDirectionRepository(scope).findActiveDirection(),
  });
}

/** Like `loadActiveDirection`, but discards every screen even if the direction's id is the same. */
export async function restartOnActiveDirection(scope: AccountScope): Promise<void> {
  const direction = await createDirectionRepository(scope).findActiveDirection();
  useActiveDirectionStore.setState(({ restartCount }) => ({
    direction,
    restartCount: restartCount + 1,
  }));
}

export function useDirection(): Direction {
  const direction = useActiveDirectionStore((state) => state.direction);
  if (!direction) throw new Error('useDirection requires an active direction');
  return direction;
}

export function useDirectionScope(): DirectionScope {
  const { scope } = useAccount();
  const direction = useDirection();
  return useMemo(() => ({ ...scope, direction }), [scope, direction]);
}

/** Returns a repository of the active direction, which keeps its identity between renders. */
export function useRepository<Repository>(
  createRepository: (scope: DirectionScope) => Repository,
): Repository {
  const scope = useDirectionScope();
  return useMemo(() => createRepository(scope), [createRepository, scope]);
}
