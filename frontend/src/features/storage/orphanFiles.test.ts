import { writePreference } from '@/database/preferences';
import { RESTORE_SNAPSHOT } from '@/features/backup/backupPreferences';
import { createFakeFileStore } from '@/testing/fakeFileStore';
import { importTestVideo } from '@/testing/testMedia';
import { addTestDirection, createTestScope, TEST_ACCOUNT_ID } from '@/testing/testScope';

import { getThumbnailPath } from './accountFiles';
import { deleteOrphanFiles } from './orphanFiles';

describe('deleteOrphanFiles', () => {
  it('deletes the files of an import that was stopped before its row was written', async () => {
    const fileStore = createFakeFileStore();
    await fileStore.appendText(`accounts/${TEST_ACCOUNT_ID}/media/partial.mp4`, 'partial');
    await fileStore.appendText(getThumbnailPath(TEST_ACCOUNT_ID, 'unknown'), 'frame');
    await deleteOrphanFiles(await createTestScope(), fileStore);
    expect(fileStore.listPaths()).toEqual([]);
  });

  it('keeps the file and thumbnail of a material in an inactive direction', async () => {
    const scope = await createTestScope();
    const fileStore = createFakeFileStore();
    const materialId = await importTestVideo(scope, fileStore);
    await fileStore.appendText(getThumbnailPath(TEST_ACCOUNT_ID, materialId), 'frame');
    const activeScope = await addTestDirection(scope, { baseLang: 'en', targetLang: 'ja' });
    await deleteOrphanFiles(activeScope, fileStore);
    expect(fileStore.listPaths()).toHaveLength(2);
  });

  it('keeps a file that undoing a restore would need', async () => {
    const scope = await createTestScope();
    const fileStore = createFakeFileStore();
    const mediaPath = `accounts/${TEST_ACCOUNT_ID}/media/replaced.mp3`;
    await fileStore.appendText(mediaPath, 'audio');
    await writePreference(scope.database, RESTORE_SNAPSHOT, {
      path: 'snapshot',
      createdAt: 0,
      mediaPaths: [mediaPath],
    });
    await deleteOrphanFiles(scope, fileStore);
    expect(fileStore.listPaths()).toEqual([mediaPath]);
  });

  it("keeps another account's files", async () => {
    const fileStore = createFakeFileStore();
    await fileStore.appendText('accounts/other/media/talk.mp3', 'audio');
    await deleteOrphanFiles(await createTestScope(), fileStore);
    expect(fileStore.listPaths()).toEqual(['accounts/other/media/talk.mp3']);
  });
});
