import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useState } from 'react';

import { ApiError, hasErrorCode } from '@/api/apiError';
import { submitReceipt } from '@/api/billing';
import { useIsOnline } from '@/api/connectivity';
import { useDatabaseMutation } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';
import { saveAccount } from '@/features/auth/sessionStore';
import { useServices } from '@/services/services';

type CheckoutRequest = { action: 'purchase'; offerId: string } | { action: 'restore' };
type CheckoutOutcome = 'subscribed' | 'cancelled' | 'nothingToRestore';

function describeCheckoutError(error: Error): string {
  if (hasErrorCode(error, 'receiptInUse')) return i18next.t('billing.receiptInUse');
  if (hasErrorCode(error, 'invalidReceipt')) return i18next.t('billing.invalidReceipt');
  // Only the step after the payment calls the backend.
  return i18next.t(error instanceof ApiError ? 'billing.notActivated' : 'billing.purchaseFailed');
}

/** The store's offers, and whether the store already knows of a subscription. */
export function useStoreOffers() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['storeOffers'],
    queryFn: async () => ({
      offers: await billing.getOffers(),
      storeTier: await billing.currentTier(),
    }),
    enabled: isOnline,
    gcTime: 0,
  });
}

/** Buys or restores a subscription, then has the backend verify its receipt. */
export function useCheckout() {
  const { billing, secureStore } = useServices();
  const { apiClient } = useAccount();
  const [outcome, setOutcome] = useState<CheckoutOutcome>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [latestAction, setLatestAction] = useState<CheckoutRequest['action']>();

  async function redeemReceipt(receipt: string): Promise<CheckoutOutcome> {
    await saveAccount(secureStore, await submitReceipt(apiClient, { receipt }));
    return 'subscribed';
  }

  async function runCheckout(request: CheckoutRequest): Promise<CheckoutOutcome> {
    setLatestAction(request.action);
    setOutcome(undefined);
    setErrorMessage(undefined);
    if (request.action === 'restore') {
      const receipt = await billing.restore();
      return receipt ? redeemReceipt(receipt) : 'nothingToRestore';
    }
    const result = await billing.purchase(request.offerId);
    return result.status === 'purchased' ? redeemReceipt(result.receipt) : 'cancelled';
  }

  const { mutate, isPending } = useDatabaseMutation(runCheckout, {
    onSuccess: setOutcome,
    onError: (error) => setErrorMessage(describeCheckoutError(error)),
  });

  return {
    startCheckout: mutate,
    pendingAction: isPending ? latestAction : undefined,
    outcome,
    errorMessage,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
