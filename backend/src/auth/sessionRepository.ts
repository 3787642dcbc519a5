import { randomBytes } from 'node:crypto';

import dayjs from 'dayjs';
import { and, eq, gt } from 'drizzle-orm';

import { calculateSha256 } from './hashes';
import { sessions } from './schema';
import { type AccountRow, accounts } from '../accounts/schema';
import type { Database } from '../database/connection';

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_DAYS = 365;
const SESSION_RENEWAL_INTERVAL_DAYS = 1;

function calculateExpiry(now: Date): Date {
  return dayjs(now).add(SESSION_LIFETIME_DAYS, 'day').toDate();
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Database,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: calculateSha256(token), accountId, expiresAt: calculateExpiry(now) });
  return token;
}

/** Returns the account of an unexpired session, and extends that session at most once a day. */
export async function resumeSession(
  database: Database,
  token: string,
  now: Date,
): Promise<AccountRow | undefined> {
  const hasToken = eq(sessions.tokenHash, calculateSha256(token));
  const [session] = await database
    .select({ account: accounts, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(hasToken, gt(sessions.expiresAt, now)));
  if (!session) return undefined;

  const expiresAt = calculateExpiry(now);
  if (dayjs(expiresAt).diff(session.expiresAt, 'day') >= SESSION_RENEWAL_INTERVAL_DAYS) {
    await database.update(sessions).set({ expiresAt }).where(hasToken);
  }
  return session.account;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, calculateSha256(token)));
}
