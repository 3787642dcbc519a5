import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  createTestDirectory,
  MULTIPART_HEADERS,
  MULTIPART_PREFIX,
  startMediaTestServer,
  startUpload,
  type MediaTestServer,
  type TestAccount,
  type TestStore,
} from './testing/mediaTestServer';

const QUOTA_BYTES = 100_000;

let store: TestStore;
let api: MediaTestServer;
let account: TestAccount;

beforeAll(async () => {
  store = await createTestDirectory();
  api = await startMediaTestServer(store.config, QUOTA_BYTES);
});
beforeEach(async () => {
  account = await api.createAccount();
});
afterAll(async () => {
  await api.close();
  await store.stop();
});

function postBody(body: string | FormData, headers: Record<string, string> = {}) {
  return fetch(`${api.origin}/media`, {
    method: 'POST',
    headers: { ...account.headers, ...headers },
    body,
  });
}

describe('POST /media', () => {
  it('accepts a form with other fields before the file', async () => {
    const form = new FormData();
    form.append('title', 'Lesson 1');
    form.append('file', new Blob(['content']), '../../授業.mp3');
    expect((await postBody(form)).status).toBe(201);
  });

  it('answers 401 without a session', async () => {
    const response = await postBody(new FormData(), { authorization: '' });
    expect(response.status).toBe(401);
  });

  it('answers 415 for a JSON body', async () => {
    const response = await postBody('{}', { 'content-type': 'application/json' });
    expect(response.status).toBe(415);
  });

  it.each([
    ['an empty body', '', MULTIPART_HEADERS],
    ['no boundary parameter', 'content', { 'content-type': 'multipart/form-data' }],
    ['no boundary in the body', 'content\0', MULTIPART_HEADERS],
    ['no closing boundary', `${MULTIPART_PREFIX}content`, MULTIPART_HEADERS],
    ['an empty file', `${MULTIPART_PREFIX}\r\n--boundary--\r\n`, MULTIPART_HEADERS],
  ])('answers 400 for %s', async (_, body, headers) => {
    expect((await postBody(body, headers)).status).toBe(400);
  });

  it('refuses a declared size over 500 MB before the file is sent', async () => {
    const upload = startUpload(api.origin, account, 501_000_000);
    await upload.write(Buffer.alloc(100));
    expect(await upload.getResponse()).toMatchObject({
      status: 413,
      body: { code: 'payloadTooLarge' },
    });
  });

  it('accepts a file that fills the quota exactly', async () => {
    expect((await api.uploadFile(account, Buffer.alloc(100_000))).status).toBe(201);
  });

  it('refuses a file that is one byte over the remaining quota', async () => {
    await api.uploadFile(account, Buffer.alloc(60_000));
    expect(await api.uploadFile(account, Buffer.alloc(40_001))).toMatchObject({
      status: 413,
      body: { code: 'storageQuotaExceeded' },
    });
  });

  it('frees the quota of a deleted file', async () => {
    const { body } = await api.uploadFile(account, Buffer.alloc(QUOTA_BYTES));
    await api.requestFile(account, body.remoteKey, { method: 'DELETE' });
    expect((await api.uploadFile(account, Buffer.alloc(QUOTA_BYTES))).status).toBe(201);
  });
});

describe('GET /media/:key', () => {
  async function requestDigits(options?: Parameters<MediaTestServer['requestFile']>[2]) {
    const { body } = await api.uploadFile(account, '0123456789');
    return api.requestFile(account, body.remoteKey, options);
  }

  it('serves the detected type instead of the declared type', async () => {
    const { body } = await api.uploadFile(account, 'RIFF\0\0\0\0WAVEfmt ');
    const response = await api.requestFile(account, body.remoteKey);
    expect(response.headers.get('content-type')).toBe('audio/wav');
  });

  it.each([
    ['HTML', '<!doctype html><script>alert(1)</script>'],
    ['SVG', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
    ['PDF', '%PDF-1.7\n'],
  ])('serves %s as an inert download', async (_, content) => {
    const { body } = await api.uploadFile(account, content);
    const response = await api.requestFile(account, body.remoteKey);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it('answers HEAD with the size', async () => {
    const response = await requestDigits({ method: 'HEAD' });
    expect([response.status, response.headers.get('content-length')]).toEqual([200, '10']);
  });

  it('answers 416 with the size for a range past the end', async () => {
    const response = await requestDigits({ headers: { range: 'bytes=10-' } });
    expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */10']);
  });

  it.each<[string, Record<string, string>]>([
    ['several ranges', { range: 'bytes=0-1,5-6' }],
    ['a suffix longer than the file', { range: 'bytes=-99' }],
    ['an unknown unit', { range: 'seconds=0-1' }],
    ['another If-Range validator', { range: 'bytes=0-1', 'if-range': '"other"' }],
  ])('sends the whole file for %s', async (_, headers) => {
    expect(await (await requestDigits({ headers })).text()).toBe('0123456789');
  });
});

describe.each(['GET', 'HEAD', 'DELETE'])('%s /media/:key', (method) => {
  it("answers 404 for another account's key", async () => {
    const { body } = await api.uploadFile(await api.createAccount(), 'content');
    expect((await api.requestFile(account, body.remoteKey, { method })).status).toBe(404);
  });

  it.each(['unknown', '..%2Fother', '%00'])('answers 404 for the key %s', async (key) => {
    expect((await api.requestFile(account, key, { method })).status).toBe(404);
  });
});

describe('DELETE /media/:key', () => {
  it("keeps another account's file", async () => {
    const { body } = await api.uploadFile(await api.createAccount(), 'content');
    await api.requestFile(account, body.remoteKey, { method: 'DELETE' });
    expect(await store.listKeys()).toContain(body.remoteKey);
  });

  it('answers 204, then 404', async () => {
    const { body } = await api.uploadFile(account, 'content');
    const firstResponse = await api.requestFile(account, body.remoteKey, { method: 'DELETE' });
    const secondResponse = await api.requestFile(account, body.remoteKey, { method: 'DELETE' });
    expect([firstResponse.status, secondResponse.status]).toEqual([204, 404]);
  });
});
