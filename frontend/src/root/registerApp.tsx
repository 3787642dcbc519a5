import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { initializeI18n } from '@/i18n/i18n';
import { initializeCrashReporting } from '@/services/crashReporting';
import type { Services } from '@/services/services';

import { App } from './App';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  initializeCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
  initializeI18n();
  registerRootComponent(() => <App services={services} />);
}
