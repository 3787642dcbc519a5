import type { ErrorCode } from '@phrasefinch/contract/errors';

/** The server's error codes, and `offline` for a server that did not answer. */
export type ApiErrorCode = ErrorCode | 'offline';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  /** An ISO time, on a 429. */
  readonly resetAt: string | undefined;

  constructor(
    { code, message, resetAt }: { code: ApiErrorCode; message: string; resetAt?: string },
    cause?: unknown,
  ) {
    super(message, { cause });
    this.code = code;
    this.resetAt = resetAt;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
