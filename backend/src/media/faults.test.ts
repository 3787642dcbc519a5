import { once } from 'node:events';
import { Readable } from 'node:stream';

import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { cleanUpMedia } from './cleanup';
import { mediaFiles } from './schema';
import { deleteAccountMedia } from './service';
import {
  createTestDirectory,
  startMediaTestServer,
  startUpload,
  waitUntil,
  type MediaTestServer,
  type TestAccount,
  type TestStore,
} from './testing/mediaTestServer';
import { accounts } from '../accounts/schema';

const CHUNK = Buffer.alloc(1_000);

let store: TestStore;
let api: MediaTestServer;
let account: TestAccount;

beforeEach(async () => {
  store = await createTestDirectory();
  api = await startMediaTestServer(store.config, 100_000_000);
  account = await api.createAccount();
});
afterEach(async () => {
  vi.useRealTimers();
  await api.close();
  await store.stop();
});

function failNextStoreCall(method: 'write' | 'read' | 'delete'): void {
  vi.spyOn(api.mediaStore, method).mockRejectedValueOnce(new Error('The store is unreachable'));
}

function deleteAccountRow() {
  return api.database.delete(accounts).where(eq(accounts.id, account.id));
}

async function startPartialUpload() {
  const upload = startUpload(api.origin, account);
  await upload.write(CHUNK);
  await waitUntil(async () => expect(await store.listKeys()).toHaveLength(1));
  return upload;
}

describe('a store outage', () => {
  it('answers 503 to a client that sends its whole body before reading', async () => {
    failNextStoreCall('write');
    const upload = startUpload(api.origin, account);
    await upload.write(Buffer.alloc(30_000_000));
    expect((await upload.finish()).status).toBe(503);
  });

  it('releases the reservation of a failed upload', async () => {
    failNextStoreCall('write');
    await api.uploadFile(account, CHUNK);
    expect(await api.database.select().from(mediaFiles)).toEqual([]);
  });

  it('answers a download with 503', async () => {
    const { body } = await api.uploadFile(account, CHUNK);
    failNextStoreCall('read');
    expect((await api.requestFile(account, body.remoteKey)).status).toBe(503);
  });

  it('defers a deletion to the cleanup job', async () => {
    const { body } = await api.uploadFile(account, CHUNK);
    failNextStoreCall('delete');
    const response = await api.requestFile(account, body.remoteKey, { method: 'DELETE' });
    await cleanUpMedia(api, api.server.log);
    expect([response.status, await store.listKeys()]).toEqual([204, []]);
  });

  it('does not block account deletion', async () => {
    await api.uploadFile(account, CHUNK);
    failNextStoreCall('delete');
    await deleteAccountMedia(api, account.id);
    await deleteAccountRow();
    await cleanUpMedia(api, api.server.log);
    expect(await store.listKeys()).toEqual([]);
  });
});

describe('the cleanup job', () => {
  it('never removes a stored file', async () => {
    const { body } = await api.uploadFile(account, CHUNK);
    api.setNow('2037-01-11T09:00:00Z');
    await cleanUpMedia(api, api.server.log);
    expect(await store.listKeys()).toEqual([body.remoteKey]);
  });

  it('removes a file that was stored just before its account was deleted', async () => {
    await api.uploadFile(account, CHUNK);
    await deleteAccountRow();
    await cleanUpMedia(api, api.server.log);
    expect(await store.listKeys()).toEqual([]);
  });

  it('keeps a slow upload that is still sending', async () => {
    const upload = await startPartialUpload();
    api.setNow('2027-01-11T09:14:00Z');
    await upload.write(CHUNK);
    await waitUntil(async () => {
      const [row] = await api.database.select().from(mediaFiles);
      expect(row?.leaseExpiresAt).toEqual(new Date('2027-01-11T09:29:00Z'));
    });
    api.setNow('2027-01-11T09:20:00Z');
    await cleanUpMedia(api, api.server.log);
    expect((await upload.finish()).status).toBe(201);
  });
});

describe('a transfer in progress', () => {
  it('ends with 400 and leaves no file after 5 minutes without data', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const upload = await startPartialUpload();
    vi.advanceTimersByTime(5 * 60_000);
    const { status } = await upload.getResponse();
    expect([status, await store.listKeys()]).toEqual([400, []]);
  });

  it('leaves no file when the account is deleted during an upload', async () => {
    const upload = await startPartialUpload();
    await deleteAccountMedia(api, account.id);
    await deleteAccountRow();
    const { status } = await upload.finish();
    expect([status, await store.listKeys()]).toEqual([404, []]);
  });

  it("closes the store's stream when the client abandons a download", async () => {
    const { body } = await api.uploadFile(account, CHUNK);
    const stalledStream = new Readable({ read: () => undefined });
    stalledStream.push('first bytes');
    vi.spyOn(api.mediaStore, 'read').mockResolvedValueOnce(stalledStream);
    const response = await api.requestFile(account, body.remoteKey);
    await Promise.all([once(stalledStream, 'close'), response.body?.cancel()]);
    expect(stalledStream.destroyed).toBe(true);
  });
});
