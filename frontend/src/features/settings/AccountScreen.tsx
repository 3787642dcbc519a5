import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { requestConfirmation } from '@/components/Confirmation';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount } from '@/features/auth/accountContext';
import { formatDate } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

import { DangerButton } from './DangerButton';
import { useAccountDeletion } from './useAccountDeletion';
import { usePlanSummary } from './usePlanSummary';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const planSummary = usePlanSummary();
  const deletion = useAccountDeletion();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteTitle'),
      message: t(
        account.tier === 'paid' ? 'settings.deleteSubscriberMessage' : 'settings.deleteMessage',
        { email: account.authSubject },
      ),
      confirmLabel: t('settings.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.account')} />}>
      <ListGroup>
        <ListRow icon="mail" title={t('auth.email')} subtitle={account.authSubject} />
        <ListRow
          icon="calendar"
          tone="violet"
          title={t('settings.memberSince')}
          subtitle={formatDate(Date.parse(account.createdAt), 'medium')}
        />
        <ListRow
          icon="diamond"
          tone="warning"
          title={t('settings.subscription')}
          subtitle={planSummary}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListGroup>
      <DangerButton
        label={t(deletion.isPending ? 'settings.deleting' : 'settings.deleteAccount')}
        isDisabled={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('settings.deleteHint')}
      </AppText>
    </ScrollScreen>
  );
}
