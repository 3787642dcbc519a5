import i18next from 'i18next';

import { ApiError } from '@/api/apiError';

// SQLite, POSIX and Foundation each word a full disk differently.
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // Drizzle's own message quotes the statement's parameters, which are the learner's text.
  return error.cause instanceof Error
    ? isDiskFullError(error.cause)
    : DISK_FULL_PATTERN.test(error.message);
}

/** Returns the message that the learner sees for a failure that has no wording of its own. */
export function describeError(error: unknown): string {
  if (isDiskFullError(error)) return i18next.t('errors.diskFull');
  switch (error instanceof ApiError ? error.code : undefined) {
    case 'offline':
      return i18next.t('errors.offline');
    case 'unauthorized':
      return i18next.t('errors.sessionExpired');
    case 'rateLimited':
      return i18next.t('errors.rateLimited');
    case 'modelBusy':
      return i18next.t('errors.modelBusy');
    case 'modelFailed':
      return i18next.t('errors.modelFailed');
    case 'notConfigured':
      return i18next.t('errors.notConfigured');
    case 'internal':
    case 'serviceUnavailable':
      return i18next.t('errors.server');
    default:
      return i18next.t('errors.unexpected');
  }
}
