import { countDistinct, sql } from 'drizzle-orm';

import { aiMessages, aiThreads } from '@/database/schema/aiThreads';
import type { AccountScope } from '@/database/scope';

/** Counts the account's threads that have messages, and the UTF-8 size of those messages. */
export async function measureAiThreads({
  database,
}: AccountScope): Promise<{ threadCount: number; sizeBytes: number }> {
  const [totals] = await database
    .select({
      threadCount: countDistinct(aiMessages.threadId),
      sizeBytes: sql<number>`total(length(cast(${aiMessages.text} AS BLOB)))`,
    })
    .from(aiMessages);
  return totals ?? { threadCount: 0, sizeBytes: 0 };
}

export async function clearAiThreads({ database }: AccountScope): Promise<void> {
  await database.delete(aiThreads);
}
