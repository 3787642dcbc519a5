import { MAX_AI_ITEM_COUNT } from '@phrasefinch/contract/ai';
import { and, eq } from 'drizzle-orm';

import type { ThreadItem } from '@/database/schema/aiThreads';
import { contexts, items } from '@/database/schema/items';
import { materials, segments } from '@/database/schema/materials';
import type { DirectionScope } from '@/database/scope';
import { createThreadItem } from '@/features/aiThreads/threadItem';

export interface SentenceDetail {
  segmentId: string;
  sentence: string;
  translation: string | null;
  /** The items saved from this line, which the explanation covers. */
  items: ThreadItem[];
}

export function createSentenceRepository({ database, direction }: DirectionScope) {
  async function findSentence(segmentId: string): Promise<SentenceDetail | null> {
    const [segment] = await database
      .select({ sentence: segments.text, translation: segments.translation })
      .from(segments)
      .innerJoin(materials, eq(materials.id, segments.materialId))
      .where(and(eq(segments.id, segmentId), eq(materials.directionId, direction.id)));
    if (!segment) return null;
    const savedItems = await database
      .select({
        id: items.id,
        surface: items.surface,
        lemma: items.lemma,
        meaning: items.meaning,
        sentence: contexts.sentence,
      })
      .from(contexts)
      .innerJoin(items, eq(items.id, contexts.itemId))
      .where(eq(contexts.segmentId, segmentId))
      .limit(MAX_AI_ITEM_COUNT);
    return { ...segment, segmentId, items: savedItems.map(createThreadItem) };
  }

  return { findSentence };
}
