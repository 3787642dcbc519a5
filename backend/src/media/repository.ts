import { and, eq, isNull, lt, ne, or, sum } from 'drizzle-orm';

import { mediaFiles, type MediaFileRow } from './schema';
import { accounts } from '../accounts/schema';
import type { Database } from '../database/connection';

/** Blocks other reservations of the account, in every process, until `transaction` ends. */
export async function lockAccount(transaction: Database, accountId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  return rows.length > 0;
}

/** Sums the stored files and the reservations of uploads in progress. */
export async function getUsedBytes(database: Database, accountId: string): Promise<number> {
  const [row] = await database
    .select({ usedBytes: sum(mediaFiles.sizeBytes) })
    .from(mediaFiles)
    .where(and(eq(mediaFiles.accountId, accountId), ne(mediaFiles.status, 'deleted')));
  return Number(row?.usedBytes ?? 0);
}

export async function insertUpload(
  database: Database,
  values: Pick<MediaFileRow, 'key' | 'accountId' | 'sizeBytes' | 'leaseExpiresAt'>,
): Promise<void> {
  await database.insert(mediaFiles).values({ ...values, status: 'uploading' });
}

/** Returns false if the upload was cancelled by the cleanup job or by account deletion. */
export async function updateUpload(
  database: Database,
  { accountId, key }: { accountId: string; key: string },
  values: Partial<Omit<MediaFileRow, 'key' | 'accountId'>>,
): Promise<boolean> {
  const rows = await database
    .update(mediaFiles)
    .set(values)
    .where(
      and(
        eq(mediaFiles.key, key),
        eq(mediaFiles.accountId, accountId),
        eq(mediaFiles.status, 'uploading'),
      ),
    )
    .returning({ key: mediaFiles.key });
  return rows.length > 0;
}

function matchStoredFiles(accountId: string) {
  return and(eq(mediaFiles.accountId, accountId), eq(mediaFiles.status, 'stored'));
}

export async function findStoredFile(
  database: Database,
  accountId: string,
  key: string,
): Promise<MediaFileRow | undefined> {
  const [row] = await database
    .select()
    .from(mediaFiles)
    .where(and(matchStoredFiles(accountId), eq(mediaFiles.key, key)));
  return row;
}

export async function markFileDeleted(database: Database, key: string): Promise<void> {
  await database.update(mediaFiles).set({ status: 'deleted' }).where(eq(mediaFiles.key, key));
}

/** Returns the keys of the marked files. */
export async function markAccountFilesDeleted(
  database: Database,
  accountId: string,
): Promise<string[]> {
  const rows = await database
    .update(mediaFiles)
    .set({ status: 'deleted' })
    .where(matchStoredFiles(accountId))
    .returning({ key: mediaFiles.key });
  return rows.map((row) => row.key);
}

/** Marks uploads whose lease has expired, and stored files whose account no longer exists. */
export async function markOrphanedFilesDeleted(database: Database, now: Date): Promise<void> {
  await database
    .update(mediaFiles)
    .set({ status: 'deleted' })
    .where(
      or(
        and(eq(mediaFiles.status, 'uploading'), lt(mediaFiles.leaseExpiresAt, now)),
        and(eq(mediaFiles.status, 'stored'), isNull(mediaFiles.accountId)),
      ),
    );
}

export async function listDeletedKeys(database: Database): Promise<string[]> {
  const rows = await database
    .select({ key: mediaFiles.key })
    .from(mediaFiles)
    .where(eq(mediaFiles.status, 'deleted'));
  return rows.map((row) => row.key);
}

export async function deleteFileRow(database: Database, key: string): Promise<void> {
  await database.delete(mediaFiles).where(eq(mediaFiles.key, key));
}
