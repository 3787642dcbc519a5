import { hasErrorCode } from '@/api/apiError';
import { deleteMedia } from '@/api/media';
import type { Material } from '@/database/schema/materials';

import { getThumbnailPath } from './accountFiles';
import type { StorageDependencies } from './storageDependencies';
import { createStorageRepository, type MaterialSelector } from './storageRepository';
import { cancelTransfer } from './transferStore';

/** Deletes the recorded server files. It stops at the first failure, which keeps the rest recorded. */
export async function deletePendingServerFiles({
  scope,
  apiClient,
}: StorageDependencies): Promise<void> {
  const repository = createStorageRepository(scope);
  for (const { remoteKey } of await repository.listPendingDeletions()) {
    await deleteMedia(apiClient, remoteKey).catch((error: unknown) => {
      if (!hasErrorCode(error, 'notFound')) throw error;
    });
    await repository.removePendingDeletion(remoteKey);
  }
}

/**
 * Runs `deleteRows`, deletes the local files of those materials, and records their server files
 * for `deletePendingServerFiles`.
 */
export async function deleteWithMedia(
  { scope, fileStore }: StorageDependencies,
  selector: MaterialSelector,
  deleteRows: () => Promise<void>,
): Promise<void> {
  const repository = createStorageRepository(scope);
  const mediaMaterials = await repository.listMediaMaterials(selector);
  for (const { id } of mediaMaterials) cancelTransfer(id);
  await repository.addPendingDeletions(selector);
  await deleteRows();
  const paths = mediaMaterials.flatMap(({ id, localUri }) => [
    getThumbnailPath(scope.accountId, id),
    ...(localUri === null ? [] : [localUri]),
  ]);
  // A file that cannot be deleted now is an orphan at the next start.
  await Promise.allSettled(paths.map((path) => fileStore.deleteFile(path)));
}

/** Deletes the phone's copy of each material's file. Its lines, items and server copy stay. */
export async function deleteLocalMedia(
  { scope, fileStore }: StorageDependencies,
  materials: Material[],
): Promise<void> {
  const repository = createStorageRepository(scope);
  for (const { id, localUri } of materials) {
    if (localUri === null) continue;
    cancelTransfer(id);
    // The file goes first: on a full disk, the database cannot write until there is space.
    await fileStore.deleteFile(localUri);
    await repository.updateLocation(id, { localUri: null });
  }
}
