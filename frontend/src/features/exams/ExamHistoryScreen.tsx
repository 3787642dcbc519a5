import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Exam } from '@/database/schema/exams';
import { usePagedQuery } from '@/database/usePagedQuery';
import { useRepository } from '@/features/directions/activeDirection';
import { formatDate, formatPastDay } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/services';

import { APPEARANCES } from './appearance';
import { createExamRepository } from './examRepository';
import { isGoodScore } from './examRules';
import { RecordList } from './RecordList';

export function ExamHistoryScreen() {
  const { t } = useTranslation();
  const list = usePagedQuery(['examHistory'], useRepository(createExamRepository).listExams);
  return (
    <Screen header={<ScreenHeader title={t('exams.history.title')} />}>
      <RecordList name="history" list={list} renderRow={(exam) => <ExamRow exam={exam} />} />
    </Screen>
  );
}

function ExamRow({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const { id, kind, startedAt, score, total } = exam;
  const isFinished = exam.finishedAt !== null;
  return (
    <ListRow
      {...APPEARANCES[kind]}
      title={t(`exams.kinds.${kind}`)}
      subtitle={t('exams.history.takenAt', {
        day: formatPastDay(startedAt, getNow()),
        time: formatDate(startedAt, 'time'),
      })}
      onPress={() => navigation.navigate(isFinished ? 'ExamResult' : 'ExamRunner', { examId: id })}
      trailing={
        isFinished ? (
          <AppText
            accessibilityLabel={t('exams.result.score', { score, total })}
            variant="heading"
            color={isGoodScore(exam) ? 'onSuccessSoft' : 'textPrimary'}
          >
            {`${score}/${total}`}
          </AppText>
        ) : (
          <Pill tone="warning" label={t('exams.history.unfinished')} />
        )
      }
    />
  );
}
