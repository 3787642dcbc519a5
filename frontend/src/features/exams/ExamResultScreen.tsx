import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useDatabaseQuery } from '@/database/queries';
import type { Question } from '@/database/schema/exams';
import { useDirectionScope } from '@/features/directions/activeDirection';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';

import { AnswerCard } from './AnswerCard';
import { ExamLoader } from './ExamLoader';
import { type ExamResult, readExamResult } from './examResult';
import { ReviewButton } from './ReviewButton';
import { ScoreRing } from './ScoreRing';

export function ExamResultScreen({ route }: ScreenProps<'ExamResult'>) {
  const { examId } = route.params;
  const scope = useDirectionScope();
  const query = useDatabaseQuery(['examResult', examId], () => readExamResult(scope, examId));
  return <ExamLoader query={query}>{(result) => <ResultView result={result} />}</ExamLoader>;
}

function ResultView({ result }: { result: ExamResult }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuarded = useDoubleTapGuard();
  const { exam, verdict, wrongQuestions, rightQuestions, skippedCount, waitingItemIds } = result;
  const hasWaitingItems = waitingItemIds.length > 0;
  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" title={t('exams.result.title')} />}
      footer={
        <>
          <ReviewButton itemIds={waitingItemIds} />
          <BlockButton
            label={t('common.done')}
            variant={hasWaitingItems ? 'secondary' : 'primary'}
            isDisabled={isGuarded}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ScoreRing exam={exam} />
      <AppText role="heading" variant="tabTitle" isCentered>
        {t(`exams.result.verdicts.${verdict}`)}
      </AppText>
      {skippedCount > 0 && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('exams.result.skipped', { count: skippedCount })}
        </AppText>
      )}
      <AnswerSection
        label={t(hasWaitingItems ? 'exams.result.wrongAnswersDue' : 'exams.result.wrongAnswers')}
        questions={wrongQuestions}
      />
      <AnswerSection label={t('exams.result.rightAnswers')} questions={rightQuestions} />
    </ScrollScreen>
  );
}

function AnswerSection({ label, questions }: { label: string; questions: Question[] }) {
  if (questions.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      {questions.map((question) => (
        <AnswerCard key={question.id} question={question} />
      ))}
    </>
  );
}
