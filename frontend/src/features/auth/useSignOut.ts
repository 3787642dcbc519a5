import { createApiClient } from '@/api/apiClient';
import { revokeSession } from '@/api/auth';
import { showToast } from '@/components/Toast';
import { describeError } from '@/i18n/describeError';
import { useServices } from '@/services/services';

import { clearSession, useSessionStore } from './sessionStore';

/** Returns a function that signs out at once, online or not. The account's data stays on the phone. */
export function useSignOut(): () => void {
  const { apiUrl, fetch, secureStore } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  return function signOut() {
    // Offline, the token is only forgotten, and the server removes its session when it expires.
    void Promise.allSettled([revokeSession(createApiClient({ apiUrl, fetch, token }))]);
    clearSession(secureStore).catch((error: unknown) => showToast(describeError(error), 'danger'));
  };
}
