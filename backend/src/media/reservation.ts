import { randomUUID } from 'node:crypto';

import { MAX_MEDIA_BYTES } from '@phrasefinch/contract/limits';

import { getUsedBytes, insertUpload, lockAccount, updateUpload } from './repository';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';

/** How much of Content-Length may be multipart boundaries, headers and other fields. */
const MAX_MULTIPART_OVERHEAD_BYTES = 16_384;
const LEASE_DURATION_MS = 15 * 60_000;

export interface QuotaDependencies extends CoreDependencies {
  mediaQuotaBytes: number;
}

/** A share of an account's quota, held by one upload in progress. */
export interface Reservation {
  key: string;
  accountId: string;
  sizeBytes: number;
}

function calculateLeaseExpiry(now: Date): Date {
  return new Date(now.getTime() + LEASE_DURATION_MS);
}

/** Throws the 413 that names the exceeded limit. */
export function assertSizeAllowed(sizeBytes: number, availableBytes: number): void {
  if (sizeBytes > MAX_MEDIA_BYTES) {
    throw new HttpError('payloadTooLarge', `The file exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  if (sizeBytes > availableBytes) {
    throw new HttpError(
      'storageQuotaExceeded',
      `The file exceeds the ${availableBytes} bytes that remain of the account's storage quota`,
    );
  }
}

/** Reserves the most that the file can need. A chunked request has no `contentLength`. */
export function reserveQuota(
  { database, getNow, mediaQuotaBytes }: QuotaDependencies,
  accountId: string,
  contentLength: number | undefined,
): Promise<Reservation> {
  const minimumBytes = Math.max(1, (contentLength ?? 0) - MAX_MULTIPART_OVERHEAD_BYTES);
  return database.transaction(async (transaction) => {
    if (!(await lockAccount(transaction, accountId))) {
      throw new HttpError('unauthorized', 'The account no longer exists');
    }
    const usedBytes = await getUsedBytes(transaction, accountId);
    const availableBytes = Math.max(0, mediaQuotaBytes - usedBytes);
    assertSizeAllowed(minimumBytes, availableBytes);

    const sizeBytes = Math.min(contentLength ?? Infinity, MAX_MEDIA_BYTES, availableBytes);
    const reservation = { key: randomUUID(), accountId, sizeBytes };
    const leaseExpiresAt = calculateLeaseExpiry(getNow());
    await insertUpload(transaction, { ...reservation, leaseExpiresAt });
    return reservation;
  });
}

function assertUploadActive(isActive: boolean): void {
  if (!isActive) {
    throw new HttpError('notFound', 'The upload has expired, or its account was deleted');
  }
}

export async function renewReservation(
  { database, getNow }: CoreDependencies,
  reservation: Reservation,
): Promise<void> {
  const leaseExpiresAt = calculateLeaseExpiry(getNow());
  assertUploadActive(await updateUpload(database, reservation, { leaseExpiresAt }));
}

/** Makes the file readable, and returns the unused part of the reservation to the quota. */
export async function commitReservation(
  { database }: CoreDependencies,
  reservation: Reservation,
  file: { sizeBytes: number; contentType: string },
): Promise<void> {
  assertUploadActive(await updateUpload(database, reservation, { ...file, status: 'stored' }));
}
