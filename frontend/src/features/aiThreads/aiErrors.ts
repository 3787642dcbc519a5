import { hasErrorCode } from '@/api/apiError';

/** Returns the ISO time at which the daily limit ends, if `error` is that limit. */
export function getLimitResetTime(error: unknown): string | undefined {
  return hasErrorCode(error, 'aiLimitReached') ? error.resetAt : undefined;
}
