import { describe, expect, it } from 'vitest';

import { createAiTestContext } from './testing/aiTestContext';
import { readFailure } from './testing/aiTestServer';
import { createWavFile, PNG_BASE64 } from './testing/mediaFixtures';
import { sendJson } from './testing/scriptedModelServer';

const context = createAiTestContext({
  AI_TRANSCRIPTION_MODEL: 'speech-model',
  AI_TRANSCRIPTION_TIMEOUT_MS: '3000',
});

async function transcribeFile(file: Buffer, targetLang = 'en'): Promise<Response> {
  const remoteKey = await context.client.uploadFile(file);
  return context.client.sendRequest('/ai/transcribe', { remoteKey, targetLang });
}

describe('POST /ai/transcribe', () => {
  it('returns the valid segments in milliseconds, by start time', async () => {
    const segments = [
      { start: 2.5, end: 4.0004, text: ' Two.' },
      { start: 0, end: 2.5, text: ' One.' },
      { start: 5, end: 5, text: 'No duration' },
      { start: 5, end: 6, text: ' ' },
    ];
    context.model.setScript(sendJson(200, { segments }));
    expect(await (await transcribeFile(createWavFile(6))).json()).toMatchObject({
      segments: [
        { text: 'One.', startMs: 0, endMs: 2_500 },
        { text: 'Two.', startMs: 2_500, endMs: 4_000 },
      ],
      usage: { used: 1 },
    });
  });

  it('counts one request against the daily limit', async () => {
    context.model.setScript(sendJson(200, { segments: [] }));
    await transcribeFile(createWavFile(1));
    expect((await context.client.getStatus()).used).toBe(1);
  });

  it('names the file by its format', async () => {
    await transcribeFile(createWavFile(1));
    expect(context.model.requests[0]?.body).toContain('name="file"; filename="recording.wav"');
  });

  it('sends Traditional Chinese as language zh', async () => {
    await transcribeFile(createWavFile(1), 'zh-Hant');
    expect(context.model.requests[0]?.body).toContain('name="language"\r\n\r\nzh\r\n');
  });

  it('accepts 60 minutes', async () => {
    context.model.setScript(sendJson(200, { segments: [] }));
    expect((await transcribeFile(createWavFile(3_600))).status).toBe(200);
  });

  it('refuses 61 minutes without calling the model', async () => {
    const response = await transcribeFile(createWavFile(3_660));
    expect(await readFailure(response)).toEqual([413, 'payloadTooLarge']);
    expect(context.model.requests).toEqual([]);
  });

  it('refuses a long recording whose header states a short duration', async () => {
    context.model.setScript(sendJson(200, { segments: [{ start: 4e3, end: 4.1e3, text: 'Hi' }] }));
    const response = await transcribeFile(createWavFile(1));
    expect(await readFailure(response)).toEqual([413, 'payloadTooLarge']);
  });

  it('answers 415 for an image', async () => {
    const response = await transcribeFile(Buffer.from(PNG_BASE64, 'base64'));
    expect(await readFailure(response)).toEqual([415, 'unsupportedMediaType']);
  });

  it("answers 404 for another account's file", async () => {
    const remoteKey = await (await context.api.createClient()).uploadFile(createWavFile(1));
    const body = { remoteKey, targetLang: 'en' };
    const response = await context.client.sendRequest('/ai/transcribe', body);
    expect(await readFailure(response)).toEqual([404, 'notFound']);
  });

  it('answers 502 to a transcript without segments', async () => {
    context.model.setScript(sendJson(200, { text: 'Hello' }));
    expect(await readFailure(await transcribeFile(createWavFile(1)))).toEqual([502, 'modelFailed']);
  });

  it('refunds the request when the model server hangs', async () => {
    context.model.setScript(() => undefined);
    expect((await transcribeFile(createWavFile(1))).status).toBe(502);
    expect((await context.client.getStatus()).used).toBe(0);
  });
});
