import { lte } from 'drizzle-orm';

import { rateLimitWindows, sessions, signInCodes } from './schema';
import type { CoreDependencies } from '../coreDependencies';
import type { HttpServer } from '../http/server';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Deletes expired codes, sessions and rate limit windows periodically. Any process may do it. */
export function scheduleExpiredRowCleanup(
  server: HttpServer,
  { database, getNow }: CoreDependencies,
): void {
  async function deleteExpiredRows(): Promise<void> {
    for (const table of [signInCodes, sessions, rateLimitWindows]) {
      await database.delete(table).where(lte(table.expiresAt, getNow()));
    }
  }

  const timer = setInterval(() => {
    deleteExpiredRows().catch((error: unknown) => {
      server.log.warn({ err: error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS).unref();
  server.addHook('onClose', async () => clearInterval(timer));
}
