import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { Notice } from '@/components/Notice';
import { describeError } from '@/i18n/describeError';

interface FailureNoticeProps {
  error: unknown;
  onRetry?: () => void;
}

export function FailureNotice({ error, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <Notice
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      message={describeError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
