import { useTranslation } from 'react-i18next';

import { StatRow, StatTile } from '@/components/StatTile';
import { formatNumber } from '@/i18n/format';

import { formatDueDay } from './formatDueDay';

interface LearningStatsProps {
  dueAt: number;
  now: number;
  reviewCount: number;
  examErrorCount: number;
}

export function LearningStats({ dueAt, now, reviewCount, examErrorCount }: LearningStatsProps) {
  const { t } = useTranslation();
  return (
    <StatRow>
      <StatTile value={formatDueDay(dueAt, now)} label={t('bank.nextDue')} tone="warning" />
      <StatTile
        value={formatNumber(reviewCount)}
        label={t('bank.reviews', { count: reviewCount })}
        tone="primary"
      />
      <StatTile
        value={formatNumber(examErrorCount)}
        label={t('bank.examErrors', { count: examErrorCount })}
        tone={examErrorCount > 0 ? 'danger' : 'success'}
      />
    </StatRow>
  );
}
