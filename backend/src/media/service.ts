import type { Readable } from 'node:stream';

import { remoteKeySchema } from '@phrasefinch/contract/media';

import type { ByteRange, MediaStore } from './mediaStore';
import { deleteFileRow, findStoredFile, markAccountFilesDeleted } from './repository';
import type { MediaFileRow } from './schema';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';

export interface MediaStoreDependencies extends CoreDependencies {
  mediaStore: MediaStore;
}

/** Passes an HttpError through, and reports any other failure as an outage of the store. */
export function throwStoreError(error: unknown): never {
  if (error instanceof HttpError) throw error;
  throw new HttpError('serviceUnavailable', 'The media store is unavailable', { cause: error });
}

/** Another account's key gives the same 404 as an unknown or malformed key. */
export async function getMediaFile(
  { database }: CoreDependencies,
  accountId: string,
  key: string,
): Promise<MediaFileRow> {
  const isValidKey = remoteKeySchema.safeParse(key).success;
  const file = isValidKey ? await findStoredFile(database, accountId, key) : undefined;
  if (!file) throw new HttpError('notFound', 'The account has no media file with this key');
  return file;
}

export async function readMediaFile(
  { mediaStore }: MediaStoreDependencies,
  file: MediaFileRow,
  range?: ByteRange,
): Promise<Readable> {
  const stream = await mediaStore.read(file.key, range).catch(throwStoreError);
  if (!stream) throw new HttpError('notFound', `The media store has no file for key ${file.key}`);
  return stream;
}

/** The caller must read `stream` to its end or destroy it. */
export async function openMediaFile(
  dependencies: MediaStoreDependencies,
  accountId: string,
  key: string,
): Promise<{ stream: Readable; sizeBytes: number; contentType: string }> {
  const file = await getMediaFile(dependencies, accountId, key);
  const stream = await readMediaFile(dependencies, file);
  return { stream, sizeBytes: file.sizeBytes, contentType: file.contentType };
}

/** The row goes last, so that the cleanup job retries the file after a failure or a crash. */
export async function purgeMediaFile(
  { database, mediaStore }: MediaStoreDependencies,
  key: string,
): Promise<void> {
  await mediaStore.delete(key);
  await deleteFileRow(database, key);
}

/**
 * Call before deleting the account's row. An outage of the store does not block the deletion:
 * the cleanup job removes the remaining files, and logs the error while it persists.
 */
export async function deleteAccountMedia(
  dependencies: MediaStoreDependencies,
  accountId: string,
): Promise<void> {
  const keys = await markAccountFilesDeleted(dependencies.database, accountId);
  for (const key of keys) {
    const [result] = await Promise.allSettled([purgeMediaFile(dependencies, key)]);
    if (result.status === 'rejected') return;
  }
}
