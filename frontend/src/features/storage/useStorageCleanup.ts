import { useTranslation } from 'react-i18next';

import { type ConfirmationOptions, requestConfirmation } from '@/components/Confirmation';
import { showToast } from '@/components/Toast';
import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { clearAiThreads, measureAiThreads } from '@/features/aiThreads/threadStorage';
import { formatBytes } from '@/i18n/format';

import { deleteLocalMedia, deletePendingServerFiles } from './mediaRemoval';
import { createStorageRepository } from './storageRepository';
import { isCachedMedia, listMediaUsage, type MediaUsage, sumLocalBytes } from './storageUsage';
import { useStorageDependencies } from './useStorageDependencies';

export function useMediaUsage() {
  const { scope, fileStore } = useStorageDependencies();
  return useDatabaseQuery(['mediaUsage'], () => listMediaUsage(scope, fileStore));
}

/** Deletes files from this phone after a confirmation. A file's only copy has a stronger one. */
export function useLocalMediaDeletion() {
  const { t } = useTranslation();
  const dependencies = useStorageDependencies();
  const deletion = useDatabaseMutation(
    (usages: MediaUsage[]) =>
      deleteLocalMedia(
        dependencies,
        usages.map(({ material }) => material),
      ),
    {
      onSuccess: (_, usages) =>
        showToast(t('storage.freed', { size: formatBytes(sumLocalBytes(usages)) })),
    },
  );

  function createConfirmation(usages: MediaUsage[]): ConfirmationOptions {
    const onlyCopy = usages.find((usage) => !isCachedMedia(usage));
    if (onlyCopy) {
      return {
        title: t('storage.deleteOnlyCopyTitle'),
        message: t('storage.deleteOnlyCopyMessage', { title: onlyCopy.material.title }),
        confirmLabel: t('storage.deleteOnlyCopy'),
        isDestructive: true,
      };
    }
    return {
      title: t('storage.deleteCachedTitle', { size: formatBytes(sumLocalBytes(usages)) }),
      message: t('storage.deleteCachedMessage'),
      confirmLabel: t('storage.deleteFromPhone'),
    };
  }

  async function confirmDeletion(usages: MediaUsage[]) {
    if (await requestConfirmation(createConfirmation(usages))) deletion.mutate(usages);
  }

  return { confirmDeletion, isDeleting: deletion.isPending };
}

export function useAiThreadCleanup() {
  const { t } = useTranslation();
  const { scope } = useStorageDependencies();
  const query = useDatabaseQuery(['aiThreadUsage'], () => measureAiThreads(scope));
  const clearing = useDatabaseMutation(() => clearAiThreads(scope));

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: t('storage.clearThreadsTitle'),
      message: t('storage.clearThreadsMessage'),
      confirmLabel: t('storage.clearThreads'),
      isDestructive: true,
    });
    if (isConfirmed) clearing.mutate();
  }

  return { query, confirmClearing };
}

/** The server files of deleted materials, and the mutation that tries to delete them again. */
export function usePendingDeletions() {
  const dependencies = useStorageDependencies();
  const { data: pendingFiles = [] } = useDatabaseQuery(['pendingMediaDeletions'], async () =>
    createStorageRepository(dependencies.scope).listPendingDeletions(),
  );
  const retry = useDatabaseMutation(() => deletePendingServerFiles(dependencies));
  return { pendingFiles, retry };
}
