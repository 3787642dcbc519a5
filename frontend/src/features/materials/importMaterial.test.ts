import { findMediaUri } from '@/features/storage/findMediaUri';
import { deleteOrphanFiles } from '@/features/storage/orphanFiles';
import { createFakeFileStore, type FakeFileStore } from '@/testing/fakeFileStore';
import { importTestVideo } from '@/testing/testMedia';
import { createTestScope, TEST_ACCOUNT_ID, type TestScope } from '@/testing/testScope';

import { attachMedia, MediaTooLargeError } from './importMaterial';
import { createMaterialRepository } from './materialRepository';

let scope: TestScope;
let fileStore: FakeFileStore;
let repository: ReturnType<typeof createMaterialRepository>;

beforeEach(async () => {
  scope = await createTestScope();
  fileStore = createFakeFileStore();
  repository = createMaterialRepository(scope);
});

async function expectNothingStored(): Promise<void> {
  expect(fileStore.listPaths()).toEqual([]);
  expect(await repository.countAccountMaterials()).toBe(0);
}

describe('importMaterial', () => {
  it("stores a relative path in the account's directory, and the real size", async () => {
    const materialId = await importTestVideo(scope, fileStore, { content: '12345' });
    expect(await repository.findMaterial(materialId)).toMatchObject({
      localUri: expect.stringMatching(`^accounts/${TEST_ACCOUNT_ID}/media/[\\w-]+\\.mp4$`),
      sizeBytes: 5,
    });
  });

  it('leaves nothing when the disk fills up during the copy', async () => {
    fileStore.setIsDiskFull(true);
    await expect(importTestVideo(scope, fileStore)).rejects.toThrow('ENOSPC');
    await expectNothingStored();
  });

  it('leaves nothing when the row is refused', async () => {
    await expect(importTestVideo(scope, fileStore, { title: '' })).rejects.toThrow(RangeError);
    await expectNothingStored();
  });

  it('leaves nothing when the copy turns out to be over 500 MB', async () => {
    const copyFile: FakeFileStore['copyFile'] = (uri, path) =>
      fileStore.copyFile(uri, path).then(() => 500_000_001);
    await expect(importTestVideo(scope, { ...fileStore, copyFile })).rejects.toThrow(
      MediaTooLargeError,
    );
    await expectNothingStored();
  });

  it('keeps its file when orphan cleanup runs between the copy and the insert', async () => {
    async function copyFile(uri: string, path: string): Promise<number> {
      const sizeBytes = await fileStore.copyFile(uri, path);
      await deleteOrphanFiles(scope, fileStore);
      return sizeBytes;
    }
    const materialId = await importTestVideo(scope, { ...fileStore, copyFile });
    const material = await repository.findMaterial(materialId);
    expect(material && (await findMediaUri(fileStore, material))).toMatch(/\.mp4$/);
  });
});

describe('attachMedia', () => {
  it('turns subtitles into audio with the same lines', async () => {
    const materialId = await repository.createMaterial({
      type: 'subtitle',
      title: 'Night Shift',
      segments: [{ text: 'Hello.', startMs: 0, endMs: 900 }],
    });
    const { uri } = fileStore.addExternalFile('talk.mp3');
    const source = { uri, fileExtension: 'mp3', mimeType: 'audio/mpeg', durationMs: 9_000 };
    await attachMedia(scope, fileStore, { materialId, type: 'audio', source });
    expect(await repository.findMaterial(materialId)).toMatchObject({
      type: 'audio',
      durationMs: 9_000,
      segmentCount: 1,
    });
  });
});
