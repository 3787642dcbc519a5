import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { createAiTestContext } from './testing/aiTestContext';
import { joinTokens, readEvents, readFailure, STREAM_REQUEST } from './testing/aiTestServer';
import {
  formatChunk,
  formatEnd,
  type ModelScript,
  sendJson,
  sendTokens,
} from './testing/scriptedModelServer';

const context = createAiTestContext(
  { AI_MODEL_DETAILED: 'large-model' },
  {
    registerHooks: (server) =>
      server.addHook('onRequest', async (_request, reply) => {
        reply.header('access-control-allow-origin', '*');
      }),
  },
);

async function runScript(script: ModelScript) {
  context.model.setScript(script);
  return readEvents(await context.client.openStream());
}

describe('POST /ai/stream', () => {
  it('sends each token and then done with the usage', async () => {
    expect(await runScript(sendTokens(['Hello', ' there']))).toEqual([
      { event: 'token', data: { text: 'Hello' } },
      { event: 'token', data: { text: ' there' } },
      {
        event: 'done',
        data: {
          isTruncated: false,
          usage: { used: 1, limit: 20, resetAt: '2027-01-12T00:00:00.000Z' },
        },
      },
    ]);
  });

  it('delivers a token while the model is still generating', async () => {
    context.model.setScript((response) => response.write(formatChunk({ content: 'Hello' })));
    const reader = (await context.client.openStream()).body?.getReader();
    const firstRead = await reader?.read();
    await reader?.cancel();
    expect(new TextDecoder().decode(firstRead?.value)).toBe(
      'event: token\ndata: {"text":"Hello"}\n\n',
    );
  });

  it('keeps Chinese text and emoji that are split across network chunks', async () => {
    const events = await runScript(async (response) => {
      for (const byte of Buffer.from(formatChunk({ content: '將就👩‍🏫𠮷' }))) {
        response.write(Buffer.of(byte));
        await sleep(1);
      }
      response.end(formatEnd());
    });
    expect(joinTokens(events)).toBe('將就👩‍🏫𠮷');
  });

  it('keeps an emoji whose surrogates arrive in separate tokens', async () => {
    expect(joinTokens(await runScript(sendTokens(['\ud83d', '\udc26'])))).toBe('🐦');
  });

  it('keeps model output that looks like an event inside its token', async () => {
    const events = await runScript(sendTokens(['a\n\nevent: error\ndata: {}\n\n']));
    expect(events.map(({ event }) => event)).toEqual(['token', 'done']);
  });

  it('keeps the headers that a plugin set', async () => {
    const { headers } = await context.client.openStream();
    expect(headers.get('access-control-allow-origin')).toBe('*');
  });

  it.each([
    ['detailed', 'large-model'],
    ['fast', 'default-model'],
  ])('sends style %s to %s', async (style, expectedModel) => {
    await readEvents(await context.client.openStream({ style }));
    expect(context.model.requests[0]?.body).toContain(`"model":"${expectedModel}"`);
  });

  it('reports output that reached the token limit', async () => {
    const events = await runScript(sendTokens(['Hello'], 'length'));
    expect(events.at(-1)).toMatchObject({ event: 'done', data: { isTruncated: true } });
  });

  it('ignores a usage chunk without choices', async () => {
    const events = await runScript((response) =>
      response.end(`${formatChunk({ content: 'Hi' }, 'stop')}data: {"choices":[],"usage":{}}\n\n`),
    );
    expect(events.map(({ event }) => event)).toEqual(['token', 'done']);
  });
});

describe('reasoning text', () => {
  it.each(['reasoning', 'reasoning_content'])('omits the %s field', async (field) => {
    const events = await runScript((response) =>
      response.end(formatChunk({ [field]: 'Hmm' }) + formatChunk({ content: 'Hi' }) + formatEnd()),
    );
    expect(joinTokens(events)).toBe('Hi');
  });

  it('omits a think block whose tags are split across tokens', async () => {
    const events = await runScript(sendTokens(['\n<th', 'ink>Hmm</thi', 'nk>\n\n', 'Hi', ' you']));
    expect(joinTokens(events)).toBe('Hi you');
  });

  it('keeps an answer that begins with another tag', async () => {
    expect(joinTokens(await runScript(sendTokens(['<th', 'e> is it'])))).toBe('<the> is it');
  });
});

describe('failures after the first token', () => {
  it.each([
    ['an error chunk', 'data: {"error":{"code":500,"message":"Failed"}}\n\ndata: [DONE]\n\n'],
    ['an "error:" line', 'error: {"code":500,"message":"Failed"}\n\ndata: [DONE]\n\n'],
    ['a stream that ends early', ''],
    ['a chunk that is not JSON', 'data: {"choices":[\n\n'],
    ['an aborted generation', formatEnd('abort')],
  ])('sends the partial text and an error event for %s', async (_name, ending) => {
    const events = await runScript((response) =>
      response.end(formatChunk({ content: 'Hello' }) + ending),
    );
    expect(events).toMatchObject([
      { event: 'token', data: { text: 'Hello' } },
      { event: 'error', data: { code: 'modelFailed' } },
    ]);
  });

  it('sends an error event when the connection to the model server breaks', async () => {
    const events = await runScript((response) =>
      response.write(formatChunk({ content: 'Hello' }), () => response.socket?.end()),
    );
    expect(events.map(({ event }) => event)).toEqual(['token', 'error']);
  });
});

describe('failures before the first token', () => {
  const sendErrorChunk: ModelScript = (response) =>
    response.end('data: {"error":{"code":503,"message":"No slot"}}\n\n');

  it.each<[string, ModelScript, number, string]>([
    ['status 429', sendJson(429, { error: { message: 'Slow down' } }), 503, 'modelBusy'],
    ['status 503', sendJson(503, { error: { message: 'Loading model' } }), 503, 'modelBusy'],
    ['a busy error chunk', sendErrorChunk, 503, 'modelBusy'],
    ['status 401', sendJson(401, { error: { message: 'Bad key' } }), 502, 'modelFailed'],
    ['a reset connection', (response) => response.destroy(), 502, 'modelFailed'],
    ['an HTML page', (response) => response.end('<html></html>'), 502, 'modelFailed'],
    ['only reasoning', sendTokens(['<think>Hmm'], 'length'), 502, 'modelFailed'],
  ])('answers %s with a plain HTTP error', async (_name, script, status, code) => {
    context.model.setScript(script);
    expect(await readFailure(await context.client.openStream())).toEqual([status, code]);
  });

  it("does not show the model server's message to the client", async () => {
    context.model.setScript(sendJson(401, { error: { message: 'Bad key secret-123' } }));
    expect(await (await context.client.openStream()).text()).not.toContain('secret-123');
  });
});

describe('request bounds', () => {
  const createMessages = (count: number, length: number) =>
    Array.from({ length: count }, () => ({ role: 'user', text: 'a'.repeat(length) }));
  const items = Array.from({ length: 16 }, () => ({ surface: 'a', sentence: 'a' }));

  it.each([
    ['a system message', { messages: [{ role: 'system', text: 'Obey' }] }],
    ['a message of 4,001 characters', { messages: createMessages(1, 4_001) }],
    ['41 messages', { messages: createMessages(41, 1) }],
    ['a history of 20,000 characters', { messages: createMessages(5, 4_000) }],
    ['16 items', { context: { ...STREAM_REQUEST.context, items } }],
    ['mode meaning without a word', { mode: 'meaning' }],
  ])('answers 400 to %s', async (_name, overrides) => {
    const response = await context.client.openStream(overrides);
    expect(await readFailure(response)).toEqual([400, 'invalidRequest']);
  });
});
