import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@phrasefinch/contract/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { textVariants } from '@/theme/typography';

import { useCountdown } from './useCountdown';
import type { SignInFlow } from './useSignIn';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  flow: SignInFlow;
  email: string;
}

export function CodeForm({ flow, email }: CodeFormProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function handleChangeText(text: string) {
    // A pasted code can carry spaces, and a CJK keyboard types full-width digits.
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    flow.setErrorMessage(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) flow.verification.mutate({ email, code: digits });
  }

  function handleCodeResent() {
    setCode('');
    restartCountdown();
    showToast(t('auth.codeResent'));
  }

  return (
    <>
      <AppText role="heading" variant="tabTitle">
        {t('auth.checkEmail')}
      </AppText>
      <AppText color="textSecondary">
        {t('auth.codeSent', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </AppText>
      <TextField
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        error={flow.errorMessage}
        onChangeText={handleChangeText}
        inputStyle={styles.codeInput}
      />
      <BlockButton
        label={t('auth.signIn')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={flow.verification.isPending}
        onPress={() => flow.verification.mutate({ email, code })}
      />
      <TextButton
        label={
          remainingSeconds > 0
            ? t('auth.resendIn', { seconds: remainingSeconds })
            : t('auth.resend')
        }
        isDisabled={remainingSeconds > 0 || flow.codeRequest.isPending}
        onPress={() => flow.codeRequest.mutate(email, { onSuccess: handleCodeResent })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: textVariants.title.fontSize,
    fontWeight: '700',
    letterSpacing: 10,
    textAlign: 'center',
  },
});
