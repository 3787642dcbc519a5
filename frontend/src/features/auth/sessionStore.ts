import type { Account } from '@phrasefinch/contract/account';
import { type Session, sessionSchema } from '@phrasefinch/contract/auth';
import pLimit from 'p-limit';
import { create } from 'zustand';

import { setCrashReportingAccount } from '@/services/crashReporting';
import type { SecureStore } from '@/services/secureStore';

const SESSION_KEY = 'session';

interface SessionState {
  session: Session | null;
  /** The server refused the token. Local work goes on while the app asks for a new code. */
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, isExpired: false }));

// An account that is saved during a sign-out would otherwise store the deleted session again.
const runExclusively = pLimit(1);

function setSession(session: Session | null): void {
  setCrashReportingAccount(session?.account.id);
  useSessionStore.setState({ session, isExpired: false });
}

/** Loads the stored session. It includes the account, so the app starts with the server down. */
export async function restoreSession(secureStore: SecureStore): Promise<void> {
  const storedSession = await secureStore.readValue(SESSION_KEY);
  setSession(storedSession ? sessionSchema.parse(JSON.parse(storedSession)) : null);
}

export function saveSession(secureStore: SecureStore, session: Session): Promise<void> {
  return runExclusively(async () => {
    await secureStore.writeValue(SESSION_KEY, JSON.stringify(session));
    setSession(session);
  });
}

/** Caches the server's view of the account, unless another account has signed in meanwhile. */
export function saveAccount(secureStore: SecureStore, account: Account): Promise<void> {
  return runExclusively(async () => {
    const { session } = useSessionStore.getState();
    if (session?.account.id !== account.id) return;
    if (JSON.stringify(session.account) === JSON.stringify(account)) return;
    const updatedSession = { token: session.token, account };
    useSessionStore.setState({ session: updatedSession });
    await secureStore.writeValue(SESSION_KEY, JSON.stringify(updatedSession));
  });
}

export function clearSession(secureStore: SecureStore): Promise<void> {
  return runExclusively(async () => {
    await secureStore.deleteValue(SESSION_KEY);
    setSession(null);
  });
}

/** Ignores a late 401 for a token that is no longer the current one. */
export function markSessionExpired(token: string): void {
  if (useSessionStore.getState().session?.token === token)
    useSessionStore.setState({ isExpired: true });
}
