import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  startMediaTestServer,
  startUpload,
  waitUntil,
  type MediaTestServer,
  type TestAccount,
  type TestStore,
} from './mediaTestServer';
import { registerAuthentication } from '../../auth/authentication';
import { createHttpServer, type HttpServer } from '../../http/server';
import { cleanUpMedia } from '../cleanup';
import { createMediaStore } from '../createMediaStore';
import { reserveQuota } from '../reservation';
import { registerMediaRoutes } from '../routes';
import { mediaFiles } from '../schema';
import { deleteAccountMedia, openMediaFile } from '../service';

const QUOTA_BYTES = 20_000_000;
/** More than one part of an S3 multipart upload. */
const LARGE_CONTENT = randomBytes(6_000_000);

/** Declares the tests that every MediaStore must pass, through the real routes. */
export function defineStoreTests(startStore: () => Promise<TestStore>): void {
  let store: TestStore;
  let api: MediaTestServer;
  let account: TestAccount;

  beforeAll(async () => {
    store = await startStore();
    api = await startMediaTestServer(store.config, QUOTA_BYTES);
  });
  beforeEach(async () => {
    account = await api.createAccount();
  });
  afterAll(async () => {
    await api.close();
    await store.stop();
  });

  async function listAccountKeys(): Promise<string[]> {
    const rows = await api.database
      .select()
      .from(mediaFiles)
      .where(eq(mediaFiles.accountId, account.id));
    return rows.map((row) => row.key);
  }

  describe('stored files', () => {
    it('returns the uploaded bytes', async () => {
      const { body } = await api.uploadFile(account, LARGE_CONTENT);
      const response = await api.requestFile(account, body.remoteKey);
      expect(LARGE_CONTENT.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    });

    it.each([
      ['bytes=2-4', '234', 'bytes 2-4/10'],
      ['bytes=7-', '789', 'bytes 7-9/10'],
      ['bytes=-2', '89', 'bytes 8-9/10'],
      ['bytes=8-99', '89', 'bytes 8-9/10'],
    ])('answers Range %s with 206', async (range, expectedText, expectedContentRange) => {
      const { body } = await api.uploadFile(account, '0123456789');
      const response = await api.requestFile(account, body.remoteKey, { headers: { range } });
      expect([
        response.status,
        await response.text(),
        response.headers.get('content-range'),
      ]).toEqual([206, expectedText, expectedContentRange]);
    });

    it('opens a file for another resource', async () => {
      const { body } = await api.uploadFile(account, '#!AMR\nspeech');
      const { stream, ...metadata } = await openMediaFile(api, account.id, body.remoteKey);
      expect({ ...metadata, content: await text(stream) }).toEqual({
        sizeBytes: 12,
        contentType: 'audio/amr',
        content: '#!AMR\nspeech',
      });
    });

    it('answers 404 when the store has lost the file', async () => {
      const { body } = await api.uploadFile(account, 'content');
      await api.mediaStore.delete(body.remoteKey);
      expect((await api.requestFile(account, body.remoteKey)).status).toBe(404);
    });
  });

  describe('deletion', () => {
    it('removes the file from the store', async () => {
      const { body } = await api.uploadFile(account, 'content');
      await api.requestFile(account, body.remoteKey, { method: 'DELETE' });
      expect(await store.listKeys()).not.toContain(body.remoteKey);
    });

    it('accepts a key that the store never had', async () => {
      await expect(api.mediaStore.delete(randomUUID())).resolves.toBeUndefined();
    });

    it("removes one account's files and no others", async () => {
      const ownUpload = await api.uploadFile(account, 'content');
      const otherUpload = await api.uploadFile(await api.createAccount(), 'content');
      await deleteAccountMedia(api, account.id);
      const keys = await store.listKeys();
      expect(keys).not.toContain(ownUpload.body.remoteKey);
      expect(keys).toContain(otherUpload.body.remoteKey);
    });
  });

  describe('interrupted uploads', () => {
    it('leaves no file after the client disconnects', async () => {
      const keysBefore = await store.listKeys();
      const upload = startUpload(api.origin, account, 2 * LARGE_CONTENT.length);
      await upload.write(LARGE_CONTENT);
      await waitUntil(async () => expect(await store.listKeys()).not.toEqual(keysBefore));
      await upload.abort();
      await waitUntil(async () => expect(await listAccountKeys()).toEqual([]));
      expect(await store.listKeys()).toEqual(keysBefore);
    });

    it('leaves no file after a chunked upload exceeds the quota', async () => {
      const keysBefore = await store.listKeys();
      const { body } = await startUpload(api.origin, account).finish(Buffer.alloc(QUOTA_BYTES + 1));
      expect(body.code).toBe('storageQuotaExceeded');
      expect(await store.listKeys()).toEqual(keysBefore);
    });

    it('removes the partial file of a crashed process after its lease expires', async () => {
      const { key } = await reserveQuota(api, account.id, QUOTA_BYTES);
      const testEnd = new AbortController();
      const testEndPromise = once(testEnd.signal, 'abort');
      async function* readThenStall(): AsyncGenerator<Buffer> {
        yield LARGE_CONTENT;
        await testEndPromise;
        throw new Error('The test has ended');
      }
      const writePromise = api.mediaStore.write(key, readThenStall());
      await waitUntil(async () => expect(await store.listKeys()).toContain(key));

      api.setNow('2027-01-11T09:16:00Z');
      await cleanUpMedia(api, api.server.log);
      expect(await store.listKeys()).not.toContain(key);

      testEnd.abort();
      await Promise.allSettled([writePromise]);
    });
  });

  describe('two instances on one database and one store', () => {
    let secondServer: HttpServer;
    let secondOrigin: string;

    beforeAll(async () => {
      secondServer = createHttpServer({ logLevel: 'silent' });
      registerAuthentication(secondServer, api);
      registerMediaRoutes(secondServer, { ...api, mediaStore: createMediaStore(store.config) });
      secondOrigin = await secondServer.listen({ host: '127.0.0.1', port: 0 });
    });
    afterAll(() => secondServer.close());

    it('serves a file that the other instance received', async () => {
      const { body } = await startUpload(secondOrigin, account).finish(Buffer.from('content'));
      expect(await (await api.requestFile(account, body.remoteKey)).text()).toBe('content');
    });

    it('holds the quota under simultaneous uploads', async () => {
      const origins = Array.from({ length: 4 }, () => [api.origin, secondOrigin]).flat();
      const responses = await Promise.all(
        origins.map((origin) =>
          startUpload(origin, account, LARGE_CONTENT.length).finish(LARGE_CONTENT),
        ),
      );
      const statuses = responses.map((response) => response.status).sort();
      expect(statuses).toEqual([201, 201, 201, 413, 413, 413, 413, 413]);
    });
  });
}
