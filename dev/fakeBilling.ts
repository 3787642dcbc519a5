import dayjs from 'dayjs';

import { createId } from '@/database/createId';
import type { Billing, Offer } from '@/services/billing';
import type { SecureStore } from '@/services/secureStore';

import { fetchDevState } from './controls/controlClient';
import { createFakeReceipt, createFakeReceiptVerifier } from './fakeReceipts';

const OFFERS: Offer[] = [
  { id: 'plus.yearly', period: 'year', price: 39.99, currency: 'USD' },
  { id: 'plus.monthly', period: 'month', price: 4.99, currency: 'USD' },
];
const RECEIPT_KEY = 'fakeBillingReceipt';
const PURCHASE_DELAY_MS = 800;

interface FakeBillingOptions {
  controlUrl: string;
  getNow: () => number;
  secureStore: SecureStore;
}

/** A store whose purchases succeed, fail or are cancelled as the dev controls say. */
export function createFakeBilling({
  controlUrl,
  getNow,
  secureStore,
}: FakeBillingOptions): Billing {
  async function findCurrentReceipt(): Promise<string | null> {
    const receipt = await secureStore.readValue(RECEIPT_KEY);
    const subscription = receipt && (await createFakeReceiptVerifier().verifyReceipt(receipt));
    return subscription && subscription.expiresAt.getTime() > getNow() ? receipt : null;
  }

  return {
    async getOffers() {
      const { billingOutcome } = await fetchDevState(controlUrl);
      return billingOutcome === 'noOffers' ? [] : OFFERS;
    },
    async purchase(id) {
      const offer = OFFERS.find((candidate) => candidate.id === id);
      if (!offer) throw new Error(`No offer has the id ${id}`);
      await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY_MS));
      const { billingOutcome } = await fetchDevState(controlUrl);
      if (billingOutcome === 'cancel') return { status: 'cancelled' };
      if (billingOutcome !== 'success') throw new Error(`billingOutcome is ${billingOutcome}`);

      const expiresAt = dayjs(getNow()).add(1, offer.period).toDate();
      const receipt = createFakeReceipt({ subscriptionId: createId(), expiresAt });
      await secureStore.writeValue(RECEIPT_KEY, receipt);
      return { status: 'purchased', receipt };
    },
    restore: findCurrentReceipt,
    currentTier: async () => ((await findCurrentReceipt()) ? 'paid' : 'free'),
  };
}
