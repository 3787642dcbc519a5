import { notifyManager, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/apiClient';
import { reportUnexpectedError } from '@/api/reportUnexpectedError';
import { createDatabaseQueryKey } from '@/database/queries';
import type { DirectionScope } from '@/database/scope';
import { useSessionStore } from '@/features/auth/sessionStore';
import { useActiveDirectionStore } from '@/features/directions/activeDirection';

import { createReplyGeneration, type ReplyOutcome, type ReplyRequest } from './replyGeneration';
import { createThreadRepository } from './threadRepository';
import { createThreadKey, updateThreadState } from './threadStore';
import { refreshAiUsage } from './useAiUsage';

export const THREAD_QUERY_NAME = 'aiThread';

interface ReplyEnvironment {
  scope: DirectionScope;
  apiClient: ApiClient;
  queryClient: QueryClient;
}

/** Calls `listener` when the account or the direction of `scope` is left. Returns the unsubscriber. */
function subscribeToScopeEnd(scope: DirectionScope, listener: () => void): () => void {
  const unsubscribeFromSession = useSessionStore.subscribe(({ session }) => {
    if (session?.account.id !== scope.accountId) listener();
  });
  const unsubscribeFromDirection = useActiveDirectionStore.subscribe(({ direction }) => {
    if (direction?.id !== scope.direction.id) listener();
  });
  return () => {
    unsubscribeFromSession();
    unsubscribeFromDirection();
  };
}

/** Publishes the latest text at most once a frame, however fast tokens arrive. */
function createTextPublisher(threadKey: string) {
  let latestText = '';
  let frameId: number | null = null;

  function publishText(text: string): void {
    latestText = text;
    frameId ??= requestAnimationFrame(() => {
      frameId = null;
      updateThreadState(threadKey, { streamedText: latestText });
    });
  }

  function cancelPublishing(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
  }

  return { publishText, cancelPublishing };
}

/**
 * Generates a reply and publishes its progress. It goes on when its screen closes, since the
 * request is already counted, and ends with its account or direction. It never rejects.
 */
export async function runReply(
  { scope, apiClient, queryClient }: ReplyEnvironment,
  request: ReplyRequest,
): Promise<ReplyOutcome> {
  const threadKey = createThreadKey(scope.direction.id, request.subject);
  const { generateReply, stop, abandon } = createReplyGeneration(scope, apiClient, request);
  const { publishText, cancelPublishing } = createTextPublisher(threadKey);
  const unsubscribe = subscribeToScopeEnd(scope, abandon);

  // Invalidation would skip a screen in the background, which then returns with a stale reply.
  async function reloadThread() {
    const queryKey = createDatabaseQueryKey(THREAD_QUERY_NAME, threadKey);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      await createThreadRepository(scope).findThread(request.subject),
    );
    // Screens get the rows a tick later. A reply that ended sooner would flash as interrupted.
    await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  }

  function handleBegin(messageId: string) {
    updateThreadState(threadKey, { activeReply: { messageId, stop } });
    return reloadThread();
  }

  updateThreadState(threadKey, {
    activeReply: { messageId: null, stop },
    streamedText: '',
    failure: null,
  });
  let outcome: ReplyOutcome;
  try {
    outcome = await generateReply({ onBegin: handleBegin, onText: publishText });
    if (outcome.status !== 'abandoned') {
      await reloadThread();
      refreshAiUsage(queryClient);
    }
  } catch (error) {
    outcome = { status: 'rejected', error };
  }
  unsubscribe();
  cancelPublishing();

  const failure = 'error' in outcome ? outcome : null;
  if (failure) reportUnexpectedError(failure.error);
  updateThreadState(threadKey, { activeReply: null, streamedText: '', failure });
  return outcome;
}
