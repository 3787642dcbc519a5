import { sql } from 'drizzle-orm';

import { createApiClient } from '@/api/apiClient';
import { deleteMedia } from '@/api/media';
import type { Material } from '@/database/schema/materials';
import { createDirectionRepository } from '@/features/directions/directionRepository';
import { createMaterialRepository } from '@/features/materials/materialRepository';
import { createFakeFileStore, type FakeFileStore } from '@/testing/fakeFileStore';
import { startTestBackend, type TestBackend } from '@/testing/testBackend';
import { importTestVideo } from '@/testing/testMedia';
import { createTestScope, type TestScope } from '@/testing/testScope';

import { findMediaUri } from './findMediaUri';
import { deleteLocalMedia, deletePendingServerFiles, deleteWithMedia } from './mediaRemoval';
import { downloadMaterial, MissingFileError, uploadMaterial } from './mediaTransfers';
import type { StorageDependencies } from './storageDependencies';
import { createStorageRepository } from './storageRepository';
import { listMediaUsage } from './storageUsage';

const CONTROLS = { signal: new AbortController().signal, setProgress: () => undefined };

let backend: TestBackend;
let token: string;
let scope: TestScope;
let fileStore: FakeFileStore;
let online: StorageDependencies;
let offline: StorageDependencies;
let materialId: string;

beforeAll(async () => {
  backend = await startTestBackend();
  ({ token } = await backend.createSession());
});
afterAll(() => backend.stopBackend());

beforeEach(async () => {
  scope = await createTestScope();
  fileStore = createFakeFileStore();
  online = { scope, fileStore, apiClient: createApiClient({ ...backend.services, token }) };
  offline = {
    ...online,
    apiClient: createApiClient({
      apiUrl: 'http://backend.invalid',
      fetch: () => Promise.reject(new TypeError('Network request failed')),
    }),
  };
  materialId = await importTestVideo(scope, fileStore, { content: 'video content' });
});

async function getMaterial(): Promise<Material> {
  const material = await createMaterialRepository(scope).findMaterial(materialId);
  if (!material) throw new Error(`Material ${materialId} does not exist`);
  return material;
}

async function uploadVideo(): Promise<string> {
  await uploadMaterial(online, materialId, CONTROLS);
  return String((await getMaterial()).remoteKey);
}

function fetchServerFile(remoteKey: string): Promise<string> {
  const request = { method: 'GET', path: `/media/${remoteKey}` } as const;
  return online.apiClient.sendRequest(request, (response) => response.text());
}

function deleteVideo(): Promise<void> {
  return deleteWithMedia(online, { materialId }, () =>
    createMaterialRepository(scope).deleteMaterial(materialId),
  );
}

function listPendingDeletions() {
  return createStorageRepository(scope).listPendingDeletions();
}

/** Runs `interrupt` after the server has stored the file, and returns the upload's remoteKey. */
async function uploadAndInterrupt(interrupt: () => Promise<void>): Promise<string> {
  let remoteKey = '';
  const uploadFile: FakeFileStore['uploadFile'] = async (path, request) => {
    const response = await fileStore.uploadFile(path, request);
    ({ remoteKey } = JSON.parse(response.body) as { remoteKey: string });
    await interrupt();
    return response;
  };
  const dependencies = { ...online, fileStore: { ...fileStore, uploadFile } };
  await Promise.allSettled([uploadMaterial(dependencies, materialId, CONTROLS)]);
  return remoteKey;
}

describe('uploadMaterial', () => {
  it('stores the key under which the server has the file', async () => {
    expect(await fetchServerFile(await uploadVideo())).toBe('video content');
  });

  it('keeps the material local when offline', async () => {
    await expect(uploadMaterial(offline, materialId, CONTROLS)).rejects.toMatchObject({
      code: 'offline',
    });
    expect(await listMediaUsage(scope, fileStore)).toMatchObject([
      { localSizeBytes: 13, material: { remoteKey: null } },
    ]);
  });

  it('names a missing file instead of blaming the network', async () => {
    await fileStore.deleteDirectory('accounts');
    await expect(uploadMaterial(online, materialId, CONTROLS)).rejects.toThrow(MissingFileError);
  });

  it('records the server file for deletion when the material was deleted meanwhile', async () => {
    const remoteKey = await uploadAndInterrupt(deleteVideo);
    expect(await listPendingDeletions()).toEqual([{ remoteKey, sizeBytes: 13 }]);
  });

  it('deletes the server file when its key cannot be stored', async () => {
    const remoteKey = await uploadAndInterrupt(async () => {
      await scope.database.run(sql`PRAGMA query_only = ON`);
    });
    expect(remoteKey).toHaveLength(36);
    await expect(fetchServerFile(remoteKey)).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('downloadMaterial', () => {
  let remoteKey: string;

  beforeEach(async () => {
    remoteKey = await uploadVideo();
    await deleteLocalMedia(online, [await getMaterial()]);
  });

  it('restores the file with its extension', async () => {
    await downloadMaterial(online, materialId, CONTROLS);
    const uri = String(await findMediaUri(fileStore, await getMaterial()));
    expect(uri).toMatch(/\.mp4$/);
    expect(new TextDecoder().decode(await fileStore.readBytes(uri))).toBe('video content');
  });

  it('leaves no partial file on a full disk', async () => {
    fileStore.setIsDiskFull(true);
    await expect(downloadMaterial(online, materialId, CONTROLS)).rejects.toThrow('ENOSPC');
    expect(fileStore.listPaths()).toEqual([]);
  });

  it('reports a file that another phone deleted from the server', async () => {
    await deleteMedia(online.apiClient, remoteKey);
    await expect(downloadMaterial(online, materialId, CONTROLS)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('deleting a material', () => {
  it('deletes its local file', async () => {
    await deleteVideo();
    expect(fileStore.listPaths()).toEqual([]);
  });

  it('deletes its server file', async () => {
    const remoteKey = await uploadVideo();
    await deleteVideo();
    await deletePendingServerFiles(online);
    await expect(fetchServerFile(remoteKey)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('keeps the key recorded when the server is unreachable', async () => {
    const remoteKey = await uploadVideo();
    await deleteVideo();
    await expect(deletePendingServerFiles(offline)).rejects.toMatchObject({ code: 'offline' });
    expect(await listPendingDeletions()).toEqual([{ remoteKey, sizeBytes: 13 }]);
  });

  it('forgets a key that the server no longer has', async () => {
    await deleteMedia(online.apiClient, await uploadVideo());
    await deleteVideo();
    await deletePendingServerFiles(online);
    expect(await listPendingDeletions()).toEqual([]);
  });

  it('keeps the server file when the rows could not be deleted', async () => {
    const remoteKey = await uploadVideo();
    const deleteRows = () => Promise.reject(new Error('database or disk is full'));
    await expect(deleteWithMedia(online, { materialId }, deleteRows)).rejects.toThrow('full');
    await deletePendingServerFiles(online);
    expect(await fetchServerFile(remoteKey)).toBe('video content');
  });
});

describe('deleting a direction', () => {
  it('records the server files of its materials', async () => {
    const remoteKey = await uploadVideo();
    const directionId = scope.direction.id;
    await deleteWithMedia(online, { directionId }, () =>
      createDirectionRepository(scope).deleteDirection(directionId),
    );
    expect(await listPendingDeletions()).toEqual([{ remoteKey, sizeBytes: 13 }]);
  });
});
