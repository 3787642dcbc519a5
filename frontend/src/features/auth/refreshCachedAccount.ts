import type { Account } from '@phrasefinch/contract/account';

import { fetchAccount, updateAccount } from '@/api/account';
import type { ApiClient } from '@/api/apiClient';
import type { SecureStore } from '@/services/secureStore';

import { saveAccount, useSessionStore } from './sessionStore';
import { getTimeZone } from './timeZone';

function getCachedAccount(): Account | undefined {
  return useSessionStore.getState().session?.account;
}

/** Caches the server's view of the account, and tells the server the phone's time zone. */
export async function refreshCachedAccount(
  apiClient: ApiClient,
  secureStore: SecureStore,
): Promise<void> {
  const previousAccount = getCachedAccount();
  const account = await fetchAccount(apiClient);
  // Closing the store's payment sheet starts a refresh, whose answer can be older than the receipt's.
  if (getCachedAccount() !== previousAccount) return;
  await saveAccount(secureStore, account);

  const timeZone = getTimeZone();
  if (account.timeZone !== timeZone)
    await saveAccount(secureStore, await updateAccount(apiClient, { timeZone }));
}
