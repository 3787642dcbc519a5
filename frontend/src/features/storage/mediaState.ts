import { MAX_MEDIA_BYTES } from '@phrasefinch/contract/limits';
import i18next from 'i18next';

import { hasErrorCode } from '@/api/apiError';
import type { Material } from '@/database/schema/materials';
import { describeError } from '@/i18n/describeError';
import { formatBytes } from '@/i18n/format';

import { MissingFileError } from './mediaTransfers';
import { MEDIA_TYPES } from './storageRepository';
import { type Transfer, useTransferStore } from './transferStore';

/** Where a material's file is, or the transfer that is changing that. */
export type MediaState =
  Transfer | { status: 'none' | 'synced' | 'localOnly' | 'remoteOnly' | 'missing' };

export function useMediaState(material: Material, isOnPhone: boolean): MediaState {
  const transfer = useTransferStore((transfers) => transfers[material.id]);
  if (!MEDIA_TYPES.includes(material.type)) return { status: 'none' };
  const isOnServer = material.remoteKey !== null;
  if (!isOnPhone && !isOnServer) return { status: 'missing' };
  if (transfer) return transfer;
  if (!isOnPhone) return { status: 'remoteOnly' };
  return { status: isOnServer ? 'synced' : 'localOnly' };
}

export function describeTransferError(error: unknown): string {
  if (hasErrorCode(error, 'payloadTooLarge'))
    return i18next.t('storage.errors.tooLarge', { limit: formatBytes(MAX_MEDIA_BYTES) });
  if (hasErrorCode(error, 'storageQuotaExceeded')) return i18next.t('storage.errors.quotaExceeded');
  if (hasErrorCode(error, 'notFound')) return i18next.t('storage.errors.notOnServer');
  if (error instanceof MissingFileError) return i18next.t('storage.errors.missing');
  return describeError(error);
}

export function describeFailure({ kind, error }: Transfer & { status: 'failed' }): string {
  return i18next.t(`storage.failed.${kind}`, { reason: describeTransferError(error) });
}
