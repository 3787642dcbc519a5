import { deleteMedia, downloadMedia, uploadMedia } from '@/api/media';

import { createMediaPath } from './accountFiles';
import { findMediaUri } from './findMediaUri';
import { commitNewFile } from './orphanFiles';
import type { StorageDependencies } from './storageDependencies';
import { createStorageRepository } from './storageRepository';
import type { TransferControls } from './transferStore';

export class MissingFileError extends Error {
  override name = 'MissingFileError';
}

/** Uploads the material's file and stores its remoteKey, unless it already has one. */
export async function uploadMaterial(
  { scope, fileStore, apiClient }: StorageDependencies,
  materialId: string,
  { signal, setProgress }: TransferControls,
): Promise<void> {
  const repository = createStorageRepository(scope);
  const [material] = await repository.listMediaMaterials({ materialId });
  if (!material || material.remoteKey !== null) return;
  if (material.localUri === null || !(await findMediaUri(fileStore, material)))
    throw new MissingFileError(`Material ${materialId} has no local file`);

  const remoteKey = await uploadMedia(apiClient, {
    fileStore,
    path: material.localUri,
    signal,
    onProgress: (sentBytes) => setProgress(sentBytes / material.sizeBytes),
  });
  try {
    if (await repository.updateLocation(materialId, { remoteKey })) return;
    // The material was deleted just as its upload finished.
    await repository.addPendingDeletion(remoteKey, material.sizeBytes);
  } catch (error) {
    // The database is closed or the disk is full, so nothing could ever refer to the server's file.
    await Promise.allSettled([deleteMedia(apiClient, remoteKey)]);
    throw error;
  }
}

/** Downloads the material's server copy. The row refers to the file only once it is complete. */
export async function downloadMaterial(
  { scope, fileStore, apiClient }: StorageDependencies,
  materialId: string,
  { signal, setProgress }: TransferControls,
): Promise<void> {
  const repository = createStorageRepository(scope);
  const [material] = await repository.listMediaMaterials({ materialId });
  if (!material?.remoteKey) return;
  const { remoteKey, sizeBytes, fileExtension } = material;

  const path = createMediaPath(scope.accountId, fileExtension);
  await commitNewFile(fileStore, path, async () => {
    await downloadMedia(apiClient, remoteKey, {
      fileStore,
      path,
      signal,
      onProgress: (receivedBytes) => setProgress(receivedBytes / sizeBytes),
    });
    if (!(await repository.updateLocation(materialId, { localUri: path })))
      await fileStore.deleteFile(path);
  });
}
