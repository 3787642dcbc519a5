import { create } from 'zustand';

import type { ThreadSubject } from './threadRepository';

interface ActiveReply {
  /** Null until the reply's row is stored. */
  messageId: string | null;
  stop: () => void;
}

/** What a thread has besides its rows. It outlives the screen, as do a draft and a running reply. */
interface ThreadState {
  draft: string;
  activeReply: ActiveReply | null;
  streamedText: string;
  /** Why the latest request failed. */
  failure: { status: 'rejected' | 'interrupted'; error: unknown } | null;
}

const INITIAL_STATE: ThreadState = {
  draft: '',
  activeReply: null,
  streamedText: '',
  failure: null,
};

const useThreadStore = create<Record<string, ThreadState>>(() => ({}));

export function createThreadKey(directionId: string, { mode, segmentId }: ThreadSubject): string {
  return `${directionId}/${segmentId ?? mode}`;
}

export function getThreadState(threadKey: string): ThreadState {
  return useThreadStore.getState()[threadKey] ?? INITIAL_STATE;
}

export function updateThreadState(threadKey: string, changes: Partial<ThreadState>): void {
  useThreadStore.setState({ [threadKey]: { ...getThreadState(threadKey), ...changes } });
}

/** Subscribes to one field, so that a token or a keystroke renders only the component that shows it. */
export function useThreadState<Field extends keyof ThreadState>(
  threadKey: string,
  field: Field,
): ThreadState[Field] {
  return useThreadStore((states) => (states[threadKey] ?? INITIAL_STATE)[field]);
}
