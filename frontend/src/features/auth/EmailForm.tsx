import { emailSchema } from '@phrasefinch/contract/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { TextField } from '@/components/TextField';

import type { SignInFlow } from './useSignIn';

interface EmailFormProps {
  flow: SignInFlow;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ flow, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(flow.codeRequest.variables ?? '');

  function handleChangeText(newText: string) {
    setText(newText);
    flow.setErrorMessage(undefined);
  }

  function requestCode() {
    if (flow.codeRequest.isPending) return;
    const { data: email } = emailSchema.safeParse(text);
    if (email) flow.codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
    else flow.setErrorMessage(t('auth.invalidEmail'));
  }

  return (
    <>
      <AppText role="heading" variant="tabTitle">
        {t('auth.signIn')}
      </AppText>
      <TextField
        label={t('auth.email')}
        icon="mail-outline"
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={text}
        error={flow.errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={requestCode}
      />
      <BlockButton
        label={t('auth.sendCode')}
        isLoading={flow.codeRequest.isPending}
        onPress={requestCode}
      />
    </>
  );
}
