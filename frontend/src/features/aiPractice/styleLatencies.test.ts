import type { AiStyle } from '@phrasefinch/contract/account';

import { createThreadRepository } from '@/features/aiThreads/threadRepository';
import { addTestDirection, createTestScope, type TestScope } from '@/testing/testScope';

import { readStyleLatencies } from './styleLatencies';

async function storeReplies(scope: TestScope, style: AiStyle, latenciesMs: (number | null)[]) {
  const { beginTurn, updateReply } = createThreadRepository(scope);
  for (const latencyMs of latenciesMs) {
    const { replyId } = await beginTurn({ subject: { mode: 'output' }, items: [], style });
    await updateReply(replyId, {
      text: 'Reply',
      status: latencyMs === null ? 'stopped' : 'complete',
      style,
      latencyMs,
    });
  }
}

describe('readStyleLatencies', () => {
  it('has a mean only for a style with 3 replies', async () => {
    const scope = await createTestScope();
    await storeReplies(scope, 'fast', [1_000, 2_000, 6_000]);
    await storeReplies(scope, 'detailed', [5_000, 5_000]);
    expect(await readStyleLatencies(scope)).toEqual({ fast: 3_000 });
  });

  it('averages only the last 10 replies', async () => {
    const scope = await createTestScope();
    await storeReplies(scope, 'fast', [90_000, 2_000, ...Array<number>(9).fill(1_000)]);
    expect(await readStyleLatencies(scope)).toEqual({ fast: 1_100 });
  });

  it('does not count stopped replies', async () => {
    const scope = await createTestScope();
    await storeReplies(scope, 'fast', [1_000, 1_000, null]);
    expect(await readStyleLatencies(scope)).toEqual({});
  });

  it('counts the replies of every direction', async () => {
    const scope = await createTestScope();
    await storeReplies(scope, 'fast', [1_000, 1_000]);
    await storeReplies(
      await addTestDirection(scope, { baseLang: 'en', targetLang: 'ja' }),
      'fast',
      [4_000],
    );
    expect(await readStyleLatencies(scope)).toEqual({ fast: 2_000 });
  });
});
