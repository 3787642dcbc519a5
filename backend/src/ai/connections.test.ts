import { once } from 'node:events';
import { type IncomingMessage, request as sendRequest } from 'node:http';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { createAiTestContext } from './testing/aiTestContext';
import { joinTokens, readEvents, readFailure, STREAM_REQUEST } from './testing/aiTestServer';
import {
  formatChunk,
  formatEnd,
  type ModelScript,
  sendTokens,
} from './testing/scriptedModelServer';
import { waitUntil } from '../media/testing/mediaTestServer';

const hang: ModelScript = () => undefined;
const hangAfterToken: ModelScript = (response) => response.write(formatChunk({ content: 'Hello' }));

describe('a model server that hangs', () => {
  const context = createAiTestContext({
    AI_FIRST_TOKEN_TIMEOUT_MS: '1000',
    AI_IDLE_TIMEOUT_MS: '1000',
    AI_REPLY_TIMEOUT_MS: '4000',
  });

  function sendReasoning(chunkCount: number): ModelScript {
    return async (response) => {
      for (let index = 0; index < chunkCount && !response.destroyed; index += 1) {
        response.write(formatChunk({ reasoning: 'Hmm' }));
        await sleep(100);
      }
      response.end(formatChunk({ content: 'Hi' }) + formatEnd());
    };
  }

  it.each<[string, ModelScript]>([
    ['no response', hang],
    ['only the role', (response) => response.write(formatChunk({ role: 'assistant' }))],
  ])('answers 502 after %s', async (_name, script) => {
    context.model.setScript(script);
    expect(await (await context.client.openStream()).json()).toEqual({
      code: 'modelFailed',
      message: 'The model server sent no first token within 1000 ms',
    });
  });

  it('sends an error event after the idle timeout', async () => {
    context.model.setScript(hangAfterToken);
    expect((await readEvents(await context.client.openStream())).at(-1)?.data).toEqual({
      code: 'modelFailed',
      message: 'The model server sent no further token within 1000 ms',
    });
  });

  it('closes its connection to the model server', async () => {
    context.model.setScript(hang);
    await context.client.openStream();
    await waitUntil(() => expect(context.model.requests[0]?.isClosed).toBe(true));
  });

  it('answers the next request once the model server recovers', async () => {
    context.model.setScript(hang);
    await context.client.openStream();
    context.model.setScript(sendTokens(['Back']));
    expect(joinTokens(await readEvents(await context.client.openStream()))).toBe('Back');
  });

  it('waits for a model that reasons for longer than the first-token timeout', async () => {
    context.model.setScript(sendReasoning(12));
    expect(joinTokens(await readEvents(await context.client.openStream()))).toBe('Hi');
  });

  it('stops a model that reasons forever', async () => {
    context.model.setScript(sendReasoning(Infinity));
    expect(await readFailure(await context.client.openStream())).toEqual([502, 'modelFailed']);
  });
});

describe('a client that disconnects', () => {
  const context = createAiTestContext({});

  async function disconnectBeforeFirstToken(): Promise<void> {
    context.model.setScript(hang);
    const controller = new AbortController();
    const responsePromise = context.client.openStream({}, controller.signal);
    await waitUntil(() => expect(context.model.requests).toHaveLength(1));
    controller.abort();
    await expect(responsePromise).rejects.toThrow('aborted');
  }

  it('aborts the model request before the first token', async () => {
    await disconnectBeforeFirstToken();
    await waitUntil(() => expect(context.model.requests[0]?.isClosed).toBe(true));
  });

  it('aborts the model request during the stream', async () => {
    context.model.setScript(hangAfterToken);
    await (await context.client.openStream()).body?.cancel();
    await waitUntil(() => expect(context.model.requests[0]?.isClosed).toBe(true));
  });

  it('gets no refund', async () => {
    await disconnectBeforeFirstToken();
    await waitUntil(() => expect(context.model.requests[0]?.isClosed).toBe(true));
    expect((await context.client.getStatus()).used).toBe(1);
  });
});

describe('a client that stops reading', () => {
  const context = createAiTestContext({}, { streamStallTimeoutMs: 1_000 });
  const CHUNK = formatChunk({ content: 'a'.repeat(16_000) });
  /** 160 MB, far more than the sockets' buffers hold. */
  const CHUNK_COUNT = 10_000;

  it('stops the reading of the model server and is then disconnected', async () => {
    let sentChunkCount = 0;
    function* generateChunks() {
      for (; sentChunkCount < CHUNK_COUNT; sentChunkCount += 1) yield CHUNK;
    }
    context.model.setScript((response) => Readable.from(generateChunks()).pipe(response));
    const request = sendRequest(`${context.api.origin}/ai/stream`, {
      method: 'POST',
      headers: context.client.headers,
    }).end(JSON.stringify(STREAM_REQUEST));
    const [response] = (await once(request, 'response')) as [IncomingMessage];

    await waitUntil(() => expect(context.model.requests[0]?.isClosed).toBe(true));
    expect(sentChunkCount).toBeLessThan(CHUNK_COUNT);
    await expect(once(response.resume(), 'end')).rejects.toThrow('aborted');
  });
});

describe('shutdown with a stream that stays open', () => {
  const context = createAiTestContext({});

  it('ends the stream with an error event and closes the server', async () => {
    context.model.setScript(hangAfterToken);
    const response = await context.client.openStream();
    await context.api.server.close();
    expect((await readEvents(response)).at(-1)).toMatchObject({
      event: 'error',
      data: { code: 'serviceUnavailable' },
    });
  });
});

describe('shutdown with a stream that is about to end', () => {
  const context = createAiTestContext({});

  it('lets the stream finish', async () => {
    context.model.setScript(async (response) => {
      hangAfterToken(response);
      await sleep(300);
      response.end(formatEnd());
    });
    const response = await context.client.openStream();
    await context.api.server.close();
    expect((await readEvents(response)).at(-1)?.event).toBe('done');
  });
});
