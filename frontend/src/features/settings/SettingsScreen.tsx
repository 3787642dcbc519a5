import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { requestConfirmation } from '@/components/Confirmation';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount } from '@/features/auth/accountContext';
import { useSignOut } from '@/features/auth/useSignOut';
import { useLastBackupTime } from '@/features/backup/useLastBackupTime';
import { useActiveDirectionStore } from '@/features/directions/activeDirection';
import { useReminderTime } from '@/features/reminders/useReminderTime';
import { useLocalMediaSize } from '@/features/storage/useLocalMediaSize';
import { formatBytes, formatDate } from '@/i18n/format';
import { getAppLanguage } from '@/i18n/i18n';
import { LANGUAGE_LABELS } from '@/i18n/languageLabels';
import type { ScreenProps } from '@/navigation/routes';

import { DangerButton } from './DangerButton';
import { usePlanSummary } from './usePlanSummary';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const hasDirection = useActiveDirectionStore((state) => state.direction !== null);
  const planSummary = usePlanSummary();
  const reminderTime = useReminderTime();
  const mediaSizeBytes = useLocalMediaSize();
  const lastBackupTime = useLastBackupTime();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) signOut();
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('common.settings')} />}>
      <ListGroup>
        <ListRow
          icon="person"
          title={account.authSubject}
          subtitle={planSummary}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="diamond"
          tone="warning"
          title={t('settings.subscription')}
          subtitle={
            account.paidUntil
              ? t('billing.activeUntil', {
                  date: formatDate(Date.parse(account.paidUntil), 'medium'),
                })
              : t('settings.subscriptionHint')
          }
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListGroup>
      <ListGroup label={t('settings.learning')}>
        {hasDirection && (
          <ListRow
            icon="speedometer"
            tone="violet"
            title={t('ai.style.title')}
            value={t(`ai.style.${account.aiStyle}`)}
            onPress={() => navigation.navigate('AnswerStyle')}
          />
        )}
        <ListRow
          icon="notifications"
          tone="danger"
          title={t('settings.reminder')}
          value={reminderTime ?? t('settings.off')}
          onPress={() => navigation.navigate('Reminder')}
        />
        <ListRow
          icon="language"
          title={t('settings.appLanguage')}
          value={LANGUAGE_LABELS[getAppLanguage()].endonym}
          onPress={() => navigation.navigate('AppLanguage')}
        />
      </ListGroup>
      <ListGroup label={t('settings.yourData')}>
        <ListRow
          icon="pie-chart"
          tone="success"
          title={t('settings.storage')}
          value={mediaSizeBytes ? formatBytes(mediaSizeBytes) : undefined}
          onPress={() => navigation.navigate('StorageCleanup')}
        />
        <ListRow
          icon="archive"
          title={t('settings.backup')}
          subtitle={
            lastBackupTime === null
              ? t('settings.noBackup')
              : t('settings.lastBackup', { date: formatDate(lastBackupTime, 'medium') })
          }
          onPress={() => navigation.navigate('Backup')}
        />
        {hasDirection && (
          <ListRow
            icon="share"
            tone="violet"
            title={t('settings.ankiExport')}
            onPress={() => navigation.navigate('AnkiExport')}
          />
        )}
      </ListGroup>
      <ListGroup label={t('settings.about')}>
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text"
          tone="warning"
          title={t('settings.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
      <DangerButton label={t('auth.signOut')} onPress={() => void confirmSignOut()} />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollScreen>
  );
}
