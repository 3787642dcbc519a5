import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { useAccount } from '@/features/auth/accountContext';
import { formatDate } from '@/i18n/format';

interface LimitNoticeProps {
  /** An ISO time. */
  resetAt: string;
  /** Adds the paywall button, on the free tier. */
  onUpgrade?: () => void;
}

export function LimitNotice({ resetAt, onUpgrade }: LimitNoticeProps) {
  const { t } = useTranslation();
  const { account } = useAccount();
  return (
    <>
      <Notice
        icon="time"
        message={t('ai.limitReached', { time: formatDate(new Date(resetAt), 'time') })}
      />
      {onUpgrade && account.tier === 'free' && (
        <BlockButton label={t('ai.upgrade')} icon="sparkles" isCompact onPress={onUpgrade} />
      )}
    </>
  );
}
