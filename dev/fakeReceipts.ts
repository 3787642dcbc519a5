// The app's fake billing imports this module on Hermes, so it has no runtime imports.
import type {
  ReceiptVerifier,
  VerifiedReceipt,
} from '@phrasefinch/backend/billing/receiptVerifier';

const RECEIPT_PATTERN = /^fake-receipt:(\d{1,14}):([ -~]{1,200})$/;

/** Returns a receipt that only `createFakeReceiptVerifier` accepts. */
export function createFakeReceipt({ subscriptionId, expiresAt }: VerifiedReceipt): string {
  return `fake-receipt:${expiresAt.getTime()}:${subscriptionId}`;
}

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    verifyReceipt: async (receipt) => {
      const [, expiresAtMs, subscriptionId] = RECEIPT_PATTERN.exec(receipt) ?? [];
      return subscriptionId ? { subscriptionId, expiresAt: new Date(Number(expiresAtMs)) } : null;
    },
  };
}
