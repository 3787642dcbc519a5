import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { describeError } from '@/i18n/describeError';

import { BlockButton } from './BlockButton';
import { StateView } from './StateView';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const retryButton = <BlockButton label={t('common.tryAgain')} onPress={onRetry} />;
  if (hasErrorCode(error, 'offline')) {
    return (
      <StateView
        icon="cloud-offline"
        title={t('errors.offline')}
        message={t('errors.offlineHint')}
        isCompact={isCompact}
      >
        {retryButton}
      </StateView>
    );
  }
  return (
    <StateView
      icon="alert-circle"
      tone="danger"
      title={t('errors.title')}
      message={describeError(error)}
      isCompact={isCompact}
    >
      {retryButton}
    </StateView>
  );
}
