import { and, desc, eq, inArray, isNotNull, notInArray, type SQL, sql } from 'drizzle-orm';

import { readPreference } from '@/database/preferences';
import { type Material, materials, pendingMediaDeletions } from '@/database/schema/materials';
import type { AccountScope } from '@/database/scope';
import { RESTORE_SNAPSHOT } from '@/features/backup/backupPreferences';

import { getThumbnailPath } from './accountFiles';

export const MEDIA_TYPES: Material['type'][] = ['audio', 'video', 'image'];

export type MaterialSelector = { materialId: string } | { directionId: string };

function createCondition(selector: MaterialSelector): SQL {
  return 'materialId' in selector
    ? eq(materials.id, selector.materialId)
    : eq(materials.directionId, selector.directionId);
}

/** Storage belongs to the account, so these queries span its directions. */
export function createStorageRepository({ accountId, database }: AccountScope) {
  const hasRemoteKey = isNotNull(materials.remoteKey);

  /** Largest first. */
  function listMediaMaterials(selector?: MaterialSelector): Promise<Material[]> {
    return database
      .select()
      .from(materials)
      .where(and(inArray(materials.type, MEDIA_TYPES), selector && createCondition(selector)))
      .orderBy(desc(materials.sizeBytes), materials.id);
  }

  /** One transaction, because a restore moves paths between the materials and its snapshot. */
  function listUsedPaths(): Promise<string[]> {
    return database.runTransaction(async (transaction) => {
      const rows = await transaction
        .select({ id: materials.id, localUri: materials.localUri })
        .from(materials);
      const snapshot = await readPreference(transaction, RESTORE_SNAPSHOT);
      return [
        ...rows.flatMap(({ localUri }) => localUri ?? []),
        ...rows.map(({ id }) => getThumbnailPath(accountId, id)),
        ...(snapshot?.mediaPaths ?? []),
      ];
    });
  }

  /** Returns false if the material no longer exists. */
  async function updateLocation(
    materialId: string,
    location: Pick<Material, 'localUri'> | Pick<Material, 'remoteKey'>,
  ): Promise<boolean> {
    const rows = await database
      .update(materials)
      .set(location)
      .where(eq(materials.id, materialId))
      .returning({ id: materials.id });
    return rows.length > 0;
  }

  async function addPendingDeletion(remoteKey: string, sizeBytes: number): Promise<void> {
    await database
      .insert(pendingMediaDeletions)
      .values({ remoteKey, sizeBytes })
      .onConflictDoNothing();
  }

  /** Call before deleting the rows, so that a crash afterwards cannot lose their keys. */
  async function addPendingDeletions(selector: MaterialSelector): Promise<void> {
    await database
      .insert(pendingMediaDeletions)
      .select(
        sql`SELECT ${materials.remoteKey}, ${materials.sizeBytes} FROM ${materials} WHERE ${and(hasRemoteKey, createCondition(selector))}`,
      )
      .onConflictDoNothing();
  }

  /** Leaves out a key that a material uses, as after an interrupted deletion or a restore. */
  function listPendingDeletions() {
    const usedKeys = database
      .select({ remoteKey: materials.remoteKey })
      .from(materials)
      .where(hasRemoteKey);
    return database
      .select()
      .from(pendingMediaDeletions)
      .where(notInArray(pendingMediaDeletions.remoteKey, usedKeys));
  }

  async function removePendingDeletion(remoteKey: string): Promise<void> {
    await database
      .delete(pendingMediaDeletions)
      .where(eq(pendingMediaDeletions.remoteKey, remoteKey));
  }

  return {
    listMediaMaterials,
    listUsedPaths,
    updateLocation,
    addPendingDeletion,
    addPendingDeletions,
    listPendingDeletions,
    removePendingDeletion,
  };
}
