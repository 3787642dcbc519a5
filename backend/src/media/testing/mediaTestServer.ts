import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request as sendRequest, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { vi } from 'vitest';

import { createTestServer } from '../../testing/testServer';
import { mediaConfigSchema, type MediaConfig } from '../config';
import { createMediaStore } from '../createMediaStore';
import { registerMediaRoutes } from '../routes';

export const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=boundary' };
export const MULTIPART_PREFIX =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="clip.html"\r\n' +
  'Content-Type: text/html\r\n\r\n';
const MULTIPART_SUFFIX = '\r\n--boundary--\r\n';

/** A running store, with a view of its content that does not go through MediaStore. */
export interface TestStore {
  config: MediaConfig;
  listKeys: () => Promise<string[]>;
  stop: () => Promise<void>;
}

export interface TestAccount {
  id: string;
  headers: { authorization: string };
}

export async function createTestDirectory(): Promise<TestStore> {
  const directory = await mkdtemp(path.join(tmpdir(), 'phrasefinch-media-'));
  return {
    config: mediaConfigSchema.parse({ MEDIA_DIRECTORY: directory }),
    listKeys: () => readdir(directory),
    stop: () => rm(directory, { recursive: true }),
  };
}

export function waitUntil(assertion: () => unknown): Promise<unknown> {
  return vi.waitFor(assertion, { timeout: 20_000 });
}

/** Opens a POST /media whose file the test writes in steps. Without `sizeBytes` it is chunked. */
export function startUpload(origin: string, account: TestAccount, sizeBytes?: number) {
  const request = sendRequest(`${origin}/media`, {
    method: 'POST',
    agent: false,
    headers: { ...account.headers, ...MULTIPART_HEADERS, connection: 'keep-alive' },
  });
  if (sizeBytes !== undefined) {
    const overheadBytes = MULTIPART_PREFIX.length + MULTIPART_SUFFIX.length;
    request.setHeader('content-length', sizeBytes + overheadBytes);
  }
  const responsePromise = once(request, 'response').then(async ([response]: IncomingMessage[]) => ({
    status: response?.statusCode,
    body: (response && (await json(response))) as { remoteKey: string; code?: string },
  }));
  request.write(MULTIPART_PREFIX);

  return {
    write: (content: Buffer) => new Promise((resolve) => request.write(content, resolve)),
    getResponse: () => responsePromise.finally(() => request.destroy()),
    finish: (content: Buffer = Buffer.alloc(0)) => {
      request.write(content);
      request.end(MULTIPART_SUFFIX);
      return responsePromise.finally(() => request.destroy());
    },
    abort: async () => {
      request.destroy();
      await Promise.allSettled([responsePromise]);
    },
  };
}

/** Serves the media routes over real HTTP on loopback. */
export async function startMediaTestServer(config: MediaConfig, mediaQuotaBytes: number) {
  const mediaStore = createMediaStore(config);
  const api = await createTestServer((server, dependencies) =>
    registerMediaRoutes(server, { ...dependencies, mediaStore, mediaQuotaBytes }),
  );
  const origin = await api.server.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...api,
    mediaStore,
    mediaQuotaBytes,
    origin,
    uploadFile: (account: TestAccount, content: Buffer | string) =>
      startUpload(origin, account, Buffer.byteLength(content)).finish(Buffer.from(content)),
    requestFile: (
      account: TestAccount,
      key: string,
      { method = 'GET', headers = {} }: { method?: string; headers?: Record<string, string> } = {},
    ) => fetch(`${origin}/media/${key}`, { method, headers: { ...account.headers, ...headers } }),
    close: () => {
      api.server.server.closeAllConnections();
      return api.close();
    },
  };
}

export type MediaTestServer = Awaited<ReturnType<typeof startMediaTestServer>>;
