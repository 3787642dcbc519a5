import { str as updateCrc32 } from 'crc-32';
import { z } from 'zod';

import type { FileStore } from '@/services/fileStore';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupBlock,
  type BackupHeader,
  blockSchema,
  createProgressCounter,
  headerSchema,
  type ProgressListener,
  signatureSchema,
  trailerSchema,
} from './backupFormat';

const HEADER_PREFIX = `{"format":"${BACKUP_FORMAT}"`;
const bodyLineSchema = z.union([blockSchema, trailerSchema]);

export class BackupFileError extends Error {
  override name = 'BackupFileError';
  readonly reason: 'foreign' | 'newer' | 'damaged';

  constructor(reason: BackupFileError['reason'], cause?: unknown) {
    super(`The backup file is ${reason}`, { cause });
    this.reason = reason;
  }
}

/** Yields the lines that are not blank. Any other kind of file is refused at its first chunk. */
async function* readLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let partialLine: string | undefined;
  for await (const chunk of chunks) {
    const text = decoder.decode(chunk, { stream: true });
    if (partialLine === undefined && !text.trimStart().startsWith(HEADER_PREFIX))
      throw new BackupFileError('foreign');
    const lines = ((partialLine ?? '') + text).split('\n');
    partialLine = lines.pop();
    yield* lines.map((line) => line.trim()).filter(Boolean);
  }
  if (partialLine?.trim()) yield partialLine.trim();
}

function parseLine<Value>(line: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new BackupFileError('damaged', error);
  }
}

function parseHeader(line: string): BackupHeader {
  if (parseLine(line, signatureSchema).version > BACKUP_VERSION) throw new BackupFileError('newer');
  return parseLine(line, headerSchema);
}

export interface BackupSource {
  fileStore: FileStore;
  uri: string;
  onProgress: ProgressListener;
}

/**
 * Reads a whole backup in bounded memory and returns its header. Damage can surface after blocks
 * have been passed to `onBlock`, so a caller that stores them does so in a transaction.
 */
export async function readBackup(
  { fileStore, uri, onProgress }: BackupSource,
  onBlock?: (block: BackupBlock) => Promise<void>,
): Promise<BackupHeader> {
  const lines = readLines(fileStore.readChunks(uri));
  try {
    const firstLine = await lines.next();
    if (firstLine.done) throw new BackupFileError('foreign');
    const header = parseHeader(firstLine.value);
    const countRows = createProgressCounter(header, onProgress);
    let checksum = updateCrc32(firstLine.value);

    for await (const line of lines) {
      const value = parseLine(line, bodyLineSchema);
      if ('checksum' in value) {
        if (value.checksum === checksum) return header;
        break;
      }
      checksum = updateCrc32(line, checksum);
      await onBlock?.(value);
      await countRows(value.rows.length);
    }
    throw new BackupFileError('damaged');
  } finally {
    await lines.return(undefined);
  }
}
