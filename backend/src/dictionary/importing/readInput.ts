import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { type Duplex, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { fileTypeFromBuffer } from 'file-type';

const MAX_LINE_LENGTH = 20_000_000;
const ARCHIVE_EXTENSIONS = new Set(['7z', 'bz2', 'rar', 'tar', 'tar.gz', 'xz', 'zip', 'zst']);

/** A failure at either end is thrown to whoever iterates over the result. */
export function pipeThrough<Item>(
  source: AsyncIterable<unknown>,
  transform: Duplex,
): AsyncIterable<Item> {
  return pipeline(source, transform, () => undefined);
}

function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Returns the files of a directory whose names match, in order, or else location itself. */
export async function listInputs(location: string, fileNamePattern: RegExp): Promise<string[]> {
  if (isUrl(location) || !(await stat(location)).isDirectory()) return [location];
  const fileNames = (await readdir(location)).filter(
    (name) => !name.startsWith('.') && fileNamePattern.test(name),
  );
  if (fileNames.length === 0) {
    throw new Error(`The directory ${location} has no file whose name matches ${fileNamePattern}`);
  }
  return fileNames.sort().map((name) => path.join(location, name));
}

async function* readBytes(location: string): AsyncGenerator<Uint8Array> {
  if (!isUrl(location)) return yield* createReadStream(location);
  const response = await fetch(location);
  if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}`);
  yield* response.body;
}

async function* readUncompressedBytes(location: string): AsyncGenerator<Uint8Array> {
  const chunks = readBytes(location);
  const first = await chunks.next();
  if (first.done) return;
  const firstChunk = first.value;
  async function* readAllChunks() {
    yield firstChunk;
    yield* chunks;
  }
  const extension = (await fileTypeFromBuffer(firstChunk))?.ext;
  if (extension === 'gz') return yield* pipeThrough<Uint8Array>(readAllChunks(), createGunzip());
  if (!extension || !ARCHIVE_EXTENSIONS.has(extension)) return yield* readAllChunks();
  await chunks.return(undefined);
  throw new Error(
    `The input is a .${extension} file. Extract it, and import the plain or gzip text`,
  );
}

/** Streams a file or URL, gzip or plain, as text. Every source is published in UTF-8. */
export async function* readText(location: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of readUncompressedBytes(location)) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}

/** Yields the trimmed lines that are not blank. Unlike readline, it reads no further than asked. */
export async function* readLines(
  location: string,
): AsyncGenerator<{ line: string; lineNumber: number }> {
  let partialLine = '';
  let lineNumber = 0;
  async function* readTerminatedText() {
    yield* readText(location);
    yield '\n';
  }
  for await (const text of readTerminatedText()) {
    const lines = (partialLine + text).split(/\r?\n|\r(?!$)/);
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new Error(`Line ${lineNumber + 1} is longer than ${MAX_LINE_LENGTH} characters`);
    }
    for (const line of lines.map((untrimmedLine) => untrimmedLine.trim())) {
      lineNumber++;
      if (line !== '') yield { line, lineNumber };
    }
  }
}
