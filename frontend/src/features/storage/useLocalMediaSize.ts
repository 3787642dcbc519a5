import { useDatabaseQuery } from '@/database/queries';

import { listMediaUsage, sumLocalBytes } from './storageUsage';
import { useStorageDependencies } from './useStorageDependencies';

/** The bytes of this account's media on the phone, or undefined while loading. */
export function useLocalMediaSize(): number | undefined {
  const { scope, fileStore } = useStorageDependencies();
  return useDatabaseQuery(['localMediaSize'], async () =>
    sumLocalBytes(await listMediaUsage(scope, fileStore)),
  ).data;
}
