import { createHash, randomBytes } from 'node:crypto';

import dayjs from 'dayjs';
import { and, eq, gt } from 'drizzle-orm';

import { sessions } from './schema';
import { type AccountRow, accounts } from '../accounts/schema';
import type { Database } from '../database/connection';

const SESSION_LIFETIME_DAYS = 365;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Database,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = dayjs(now).add(SESSION_LIFETIME_DAYS, 'day').toDate();
  await database.insert(sessions).values({ tokenHash: hashToken(token), accountId, expiresAt });
  return token;
}

export async function findSessionAccount(
  database: Database,
  token: string,
  now: Date,
): Promise<AccountRow | undefined> {
  const [row] = await database
    .select({ account: accounts })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, now)));
  return row?.account;
}
