import type { Readable } from 'node:stream';

import type { FastifyBaseLogger } from 'fastify';

import { deleteMediaFile } from './cleanup';
import { CONTENT_SAMPLE_BYTES, detectContentType } from './contentType';
import {
  assertSizeAllowed,
  commitReservation,
  renewReservation,
  reserveQuota,
  type QuotaDependencies,
  type Reservation,
} from './reservation';
import { throwStoreError, type MediaStoreDependencies } from './service';
import { HttpError } from '../http/errors';

const LEASE_RENEWAL_INTERVAL_MS = 60_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface MediaDependencies extends MediaStoreDependencies, QuotaDependencies {}

interface UploadRequest {
  accountId: string;
  file: Readable;
  contentLength: number | undefined;
  isClientConnected: () => boolean;
  log: FastifyBaseLogger;
}

/** Reports a truncated, aborted or stalled body as the client's error. */
async function* readChunks(file: Readable): AsyncGenerator<Buffer> {
  const idleTimer = setTimeout(
    () => file.destroy(new Error(`No data for ${IDLE_TIMEOUT_MS} ms`)),
    IDLE_TIMEOUT_MS,
  ).unref();
  try {
    for await (const chunk of file) {
      idleTimer.refresh();
      yield chunk;
    }
  } catch (error) {
    throw new HttpError('invalidRequest', 'The body ended before the end of the file', {
      cause: error,
    });
  } finally {
    clearTimeout(idleTimer);
  }
}

async function writeToStore(
  dependencies: MediaDependencies,
  reservation: Reservation,
  file: Readable,
): Promise<{ sizeBytes: number; contentType: string }> {
  const sample = Buffer.alloc(CONTENT_SAMPLE_BYTES);
  let sizeBytes = 0;
  let renewedAtMs = dependencies.getNow().getTime();

  async function* readCheckedChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of readChunks(file)) {
      if (sizeBytes < sample.length) chunk.copy(sample, sizeBytes);
      sizeBytes += chunk.length;
      assertSizeAllowed(sizeBytes, reservation.sizeBytes);

      const nowMs = dependencies.getNow().getTime();
      if (nowMs - renewedAtMs >= LEASE_RENEWAL_INTERVAL_MS) {
        renewedAtMs = nowMs;
        await renewReservation(dependencies, reservation);
      }
      yield chunk;
    }
    if (sizeBytes === 0) throw new HttpError('invalidRequest', 'The file is empty');
  }

  await dependencies.mediaStore.write(reservation.key, readCheckedChunks()).catch(throwStoreError);
  return { sizeBytes, contentType: await detectContentType(sample.subarray(0, sizeBytes)) };
}

/** Streams the file to the store and returns its key. A failure leaves no file and no quota used. */
export async function storeUpload(
  dependencies: MediaDependencies,
  { accountId, file, contentLength, isClientConnected, log }: UploadRequest,
): Promise<string> {
  const reservation = await reserveQuota(dependencies, accountId, contentLength);
  try {
    const storedFile = await writeToStore(dependencies, reservation, file);
    // A client that never receives the key could never delete the file.
    if (!isClientConnected()) throw new HttpError('invalidRequest', 'The client disconnected');
    await commitReservation(dependencies, reservation, storedFile);
    return reservation.key;
  } catch (error) {
    await deleteMediaFile(dependencies, reservation.key, log);
    throw error;
  }
}
