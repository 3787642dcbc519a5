import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';

import { calculateSha256 } from './hashes';
import { rateLimitWindows } from './schema';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';

export interface RateLimit {
  /** What is counted, such as `start:ip:203.0.113.7`. Only its hash is stored. */
  key: string;
  maxRequestCount: number;
  windowMinutes: number;
}

function hashKey({ key, windowMinutes }: RateLimit): string {
  return calculateSha256(`${windowMinutes}:${key}`);
}

/** Counts one request against every limit, or against none and throws `rateLimited`. */
export async function consumeRateLimits(
  database: Database,
  limits: RateLimit[],
  now: Date,
): Promise<void> {
  const { keyHash, requestCount, expiresAt } = rateLimitWindows;
  const hasExpired = sql`${expiresAt} <= ${now}`;

  await database.transaction(async (transaction) => {
    for (const limit of limits) {
      const nextExpiry = dayjs(now).add(limit.windowMinutes, 'minute').toDate();
      const [counter] = await transaction
        .insert(rateLimitWindows)
        .values({ keyHash: hashKey(limit), requestCount: 1, expiresAt: nextExpiry })
        .onConflictDoUpdate({
          target: keyHash,
          set: {
            requestCount: sql`CASE WHEN ${hasExpired} THEN 1 ELSE ${requestCount} + 1 END`,
            expiresAt: sql`CASE WHEN ${hasExpired} THEN ${nextExpiry} ELSE ${expiresAt} END`,
          },
        })
        .returning();
      if (counter && counter.requestCount > limit.maxRequestCount) {
        throw new HttpError(
          'rateLimited',
          `More than ${limit.maxRequestCount} requests in ${limit.windowMinutes} minutes`,
          { resetAt: counter.expiresAt },
        );
      }
    }
  });
}

/** Takes back one request. One statement per limit, so its row locks cannot deadlock. */
export async function refundRateLimits(database: Database, limits: RateLimit[]): Promise<void> {
  for (const limit of limits) {
    await database
      .update(rateLimitWindows)
      .set({ requestCount: sql`greatest(${rateLimitWindows.requestCount} - 1, 0)` })
      .where(eq(rateLimitWindows.keyHash, hashKey(limit)));
  }
}
