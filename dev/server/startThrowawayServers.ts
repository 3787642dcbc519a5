import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from '@phrasefinch/backend/testing/testDatabase';

import { type DevServers, startDevServers } from './startDevServers';

/** Starts dev servers on ephemeral ports. Closing them deletes their database and media. */
export async function startThrowawayServers(): Promise<DevServers> {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'phrasefinch-media-'));
  const servers = await startDevServers({ databaseUrl: testDatabase.url, mediaDirectory });
  return {
    ...servers,
    close: async () => {
      await servers.close();
      await testDatabase.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
