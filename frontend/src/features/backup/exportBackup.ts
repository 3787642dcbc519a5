import { writePreference } from '@/database/preferences';
import type { AccountScope } from '@/database/scope';
import type { Services } from '@/services/services';

import type { ProgressListener } from './backupFormat';
import { LAST_BACKUP_TIME } from './backupPreferences';
import { shareNewFile } from './shareNewFile';
import { writeBackup } from './writeBackup';

/** Writes a backup and opens the share sheet with it. */
export function exportBackup(
  scope: AccountScope,
  services: Pick<Services, 'fileStore' | 'shareSheet'>,
  onProgress: ProgressListener,
): Promise<void> {
  return shareNewFile(scope, services, 'backup', (path) =>
    scope.database.runTransaction(async (transaction) => {
      // Written first, so that a phone restored from this file knows of it too.
      await writePreference(transaction, LAST_BACKUP_TIME, scope.getNow());
      await writeBackup(transaction, scope, { fileStore: services.fileStore, path, onProgress });
    }),
  );
}
