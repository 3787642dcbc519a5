import { reportError } from '@/services/crashReporting';

import { ApiError } from './apiError';

/** An ApiError is a known state with its own message, so it is not a crash report. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) reportError(error);
}
