import { randomUUID } from 'node:crypto';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@phrasefinch/contract/auth';
import dayjs from 'dayjs';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { hashSignInCode } from './hashes';
import { signInCodes } from './schema';
import type { Database } from '../database/connection';

export const MAX_ATTEMPT_COUNT = 5;

interface SignInCode {
  email: string;
  code: string;
}

export async function replaceSignInCode(
  database: Database,
  { email, code }: SignInCode,
  now: Date,
): Promise<void> {
  const salt = randomUUID();
  const values = {
    salt,
    codeHash: await hashSignInCode(code, salt),
    attemptCount: 0,
    expiresAt: dayjs(now).add(SIGN_IN_CODE_LIFETIME_MINUTES, 'minute').toDate(),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/**
 * Returns true once for a right code. The attempt is counted before the code is compared, so
 * simultaneous requests cannot exceed MAX_ATTEMPT_COUNT.
 */
export async function redeemSignInCode(
  database: Database,
  { email, code }: SignInCode,
  now: Date,
): Promise<boolean> {
  const hasEmail = eq(signInCodes.email, email);
  const [attempt] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmail,
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({ salt: signInCodes.salt });
  if (!attempt) return false;

  const codeHash = await hashSignInCode(code, attempt.salt);
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(hasEmail, eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteSignInCode(database: Database, email: string): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.email, email));
}
