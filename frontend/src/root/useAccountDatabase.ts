import { useEffect, useState } from 'react';

import type { AccountScope } from '@/database/scope';
import { deleteStaleExports } from '@/features/backup/backupFiles';
import { loadActiveDirection } from '@/features/directions/activeDirection';
import { reportError } from '@/services/crashReporting';
import { useServices } from '@/services/services';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; scope: AccountScope };

/** Keeps the account's database open while mounted. A failure never deletes or replaces the file. */
export function useAccountDatabase(accountId: string) {
  const { databaseFiles, fileStore, getNow } = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const databasePromise = databaseFiles.openDatabase(accountId);
    databasePromise
      .then(async (database) => {
        const scope = { accountId, database, getNow };
        await loadActiveDirection(scope);
        setState({ status: 'open', scope });
        deleteStaleExports(scope, fileStore).catch(reportError);
      })
      .catch((error: unknown) => {
        reportError(error);
        setState({ status: 'failed', error });
      });
    return () => {
      // A database that failed to open has nothing left to close.
      void Promise.allSettled([databasePromise.then((database) => database.close())]);
    };
  }, [accountId, databaseFiles, fileStore, getNow, attemptCount]);

  function reopenDatabase() {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, reopenDatabase };
}
