import type { FastifyBaseLogger } from 'fastify';

import { listDeletedKeys, markFileDeleted, markOrphanedFilesDeleted } from './repository';
import { purgeMediaFile, type MediaStoreDependencies } from './service';
import type { HttpServer } from '../http/server';

const CLEANUP_INTERVAL_MS = 5 * 60_000;

async function purgeOrLogError(
  dependencies: MediaStoreDependencies,
  key: string,
  log: FastifyBaseLogger,
): Promise<void> {
  try {
    await purgeMediaFile(dependencies, key);
  } catch (error) {
    log.error({ err: error, key }, 'Media file not removed; the cleanup job will retry');
  }
}

/** Frees the file's quota and hides it at once, also while the store is unavailable. */
export async function deleteMediaFile(
  dependencies: MediaStoreDependencies,
  key: string,
  log: FastifyBaseLogger,
): Promise<void> {
  await markFileDeleted(dependencies.database, key);
  await purgeOrLogError(dependencies, key, log);
}

/** Removes what crashes and store outages left behind. Several processes may run it at once. */
export async function cleanUpMedia(
  dependencies: MediaStoreDependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  await markOrphanedFilesDeleted(dependencies.database, dependencies.getNow());
  for (const key of await listDeletedKeys(dependencies.database)) {
    await purgeOrLogError(dependencies, key, log);
  }
}

/** Runs cleanUpMedia at an interval while the server listens. */
export function scheduleMediaCleanup(
  server: HttpServer,
  dependencies: MediaStoreDependencies,
): void {
  let timer: NodeJS.Timeout | undefined;
  let activeRun: Promise<void> | undefined;

  function startRun(): void {
    activeRun ??= cleanUpMedia(dependencies, server.log)
      .catch((error: unknown) => server.log.error({ err: error }, 'Media cleanup failed'))
      .finally(() => {
        activeRun = undefined;
      });
  }

  server.addHook('onListen', async () => {
    startRun();
    timer = setInterval(startRun, CLEANUP_INTERVAL_MS);
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await activeRun;
  });
}
