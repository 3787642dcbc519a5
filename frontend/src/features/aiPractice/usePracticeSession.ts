import type { AiPracticeMode } from '@phrasefinch/contract/ai';

import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import type { ThreadItem, ThreadMessage } from '@/database/schema/aiThreads';
import { createThreadRepository } from '@/features/aiThreads/threadRepository';
import {
  createThreadKey,
  getThreadState,
  updateThreadState,
} from '@/features/aiThreads/threadStore';
import { useThreadQuery } from '@/features/aiThreads/useThread';
import { useDirection, useRepository } from '@/features/directions/activeDirection';

import { createPracticeRepository } from './practiceRepository';

export interface PracticeSession {
  mode: AiPracticeMode;
  items: ThreadItem[];
  messages: ThreadMessage[];
}

/** The mode's thread. Until it has items of its own, it follows the most recent ones. */
export function usePracticeSession(mode: AiPracticeMode) {
  const { listSeedItems } = useRepository(createPracticeRepository);
  const seedQuery = useDatabaseQuery(['practiceSeedItems'], listSeedItems);
  const threadQuery = useThreadQuery({ mode });
  const thread = threadQuery.data;

  const session: PracticeSession | undefined =
    thread === undefined || seedQuery.data === undefined
      ? undefined
      : {
          mode,
          items: thread?.items.length ? thread.items : seedQuery.data,
          messages: thread?.messages ?? [],
        };
  return {
    data: session,
    error: threadQuery.error ?? seedQuery.error,
    refetch: () => Promise.all([threadQuery.refetch(), seedQuery.refetch()]),
  };
}

export function useNewSession() {
  const { startNewThread } = useRepository(createThreadRepository);
  const direction = useDirection();
  return useDatabaseMutation((mode: AiPracticeMode) => {
    const threadKey = createThreadKey(direction.id, { mode });
    getThreadState(threadKey).activeReply?.stop();
    updateThreadState(threadKey, { failure: null });
    return startNewThread(mode);
  });
}
