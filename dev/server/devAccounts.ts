import { accounts } from '@phrasefinch/backend/accounts/schema';
import { rateLimitWindows, signInCodes } from '@phrasefinch/backend/auth/schema';
import type { Database } from '@phrasefinch/backend/database/connection';
import { sql } from 'drizzle-orm';

import { DEMO_ACCOUNT_ID, DEMO_EMAIL } from './demoAccount';

const PAID_UNTIL = new Date('2099-12-31T12:00:00Z');

/** Gives the account of `email` the paid tier, and creates it if it does not exist. */
export async function savePaidAccount(database: Database, email: string): Promise<void> {
  const id = email === DEMO_EMAIL ? DEMO_ACCOUNT_ID : undefined;
  await database
    .insert(accounts)
    .values({ id, authSubject: email, createdAt: new Date(), paidUntil: PAID_UNTIL })
    .onConflictDoUpdate({ target: accounts.authSubject, set: { paidUntil: PAID_UNTIL } });
}

export async function deleteAllAccounts(database: Database): Promise<void> {
  await database.execute(sql`TRUNCATE ${accounts}, ${signInCodes}, ${rateLimitWindows} CASCADE`);
}
