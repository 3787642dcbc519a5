import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/components/BlockButton';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useDirection } from '@/features/directions/activeDirection';
import { HomeHeader } from '@/features/directions/HomeHeader';
import { ForecastChart } from '@/features/progress/ForecastChart';
import { useProgressTotals } from '@/features/progress/useProgressTotals';
import { useAppNavigation } from '@/navigation/routes';

import { DueHero } from './DueHero';
import { useDueSummary } from './useDueCount';

export function ReviewScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { targetLang } = useDirection();
  const summaryQuery = useDueSummary();
  const totals = useProgressTotals().data;
  return (
    <ScrollScreen header={<HomeHeader title={t('tabs.review')} />}>
      <QueryView query={summaryQuery} isCompact>
        {(summary) =>
          summary.dueCount === 0 && summary.nextDueAt === null ? (
            <EmptyBankCard />
          ) : (
            <>
              <DueHero {...summary} />
              <ForecastChart streak={totals?.streak ?? 0} />
            </>
          )
        }
      </QueryView>
      <ListGroup>
        <ListRow
          icon="ear"
          tone="violet"
          title={t('review.pronunciationMap')}
          subtitle={t(`pronunciation.summary.${targetLang}`)}
          onPress={() => navigation.navigate('PronunciationMap')}
        />
        <ListRow
          icon="stats-chart"
          tone="success"
          title={t('progress.title')}
          subtitle={totals?.savedCount ? t('review.progressSummary', { ...totals }) : undefined}
          onPress={() => navigation.navigate('Progress')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}

function EmptyBankCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <StateView
        icon="albums"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
        isCompact
      >
        <BlockButton
          label={t('review.openMaterials')}
          onPress={() => navigation.navigate('Home', { screen: 'Materials' })}
        />
      </StateView>
    </Card>
  );
}
