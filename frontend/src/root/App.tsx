import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { restoreSession, useSessionStore } from '@/features/auth/sessionStore';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { restoreAppLanguage } from '@/features/settings/appLanguage';
import { reportError } from '@/services/crashReporting';
import { type Services, ServicesContext, useServices } from '@/services/services';

import { AccountRoot } from './AccountRoot';
import { QueryProvider } from './QueryProvider';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <SessionRoot />
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function SessionRoot() {
  const { secureStore } = useServices();
  const session = useSessionStore((state) => state.session);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([restoreSession(secureStore), restoreAppLanguage(secureStore)])
      .catch(reportError)
      .then(() => {
        setIsRestored(true);
        hideSplashScreen();
      });
  }, [secureStore]);

  if (!isRestored) return null;
  if (session) return <AccountRoot key={session.account.id} session={session} />;
  return (
    <QueryProvider>
      <SignInScreen />
    </QueryProvider>
  );
}
