import { useQueryClient } from '@tanstack/react-query';

import { reportUnexpectedError } from '@/api/reportUnexpectedError';
import { invalidateDatabaseQueries } from '@/database/queries';
import { useSessionStore } from '@/features/auth/sessionStore';

import { downloadMaterial, uploadMaterial } from './mediaTransfers';
import { cancelTransfer, runTransfer, type TransferKind } from './transferStore';
import { useStorageDependencies } from './useStorageDependencies';

const TRANSFER_TASKS = { upload: uploadMaterial, download: downloadMaterial };

/** Starts transfers that outlive the screen and the direction, but not the account's session. */
export function useMediaTransfers() {
  const dependencies = useStorageDependencies();
  const queryClient = useQueryClient();

  function startTransfer(kind: TransferKind, materialId: string): void {
    const unsubscribe = useSessionStore.subscribe(({ session }) => {
      if (session?.account.id !== dependencies.scope.accountId) cancelTransfer(materialId);
    });
    runTransfer(materialId, kind, async (controls) => {
      await TRANSFER_TASKS[kind](dependencies, materialId, controls);
      // Screens get the new row before the transfer ends, so they never show the old state between.
      await invalidateDatabaseQueries(queryClient);
    })
      .catch(reportUnexpectedError)
      .finally(unsubscribe);
  }

  return {
    startUpload: (materialId: string) => startTransfer('upload', materialId),
    startDownload: (materialId: string) => startTransfer('download', materialId),
  };
}
