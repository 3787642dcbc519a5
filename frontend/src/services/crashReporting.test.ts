import * as Sentry from '@sentry/react-native';

import { initializeCrashReporting, removeLearnerData } from './crashReporting';

it('does not start Sentry without a DSN', () => {
  initializeCrashReporting(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('keeps only the account id, error type and stack of an event', () => {
  const stacktrace = { frames: [{ function: 'saveItem' }] };
  const event = removeLearnerData({
    type: undefined,
    message: 'make do with',
    user: { id: 'account-1', email: 'learner@example.com' },
    request: { url: 'https://api.example.com/dict?headword=bakery' },
    breadcrumbs: [{ message: 'bakery' }],
    extra: { sentence: 'A room above the bakery.' },
    exception: { values: [{ type: 'DrizzleQueryError', value: 'params: bakery', stacktrace }] },
  });
  expect(event).toEqual({
    user: { id: 'account-1' },
    exception: { values: [{ type: 'DrizzleQueryError', stacktrace }] },
  });
});
