export interface VerifiedReceipt {
  /** The store's id of the purchase. It stays the same across renewals and restores. */
  subscriptionId: string;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store rejects `receipt`. Rejects when the store is unreachable. */
  verifyReceipt: (receipt: string) => Promise<VerifiedReceipt | null>;
}
