import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { BlockButton } from '@/components/BlockButton';
import { StateView } from '@/components/StateView';
import { getLimitResetTime } from '@/features/aiThreads/aiErrors';
import { useAccount } from '@/features/auth/accountContext';
import { useAiLimitUpgrade } from '@/features/billing/useAiLimitUpgrade';
import { describeError } from '@/i18n/describeError';
import { formatDate } from '@/i18n/format';

interface ExtractionProblemProps {
  /** Null when the AI answered but found no text. */
  error: Error | null;
  onRetry: () => void;
}

export function ExtractionProblem({ error, onRetry }: ExtractionProblemProps) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const offerUpgrade = useAiLimitUpgrade();
  const resetAt = getLimitResetTime(error);

  if (resetAt !== undefined) {
    return (
      <StateView
        isCompact
        icon="time"
        title={t('images.limitTitle')}
        message={t('images.limitMessage', { time: formatDate(Date.parse(resetAt), 'time') })}
      >
        {account.tier === 'free' && (
          <BlockButton label={t('ai.upgrade')} onPress={() => offerUpgrade(resetAt, onRetry)} />
        )}
      </StateView>
    );
  }
  const retryButton = <BlockButton label={t('common.tryAgain')} onPress={onRetry} />;
  if (error === null) {
    return (
      <StateView
        isCompact
        icon="scan"
        title={t('images.noTextTitle')}
        message={t('images.noTextMessage')}
      >
        {retryButton}
      </StateView>
    );
  }
  return (
    <StateView
      isCompact
      icon={hasErrorCode(error, 'offline') ? 'cloud-offline' : 'alert-circle'}
      title={describeError(error)}
      message={t('images.photoKept')}
    >
      {retryButton}
    </StateView>
  );
}
