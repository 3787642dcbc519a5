import { MAX_MEDIA_BYTES } from '@phrasefinch/contract/limits';

import type { MaterialType } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';
import { createMediaPath, getThumbnailPath } from '@/features/storage/accountFiles';
import { commitNewFile } from '@/features/storage/orphanFiles';
import { createStorageRepository } from '@/features/storage/storageRepository';
import type { FileStore } from '@/services/fileStore';

import {
  createMaterialRepository,
  type MaterialMedia,
  type NewMaterial,
} from './materialRepository';

/** A file outside the account's directory. */
export interface MediaSource {
  uri: string;
  /** Without the dot. */
  fileExtension: string | null;
  mimeType: string | null;
  durationMs?: number;
  thumbnailUri?: string | null;
}

export interface MaterialImport extends Omit<NewMaterial, 'media'> {
  source?: MediaSource;
}

export class MediaTooLargeError extends RangeError {
  override name = 'MediaTooLargeError';
}

/** Copies `source` into the account's directory. `writeRow` returns the id of its material. */
async function storeMedia(
  { accountId }: DirectionScope,
  fileStore: FileStore,
  { uri, thumbnailUri, ...metadata }: MediaSource,
  writeRow: (media: MaterialMedia) => Promise<string>,
): Promise<string> {
  const localUri = createMediaPath(accountId, metadata.fileExtension);
  const materialId = await commitNewFile(fileStore, localUri, async () => {
    const sizeBytes = await fileStore.copyFile(uri, localUri);
    // Some Android providers do not tell the size when the file is picked.
    if (sizeBytes > MAX_MEDIA_BYTES) {
      throw new MediaTooLargeError(
        `sizeBytes must be at most ${MAX_MEDIA_BYTES}, received ${sizeBytes}`,
      );
    }
    const { fileExtension, mimeType, durationMs } = metadata;
    return writeRow({ localUri, sizeBytes, fileExtension, mimeType, durationMs });
  });
  // The material is complete without a thumbnail.
  if (thumbnailUri) {
    const thumbnailPath = getThumbnailPath(accountId, materialId);
    await Promise.allSettled([fileStore.copyFile(thumbnailUri, thumbnailPath)]);
  }
  return materialId;
}

/** Creates a material with a copy of its file, and returns its id. A failure leaves no row or file. */
export function importMaterial(
  scope: DirectionScope,
  fileStore: FileStore,
  { source, ...material }: MaterialImport,
): Promise<string> {
  const { createMaterial } = createMaterialRepository(scope);
  if (!source) return createMaterial(material);
  return storeMedia(scope, fileStore, source, (media) => createMaterial({ ...material, media }));
}

/** Gives a material a file: its first, or one in place of a file that is no longer on the phone. */
export async function attachMedia(
  scope: DirectionScope,
  fileStore: FileStore,
  { materialId, type, source }: { materialId: string; type: MaterialType; source: MediaSource },
): Promise<void> {
  await storeMedia(scope, fileStore, source, async (media) => {
    await createStorageRepository(scope).addPendingDeletions({ materialId });
    await createMaterialRepository(scope).setMedia(materialId, type, media);
    return materialId;
  });
}
