import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/api/account';
import { showToast } from '@/components/Toast';
import { useAccount } from '@/features/auth/accountContext';
import { clearSession } from '@/features/auth/sessionStore';
import { deleteAccountFiles } from '@/features/storage/accountFiles';
import { useServices } from '@/services/services';

/** Deletes the account on the server and, only once that has succeeded, its data on this phone. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const { databaseFiles, fileStore, secureStore } = useServices();
  const { apiClient, scope } = useAccount();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount(apiClient);
      try {
        await scope.database.close();
        await databaseFiles.deleteDatabase(scope.accountId);
        await deleteAccountFiles(fileStore, scope.accountId);
      } finally {
        await clearSession(secureStore);
      }
    },
    onSuccess: () => showToast(t('settings.accountDeleted')),
  });
}
