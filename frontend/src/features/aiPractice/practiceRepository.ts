import { type AiPracticeMode, MAX_AI_ITEM_COUNT } from '@phrasefinch/contract/ai';
import { and, desc, eq } from 'drizzle-orm';

import type { ThreadItem } from '@/database/schema/aiThreads';
import { contexts, type Item, items } from '@/database/schema/items';
import type { DirectionScope } from '@/database/scope';
import { createThreadItem } from '@/features/aiThreads/threadItem';
import { createThreadRepository } from '@/features/aiThreads/threadRepository';
import { createBankRepository } from '@/features/bank/bankRepository';
import { createItemRepository } from '@/features/bank/itemRepository';

/** Older items are found by searching. */
const RECENT_CANDIDATE_COUNT = 100;

export type Candidate = Pick<Item, 'id' | 'surface'> & { meaning?: string | null };

export function createPracticeRepository(scope: DirectionScope) {
  const { database, direction } = scope;
  const itemRepository = createItemRepository(scope);
  const bankRepository = createBankRepository(scope);
  const threadRepository = createThreadRepository(scope);

  async function listSeedItems(): Promise<ThreadItem[]> {
    return (await itemRepository.listRecentItems(MAX_AI_ITEM_COUNT)).map(createThreadItem);
  }

  /** Returns the items that match `query`, phrases first, or the recent items for an empty one. */
  async function listCandidates(query: string): Promise<Candidate[]> {
    if (query === '') return itemRepository.listRecentItems(RECENT_CANDIDATE_COUNT);
    return [
      ...(await bankRepository.listItems('phrase', query)),
      ...(await bankRepository.listItems('word', query)),
    ];
  }

  async function findThreadItem(itemId: string): Promise<ThreadItem | undefined> {
    const [row] = await database
      .select({ item: items, sentence: contexts.sentence })
      .from(items)
      .leftJoin(contexts, eq(contexts.itemId, items.id))
      .where(and(eq(items.id, itemId), eq(items.directionId, direction.id)))
      .orderBy(desc(contexts.createdAt))
      .limit(1);
    return row && createThreadItem({ ...row.item, sentence: row.sentence ?? row.item.surface });
  }

  /** Sets the items of the mode's thread, in this order. Items that left the bank are dropped. */
  async function chooseItems(mode: AiPracticeMode, itemIds: string[]): Promise<void> {
    const chosenItems = await Promise.all(itemIds.map(findThreadItem));
    await threadRepository.setThreadItems(
      mode,
      chosenItems.filter((item) => item !== undefined),
    );
  }

  return { listSeedItems, listCandidates, chooseItems };
}
