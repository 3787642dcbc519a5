import { usageCounters } from '@phrasefinch/backend/ai/schema';
import { getCurrentCounter } from '@phrasefinch/backend/ai/usageService';
import type { CoreDependencies } from '@phrasefinch/backend/coreDependencies';
import type { HttpServer } from '@phrasefinch/backend/http/server';
import type { Account } from '@phrasefinch/contract/account';
import { TIER_LIMITS } from '@phrasefinch/contract/limits';

import type { AiOutcome } from './outcomes';

/**
 * While the outcome is `dailyLimit`, fills the counter of each account that calls an AI route, so
 * that the backend's own check answers 429. It fills it once, so a purchase lifts the limit.
 * The previous count returns with any other outcome.
 */
export function registerDailyLimitOutcome(
  server: HttpServer,
  { database, getNow, getOutcome }: CoreDependencies & { getOutcome: () => AiOutcome },
): void {
  const previousCounts = new Map<string, number>();

  async function replaceCount(account: Account, aiRequests: number): Promise<number> {
    const counter = await getCurrentCounter(database, account, getNow());
    const values = { ...counter, aiRequests };
    await database
      .insert(usageCounters)
      .values(values)
      .onConflictDoUpdate({ target: usageCounters.accountId, set: values });
    return counter.aiRequests;
  }

  server.addHook('preHandler', async ({ routeOptions, account }) => {
    if (!routeOptions.url?.startsWith('/ai/')) return;
    const previousCount = previousCounts.get(account.id);
    const isLimitSelected = getOutcome() === 'dailyLimit';
    if (isLimitSelected && previousCount === undefined) {
      const count = await replaceCount(account, TIER_LIMITS[account.tier].dailyAiRequestCount);
      // Of two simultaneous requests, the second may read the filled counter.
      previousCounts.set(account.id, Math.min(count, previousCounts.get(account.id) ?? count));
    } else if (!isLimitSelected && previousCount !== undefined) {
      await replaceCount(account, previousCount);
      previousCounts.delete(account.id);
    }
  });
}
