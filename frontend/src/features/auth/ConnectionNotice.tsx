import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Notice } from '@/components/Notice';
import { useAppNavigation } from '@/navigation/routes';
import { GUTTER, spacing } from '@/theme/metrics';

import { useSessionStore } from './sessionStore';

/** Says when the app is offline or needs a new code, and is empty otherwise. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isExpired = useSessionStore((state) => state.isExpired);
  if (isOnline && !isExpired) return null;
  return (
    <View style={styles.container}>
      {isOnline ? (
        <Notice
          icon="key"
          message={t('auth.expiredNotice')}
          action={{
            label: t('auth.signIn'),
            onPress: () => navigation.navigate('Reauthentication'),
          }}
        />
      ) : (
        <Notice icon="cloud-offline" message={t('auth.offlineNotice')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
