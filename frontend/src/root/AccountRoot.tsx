import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { Session } from '@phrasefinch/contract/auth';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { createApiClient } from '@/api/apiClient';
import { ConfirmationHost } from '@/components/Confirmation';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import type { AccountScope } from '@/database/scope';
import { AccountContext } from '@/features/auth/accountContext';
import { markSessionExpired } from '@/features/auth/sessionStore';
import { useAccountRefresh } from '@/features/auth/useAccountRefresh';
import { useActiveDirectionStore } from '@/features/directions/activeDirection';
import { useReminderCancellation } from '@/features/reminders/useReminderCancellation';
import { RootStack } from '@/navigation/RootStack';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';
import { useServices } from '@/services/services';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { QueryProvider } from './QueryProvider';
import { useAccountDatabase } from './useAccountDatabase';

/** Opens the signed-in account's database and shows the app on it. */
export function AccountRoot({ session }: { session: Session }) {
  const { state, reopenDatabase } = useAccountDatabase(session.account.id);
  useReminderCancellation();

  switch (state.status) {
    case 'opening':
      return (
        <Screen>
          <Skeleton isPadded />
        </Screen>
      );
    case 'failed':
      return <DatabaseErrorScreen error={state.error} onRetry={reopenDatabase} />;
    case 'open':
      return <OpenAccount session={session} scope={state.scope} />;
  }
}

function OpenAccount({
  session: { token, account },
  scope,
}: {
  session: Session;
  scope: AccountScope;
}) {
  const { apiUrl, fetch } = useServices();
  const navigationTheme = useNavigationTheme();
  const { direction, restartCount } = useActiveDirectionStore();
  const apiClient = useMemo(
    () =>
      createApiClient({ apiUrl, fetch, token, onUnauthorized: () => markSessionExpired(token) }),
    [apiUrl, fetch, token],
  );
  const checkConnection = useAccountRefresh(apiClient);
  const accountContext = useMemo(
    () => ({ account, scope, apiClient, checkConnection }),
    [account, scope, apiClient, checkConnection],
  );

  return (
    <AccountContext value={accountContext}>
      {/* The key discards every screen and cached query of the previous direction. */}
      <QueryProvider key={`${direction?.id}:${restartCount}`}>
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <BottomSheetModalProvider>
            <RootStack hasDirection={direction !== null} />
            <ConfirmationHost />
          </BottomSheetModalProvider>
        </NavigationContainer>
      </QueryProvider>
    </AccountContext>
  );
}
