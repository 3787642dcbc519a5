import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Finch } from '@/components/Finch';
import { HeroCard } from '@/components/HeroCard';
import { Icon, type IconName } from '@/components/Icon';
import { SurfaceContext } from '@/components/surface';
import { TextButton } from '@/components/TextButton';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useSignIn } from './useSignIn';

/** Keeps the error message and the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const flow = useSignIn();
  const [email, setEmail] = useState<string | null>(null);

  function editEmail() {
    flow.setErrorMessage(undefined);
    setEmail(null);
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <StatusBar style="light" />
      <HeroCard style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
        <View style={styles.brand}>
          <View style={styles.mark}>
            <Finch size={38} />
          </View>
          <AppText variant="tabTitle" color="onHero">
            {t('common.appName')}
          </AppText>
        </View>
        <AppText role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
          {t('auth.headline')}
        </AppText>
        <AppText color="onHero">{t('auth.tagline')}</AppText>
      </HeroCard>
      <SurfaceContext value="card">
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.xl }]}>
          {email === null ? (
            <>
              <EmailForm flow={flow} onCodeSent={setEmail} />
              <Footnote icon="phone-portrait-outline" text={t('auth.localDataNote')} />
              <Footnote icon="shield-checkmark-outline" text={t('auth.sentDataNote')} />
            </>
          ) : (
            <>
              <CodeForm flow={flow} email={email} />
              <TextButton label={t('auth.changeEmail')} onPress={editEmail} />
            </>
          )}
        </View>
      </SurfaceContext>
    </KeyboardAwareScrollView>
  );
}

function Footnote({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText variant="secondary" color="textSecondary" style={styles.footnoteText}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl + radius.xl,
    borderRadius: 0,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: 'auto',
    paddingBottom: spacing.lg,
  },
  mark: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.onHero,
  },
  form: {
    gap: spacing.md,
    marginTop: -radius.xl,
    padding: spacing.xl,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  footnote: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  footnoteText: { flex: 1 },
}));
