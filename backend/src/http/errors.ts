import {
  ERROR_STATUS_CODES,
  type ErrorCode,
  type ErrorResponse,
} from '@phrasefinch/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isAccountMissing, isDatabaseUnavailable } from '../database/errors';

export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly resetAt: Date | undefined;

  constructor(code: ErrorCode, message: string, options: { resetAt?: Date; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.name = 'HttpError';
    this.code = code;
    this.resetAt = options.resetAt;
  }
}

function createErrorResponse(error: FastifyError | HttpError): ErrorResponse {
  if (error instanceof HttpError) {
    return { code: error.code, message: error.message, resetAt: error.resetAt?.toISOString() };
  }
  if (isAccountMissing(error)) {
    return { code: 'unauthorized', message: 'The account no longer exists' };
  }
  if (isDatabaseUnavailable(error)) {
    return { code: 'serviceUnavailable', message: 'The database is unavailable' };
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: 'payloadTooLarge', message };
  if (statusCode === 415) return { code: 'unsupportedMediaType', message };
  if (statusCode < 500) return { code: 'invalidRequest', message };
  return { code: 'internal', message: 'Internal server error' };
}

/** Answers every failure in the contract's one error format. */
export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = createErrorResponse(error);
  const statusCode = ERROR_STATUS_CODES[response.code];
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  else if (error.cause) request.log.warn({ err: error }, 'Request refused');
  void reply.status(statusCode).send(response);
}
