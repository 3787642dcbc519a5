import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { LimitNotice } from '@/features/aiThreads/LimitNotice';
import { useAiUsage } from '@/features/aiThreads/useAiUsage';

export function UsageLine({ isCentered }: { isCentered?: boolean }) {
  const { t } = useTranslation();
  const usage = useAiUsage().data;
  if (!usage) return null;
  const { used, limit, resetAt } = usage;
  if (used >= limit) return <LimitNotice resetAt={resetAt} />;
  return (
    <AppText variant="secondary" color="textSecondary" isCentered={isCentered}>
      {t('ai.requestsLeft', { count: limit - used, limit })}
    </AppText>
  );
}
