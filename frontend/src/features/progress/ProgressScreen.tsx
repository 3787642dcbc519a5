import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatRow, StatTile } from '@/components/StatTile';
import { formatNumber } from '@/i18n/format';

import { IntervalChart } from './IntervalChart';
import { ScoreChart } from './ScoreChart';
import { StudyCalendar } from './StudyCalendar';
import { useProgressTotals } from './useProgressTotals';

export function ProgressScreen() {
  const { t } = useTranslation();
  const totalsQuery = useProgressTotals();
  return (
    <ScrollScreen header={<ScreenHeader title={t('progress.title')} />}>
      <QueryView query={totalsQuery} isCompact>
        {({ streak, savedCount, lastingCount }) => (
          <>
            <StatRow>
              <StatTile tone="warning" value={formatNumber(streak)} label={t('progress.streak')} />
              <StatTile
                tone="primary"
                value={formatNumber(savedCount)}
                label={t('progress.saved')}
              />
              <StatTile
                tone="success"
                value={formatNumber(lastingCount)}
                label={t('progress.lasting')}
              />
            </StatRow>
            <StudyCalendar />
            <IntervalChart />
            <ScoreChart />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
