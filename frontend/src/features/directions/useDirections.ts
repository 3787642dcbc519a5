import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';

import { loadActiveDirection } from './activeDirection';
import { createDirectionRepository } from './directionRepository';

type DirectionRepository = ReturnType<typeof createDirectionRepository>;

export function useDirections() {
  const { scope } = useAccount();
  return useDatabaseQuery(['directions'], createDirectionRepository(scope).listDirections);
}

/** Changes the directions. If the active one changes, the app then restarts at Home. */
export function useDirectionMutation<Variables = void>(
  writeData: (repository: DirectionRepository, variables: Variables) => Promise<unknown>,
  onSuccess?: () => void,
) {
  const { scope } = useAccount();
  return useDatabaseMutation(
    (variables: Variables) => writeData(createDirectionRepository(scope), variables),
    {
      onSuccess: () => {
        onSuccess?.();
        return loadActiveDirection(scope);
      },
    },
  );
}
