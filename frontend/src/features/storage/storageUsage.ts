import type { Material } from '@/database/schema/materials';
import type { AccountScope } from '@/database/scope';
import type { FileStore } from '@/services/fileStore';

import { getMediaDirectory } from './accountFiles';
import { createStorageRepository } from './storageRepository';

export interface MediaUsage {
  material: Material;
  /** The file's size on disk, or null if it is not on this phone. */
  localSizeBytes: number | null;
}

/** Lists the account's media that is on this phone or on the server, largest first. */
export async function listMediaUsage(
  scope: AccountScope,
  fileStore: FileStore,
): Promise<MediaUsage[]> {
  const files = await fileStore.listFiles(getMediaDirectory(scope.accountId));
  const sizesByPath = new Map<string | null, number>(
    files.map(({ path, sizeBytes }) => [path, sizeBytes]),
  );
  return (await createStorageRepository(scope).listMediaMaterials())
    .map((material) => ({ material, localSizeBytes: sizesByPath.get(material.localUri) ?? null }))
    .filter(({ material, localSizeBytes }) => localSizeBytes !== null || material.remoteKey);
}

export function sumLocalBytes(usages: MediaUsage[]): number {
  return usages.reduce((total, { localSizeBytes }) => total + (localSizeBytes ?? 0), 0);
}

/** Whether "Delete cached media" covers the file: it is on this phone and has a server copy. */
export function isCachedMedia({ material, localSizeBytes }: MediaUsage): boolean {
  return localSizeBytes !== null && material.remoteKey !== null;
}
