import { and, desc, eq, gt, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { type Context, contexts, type Item, type ItemKind, items } from '@/database/schema/items';
import { type Material, materials, type Segment, segments } from '@/database/schema/materials';
import { reviewEvents } from '@/database/schema/reviewEvents';
import type { DirectionScope } from '@/database/scope';

import { refreshPriorities } from './refreshPriorities';
import { logReviewEvent } from './reviewEvents';

const MAX_SESSION_SIZE = 50;
const KINDS_IN_REVIEW_ORDER: ItemKind[] = ['phrase', 'word'];

export type ReviewMode = 'due' | 'early';

/** An item of a session, and the context that its card keeps for the whole session. */
export interface QueueEntry {
  itemId: string;
  contextId: string | null;
}

export interface ReviewCard {
  item: Pick<Item, 'id' | 'kind' | 'surface' | 'reading' | 'meaning' | 'note'>;
  context: Pick<Context, 'sentence' | 'ranges' | 'segmentId'> | null;
  material: Pick<Material, 'id' | 'type' | 'title'> | null;
  segment: Pick<Segment, 'index' | 'startMs'> | null;
}

export function createReviewRepository(scope: DirectionScope) {
  const { database, direction, getNow } = scope;
  const isInDirection = eq(items.directionId, direction.id);

  /** One query a kind, so that the priority index returns the rows already in order. */
  async function listDueItemIds(): Promise<string[]> {
    // The unary plus keeps SQLite off the due time index, with which it would sort every due item.
    const isDue = lte(sql`+${items.dueAt}`, getNow());
    const itemIds: string[] = [];
    for (const kind of KINDS_IN_REVIEW_ORDER) {
      const rows = await database
        .select({ id: items.id })
        .from(items)
        .where(and(isInDirection, eq(items.kind, kind), isDue))
        .orderBy(desc(items.priority), items.dueAt)
        .limit(MAX_SESSION_SIZE - itemIds.length);
      itemIds.push(...rows.map(({ id }) => id));
    }
    return itemIds;
  }

  async function listUpcomingItemIds(): Promise<string[]> {
    const rows = await database
      .select({ id: items.id })
      .from(items)
      .where(and(isInDirection, gt(items.dueAt, getNow())))
      .orderBy(items.dueAt)
      .limit(MAX_SESSION_SIZE);
    return rows.map(({ id }) => id);
  }

  /** The unary plus keeps SQLite on the primary key, where it would scan the direction's index. */
  function matchItemIds(itemIds: string[]): SQL | undefined {
    return and(inArray(items.id, itemIds), eq(sql`+${items.directionId}`, direction.id));
  }

  /** Puts the items in review order. Each revisit moves an item on to its next context. */
  async function createQueue(itemIds: string[]): Promise<QueueEntry[]> {
    const rows = await database
      .select({
        itemId: items.id,
        contextIds:
          sql`json_group_array(${contexts.id}) FILTER (WHERE ${contexts.id} IS NOT NULL)`.mapWith(
            // Ids are time-ordered, so this is the order of saving.
            (json: string): string[] => JSON.parse(json).sort(),
          ),
        revisitCount: database.$count(
          reviewEvents,
          and(eq(reviewEvents.itemId, items.id), eq(reviewEvents.type, 'revisit')),
        ),
      })
      .from(items)
      .leftJoin(contexts, eq(contexts.itemId, items.id))
      .where(matchItemIds(itemIds))
      .groupBy(items.id)
      .orderBy(desc(eq(items.kind, 'phrase')), desc(items.priority), items.dueAt, items.id)
      .limit(MAX_SESSION_SIZE);
    return rows.map(({ itemId, contextIds, revisitCount }) => ({
      itemId,
      contextId: contextIds[revisitCount % contextIds.length] ?? null,
    }));
  }

  /** Returns the due items, or in early practice those due soonest. `itemIds` replaces either choice. */
  async function readQueue(mode: ReviewMode, itemIds?: string[]): Promise<QueueEntry[]> {
    await refreshPriorities(scope);
    const listItemIds = mode === 'due' ? listDueItemIds : listUpcomingItemIds;
    return createQueue(itemIds ?? (await listItemIds()));
  }

  /** Returns the queue's cards in order, without those of deleted items. */
  async function listCards(queue: QueueEntry[]): Promise<ReviewCard[]> {
    const contextIds = queue.flatMap(({ contextId }) => contextId ?? []);
    const { id, kind, surface, reading, meaning, note } = items;
    const { sentence, ranges, segmentId } = contexts;
    const cards = await database
      .select({
        item: { id, kind, surface, reading, meaning, note },
        context: { sentence, ranges, segmentId },
        material: { id: materials.id, type: materials.type, title: materials.title },
        segment: { index: segments.index, startMs: segments.startMs },
      })
      .from(items)
      .leftJoin(contexts, and(eq(contexts.itemId, id), inArray(contexts.id, contextIds)))
      .leftJoin(segments, eq(segments.id, segmentId))
      .leftJoin(materials, eq(materials.id, segments.materialId))
      .where(matchItemIds(queue.map(({ itemId }) => itemId)));
    return queue.flatMap(({ itemId }) => cards.find(({ item }) => item.id === itemId) ?? []);
  }

  function revealCard(itemId: string) {
    return database.runTransaction((transaction) =>
      logReviewEvent(transaction, scope, itemId, 'reveal'),
    );
  }

  function finishCard(itemId: string, isCleanReview: boolean) {
    return database.runTransaction((transaction) =>
      logReviewEvent(transaction, scope, itemId, 'revisit', { isCleanReview }),
    );
  }

  /** Reveals a finished card, whose revisit is therefore no longer reveal-free. */
  function reopenCard(itemId: string) {
    return database.runTransaction(async (transaction) => {
      const lastRevisitId = transaction
        .select({ id: reviewEvents.id })
        .from(reviewEvents)
        .innerJoin(items, eq(items.id, reviewEvents.itemId))
        .where(and(matchItemIds([itemId]), eq(reviewEvents.type, 'revisit')))
        .orderBy(desc(reviewEvents.id))
        .limit(1);
      await transaction
        .update(reviewEvents)
        .set({ isRevealFree: false })
        .where(inArray(reviewEvents.id, lastRevisitId));
      return logReviewEvent(transaction, scope, itemId, 'reveal');
    });
  }

  return { readQueue, listCards, revealCard, finishCard, reopenCard };
}
