import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

import { createId } from '@/database/createId';

import { type MediaInfo, probeMedia } from './mediaProbe';

const READ_CHUNK_BYTES = 256 * 1024;
/** expo-file-system reports a download's HTTP status only in its error message. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

interface StoredFile {
  path: string;
  sizeBytes: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

/**
 * The app's files. A `path` is relative to the document directory, and its parent directories are
 * created as needed. A `uri` is absolute, as from `findUri` or a picker, and must not be stored.
 */
export interface FileStore {
  /** Returns null if the file does not exist. */
  findUri: (path: string) => Promise<string | null>;
  /** Lists the files directly in a directory. A missing directory has none. */
  listFiles: (directoryPath: string) => Promise<StoredFile[]>;
  /** Replaces any file at `path`, and returns the size in bytes. A failure can leave a partial file. */
  copyFile: (sourceUri: string, path: string) => Promise<number>;
  /** Appends UTF-8, creating the file if needed. */
  appendText: (path: string, text: string) => Promise<void>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** A chunk can end inside a UTF-8 character. */
  readChunks: (uri: string) => AsyncIterable<Uint8Array>;
  /** Does nothing if the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory: (directoryPath: string) => Promise<void>;
  /** Deletes the copy that a picker made in the app's cache. Any other file is left alone. */
  deleteCachedCopy: (uri: string) => Promise<void>;
  /** Returns null if the phone cannot play the file. */
  probeMedia: (uri: string) => Promise<MediaInfo | null>;
  /** Streams a multipart POST. Resolves for every HTTP status, and rejects without a response. */
  uploadFile: (
    path: string,
    request: TransferRequest & { fieldName: string },
  ) => Promise<{ status: number; body: string }>;
  /** Resolves for every HTTP status, and rejects without a response. A failure can leave a partial file. */
  downloadFile: (path: string, request: TransferRequest) => Promise<{ status: number }>;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function* readLocalChunks(file: File): AsyncGenerator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    let chunk = handle.readBytes(READ_CHUNK_BYTES);
    while (chunk.length > 0) {
      yield chunk;
      chunk = handle.readBytes(READ_CHUNK_BYTES);
    }
  } finally {
    handle.close();
  }
}

async function* readChunks(uri: string): AsyncGenerator<Uint8Array> {
  if (!uri.startsWith('content://')) return yield* readLocalChunks(new File(uri));

  // expo-file-system does not retain the descriptor behind a content URI's handle, so Android's
  // garbage collector can close it during a long read.
  const copy = new File(Paths.cache, createId());
  try {
    await new File(uri).copy(copy);
    yield* readLocalChunks(copy);
  } finally {
    deleteIfExists(copy);
  }
}

export function createDeviceFileStore(): FileStore {
  return {
    async findUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ path: `${directoryPath}/${file.name}`, sizeBytes: file.size }));
    },
    async copyFile(sourceUri, path) {
      const destination = prepareFile(path);
      await new File(sourceUri).copy(destination, { overwrite: true });
      return destination.size;
    },
    async appendText(path, text) {
      const file = prepareFile(path);
      if (!file.exists) file.create();
      file.write(text, { append: true });
    },
    readBytes: async (uri) => new File(uri).bytes(),
    readChunks,
    deleteFile: async (path) => deleteIfExists(getFile(path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
    async deleteCachedCopy(uri) {
      if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
    },
    probeMedia,
    uploadFile: async (path, { url, onProgress, ...options }) =>
      getFile(path).upload(url, {
        ...options,
        uploadType: UploadType.MULTIPART,
        // A background session waits for a network instead of failing, which would queue the upload.
        sessionType: 'foreground',
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      }),
    async downloadFile(path, { url, onProgress, ...options }) {
      try {
        await File.downloadFileAsync(url, prepareFile(path), {
          ...options,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
        return { status: 200 };
      } catch (error) {
        const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
        if (!status) throw error;
        return { status: Number(status) };
      }
    },
  };
}
