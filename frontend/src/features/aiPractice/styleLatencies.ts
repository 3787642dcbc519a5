import { AI_STYLES, type AiStyle } from '@phrasefinch/contract/account';
import { and, avg, count, desc, eq, isNotNull } from 'drizzle-orm';

import { aiMessages } from '@/database/schema/aiThreads';
import type { AccountScope } from '@/database/scope';

export const LATENCY_SAMPLE_COUNT = 10;
export const MIN_LATENCY_SAMPLE_COUNT = 3;

/** The mean latencyMs of each style's latest replies in all directions. A style with too few is absent. */
export type StyleLatencies = Partial<Record<AiStyle, number>>;

export async function readStyleLatencies({ database }: AccountScope): Promise<StyleLatencies> {
  const latencies: StyleLatencies = {};
  for (const style of AI_STYLES) {
    const samples = database
      .select({ latencyMs: aiMessages.latencyMs })
      .from(aiMessages)
      .where(and(eq(aiMessages.style, style), isNotNull(aiMessages.latencyMs)))
      .orderBy(desc(aiMessages.createdAt))
      .limit(LATENCY_SAMPLE_COUNT)
      .as('samples');
    const [row] = await database
      .select({ sampleCount: count(), meanMs: avg(samples.latencyMs).mapWith(Number) })
      .from(samples);
    if (row && row.sampleCount >= MIN_LATENCY_SAMPLE_COUNT) latencies[style] = row.meanMs;
  }
  return latencies;
}
