import { describe, expect, it } from 'vitest';

import { usageCounters } from './schema';
import { createAiTestContext } from './testing/aiTestContext';
import { type AiTestClient, readEvents, readFailure } from './testing/aiTestServer';
import { formatChunk, sendJson } from './testing/scriptedModelServer';

const context = createAiTestContext({});

/** Sends `requestCount` requests at once, and returns how many were answered. */
async function countAnswers(client: AiTestClient, requestCount: number): Promise<number> {
  const streams = await Promise.all(
    Array.from({ length: requestCount }, async () => readEvents(await client.openStream())),
  );
  return streams.filter((events) => events.at(-1)?.event === 'done').length;
}

async function changeTimeZone(timeZone: string): Promise<void> {
  const response = await context.client.sendRequest('/account', { timeZone }, { method: 'PATCH' });
  expect(response.status).toBe(200);
}

describe('the daily limit', () => {
  it('answers exactly 20 of 40 simultaneous requests from a new free account', async () => {
    expect(await countAnswers(context.client, 40)).toBe(20);
  });

  it('sends no request over the limit to the model server', async () => {
    await countAnswers(context.client, 40);
    expect(context.model.requests).toHaveLength(20);
  });

  it('answers 429 with the next midnight of the account', async () => {
    const client = await context.api.createClient({ timeZone: 'Asia/Taipei' });
    await countAnswers(client, 20);
    const response = await client.openStream();
    expect([response.status, await response.json()]).toMatchObject([
      429,
      { code: 'aiLimitReached', resetAt: '2027-01-11T16:00:00.000Z' },
    ]);
  });

  it('answers 300 requests for a paid account', async () => {
    const client = await context.api.createClient({ paidUntil: new Date('2027-02-01') });
    await context.api.database.insert(usageCounters).values({
      accountId: client.id,
      day: '2027-01-11',
      aiRequests: 295,
      resetAt: new Date('2027-01-12T00:00:00Z'),
      timeZone: 'UTC',
    });
    expect(await countAnswers(client, 10)).toBe(5);
  });

  it('answers exactly 20 simultaneous requests again at midnight', async () => {
    await countAnswers(context.client, 20);
    context.api.setNow('2027-01-12T00:00:00Z');
    expect(await countAnswers(context.client, 40)).toBe(20);
  });
});

describe('changing the time zone', () => {
  it('does not end the current day early', async () => {
    await countAnswers(context.client, 20);
    await changeTimeZone('Pacific/Kiritimati');
    context.api.setNow('2027-01-11T23:59:59Z');
    expect(await readFailure(await context.client.openStream())).toEqual([429, 'aiLimitReached']);
  });

  it('does not shorten the next day', async () => {
    await countAnswers(context.client, 1);
    await changeTimeZone('Atlantic/Azores');
    context.api.setNow('2027-01-12T00:00:00Z');
    await countAnswers(context.client, 20);
    context.api.setNow('2027-01-12T01:00:00Z');
    expect(await context.client.getStatus()).toMatchObject({
      used: 20,
      resetAt: '2027-01-13T01:00:00.000Z',
    });
  });
});

describe('refunds', () => {
  it.each([429, 500])('refunds a request that the model server answers with %i', async (status) => {
    context.model.setScript(sendJson(status, { error: { message: 'Failed' } }));
    await context.client.openStream();
    expect((await context.client.getStatus()).used).toBe(0);
  });

  it('does not refund a request that fails after its first token', async () => {
    context.model.setScript((response) => response.end(formatChunk({ content: 'Hello' })));
    await readEvents(await context.client.openStream());
    expect((await context.client.getStatus()).used).toBe(1);
  });

  it("does not refund yesterday's request to today", async () => {
    context.model.setScript(async (slowResponse) => {
      context.model.setScript((response) => response.end(formatChunk({ content: 'Hi' }, 'stop')));
      context.api.setNow('2027-01-12T00:00:00Z');
      await countAnswers(context.client, 1);
      slowResponse.destroy();
    });
    await context.client.openStream();
    expect((await context.client.getStatus()).used).toBe(1);
  });
});

describe('GET /ai/usage', () => {
  it('costs no request', async () => {
    await context.client.getStatus();
    expect(await context.client.getStatus()).toEqual({
      used: 0,
      limit: 20,
      resetAt: '2027-01-12T00:00:00.000Z',
      isAiConfigured: true,
      isTranscriptionConfigured: false,
    });
  });
});
