import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { StateView } from '@/components/StateView';
import { useAccount } from '@/features/auth/accountContext';
import { useAppNavigation } from '@/navigation/routes';

function ReviewButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <BlockButton
      label={t('ai.practice.goToReview')}
      variant="secondary"
      onPress={() => navigation.popTo('Home', { screen: 'Review' })}
    />
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  const { checkConnection } = useAccount();
  const { mutate, isPending } = useMutation({ mutationFn: () => checkConnection() });
  return (
    <StateView
      icon="cloud-offline"
      title={t('errors.offline')}
      message={t('ai.practice.offlineMessage')}
    >
      <BlockButton label={t('common.tryAgain')} isLoading={isPending} onPress={() => mutate()} />
      <ReviewButton />
    </StateView>
  );
}

export function UnavailableState() {
  const { t } = useTranslation();
  return (
    <StateView
      icon="construct"
      title={t('ai.practice.unavailableTitle')}
      message={t('ai.practice.unavailableMessage')}
    >
      <ReviewButton />
    </StateView>
  );
}

export function EmptyBankState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon="bookmark"
      title={t('ai.practice.emptyTitle')}
      message={t('ai.practice.emptyMessage')}
    >
      <BlockButton
        label={t('ai.practice.goToMaterials')}
        onPress={() => navigation.popTo('Home', { screen: 'Materials' })}
      />
    </StateView>
  );
}
