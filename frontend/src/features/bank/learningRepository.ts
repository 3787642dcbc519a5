import { and, desc, eq } from 'drizzle-orm';

import { type Context, contexts, items } from '@/database/schema/items';
import { materials, segments } from '@/database/schema/materials';
import { type ReviewEvent, reviewEvents } from '@/database/schema/reviewEvents';
import type { DirectionScope } from '@/database/scope';
import { listItemMistakes } from '@/features/exams/listItemMistakes';

export interface SourcedContext extends Pick<Context, 'id' | 'sentence' | 'ranges' | 'segmentId'> {
  /** Null if the sentence came from no material, or its material has been deleted. */
  material: { id: string; title: string } | null;
  segment: { index: number; startMs: number | null } | null;
}

export interface HistoryEntry {
  id: string;
  type: ReviewEvent['type'] | 'revealFreeRevisit' | 'saved';
  at: number;
  /** The wrong option of an `examWrong` entry. */
  chosenOption?: string;
}

interface Learning {
  contexts: SourcedContext[];
  history: HistoryEntry[];
  reviewCount: number;
  examErrorCount: number;
}

/** The data of Word Detail's "My learning" tab. */
export function createLearningRepository(scope: DirectionScope) {
  const { database, direction } = scope;

  function listContexts(itemId: string): Promise<SourcedContext[]> {
    const { id, sentence, ranges, segmentId } = contexts;
    return database
      .select({
        id,
        sentence,
        ranges,
        segmentId,
        material: { id: materials.id, title: materials.title },
        segment: { index: segments.index, startMs: segments.startMs },
      })
      .from(contexts)
      .leftJoin(materials, eq(materials.id, contexts.materialId))
      .leftJoin(segments, eq(segments.id, contexts.segmentId))
      .where(eq(contexts.itemId, itemId))
      .orderBy(desc(contexts.createdAt), desc(contexts.id));
  }

  async function listEvents(itemId: string): Promise<HistoryEntry[]> {
    const events = await database
      .select()
      .from(reviewEvents)
      .where(eq(reviewEvents.itemId, itemId))
      .orderBy(desc(reviewEvents.at), desc(reviewEvents.id));
    const mistakes = await listItemMistakes(scope, itemId);
    const chosenOptions = new Map(
      mistakes.map((mistake) => [mistake.answeredAt, mistake.chosenOption]),
    );
    return events.map(({ id, type, isRevealFree, at }) => ({
      id,
      type: isRevealFree ? 'revealFreeRevisit' : type,
      at,
      chosenOption: type === 'examWrong' ? chosenOptions.get(at) : undefined,
    }));
  }

  /** Contexts and history are newest first. Returns null if the direction has no such item. */
  async function readLearning(itemId: string): Promise<Learning | null> {
    const [item] = await database
      .select({ createdAt: items.createdAt })
      .from(items)
      .where(and(eq(items.directionId, direction.id), eq(items.id, itemId)));
    if (!item) return null;
    const events = await listEvents(itemId);
    return {
      contexts: await listContexts(itemId),
      history: [...events, { id: itemId, type: 'saved', at: item.createdAt }],
      reviewCount: events.filter(({ type }) => type === 'revisit' || type === 'revealFreeRevisit')
        .length,
      examErrorCount: events.filter(({ type }) => type === 'examWrong').length,
    };
  }

  return { readLearning };
}
