import type { Account } from '@phrasefinch/contract/account';

import type { ReceiptVerifier } from './receiptVerifier';
import { claimSubscription } from './subscriptionRepository';
import { serializeAccount } from '../accounts/serializeAccount';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';

/** Verifies `receipt` with the store and returns the account with its new tier. */
export async function redeemReceipt(
  { database, getNow }: CoreDependencies,
  receiptVerifier: ReceiptVerifier,
  { accountId, receipt }: { accountId: string; receipt: string },
): Promise<Account> {
  const verifiedReceipt = await receiptVerifier.verifyReceipt(receipt).catch((cause: unknown) => {
    throw new HttpError('serviceUnavailable', 'The receipt could not be verified', { cause });
  });
  if (!verifiedReceipt) throw new HttpError('invalidReceipt', 'The store rejected the receipt');

  const now = getNow();
  if (verifiedReceipt.expiresAt <= now) {
    const expiresAt = verifiedReceipt.expiresAt.toISOString();
    throw new HttpError('invalidReceipt', `The receipt expired at ${expiresAt}`);
  }
  const account = await claimSubscription(database, accountId, verifiedReceipt);
  if (!account) throw new HttpError('receiptInUse', 'The receipt belongs to another account');
  return serializeAccount(account, now);
}
