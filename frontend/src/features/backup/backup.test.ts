import { getTableName, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { countItems } from '@/database/itemCounts';
import { readPreference } from '@/database/preferences';
import { items } from '@/database/schema/items';
import { materials } from '@/database/schema/materials';
import type { AccountScope } from '@/database/scope';
import { saveItems } from '@/features/bank/testing/spans';
import { createMaterialRepository } from '@/features/materials/materialRepository';
import { createReviewRepository } from '@/features/review/reviewRepository';
import { deleteOrphanFiles } from '@/features/storage/orphanFiles';
import { createStorageRepository } from '@/features/storage/storageRepository';
import { createFakeFileStore, type FakeFileStore } from '@/testing/fakeFileStore';
import {
  createTestAccountScope,
  createTestScope,
  TEST_ACCOUNT_ID,
  type TestScope,
} from '@/testing/testScope';

import { deleteStaleExports, requireFileUri } from './backupFiles';
import { BACKUP_TABLES } from './backupFormat';
import { RESTORE_SNAPSHOT } from './backupPreferences';
import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';

const MEDIA_PATH = `accounts/${TEST_ACCOUNT_ID}/media/film.mp4`;

let fileStore: FakeFileStore;

beforeEach(() => {
  fileStore = createFakeFileStore();
});

async function createBackupText(scope: AccountScope): Promise<string> {
  let text = '';
  async function shareTextFile(uri: string) {
    text = Buffer.from(await fileStore.readBytes(uri)).toString();
  }
  await exportBackup(scope, { fileStore, shareSheet: { shareTextFile } }, jest.fn());
  return text;
}

function restoreText(scope: AccountScope, text: string): Promise<void> {
  return restoreBackup(scope, {
    fileStore,
    uri: fileStore.addExternalFile('backup.txt', text).uri,
    onProgress: jest.fn(),
  });
}

function readAllRows({ database }: AccountScope) {
  return Promise.all(
    Object.values(BACKUP_TABLES).map((table) => database.values(sql`SELECT * FROM ${table}`)),
  );
}

async function saveWord(scope: TestScope, word: string, restOfSentence = ''): Promise<string> {
  const [{ itemId }] = await saveItems(scope, [
    {
      sentence: `${word} ${restOfSentence}`,
      segmentId: null,
      ranges: [{ start: 0, end: word.length }],
    },
  ]);
  return itemId;
}

async function createScopeWithWord(word: string): Promise<TestScope> {
  const scope = await createTestScope();
  await saveWord(scope, word);
  return scope;
}

async function listSurfaces({ database }: AccountScope): Promise<string[]> {
  return (await database.select().from(items)).map(({ surface }) => surface);
}

function addVideo(
  scope: TestScope,
  localUri: string,
  remoteKey: string | null = null,
): Promise<string> {
  return createMaterialRepository(scope).createMaterial({
    type: 'video',
    title: 'Film',
    segments: [],
    media: { localUri, remoteKey, sizeBytes: 1 },
  });
}

it('lists every table of the schema', async () => {
  const { database } = await createTestAccountScope();
  const tableNames = await database.values(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name`,
  );
  expect(Object.values(BACKUP_TABLES).map(getTableName).sort()).toEqual(tableNames.flat());
});

it('restores identical rows on a clean install', async () => {
  const text = fc.string({ unit: 'grapheme' });
  const study = fc.record({
    word: fc.stringMatching(/^[a-z]{1,8}$/),
    sentence: text,
    note: text,
    cleanReviews: fc.array(fc.boolean(), { maxLength: 6 }),
    intervalDays: fc.double({ min: 1, max: 120, noNaN: true }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(study, { maxLength: 8 }), async (studies) => {
      const source = await createTestScope();
      await createMaterialRepository(source).createMaterial({
        type: 'text',
        title: 'Title',
        segments: studies.map(({ sentence }) => ({ text: sentence })),
      });
      for (const { word, sentence, note, cleanReviews, intervalDays } of studies) {
        const itemId = await saveWord(source, word, sentence);
        await source.database
          .update(items)
          .set({ note, intervalDays })
          .where(sql`id = ${itemId}`);
        for (const isClean of cleanReviews)
          await createReviewRepository(source).finishCard(itemId, isClean);
      }
      const destination = await createTestAccountScope();
      await restoreText(destination, await createBackupText(source));
      expect(await readAllRows(destination)).toEqual(await readAllRows(source));
    }),
    { seed: 7, numRuns: 40 },
  );
});

it('restores a file that gained a byte order mark and CRLF line ends', async () => {
  const text = await createBackupText(await createScopeWithWord('ferry'));
  const destination = await createTestAccountScope();
  await restoreText(destination, `\uFEFF${text.replaceAll('\n', '\r\n')}`);
  expect(await listSurfaces(destination)).toEqual(['ferry']);
});

it('counts the restored items and those saved afterwards', async () => {
  const scope = await createScopeWithWord('bakery');
  await restoreText(scope, await createBackupText(scope));
  await saveWord(scope, 'ferry');
  expect((await countItems(scope.database, scope.direction.id)).total).toBe(2);
});

it('goes on counting items after a restore has failed', async () => {
  const scope = await createScopeWithWord('bakery');
  await Promise.allSettled([restoreText(scope, '')]);
  await saveWord(scope, 'ferry');
  expect((await countItems(scope.database, scope.direction.id)).total).toBe(2);
});

describe.each<[string, string, (text: string) => string]>([
  ['truncated', 'damaged', (text) => text.slice(0, text.lastIndexOf('{"checksum"'))],
  ['edited', 'damaged', (text) => text.replace('ferry', 'merry')],
  ['of a later version', 'newer', (text) => text.replace('"version":1', '"version":2')],
  ['of another app', 'foreign', () => '{"notes":[]}'],
  ['empty', 'foreign', () => ''],
])('a file that is %s', (_, reason, changeText) => {
  let destination: TestScope;
  let text: string;

  beforeEach(async () => {
    destination = await createScopeWithWord('bakery');
    text = changeText(await createBackupText(await createScopeWithWord('ferry')));
  });

  it(`is refused as ${reason}`, async () => {
    await expect(restoreText(destination, text)).rejects.toMatchObject({ reason });
  });

  it('changes no row', async () => {
    const expectedRows = await readAllRows(destination);
    await Promise.allSettled([restoreText(destination, text)]);
    expect(await readAllRows(destination)).toEqual(expectedRows);
  });
});

describe('the snapshot', () => {
  let scope: TestScope;
  let text: string;

  beforeEach(async () => {
    scope = await createScopeWithWord('bakery');
    text = await createBackupText(await createScopeWithWord('ferry'));
  });

  it('brings back the replaced data', async () => {
    await restoreText(scope, text);
    await deleteStaleExports(scope, fileStore);
    const snapshot = await readPreference(scope.database, RESTORE_SNAPSHOT);
    await restoreBackup(scope, {
      fileStore,
      uri: await requireFileUri(fileStore, snapshot?.path ?? ''),
      onProgress: jest.fn(),
    });
    expect(await listSurfaces(scope)).toEqual(['bakery']);
  });

  it('keeps a media file that only the replaced data refers to', async () => {
    await fileStore.appendText(MEDIA_PATH, 'video');
    await addVideo(scope, MEDIA_PATH);
    await restoreText(scope, text);
    await deleteOrphanFiles(scope, fileStore);
    expect(fileStore.listPaths()).toContain(MEDIA_PATH);
  });

  it('stops the restore when it cannot be written', async () => {
    fileStore.setIsDiskFull(true);
    await Promise.allSettled([restoreText(scope, text)]);
    expect(await listSurfaces(scope)).toEqual(['bakery']);
  });

  it('leaves no file after an interrupted restore', async () => {
    await Promise.allSettled([restoreText(scope, text.slice(0, -30))]);
    await deleteStaleExports(scope, fileStore);
    expect(fileStore.listPaths()).toEqual([]);
  });
});

describe('restored media', () => {
  it('keeps the server key of an upload that finished after the backup', async () => {
    const scope = await createTestScope();
    await addVideo(scope, MEDIA_PATH);
    const text = await createBackupText(scope);
    await scope.database.update(materials).set({ remoteKey: 'later-key' });
    await restoreText(scope, text);
    expect(await scope.database.select().from(materials)).toMatchObject([
      { remoteKey: 'later-key' },
    ]);
  });

  it('keeps the record of a server file that is still to be deleted', async () => {
    const scope = await createTestScope();
    const backupText = await createBackupText(scope);
    const repository = createStorageRepository(scope);
    await repository.addPendingDeletion('deleted-offline', 1);
    await restoreText(scope, backupText);
    expect(await repository.listPendingDeletions()).toEqual([
      { remoteKey: 'deleted-offline', sizeBytes: 1 },
    ]);
  });

  it('drops a path that leaves the media directory', async () => {
    const source = await createTestScope();
    await addVideo(source, `accounts/${TEST_ACCOUNT_ID}/media/../../../SQLite/other.db`);
    const destination = await createTestAccountScope();
    await restoreText(destination, await createBackupText(source));
    expect(await destination.database.select().from(materials)).toMatchObject([{ localUri: null }]);
  });

  it('drops the files of another account', async () => {
    const source = await createTestScope();
    await addVideo(source, MEDIA_PATH, 'key');
    const destination = { ...(await createTestAccountScope()), accountId: 'another-account' };
    await restoreText(destination, await createBackupText(source));
    expect(await destination.database.select().from(materials)).toMatchObject([
      { localUri: null, remoteKey: null },
    ]);
  });
});
