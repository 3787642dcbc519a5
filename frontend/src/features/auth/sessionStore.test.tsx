import type { Account } from '@phrasefinch/contract/account';

import { createApiClient } from '@/api/apiClient';
import { createFakeSecureStore } from '@/testing/fakeSecureStore';
import { createStoredSession } from '@/testing/renderApp';
import { TEST_ACCOUNT_ID } from '@/testing/testScope';

import { refreshCachedAccount } from './refreshCachedAccount';
import {
  clearSession,
  restoreSession,
  saveAccount,
  saveSession,
  useSessionStore,
} from './sessionStore';

const FREE_SESSION = createStoredSession(TEST_ACCOUNT_ID, 'free');
const PAID_ACCOUNT = createStoredSession(TEST_ACCOUNT_ID, 'paid').account;

async function signInOnFreeTier() {
  const secureStore = createFakeSecureStore();
  await saveSession(secureStore, FREE_SESSION);
  return secureStore;
}

/** Returns a client whose every request is answered with the result of `readAccount`. */
function createAccountClient(readAccount: () => Promise<Account>) {
  return createApiClient({
    apiUrl: 'http://backend.invalid',
    fetch: async () => {
      const body = JSON.stringify(await readAccount());
      return { ok: true, status: 200, body: null, text: async () => body };
    },
  });
}

it('stays signed out after a restart if the account is saved during the sign-out', async () => {
  const secureStore = await signInOnFreeTier();
  await Promise.all([clearSession(secureStore), saveAccount(secureStore, PAID_ACCOUNT)]);
  await restoreSession(secureStore);
  expect(useSessionStore.getState().session).toBeNull();
});

describe('refreshCachedAccount', () => {
  it('caches the tier that the server reports', async () => {
    const secureStore = await signInOnFreeTier();
    await refreshCachedAccount(
      createAccountClient(async () => PAID_ACCOUNT),
      secureStore,
    );
    expect(useSessionStore.getState().session?.account.tier).toBe('paid');
  });

  it('keeps a purchase that was verified while its request ran', async () => {
    const secureStore = await signInOnFreeTier();
    const apiClient = createAccountClient(async () => {
      await saveAccount(secureStore, PAID_ACCOUNT);
      return FREE_SESSION.account;
    });
    await refreshCachedAccount(apiClient, secureStore);
    expect(useSessionStore.getState().session?.account.tier).toBe('paid');
  });
});
