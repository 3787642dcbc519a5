import { eq, sql } from 'drizzle-orm';

import type { VerifiedReceipt } from './receiptVerifier';
import { subscriptions } from './schema';
import { type AccountRow, accounts } from '../accounts/schema';
import type { Database } from '../database/connection';

/**
 * Binds the subscription to the account and extends the account's paid tier. An older receipt
 * never shortens it. Returns undefined when the subscription belongs to another account.
 */
export function claimSubscription(
  database: Database,
  accountId: string,
  { subscriptionId, expiresAt }: VerifiedReceipt,
): Promise<AccountRow | undefined> {
  return database.transaction(async (transaction) => {
    const [subscription] = await transaction
      .insert(subscriptions)
      .values({ id: subscriptionId, accountId, expiresAt })
      .onConflictDoUpdate({
        target: subscriptions.id,
        set: { expiresAt: sql`greatest(${subscriptions.expiresAt}, ${expiresAt})` },
        setWhere: eq(subscriptions.accountId, accountId),
      })
      .returning();
    if (!subscription) return undefined;

    const [account] = await transaction
      .update(accounts)
      .set({ paidUntil: sql`greatest(${accounts.paidUntil}, ${expiresAt})` })
      .where(eq(accounts.id, accountId))
      .returning();
    return account;
  });
}
