import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { ThreadMessage } from '@/database/schema/aiThreads';

import { getLimitResetTime } from './aiErrors';
import { FailureNotice } from './FailureNotice';
import type { ThreadController } from './useThread';

interface ReplyStatusProps {
  thread: ThreadController;
  lastReply: ThreadMessage | undefined;
}

/** Says why the latest request failed or the last reply is unfinished. The paywall covers the limit. */
export function ReplyStatus({ thread, lastReply }: ReplyStatusProps) {
  const { t } = useTranslation();
  const { activeReply, failure, retryReply } = thread;
  if (activeReply) return null;
  const status = lastReply?.status ?? 'complete';
  const isRetryable = status === 'interrupted' || status === 'stopped';

  if (failure && getLimitResetTime(failure.error) === undefined) {
    return <FailureNotice error={failure.error} onRetry={isRetryable ? retryReply : undefined} />;
  }
  if (status === 'complete') return null;
  return (
    <Notice
      tone={status === 'interrupted' ? 'warning' : 'primary'}
      icon={status === 'stopped' ? 'stop-circle' : 'alert-circle'}
      message={t(`ai.${status}`)}
      action={isRetryable ? { label: t('common.retry'), onPress: retryReply } : undefined}
    />
  );
}
