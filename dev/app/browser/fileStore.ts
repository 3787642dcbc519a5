import type { FileStore, TransferRequest } from '@/services/fileStore';

import { probeBrowserMedia } from './mediaProbe';

/** expo-sqlite keeps its own files elsewhere in the origin private file system. */
const ROOT_DIRECTORY_NAME = 'documents';

/** One flat directory holds every file, named by its encoded path. */
async function openRootDirectory(): Promise<FileSystemDirectoryHandle> {
  const origin = await navigator.storage.getDirectory();
  return origin.getDirectoryHandle(ROOT_DIRECTORY_NAME, { create: true });
}

async function openFile(path: string, options?: { create: true }): Promise<FileSystemFileHandle> {
  return (await openRootDirectory()).getFileHandle(encodeURIComponent(path), options);
}

async function listPaths(prefix: string): Promise<string[]> {
  const paths: string[] = [];
  for await (const name of (await openRootDirectory()).keys()) paths.push(decodeURIComponent(name));
  // Chromium writes through a swap file beside the target.
  return paths.filter((path) => path.startsWith(prefix) && !path.endsWith('.crswap'));
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function findFile(path: string): Promise<File | null> {
  return openFile(path)
    .then((handle) => handle.getFile())
    .catch(ignoreMissingFile);
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Unlike fetch, XMLHttpRequest reports upload progress. Sends a GET if there is no `body`. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  body?: FormData,
): Promise<{ status: number; content: Blob }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = (event) => onProgress(event.loaded);
    request.onload = () => resolve({ status: request.status, content: request.response as Blob });
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.onabort = () => reject(new Error('The transfer was aborted'));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

/** Stores files in the origin private file system, where they survive a reload. */
export function createBrowserFileStore(): FileStore {
  // A player reloads when its URI changes, so each file keeps one until it is written again.
  const objectUrls = new Map<string, string>();

  async function writeFile(path: string, data: Blob | string, isAppending = false): Promise<void> {
    const handle = await openFile(path, { create: true });
    const position = isAppending ? (await handle.getFile()).size : 0;
    const writer = await handle.createWritable({ keepExistingData: isAppending });
    await writer.write({ type: 'write', position, data });
    await writer.close();
    objectUrls.delete(path);
  }

  async function deleteFile(path: string): Promise<void> {
    objectUrls.delete(path);
    const directory = await openRootDirectory();
    await directory.removeEntry(encodeURIComponent(path)).catch(ignoreMissingFile);
  }

  return {
    async findUri(path) {
      const file = await findFile(path);
      if (!file) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(file);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    async listFiles(directoryPath) {
      const paths = await listPaths(`${directoryPath}/`);
      return Promise.all(
        paths
          .filter((path) => path.lastIndexOf('/') === directoryPath.length)
          .map(async (path) => ({ path, sizeBytes: (await findFile(path))?.size ?? 0 })),
      );
    },
    async copyFile(sourceUri, path) {
      const content = await fetchBlob(sourceUri);
      await writeFile(path, content);
      return content.size;
    },
    appendText: (path, text) => writeFile(path, text, true),
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    async *readChunks(uri) {
      const reader = (await fetchBlob(uri)).stream().getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read())
        yield chunk.value;
    },
    deleteFile,
    async deleteDirectory(directoryPath) {
      await Promise.all((await listPaths(`${directoryPath}/`)).map(deleteFile));
    },
    deleteCachedCopy: async (uri) => URL.revokeObjectURL(uri),
    probeMedia: probeBrowserMedia,
    async uploadFile(path, request) {
      const body = new FormData();
      body.append(request.fieldName, await (await openFile(path)).getFile());
      const { status, content } = await sendRequest(request, body);
      return { status, body: await content.text() };
    },
    async downloadFile(path, request) {
      const { status, content } = await sendRequest(request);
      if (status === 200) await writeFile(path, content);
      return { status };
    },
  };
}
