import type { AiStyle } from '@phrasefinch/contract/account';
import type { AiPracticeMode } from '@phrasefinch/contract/ai';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/accountDatabase';
import { createId } from '@/database/createId';
import {
  aiMessages,
  aiThreads,
  type Thread,
  type ThreadItem,
  type ThreadMessage,
} from '@/database/schema/aiThreads';
import type { DirectionScope } from '@/database/scope';

/** What a thread is about. The newest thread of a subject is its current one. */
export type ThreadSubject =
  { mode: AiPracticeMode; segmentId?: undefined } | { mode: 'sentence'; segmentId: string };

export interface NewTurn {
  subject: ThreadSubject;
  /** Used unless the thread already has items. */
  items: ThreadItem[];
  style: AiStyle;
  /** Omitted when the AI opens the thread. */
  question?: string;
}

/** An exchange that is stored and waits for the text of its reply. */
export interface Turn {
  replyId: string;
  items: ThreadItem[];
  /** The messages before the reply. */
  history: ThreadMessage[];
  /** Reverts what beginning the turn wrote. */
  cancel: () => Promise<void>;
}

type ReplyUpdate = Pick<ThreadMessage, 'text' | 'status' | 'style' | 'latencyMs'>;

export function createThreadRepository({ database, direction, getNow }: DirectionScope) {
  async function findThread(
    subject: ThreadSubject,
    queryable: Queryable = database,
  ): Promise<Thread | null> {
    // The unary plus keeps SQLite off the mode index, which holds every explained sentence.
    const isOfSubject =
      subject.mode === 'sentence'
        ? and(
            eq(aiThreads.segmentId, subject.segmentId),
            eq(aiThreads.explanationLang, direction.baseLang),
            eq(sql`+${aiThreads.directionId}`, direction.id),
          )
        : and(eq(aiThreads.mode, subject.mode), eq(aiThreads.directionId, direction.id));
    const [thread] = await queryable
      .select()
      .from(aiThreads)
      .where(isOfSubject)
      .orderBy(desc(aiThreads.createdAt), desc(aiThreads.id))
      .limit(1);
    if (!thread) return null;
    const messages = await queryable
      .select()
      .from(aiMessages)
      .where(eq(aiMessages.threadId, thread.id))
      .orderBy(aiMessages.createdAt, aiMessages.id);
    return { ...thread, messages };
  }

  /** Returns a time after `previousRow`'s, so that setting the clock back reorders nothing. */
  function getTimeAfter(previousRow: { createdAt: number } | null | undefined): number {
    return Math.max(getNow(), (previousRow?.createdAt ?? 0) + 1);
  }

  /** Sets the items of `thread`, or creates a thread with them if it is null. Returns its id. */
  async function saveThread(
    transaction: Queryable,
    subject: ThreadSubject,
    thread: Thread | null,
    items: ThreadItem[],
  ): Promise<string> {
    const threadId = thread?.id ?? createId();
    const explanationLang = subject.mode === 'sentence' ? direction.baseLang : null;
    await transaction
      .insert(aiThreads)
      .values({
        ...subject,
        explanationLang,
        id: threadId,
        directionId: direction.id,
        items,
        createdAt: getNow(),
      })
      .onConflictDoUpdate({ target: aiThreads.id, set: { items } });
    return threadId;
  }

  async function setThreadItems(mode: AiPracticeMode, items: ThreadItem[]): Promise<void> {
    await database.runTransaction(async (transaction) =>
      saveThread(transaction, { mode }, await findThread({ mode }, transaction), items),
    );
  }

  /** Replaces the current thread by an empty one. Earlier replies stay, for their latencies. */
  function startNewThread(mode: AiPracticeMode): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const thread = await findThread({ mode }, transaction);
      if (!thread?.messages.length) {
        await saveThread(transaction, { mode }, thread, []);
        return;
      }
      await transaction.insert(aiThreads).values({
        id: createId(),
        directionId: direction.id,
        mode,
        createdAt: getTimeAfter(thread),
      });
    });
  }

  function revertTurn(
    threadId: string,
    previousThread: Thread | null,
    messageIds: string[],
  ): Promise<void> {
    const isThread = eq(aiThreads.id, threadId);
    return database.runTransaction(async (transaction) => {
      await transaction.delete(aiMessages).where(inArray(aiMessages.id, messageIds));
      if (previousThread)
        await transaction.update(aiThreads).set({ items: previousThread.items }).where(isThread);
      else await transaction.delete(aiThreads).where(isThread);
    });
  }

  /** Stores the question and an empty, interrupted reply. */
  function beginTurn({ subject, items: seedItems, style, question }: NewTurn): Promise<Turn> {
    return database.runTransaction(async (transaction) => {
      const previousThread = await findThread(subject, transaction);
      const items = previousThread?.items.length ? previousThread.items : seedItems;
      const threadId = await saveThread(transaction, subject, previousThread, items);
      const previousMessages = previousThread?.messages ?? [];
      const createdAt = getTimeAfter(previousMessages.at(-1));
      const columns = { threadId, style, latencyMs: null, createdAt };
      const questions: ThreadMessage[] =
        question === undefined
          ? []
          : [{ ...columns, id: createId(), role: 'user', text: question, status: 'complete' }];
      const reply: ThreadMessage = {
        ...columns,
        id: createId(),
        role: 'assistant',
        text: '',
        status: 'interrupted',
      };
      const newMessages = [...questions, reply];
      await transaction.insert(aiMessages).values(newMessages);
      return {
        replyId: reply.id,
        items,
        history: [...previousMessages, ...questions],
        cancel: () =>
          revertTurn(
            threadId,
            previousThread,
            newMessages.map(({ id }) => id),
          ),
      };
    });
  }

  /** Returns the turn of the last reply, whose text stays until a new one arrives. */
  async function reopenLastTurn(subject: ThreadSubject): Promise<Turn> {
    const { items = [], messages = [] } = (await findThread(subject)) ?? {};
    const reply = messages.at(-1);
    if (!reply) throw new Error(`The ${subject.mode} thread has no reply to retry`);
    return {
      replyId: reply.id,
      items,
      history: messages.slice(0, -1),
      cancel: () => Promise.resolve(),
    };
  }

  async function updateReply(replyId: string, update: ReplyUpdate): Promise<void> {
    await database.update(aiMessages).set(update).where(eq(aiMessages.id, replyId));
  }

  return { findThread, setThreadItems, startNewThread, beginTurn, reopenLastTurn, updateReply };
}
