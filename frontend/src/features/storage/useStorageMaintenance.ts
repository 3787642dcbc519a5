import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateDatabaseQueries } from '@/database/queries';
import { reportError } from '@/services/crashReporting';

import { deleteOrphanFiles } from './orphanFiles';
import { useTransferStore } from './transferStore';
import { useStorageDependencies } from './useStorageDependencies';

/** Mounted once by Home: removes files that no row refers to, and shows finished transfers. */
export function useStorageMaintenance(): void {
  const { scope, fileStore } = useStorageDependencies();
  const queryClient = useQueryClient();

  useEffect(() => {
    deleteOrphanFiles(scope, fileStore).catch(reportError);
  }, [scope, fileStore]);

  // A transfer that began before a direction switch refreshes only the discarded query cache.
  useEffect(
    () =>
      useTransferStore.subscribe((transfers, previousTransfers) => {
        const hasEnded = Object.keys(transfers).some(
          (materialId) => previousTransfers[materialId] && !transfers[materialId],
        );
        if (hasEnded) void invalidateDatabaseQueries(queryClient);
      }),
    [queryClient],
  );
}
