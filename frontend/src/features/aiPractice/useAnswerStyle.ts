import type { AiStyle } from '@phrasefinch/contract/account';
import { useMutation } from '@tanstack/react-query';

import { updateAccount } from '@/api/account';
import { useDatabaseQuery } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';
import { saveAccount } from '@/features/auth/sessionStore';
import { useServices } from '@/services/services';

import { readStyleLatencies } from './styleLatencies';

export function useStyleLatencies() {
  const { scope } = useAccount();
  return useDatabaseQuery(['styleLatencies'], () => readStyleLatencies(scope));
}

/** The account's style. It shows a new choice at once, and the stored one again if saving fails. */
export function useAnswerStyle() {
  const { account, apiClient } = useAccount();
  const { secureStore } = useServices();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (aiStyle: AiStyle) =>
      saveAccount(secureStore, await updateAccount(apiClient, { aiStyle })),
    // Mutations of one scope run in order, so the last choice wins.
    scope: { id: 'aiStyle' },
  });
  return { style: isPending ? variables : account.aiStyle, selectStyle: mutate };
}
