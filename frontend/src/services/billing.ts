import type { Tier } from '@phrasefinch/contract/limits';

export interface Offer {
  id: string;
  period: 'month' | 'year';
  /** In the currency's main unit, such as 4.99. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** The app stores' billing. It yields receipts, and only the backend turns one into a tier. */
export interface Billing {
  getOffers: () => Promise<Offer[]>;
  /** Rejects when the payment fails. */
  purchase: (id: string) => Promise<PurchaseResult>;
  /** Returns the receipt of the store account's current subscription, if it has one. */
  restore: () => Promise<string | null>;
  /** The tier according to the store, which the backend may not have verified yet. */
  currentTier: () => Promise<Tier>;
}

/** The billing of a build that is connected to no store. */
export function createUnavailableBilling(): Billing {
  return {
    getOffers: async () => [],
    purchase: (id) => Promise.reject(new Error(`No offer has the id ${id}`)),
    restore: async () => null,
    currentTier: async () => 'free',
  };
}
