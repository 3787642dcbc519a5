import { useTranslation } from 'react-i18next';

import { useAiUsage } from '@/features/aiThreads/useAiUsage';
import { useAccount } from '@/features/auth/accountContext';

/** Returns the plan's name, with today's AI requests once the server has reported them. */
export function usePlanSummary(): string {
  const { t } = useTranslation();
  const plan = t(`settings.plans.${useAccount().account.tier}`);
  const usage = useAiUsage().data;
  if (!usage?.isAiConfigured) return plan;
  return t('settings.planWithUsage', {
    plan,
    remaining: Math.max(0, usage.limit - usage.used),
    limit: usage.limit,
  });
}
