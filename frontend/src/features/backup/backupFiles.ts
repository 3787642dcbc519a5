import { readPreference } from '@/database/preferences';
import type { AccountScope } from '@/database/scope';
import { getAccountDirectory } from '@/features/storage/accountFiles';
import type { FileStore } from '@/services/fileStore';

import { RESTORE_SNAPSHOT } from './backupPreferences';

export function getExportDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/exports`;
}

export async function requireFileUri(fileStore: FileStore, path: string): Promise<string> {
  const uri = await fileStore.findUri(path);
  if (uri === null) throw new Error(`No file exists at path ${path}`);
  return uri;
}

/** Deletes earlier exports and whatever an interrupted job left. The current snapshot stays. */
export async function deleteStaleExports(
  { accountId, database }: AccountScope,
  fileStore: FileStore,
): Promise<void> {
  const files = await fileStore.listFiles(getExportDirectory(accountId));
  const snapshot = await readPreference(database, RESTORE_SNAPSHOT);
  for (const { path } of files) if (path !== snapshot?.path) await fileStore.deleteFile(path);
}
