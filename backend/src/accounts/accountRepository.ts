import type { AccountUpdate } from '@phrasefinch/contract/account';
import { eq } from 'drizzle-orm';

import { type AccountRow, accounts } from './schema';
import type { Database } from '../database/connection';

/** Returns the account of `values.authSubject`. The other values apply only to a new account. */
export async function findOrCreateAccount(
  database: Database,
  values: typeof accounts.$inferInsert,
): Promise<AccountRow> {
  // DO NOTHING would return no row for an existing account.
  const [row] = await database
    .insert(accounts)
    .values(values)
    .onConflictDoUpdate({ target: accounts.authSubject, set: { authSubject: values.authSubject } })
    .returning();
  if (!row) throw new Error('The accounts upsert returned no row');
  return row;
}

export async function updateAccount(
  database: Database,
  id: string,
  update: AccountUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await database.update(accounts).set(update).where(eq(accounts.id, id));
}

/** Foreign keys cascade to the account's rows in every other table. */
export async function deleteAccount(database: Database, id: string): Promise<void> {
  await database.delete(accounts).where(eq(accounts.id, id));
}
