import { File, Paths, UploadType } from 'expo-file-system';

import { createDeviceFileStore } from './fileStore';

// expo-video has no native module under jest. expo-file-system has its own in-memory one.
jest.mock('expo-video', () => ({}));

const fileStore = createDeviceFileStore();
const REQUEST = {
  url: 'https://backend.invalid/media',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

function createCachedFile(content: string): File {
  const file = new File(Paths.cache, 'picked.mp3');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory('account');
});

describe('the device file store', () => {
  it('copies into a directory that does not exist yet', async () => {
    await fileStore.copyFile(createCachedFile('12345').uri, 'account/media/talk.mp3');
    expect(await fileStore.listFiles('account/media')).toEqual([
      { path: 'account/media/talk.mp3', sizeBytes: 5 },
    ]);
  });

  it('has no URI for a deleted file', async () => {
    await fileStore.appendText('account/notes.txt', 'text');
    await fileStore.deleteFile('account/notes.txt');
    expect(await fileStore.findUri('account/notes.txt')).toBeNull();
  });

  it('reads appended text back in chunks', async () => {
    await fileStore.appendText('account/backup.txt', 'a'.repeat(300_000));
    await fileStore.appendText('account/backup.txt', 'end');
    const uri = String(await fileStore.findUri('account/backup.txt'));
    const chunkSizes: number[] = [];
    for await (const chunk of fileStore.readChunks(uri)) chunkSizes.push(chunk.length);
    expect(chunkSizes).toEqual([262_144, 37_859]);
  });

  describe('with a content URI', () => {
    async function readProvidedFile(
      content: string,
    ): Promise<{ copy: File | undefined; byteCount: number }> {
      let copy: File | undefined;
      jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
        copy = new File(destination.uri);
        copy.create();
        copy.write(content);
      });
      let byteCount = 0;
      for await (const chunk of fileStore.readChunks('content://downloads/document/7'))
        byteCount += chunk.length;
      return { copy, byteCount };
    }

    it('reads chunks from a local copy', async () => {
      expect((await readProvidedFile('12345')).byteCount).toBe(5);
    });

    it('deletes the copy after the last chunk', async () => {
      expect((await readProvidedFile('12345')).copy?.exists).toBe(false);
    });
  });

  it("deletes a picker's copy in the cache", async () => {
    const file = createCachedFile('12345');
    await fileStore.deleteCachedCopy(file.uri);
    expect(file.exists).toBe(false);
  });

  it('never deletes a picked file outside the cache', async () => {
    await fileStore.appendText('account/original.mp3', 'audio');
    await fileStore.deleteCachedCopy(String(await fileStore.findUri('account/original.mp3')));
    expect(await fileStore.listFiles('account')).toHaveLength(1);
  });

  it('uploads natively as multipart, in a session that does not wait for a network', async () => {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({ status: 201, body: '{}', headers: {} });
    await fileStore.uploadFile('account/talk.mp3', { ...REQUEST, fieldName: 'file' });
    expect(upload).toHaveBeenCalledWith(
      'https://backend.invalid/media',
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        sessionType: 'foreground',
        fieldName: 'file',
        headers: { Authorization: 'Bearer token' },
      }),
    );
  });

  it.each([
    ['iOS', 'Unable to download a file: response has status 404'],
    ['Android', 'Unable to download a file: response has status: 404'],
  ])('reads the status of a refused download as %s words it', async (_, message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));
    expect(await fileStore.downloadFile('account/talk.mp3', REQUEST)).toEqual({ status: 404 });
  });

  it('rejects a download that got no response', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Connection refused'));
    await expect(fileStore.downloadFile('account/talk.mp3', REQUEST)).rejects.toThrow('refused');
  });
});
