import { readPreference } from '@/database/preferences';
import { useDatabaseQuery } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';

import { LAST_BACKUP_TIME } from './backupPreferences';

export function useLastBackupTime(): number | null {
  const { database } = useAccount().scope;
  return (
    useDatabaseQuery(['lastBackupTime'], () => readPreference(database, LAST_BACKUP_TIME)).data ??
    null
  );
}
