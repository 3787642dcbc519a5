import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import type { ScreenProps } from '@/navigation/routes';

import { useAccount } from './accountContext';
import { CodeForm } from './CodeForm';
import { useSignIn } from './useSignIn';

/** Renews an expired session with a new code, without leaving the account. */
export function ReauthenticationScreen({ navigation }: ScreenProps<'Reauthentication'>) {
  const { t } = useTranslation();
  const email = useAccount().account.authSubject;
  const flow = useSignIn(() => navigation.goBack());
  const [isCodeSent, setIsCodeSent] = useState(false);
  const header = <ScreenHeader leading="close" />;

  if (isCodeSent) {
    return (
      <ScrollScreen header={header} surface="card">
        <CodeForm flow={flow} email={email} />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header} surface="card">
      <StateView
        icon="key"
        title={t('auth.expiredTitle')}
        message={t('auth.expiredMessage', { email })}
      >
        {flow.errorMessage !== undefined && <Notice tone="danger" message={flow.errorMessage} />}
        <BlockButton
          label={t('auth.sendCode')}
          isLoading={flow.codeRequest.isPending}
          onPress={() => flow.codeRequest.mutate(email, { onSuccess: () => setIsCodeSent(true) })}
        />
      </StateView>
    </Screen>
  );
}
