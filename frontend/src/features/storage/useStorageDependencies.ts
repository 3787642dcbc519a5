import { useAccount } from '@/features/auth/accountContext';
import { useServices } from '@/services/services';

import type { StorageDependencies } from './storageDependencies';

export function useStorageDependencies(): StorageDependencies {
  const { scope, apiClient } = useAccount();
  const { fileStore } = useServices();
  return { scope, fileStore, apiClient };
}
