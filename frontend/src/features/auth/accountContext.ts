import type { Account } from '@phrasefinch/contract/account';
import { createContext, use } from 'react';

import type { ApiClient } from '@/api/apiClient';
import type { AccountScope } from '@/database/scope';

interface AccountContextValue {
  account: Account;
  scope: AccountScope;
  /** Sends this account's token, even if the request outlives the session. */
  apiClient: ApiClient;
  /** Asks the backend for the account, which also updates `useIsOnline`. It never rejects. */
  checkConnection: () => Promise<void>;
}

export const AccountContext = createContext<AccountContextValue | null>(null);

export function useAccount(): AccountContextValue {
  const value = use(AccountContext);
  if (!value) throw new Error('useAccount requires a signed-in account');
  return value;
}
