import { useCallback } from 'react';

import { useSessionStore } from '@/features/auth/sessionStore';
import { type PaywallReason, useAppNavigation } from '@/navigation/routes';

let onPaywallClosed: (() => void) | undefined;

function isSubscriber(): boolean {
  return useSessionStore.getState().session?.account.tier === 'paid';
}

/** Called by the paywall when it closes. */
export function settleUpgradeRequest(): void {
  onPaywallClosed?.();
  onPaywallClosed = undefined;
}

/**
 * Returns a function that opens the paywall. It resolves once the paywall has closed: to true if
 * the learner subscribed there, so that the caller continues the blocked action.
 */
export function useUpgradeRequest(): (reason: PaywallReason) => Promise<boolean> {
  const navigation = useAppNavigation();
  return useCallback(
    (reason) => {
      // A double tap must continue the blocked action only once.
      if (onPaywallClosed) return Promise.resolve(false);
      const wasSubscriber = isSubscriber();
      navigation.navigate('Paywall', reason);
      return new Promise((resolve) => {
        onPaywallClosed = () => resolve(!wasSubscriber && isSubscriber());
      });
    },
    [navigation],
  );
}
