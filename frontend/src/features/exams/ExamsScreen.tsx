import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScrollScreen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import {
  CLOCK_REFRESH_INTERVAL_MS,
  useDatabaseMutation,
  useDatabaseQuery,
} from '@/database/queries';
import type { ExamKind } from '@/database/schema/exams';
import { useAiLimitUpgrade } from '@/features/billing/useAiLimitUpgrade';
import { useDirectionScope, useRepository } from '@/features/directions/activeDirection';
import { HomeHeader } from '@/features/directions/HomeHeader';
import { useAppNavigation } from '@/navigation/routes';

import { AccuracyCard } from './AccuracyCard';
import { APPEARANCES } from './appearance';
import { CountdownCard } from './CountdownCard';
import { readExamOverview } from './examOverview';
import type { ExamWithQuestions } from './examRepository';
import { MIN_ITEM_COUNT } from './examRules';
import { createGoalRepository } from './goalRepository';
import { MinimumSheet } from './MinimumSheet';
import { ShortcutRow } from './ShortcutRow';
import { StartSheet } from './StartSheet';

export function ExamsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = useDirectionScope();
  const offerUpgrade = useAiLimitUpgrade();
  const [startingKind, setStartingKind] = useState<ExamKind | null>(null);
  const dateRemoval = useDatabaseMutation(useRepository(createGoalRepository).removeExamDate);
  const overview = useDatabaseQuery(['examOverview'], () => readExamOverview(scope), {
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  });
  const closeSheet = () => setStartingKind(null);

  function upgradeForExam(resetAt: string) {
    // A sheet would cover the paywall.
    closeSheet();
    offerUpgrade(resetAt, () => setStartingKind('exam'));
  }

  function renderSheet(kind: ExamKind, itemCount: number) {
    if (itemCount < MIN_ITEM_COUNT)
      return <MinimumSheet itemCount={itemCount} onClose={closeSheet} />;
    return <StartSheet kind={kind} onUpgrade={upgradeForExam} onClose={closeSheet} />;
  }

  return (
    <ScrollScreen header={<HomeHeader title={t('exams.title')} />}>
      <ShortcutRow onStart={setStartingKind} />
      <QueryView query={overview} isCompact>
        {({ itemCount, resumableExam, countdown, accuracies, waitingMistakeCount: count }) => (
          <>
            {resumableExam && <ResumeRow exam={resumableExam} />}
            <CountdownCard countdown={countdown} />
            <AccuracyCard accuracies={accuracies} />
            {count > 0 && (
              <ListGroup>
                <ListRow
                  {...APPEARANCES.mistakes}
                  title={t('exams.waiting.title', { count })}
                  subtitle={t('exams.waiting.hint', { count })}
                  onPress={() => navigation.navigate('Mistakes')}
                />
              </ListGroup>
            )}
            {countdown && (
              <TextButton
                label={t('exams.goal.remove')}
                color="textSecondary"
                onPress={dateRemoval.mutate}
              />
            )}
            {startingKind && renderSheet(startingKind, itemCount)}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function ResumeRow({ exam: { id, kind, questions } }: { exam: ExamWithQuestions }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const position = questions.findIndex(({ answeredAt }) => answeredAt === null) + 1;
  return (
    <ListGroup>
      <ListRow
        icon="play"
        tone="solid"
        title={t(`exams.resume.${kind}`)}
        subtitle={t('exams.resume.position', { position, total: questions.length })}
        onPress={() => navigation.navigate('ExamRunner', { examId: id })}
      />
    </ListGroup>
  );
}
