import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS_CODES = {
  invalidRequest: 400,
  invalidReceipt: 400,
  unauthorized: 401,
  invalidCode: 401,
  notFound: 404,
  dictionaryNotInstalled: 404,
  receiptInUse: 409,
  payloadTooLarge: 413,
  storageQuotaExceeded: 413,
  unsupportedMediaType: 415,
  rangeNotSatisfiable: 416,
  rateLimited: 429,
  aiLimitReached: 429,
  internal: 500,
  notConfigured: 501,
  modelFailed: 502,
  modelBusy: 503,
  serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  resetAt: z.iso.datetime().optional().describe('When a 429 stops applying.'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
