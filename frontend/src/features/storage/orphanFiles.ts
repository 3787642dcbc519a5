import type { AccountScope } from '@/database/scope';
import type { FileStore } from '@/services/fileStore';

import { getMediaDirectory, getThumbnailDirectory } from './accountFiles';
import { createStorageRepository } from './storageRepository';

const uncommittedPaths = new Set<string>();

/**
 * Runs a `task` that writes the file at `path` and then the row that refers to it. The file is
 * deleted if the task fails, and is exempt from `deleteOrphanFiles` while the task runs.
 */
export async function commitNewFile<Result>(
  fileStore: FileStore,
  path: string,
  task: () => Promise<Result>,
): Promise<Result> {
  uncommittedPaths.add(path);
  try {
    return await task();
  } catch (error) {
    // A file that cannot be deleted now is an orphan at the next start.
    await Promise.allSettled([fileStore.deleteFile(path)]);
    throw error;
  } finally {
    uncommittedPaths.delete(path);
  }
}

/** Deletes the files that an interrupted import, download or deletion left behind. */
export async function deleteOrphanFiles(scope: AccountScope, fileStore: FileStore): Promise<void> {
  const { accountId } = scope;
  // The order matters: a listed file is either still uncommitted, or its row is read below.
  const files = [
    ...(await fileStore.listFiles(getMediaDirectory(accountId))),
    ...(await fileStore.listFiles(getThumbnailDirectory(accountId))),
  ].filter(({ path }) => !uncommittedPaths.has(path));
  const usedPaths = new Set(await createStorageRepository(scope).listUsedPaths());
  for (const { path } of files) if (!usedPaths.has(path)) await fileStore.deleteFile(path);
}
