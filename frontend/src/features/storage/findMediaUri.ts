import type { Material } from '@/database/schema/materials';
import type { FileStore } from '@/services/fileStore';

/** Returns a playable URI, or null if the material has no file on this phone. */
export async function findMediaUri(
  fileStore: FileStore,
  { localUri }: Pick<Material, 'localUri'>,
): Promise<string | null> {
  return localUri === null ? null : fileStore.findUri(localUri);
}
