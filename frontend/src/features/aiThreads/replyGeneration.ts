import { streamAiReply } from '@/api/ai';
import type { ApiClient } from '@/api/apiClient';
import type { ThreadMessage } from '@/database/schema/aiThreads';
import type { DirectionScope } from '@/database/scope';

import { trimStreamRequest } from './streamRequest';
import { createThreadRepository, type NewTurn } from './threadRepository';

const CHECKPOINT_INTERVAL_MS = 1_000;

export interface ReplyRequest extends NewTurn {
  sentence?: string;
  /** Generates the last reply again, in place of adding a turn. */
  isRetry?: boolean;
}

export type ReplyOutcome =
  | { status: 'finished' | 'stopped' | 'abandoned' }
  /** `rejected` came before any text and left the thread as it was. `interrupted` kept the text. */
  | { status: 'rejected' | 'interrupted'; error: unknown };

interface ReplyListeners {
  /** Called once the turn is stored, before the request is sent. */
  onBegin: (replyId: string) => Promise<void>;
  onText: (text: string) => void;
}

/** Prepares one reply, which writes only to `scope` however long it runs. */
export function createReplyGeneration(
  scope: DirectionScope,
  client: ApiClient,
  request: ReplyRequest,
) {
  const { subject, style, sentence, isRetry } = request;
  const repository = createThreadRepository(scope);
  const controller = new AbortController();
  let abortStatus: 'stopped' | 'abandoned' | undefined;

  function abortGeneration(status: 'stopped' | 'abandoned'): void {
    abortStatus = status;
    controller.abort();
  }

  /** Rejects only when the turn cannot be stored or reverted. */
  async function generateReply({ onBegin, onText }: ReplyListeners): Promise<ReplyOutcome> {
    const turn = await (isRetry
      ? repository.reopenLastTurn(subject)
      : repository.beginTurn(request));
    await onBegin(turn.replyId);
    const body = trimStreamRequest({
      mode: subject.mode,
      style,
      context: { ...scope.direction, sentence, items: turn.items },
      messages: turn.history,
    });
    const sentAt = scope.getNow();
    let text = '';
    let nextCheckpointAt = sentAt;

    function saveReply(status: ThreadMessage['status'], latencyMs: number | null = null) {
      return repository.updateReply(turn.replyId, { text, status, style, latencyMs });
    }

    function handleText(replyText: string) {
      text = replyText;
      onText(text);
      if (scope.getNow() < nextCheckpointAt) return;
      nextCheckpointAt = scope.getNow() + CHECKPOINT_INTERVAL_MS;
      // Whatever fails a checkpoint also fails the final write, which reports it.
      void Promise.allSettled([saveReply('interrupted')]);
    }

    try {
      const { isTruncated } = await streamAiReply(client, body, {
        onText: handleText,
        signal: controller.signal,
      });
      await saveReply(isTruncated ? 'truncated' : 'complete', scope.getNow() - sentAt);
      return { status: 'finished' };
    } catch (error) {
      if (abortStatus === 'abandoned') return { status: 'abandoned' };
      if (abortStatus === 'stopped') {
        if (text !== '' || !isRetry) await saveReply('stopped');
        return { status: 'stopped' };
      }
      if (text === '') {
        await turn.cancel();
        return { status: 'rejected', error };
      }
      await Promise.allSettled([saveReply('interrupted')]);
      return { status: 'interrupted', error };
    }
  }

  return {
    generateReply,
    stop: () => abortGeneration('stopped'),
    /** Ends the request with no further write, for a database that is about to close. */
    abandon: () => abortGeneration('abandoned'),
  };
}
