import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { SessionHeader } from '@/components/SessionHeader';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { useDatabaseMutation, useDatabaseQuery } from '@/database/queries';
import { useDirectionScope, useRepository } from '@/features/directions/activeDirection';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';

import { answerQuestion } from './answerQuestion';
import { ExamLoader } from './ExamLoader';
import { createExamRepository, type ExamWithQuestions } from './examRepository';
import { QuestionView } from './QuestionView';

export function ExamRunnerScreen({ route }: ScreenProps<'ExamRunner'>) {
  const { examId } = route.params;
  const { findExam } = useRepository(createExamRepository);
  const query = useDatabaseQuery(['exam', examId], () => findExam(examId), { gcTime: 0 });
  return <ExamLoader query={query}>{(exam) => <ExamRunner exam={exam} />}</ExamLoader>;
}

/** Shows the first open question. The position is never stored, so an interrupted exam resumes there. */
function ExamRunner({ exam }: { exam: ExamWithQuestions }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = useDirectionScope();
  // A practice question stays up with its feedback until Continue.
  const [checkedQuestionId, setCheckedQuestionId] = useState<string | null>(null);
  const { questions } = exam;
  const question = questions.find(
    ({ id, answeredAt }) => id === checkedQuestionId || answeredAt === null,
  );
  const answer = useDatabaseMutation(
    ({ id, chosenIndex }: { id: string; chosenIndex: number | null }) =>
      answerQuestion(scope, id, chosenIndex),
  );
  const allowLeaving = useLeaveConfirmation(exam.finishedAt === null, {
    title: t('exams.leave.title'),
    message: t('exams.leave.message'),
    confirmLabel: t('exams.leave.confirm'),
    cancelLabel: t('exams.leave.cancel'),
  });

  const showResult = useEffectEvent(() => {
    allowLeaving();
    navigation.replace('ExamResult', { examId: exam.id });
  });
  const isOver = question === undefined;
  useEffect(() => {
    if (isOver) showResult();
  }, [isOver]);

  function submitAnswer(id: string, chosenIndex: number | null) {
    setCheckedQuestionId(exam.kind === 'practice' && chosenIndex !== null ? id : null);
    answer.mutate({ id, chosenIndex });
  }

  const stepIndex = question?.index ?? questions.length - 1;
  const examSubmitLabel = t(
    stepIndex === questions.length - 1 ? 'exams.question.finish' : 'exams.question.next',
  );
  return (
    <Screen
      surface="card"
      header={<SessionHeader stepIndex={stepIndex} stepCount={questions.length} />}
    >
      {question && (
        <QuestionView
          key={question.id}
          question={question}
          submitLabel={exam.kind === 'practice' ? t('exams.question.check') : examSubmitLabel}
          isSubmitting={answer.isPending}
          onSubmit={(chosenIndex) => submitAnswer(question.id, chosenIndex)}
          onContinue={() => setCheckedQuestionId(null)}
        />
      )}
    </Screen>
  );
}
