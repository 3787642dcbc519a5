import type { DirectionScope } from '@/database/scope';
import { createThreadItem } from '@/features/aiThreads/threadItem';
import { createThreadRepository } from '@/features/aiThreads/threadRepository';
import { createItemRepository } from '@/features/bank/itemRepository';

const ITEM_COUNT = 8;

const TURNS = [
  { reply: 'Tell me about a trip that didn’t go to plan. What happened?' },
  {
    question: 'My flight was called off, but it turned out good.',
    reply:
      'Nice use of **called off**! One fix: say “it turned out **well**”.\n\nWhere did you sleep? Try **make do with**.',
  },
];

/** Stores a short conversation. Its replies have no latency, since none was measured. */
export async function seedConversation(scope: DirectionScope): Promise<void> {
  const threads = createThreadRepository(scope);
  const items = (await createItemRepository(scope).listRecentItems(ITEM_COUNT)).map(
    createThreadItem,
  );
  for (const { question, reply } of TURNS) {
    const { replyId } = await threads.beginTurn({
      subject: { mode: 'conversation' },
      items,
      style: 'balanced',
      question,
    });
    await threads.updateReply(replyId, {
      text: reply,
      status: 'complete',
      style: 'balanced',
      latencyMs: null,
    });
  }
}
