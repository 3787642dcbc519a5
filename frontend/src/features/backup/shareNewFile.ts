import dayjs from 'dayjs';

import type { AccountScope } from '@/database/scope';
import type { Services } from '@/services/services';

import { deleteStaleExports, getExportDirectory, requireFileUri } from './backupFiles';

/**
 * Has `writeFile` create a file such as phrasefinch-backup-2027-01-11.txt, then shares it.
 * The file stays until the next export or start, because Android's receiving app reads it later.
 */
export async function shareNewFile(
  scope: AccountScope,
  { fileStore, shareSheet }: Pick<Services, 'fileStore' | 'shareSheet'>,
  subject: string,
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const fileName = `phrasefinch-${subject}-${dayjs(scope.getNow()).format('YYYY-MM-DD')}.txt`;
  const path = `${getExportDirectory(scope.accountId)}/${fileName}`;
  await deleteStaleExports(scope, fileStore);
  try {
    await writeFile(path);
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  }
  await shareSheet.shareTextFile(await requireFileUri(fileStore, path), fileName);
}
