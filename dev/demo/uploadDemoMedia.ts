import { isNotNull } from 'drizzle-orm';

import { createApiClient } from '@/api/apiClient';
import { materials } from '@/database/schema/materials';
import type { AccountScope } from '@/database/scope';
import { useSessionStore } from '@/features/auth/sessionStore';
import { uploadMaterial } from '@/features/storage/mediaTransfers';
import type { Services } from '@/services/services';

/** Gives the demo's files a server copy. A file whose upload fails offers Upload, as any other does. */
export async function uploadDemoMedia(
  scope: AccountScope,
  { apiUrl, fetch, fileStore }: Services,
): Promise<void> {
  const apiClient = createApiClient({
    apiUrl,
    fetch,
    token: useSessionStore.getState().session?.token,
  });
  const controls = { signal: new AbortController().signal, setProgress: () => undefined };
  const rows = await scope.database.select().from(materials).where(isNotNull(materials.localUri));
  await Promise.allSettled(
    rows.map(({ id }) => uploadMaterial({ scope, fileStore, apiClient }, id, controls)),
  );
}
