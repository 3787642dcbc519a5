import type { Account } from '@phrasefinch/contract/account';
import type { AiUsage } from '@phrasefinch/contract/ai';
import { TIER_LIMITS } from '@phrasefinch/contract/limits';

import { ClientDisconnectError } from './openCalls';
import type { UsageCounter } from './schema';
import { calculateUsageDay } from './usageDay';
import { decrementUsageCounter, findUsageCounter, incrementUsageCounter } from './usageRepository';
import type { CoreDependencies } from '../coreDependencies';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';

/** Returns the stored counter, or the empty one that a request at `now` would open. */
export async function getCurrentCounter(
  database: Database,
  account: Account,
  now: Date,
): Promise<UsageCounter> {
  const stored = await findUsageCounter(database, account.id);
  if (stored && stored.resetAt > now) return stored;
  const usageDay = calculateUsageDay(now, account.timeZone, stored?.timeZone);
  return { accountId: account.id, aiRequests: 0, ...usageDay };
}

function serializeUsage(counter: UsageCounter, account: Account): AiUsage {
  return {
    used: counter.aiRequests,
    limit: TIER_LIMITS[account.tier].dailyAiRequestCount,
    resetAt: counter.resetAt.toISOString(),
  };
}

export async function getUsage(
  { database, getNow }: CoreDependencies,
  account: Account,
): Promise<AiUsage> {
  return serializeUsage(await getCurrentCounter(database, account, getNow()), account);
}

/**
 * Reserves one request, then runs `startAnswer`, which resolves once the model has begun to
 * answer. The request is refunded if it rejects, unless the client itself disconnected.
 */
export async function chargeRequest<Answer>(
  { database, getNow }: CoreDependencies,
  account: Account,
  startAnswer: () => Promise<Answer>,
): Promise<{ answer: Answer; usage: AiUsage }> {
  const now = getNow();
  const limit = TIER_LIMITS[account.tier].dailyAiRequestCount;
  const today = await getCurrentCounter(database, account, now);
  const counter = await incrementUsageCounter(database, today, { limit, now });
  if (!counter) {
    const message = `The daily limit of ${limit} AI requests is reached`;
    throw new HttpError('aiLimitReached', message, { resetAt: today.resetAt });
  }

  try {
    return { answer: await startAnswer(), usage: serializeUsage(counter, account) };
  } catch (error) {
    if (!(error instanceof ClientDisconnectError)) {
      await decrementUsageCounter(database, account.id, counter.resetAt);
    }
    throw error;
  }
}
