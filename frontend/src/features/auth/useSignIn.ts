import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { useState } from 'react';

import { createApiClient } from '@/api/apiClient';
import { hasErrorCode } from '@/api/apiError';
import { startSignIn, verifySignIn } from '@/api/auth';
import { describeError } from '@/i18n/describeError';
import { getAppLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';

import { saveSession } from './sessionStore';
import { getTimeZone } from './timeZone';

/** The two requests of signing in, with one inline error message for whichever failed last. */
export function useSignIn(onSignedIn?: () => void) {
  const { apiUrl, fetch, secureStore } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();
  const apiClient = createApiClient({ apiUrl, fetch });

  const errorHandlers = {
    onMutate: () => setErrorMessage(undefined),
    onError: (error: Error) =>
      setErrorMessage(
        hasErrorCode(error, 'invalidCode') ? i18next.t('auth.invalidCode') : describeError(error),
      ),
  };

  const codeRequest = useMutation({
    mutationFn: (email: string) => startSignIn(apiClient, { email, language: getAppLanguage() }),
    ...errorHandlers,
  });

  const verification = useMutation({
    mutationFn: async (credentials: { email: string; code: string }) => {
      await saveSession(
        secureStore,
        await verifySignIn(apiClient, { ...credentials, timeZone: getTimeZone() }),
      );
    },
    onSuccess: onSignedIn,
    ...errorHandlers,
  });

  return { codeRequest, verification, errorMessage, setErrorMessage };
}

export type SignInFlow = ReturnType<typeof useSignIn>;
