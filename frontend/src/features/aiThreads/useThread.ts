import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useDatabaseQuery } from '@/database/queries';
import type { ThreadItem } from '@/database/schema/aiThreads';
import { useAccount } from '@/features/auth/accountContext';
import { useAiLimitUpgrade } from '@/features/billing/useAiLimitUpgrade';
import { useDirectionScope } from '@/features/directions/activeDirection';

import { getLimitResetTime } from './aiErrors';
import type { ReplyOutcome, ReplyRequest } from './replyGeneration';
import { runReply, THREAD_QUERY_NAME } from './runReply';
import { createThreadRepository, type ThreadSubject } from './threadRepository';
import { createThreadKey, getThreadState, updateThreadState, useThreadState } from './threadStore';

/** The subject's current thread, or null if it has none. */
export function useThreadQuery(subject: ThreadSubject) {
  const scope = useDirectionScope();
  return useDatabaseQuery([THREAD_QUERY_NAME, createThreadKey(scope.direction.id, subject)], () =>
    createThreadRepository(scope).findThread(subject),
  );
}

/** The actions and the progress of the subject's thread. One reply runs at a time. */
export function useThread(
  subject: ThreadSubject,
  context: { items: ThreadItem[]; sentence?: string },
) {
  const { t } = useTranslation();
  const { account, apiClient } = useAccount();
  const scope = useDirectionScope();
  const queryClient = useQueryClient();
  const offerUpgrade = useAiLimitUpgrade();
  const threadKey = createThreadKey(scope.direction.id, subject);
  const activeReply = useThreadState(threadKey, 'activeReply');
  const failure = useThreadState(threadKey, 'failure');

  /** Resolves to null, and sends nothing, while another reply runs. */
  async function requestReply(
    turn: Pick<ReplyRequest, 'question' | 'isRetry'> = {},
  ): Promise<ReplyOutcome | null> {
    if (getThreadState(threadKey).activeReply) return null;
    const request = { ...context, ...turn, subject, style: account.aiStyle };
    const outcome = await runReply({ scope, apiClient, queryClient }, request);
    if (outcome.status === 'finished')
      AccessibilityInfo.announceForAccessibility(t('ai.replyReady'));
    return outcome;
  }

  async function requestReplyToDraft(): Promise<ReplyOutcome | null> {
    const { draft, activeReply: runningReply } = getThreadState(threadKey);
    if (runningReply || draft.trim() === '') return null;
    updateThreadState(threadKey, { draft: '' });
    const outcome = await requestReply({ question: draft.trim() });
    if (outcome?.status === 'rejected') {
      const laterDraft = getThreadState(threadKey).draft;
      updateThreadState(threadKey, {
        draft: laterDraft === '' ? draft : `${draft}\n${laterDraft}`,
      });
    }
    return outcome;
  }

  /** At the daily limit, opens the paywall and repeats `sendRequest` after a purchase. */
  async function sendWithPaywall(sendRequest: () => Promise<ReplyOutcome | null>): Promise<void> {
    const outcome = await sendRequest();
    const resetAt = outcome?.status === 'rejected' ? getLimitResetTime(outcome.error) : undefined;
    if (resetAt !== undefined) offerUpgrade(resetAt, () => void sendRequest());
  }

  return {
    threadKey,
    activeReply,
    failure,
    /** Asks the AI to open the thread. At the limit it sets `failure` and opens no paywall. */
    requestOpeningReply: () => void requestReply(),
    /** Without `question`, the AI opens the thread. */
    sendMessage: (question?: string) => void sendWithPaywall(() => requestReply({ question })),
    sendDraft: () => void sendWithPaywall(requestReplyToDraft),
    retryReply: () => void sendWithPaywall(() => requestReply({ isRetry: true })),
  };
}

export type ThreadController = ReturnType<typeof useThread>;
