import { eq, isNotNull, or } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from '@/database/accountDatabase';
import { createId } from '@/database/createId';
import { insertRows } from '@/database/insertRows';
import { createItemCountTriggers, dropItemCountTriggers } from '@/database/itemCountTriggers';
import { writePreference } from '@/database/preferences';
import { directions } from '@/database/schema/directions';
import { materials, pendingMediaDeletions } from '@/database/schema/materials';
import { preferences } from '@/database/schema/preferences';
import type { AccountScope } from '@/database/scope';
import { getMediaDirectory } from '@/features/storage/accountFiles';

import { getExportDirectory } from './backupFiles';
import { BACKUP_TABLES, type BackupHeader, TABLE_NAMES } from './backupFormat';
import { RESTORE_SNAPSHOT } from './backupPreferences';
import { type BackupSource, readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

function listMediaLocations(transaction: Queryable) {
  const { id, localUri, remoteKey } = materials;
  return transaction
    .select({ id, localUri, remoteKey })
    .from(materials)
    .where(or(isNotNull(localUri), isNotNull(remoteKey)));
}

type MediaLocation = Awaited<ReturnType<typeof listMediaLocations>>[number];

function isInMediaDirectory(path: string, accountId: string): boolean {
  const prefix = `${getMediaDirectory(accountId)}/`;
  return path.startsWith(prefix) && FILE_NAME_PATTERN.test(path.slice(prefix.length));
}

/** Points restored materials at the files that this account has now, and at nothing outside it. */
async function relinkMedia(
  transaction: Queryable,
  accountId: string,
  header: BackupHeader,
  previousLocations: MediaLocation[],
): Promise<void> {
  for (const { id, localUri, remoteKey } of await listMediaLocations(transaction)) {
    const previous = previousLocations.find((location) => location.id === id);
    const ownLocalUri =
      localUri !== null && isInMediaDirectory(localUri, accountId) ? localUri : null;
    const ownRemoteKey = header.accountId === accountId ? remoteKey : null;
    await transaction
      .update(materials)
      .set({
        localUri: previous?.localUri ?? ownLocalUri,
        remoteKey: previous?.remoteKey ?? ownRemoteKey,
      })
      .where(eq(materials.id, id));
  }
}

/** Replaces all of the account's rows by a backup's, or none. Existing data is first saved as a snapshot. */
export function restoreBackup(
  scope: AccountScope,
  { fileStore, uri, onProgress }: BackupSource,
): Promise<void> {
  const { accountId } = scope;
  return scope.database.runTransaction(async (transaction) => {
    const previousLocations = await listMediaLocations(transaction);
    const pendingDeletions = await transaction.select().from(pendingMediaDeletions);
    const hasData = (await transaction.$count(directions)) > 0;
    const snapshotShare = hasData ? 0.5 : 0;
    const path = `${getExportDirectory(accountId)}/snapshot-${createId()}.txt`;
    if (hasData)
      await writeBackup(transaction, scope, {
        fileStore,
        path,
        onProgress: (progress) => onProgress(progress * snapshotShare),
      });

    // The backup has the item counts, which the triggers would add a second time.
    await dropItemCountTriggers(transaction);
    for (const name of [...TABLE_NAMES].reverse()) await transaction.delete(BACKUP_TABLES[name]);
    const header = await readBackup(
      {
        fileStore,
        uri,
        onProgress: (progress) => onProgress(snapshotShare + progress * (1 - snapshotShare)),
      },
      ({ table, rows }) => insertRows<SQLiteTable>(transaction, BACKUP_TABLES[table], rows),
    );
    await createItemCountTriggers(transaction);
    await transaction.update(directions).set({ accountId });
    await relinkMedia(transaction, accountId, header, previousLocations);

    // Nothing else refers to these server files, so a lost key could never be deleted.
    for (const deletion of pendingDeletions)
      await transaction.insert(pendingMediaDeletions).values(deletion).onConflictDoNothing();
    // The backup's own entry names a snapshot of another time or another phone.
    await transaction.delete(preferences).where(eq(preferences.key, RESTORE_SNAPSHOT.key));
    if (hasData) {
      const mediaPaths = previousLocations.flatMap(({ localUri }) => localUri ?? []);
      await writePreference(transaction, RESTORE_SNAPSHOT, {
        path,
        createdAt: scope.getNow(),
        mediaPaths,
      });
    }
  });
}
