import { fetch } from 'undici';

import type { PickedFile } from '@/services/filePicker';
import type { FileStore } from '@/services/fileStore';

const DOCUMENT_URI = 'file:///documents/';
/** Small and odd, so that chunks end inside lines and characters. */
const READ_CHUNK_BYTES = 1_021;
const MEDIA_DURATION_MS = 228_000;
const MULTIPART_BOUNDARY = 'fake-file-store-boundary';
/** The host of `createTestServices`, which stands for a phone without a network. */
const UNREACHABLE_HOST = 'backend.invalid';

export interface FakeFileStore extends FileStore {
  /** Creates a file outside the app's directories. Only .mp3 and .mp4 files are playable. */
  addExternalFile: (name: string, content?: string | Uint8Array) => PickedFile;
  /** Returns the paths of all files in the document directory. */
  listPaths: () => string[];
  /** While true, a write leaves a partial file and throws. */
  setIsDiskFull: (isDiskFull: boolean) => void;
}

function assertReachable(url: string): void {
  if (new URL(url).host === UNREACHABLE_HOST) throw new TypeError('Network request failed');
}

/** Keeps files in memory, and transfers them over real HTTP. */
export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Buffer>();
  let isDiskFull = false;

  function readFile(uri: string): Buffer {
    const content = files.get(uri);
    if (!content) throw new Error(`No file exists at ${uri}`);
    return content;
  }

  function writeFile(path: string, content: Buffer): number {
    files.set(DOCUMENT_URI + path, isDiskFull ? content.subarray(0, 1) : content);
    if (isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
    return content.length;
  }

  function listPaths(prefix = ''): string[] {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(DOCUMENT_URI + prefix))
      .map((uri) => uri.slice(DOCUMENT_URI.length));
  }

  return {
    listPaths,
    addExternalFile(name, content = 'media content') {
      const uri = `content://picked/${name}`;
      files.set(uri, Buffer.from(content));
      return { uri, name, sizeBytes: readFile(uri).length, mimeType: null };
    },
    setIsDiskFull(value) {
      isDiskFull = value;
    },
    findUri: async (path) => (files.has(DOCUMENT_URI + path) ? DOCUMENT_URI + path : null),
    listFiles: async (directoryPath) =>
      listPaths(`${directoryPath}/`)
        .filter((path) => path.lastIndexOf('/') === directoryPath.length)
        .map((path) => ({ path, sizeBytes: readFile(DOCUMENT_URI + path).length })),
    copyFile: async (sourceUri, path) => writeFile(path, readFile(sourceUri)),
    async appendText(path, text) {
      const content = files.get(DOCUMENT_URI + path) ?? Buffer.alloc(0);
      writeFile(path, Buffer.concat([content, Buffer.from(text)]));
    },
    readBytes: async (uri) => Uint8Array.from(readFile(uri)),
    async *readChunks(uri) {
      const content = readFile(uri);
      for (let start = 0; start < content.length; start += READ_CHUNK_BYTES)
        yield Uint8Array.from(content.subarray(start, start + READ_CHUNK_BYTES));
    },
    async deleteFile(path) {
      files.delete(DOCUMENT_URI + path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of listPaths(`${directoryPath}/`)) files.delete(DOCUMENT_URI + path);
    },
    deleteCachedCopy: async () => undefined,
    probeMedia: async (uri) =>
      /\.mp[34]$/.test(uri)
        ? { durationMs: MEDIA_DURATION_MS, hasVideo: uri.endsWith('.mp4'), thumbnailUri: null }
        : null,
    async uploadFile(path, { url, headers, signal, fieldName }) {
      assertReachable(url);
      const disposition = `Content-Disposition: form-data; name="${fieldName}"; filename="media"`;
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          ...headers,
          'Content-Type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`,
        },
        body: Buffer.concat([
          Buffer.from(`--${MULTIPART_BOUNDARY}\r\n${disposition}\r\n\r\n`),
          readFile(DOCUMENT_URI + path),
          Buffer.from(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
        ]),
        signal,
      });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(path, { url, headers, signal }) {
      assertReachable(url);
      const response = await fetch(url, { headers, signal });
      const content = Buffer.from(await response.arrayBuffer());
      if (response.ok) writeFile(path, content);
      return { status: response.status };
    },
  };
}
