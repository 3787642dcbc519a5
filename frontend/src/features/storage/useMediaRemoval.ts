import { reportUnexpectedError } from '@/api/reportUnexpectedError';

import { deletePendingServerFiles, deleteWithMedia } from './mediaRemoval';
import type { MaterialSelector } from './storageRepository';
import { useStorageDependencies } from './useStorageDependencies';

type RowDeletion = () => Promise<void>;

/** Returns a function that wraps the deletion of rows, and removes their local and server files. */
export function useMediaRemoval() {
  const dependencies = useStorageDependencies();
  return async function removeMedia(selector: MaterialSelector, deleteRows: RowDeletion) {
    await deleteWithMedia(dependencies, selector, deleteRows);
    // The learner does not wait for the server. Storage Cleanup offers to retry what fails here.
    deletePendingServerFiles(dependencies).catch(reportUnexpectedError);
  };
}
