import * as Sentry from '@sentry/react-native';

/**
 * Keeps error types, stack frames, device data and the account id. Messages, breadcrumbs and
 * requests go, because they can quote SQL parameters, URL queries or an email address.
 */
export function removeLearnerData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, breadcrumbs, request, extra, user, exception, ...safeFields } = event;
  return {
    ...safeFields,
    user: { id: user?.id },
    exception: { values: exception?.values?.map(({ value, ...safeException }) => safeException) },
  };
}

/** Does nothing without a DSN. Sentry drops a report that it cannot send, without an error. */
export function initializeCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crash reports bypass beforeSend, so breadcrumbs must not be recorded at all.
    maxBreadcrumbs: 0,
    beforeSend: removeLearnerData,
  });
}

export function setCrashReportingAccount(accountId: string | undefined): void {
  Sentry.setUser(accountId ? { id: accountId } : null);
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
