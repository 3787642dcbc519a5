import i18next from 'i18next';
import { useState } from 'react';

import { showToast } from '@/components/Toast';
import { readPreference } from '@/database/preferences';
import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { useAccount } from '@/features/auth/accountContext';
import { restartOnActiveDirection } from '@/features/directions/activeDirection';
import { describeError } from '@/i18n/describeError';
import { useServices } from '@/services/services';

import { deleteStaleExports, requireFileUri } from './backupFiles';
import type { BackupHeader } from './backupFormat';
import { RESTORE_SNAPSHOT } from './backupPreferences';
import { exportBackup } from './exportBackup';
import { BackupFileError, readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

/** A file that has been read to its end, and waits for the learner's confirmation. */
export interface CheckedBackup {
  uri: string;
  header: BackupHeader;
}

export interface RunningJob {
  name: 'writing' | 'checking' | 'restoring';
  progress: number;
}

function describeJobError(error: Error): string {
  return error instanceof BackupFileError
    ? i18next.t(`backup.refusals.${error.reason}`)
    : describeError(error);
}

/** Backs up, checks and restores, one job at a time. */
export function useBackupJobs() {
  const services = useServices();
  const { fileStore, filePicker } = services;
  const { scope } = useAccount();
  const snapshot = useDatabaseQuery(['restoreSnapshot'], () =>
    readPreference(scope.database, RESTORE_SNAPSHOT),
  ).data;
  const [runningJob, setRunningJob] = useState<RunningJob | null>(null);
  const [checkedBackup, setCheckedBackup] = useState<CheckedBackup | null>(null);
  const jobs = useDatabaseMutation(
    (runJob: () => Promise<void>) => runJob().finally(() => setRunningJob(null)),
    {
      // The screen shows the failure in place of the default toast.
      onError: () => undefined,
    },
  );

  function trackProgress(name: RunningJob['name']) {
    setRunningJob({ name, progress: 0 });
    return (progress: number) => setRunningJob({ name, progress });
  }

  async function checkFile(uri: string | undefined) {
    if (uri === undefined) return;
    setCheckedBackup({
      uri,
      header: await readBackup({ fileStore, uri, onProgress: trackProgress('checking') }),
    });
  }

  async function restoreFile(uri: string) {
    setCheckedBackup(null);
    await restoreBackup(scope, { fileStore, uri, onProgress: trackProgress('restoring') });
    showToast(i18next.t('backup.restored'));
    await restartOnActiveDirection(scope);
    await deleteStaleExports(scope, fileStore);
  }

  return {
    snapshot,
    runningJob,
    checkedBackup,
    errorMessage: jobs.error && describeJobError(jobs.error),
    startBackup: () => jobs.mutate(() => exportBackup(scope, services, trackProgress('writing'))),
    pickBackup: () => jobs.mutate(async () => checkFile((await filePicker.pickFile('any'))?.uri)),
    checkSnapshot: (path: string) =>
      jobs.mutate(async () => checkFile(await requireFileUri(fileStore, path))),
    startRestore: (uri: string) => jobs.mutate(() => restoreFile(uri)),
    cancelRestore: () => setCheckedBackup(null),
  };
}
