import type { Session } from '@phrasefinch/contract/auth';
import type { Tier } from '@phrasefinch/contract/limits';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setIsOnline } from '@/api/connectivity';
import type { AccountScope } from '@/database/scope';
import { saveSession } from '@/features/auth/sessionStore';
import { initializeI18n } from '@/i18n/i18n';
import { App } from '@/root/App';
import type { Services } from '@/services/services';

import { createTestServices } from './testServices';

interface SignedInOptions {
  tier?: Tier;
  /** A session of a test backend. The default is a stored session with no server behind it. */
  session?: Session;
  services?: Partial<Services>;
}

export function createStoredSession(id: string, tier: Tier): Session {
  const paidUntil = tier === 'paid' ? '2099-01-01T00:00:00.000Z' : null;
  return {
    token: 'stored-token',
    account: {
      id,
      authSubject: 'learner@example.com',
      createdAt: '2027-01-01T00:00:00.000Z',
      tier,
      paidUntil,
      aiStyle: 'balanced',
      timeZone: 'UTC',
    },
  };
}

export function renderApp(services: Services): void {
  initializeI18n();
  setIsOnline(true);
  render(<App services={services} />);
}

/** Renders the whole app on the database and clock of `scope`, and waits for its first screen. */
export async function renderSignedInApp(
  scope: AccountScope,
  options: SignedInOptions = {},
): Promise<Services> {
  const { tier = 'free', session = createStoredSession(scope.accountId, tier) } = options;
  const services = createTestServices({
    getNow: scope.getNow,
    databaseFiles: {
      openDatabase: async () => scope.database,
      deleteDatabase: async () => undefined,
    },
    ...options.services,
  });
  await saveSession(services.secureStore, session);
  renderApp(services);
  await screen.findAllByRole('heading');
  return services;
}

/** Waits for the enabled control with this role and name, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
