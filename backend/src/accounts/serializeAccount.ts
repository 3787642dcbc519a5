import type { Account } from '@phrasefinch/contract/account';

import type { AccountRow } from './schema';

/** Returns the account as the API shows it at `now`: an expired subscription is the free tier. */
export function serializeAccount(row: AccountRow, now: Date): Account {
  const paidUntil = row.paidUntil && row.paidUntil > now ? row.paidUntil.toISOString() : null;
  return {
    id: row.id,
    authSubject: row.authSubject,
    createdAt: row.createdAt.toISOString(),
    tier: paidUntil ? 'paid' : 'free',
    paidUntil,
    aiStyle: row.aiStyle,
    timeZone: row.timeZone,
  };
}
