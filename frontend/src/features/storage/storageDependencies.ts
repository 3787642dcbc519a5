import type { ApiClient } from '@/api/apiClient';
import type { AccountScope } from '@/database/scope';
import type { FileStore } from '@/services/fileStore';

/** Work that outlives a screen keeps these, so it never writes to another account. */
export interface StorageDependencies {
  scope: AccountScope;
  fileStore: FileStore;
  apiClient: ApiClient;
}
