import { Readable } from 'node:stream';

import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { aiConfigSchema } from './config';
import { createModelClient } from './modelClient';
import { createAiTestContext } from './testing/aiTestContext';
import { type AiTestServer, readFailure, startAiTestServer } from './testing/aiTestServer';
import { sendJson } from './testing/scriptedModelServer';

afterEach(() => vi.unstubAllEnvs());

describe('credentials', () => {
  const context = createAiTestContext({});

  async function getSentHeaders(settings: object) {
    const environment = { AI_BASE_URL: context.model.baseUrl, AI_MODEL: 'model', ...settings };
    const { chatModel } = createModelClient(aiConfigSchema.parse(environment));
    const controller = new AbortController();
    await chatModel?.startReply(
      { purpose: 'fast', messages: [], temperature: 0 },
      controller.signal,
    );
    controller.abort();
    return context.model.requests[0]?.headers;
  }

  it('sends AI_API_KEY as a bearer token', async () => {
    expect((await getSentHeaders({ AI_API_KEY: 'key' }))?.authorization).toBe('Bearer key');
  });

  it('does not send AI_API_KEY to a separate transcription server', async () => {
    context.model.setScript(sendJson(200, { segments: [] }));
    const { transcriptionModel } = createModelClient(
      aiConfigSchema.parse({
        AI_BASE_URL: `${context.model.baseUrl}/chat-server`,
        AI_MODEL: 'model',
        AI_API_KEY: 'key',
        AI_TRANSCRIPTION_BASE_URL: context.model.baseUrl,
        AI_TRANSCRIPTION_MODEL: 'model',
      }),
    );
    const stream = Readable.from([Buffer.from('audio')]);
    await transcriptionModel?.transcribeRecording(
      { stream, fileName: 'recording.wav', contentType: 'audio/wav', language: 'en' },
      new AbortController().signal,
    );
    expect(context.model.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('sends nothing from OPENAI_* variables', async () => {
    vi.stubEnv('OPENAI_BASE_URL', `${context.model.baseUrl}/leaked`);
    vi.stubEnv('OPENAI_API_KEY', 'leaked');
    vi.stubEnv('OPENAI_ADMIN_KEY', 'leaked');
    vi.stubEnv('OPENAI_ORG_ID', 'leaked');
    vi.stubEnv('OPENAI_PROJECT_ID', 'leaked');
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-secret: leaked\ncontent-language: leaked');
    expect(JSON.stringify(await getSentHeaders({}))).not.toContain('leaked');
  });
});

describe('incomplete settings', () => {
  it.each([
    [{ AI_BASE_URL: 'http://localhost/v1' }, 'AI_MODEL is required'],
    [{ AI_TRANSCRIPTION_MODEL: 'model' }, 'requires AI_TRANSCRIPTION_BASE_URL or AI_BASE_URL'],
  ])('rejects %o', (environment, expectedMessage) => {
    expect(() => createModelClient(aiConfigSchema.parse(environment))).toThrow(expectedMessage);
  });
});

describe('without settings', () => {
  let api: AiTestServer;
  beforeAll(async () => {
    api = await startAiTestServer({});
  });
  afterAll(() => api.close());

  it('answers notConfigured to a stream', async () => {
    const client = await api.createClient();
    expect(await readFailure(await client.openStream())).toEqual([501, 'notConfigured']);
  });

  it('answers notConfigured to a transcription', async () => {
    const client = await api.createClient();
    const body = { remoteKey: client.id, targetLang: 'en' };
    const response = await client.sendRequest('/ai/transcribe', body);
    expect(await readFailure(response)).toEqual([501, 'notConfigured']);
  });

  it('reports that AI is not configured', async () => {
    const client = await api.createClient();
    expect((await client.getStatus()).isAiConfigured).toBe(false);
  });
});
