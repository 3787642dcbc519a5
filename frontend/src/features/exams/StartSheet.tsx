import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/AppText';
import { BlockButton } from '@/components/BlockButton';
import { Notice } from '@/components/Notice';
import { RadioTile } from '@/components/RadioTile';
import { Sheet } from '@/components/Sheet';
import type { ExamKind } from '@/database/schema/exams';
import { getLimitResetTime } from '@/features/aiThreads/aiErrors';
import { FailureNotice } from '@/features/aiThreads/FailureNotice';
import { LimitNotice } from '@/features/aiThreads/LimitNotice';
import { useAiUsage } from '@/features/aiThreads/useAiUsage';
import { spacing } from '@/theme/metrics';

import { QUESTION_COUNTS } from './examRules';
import { useExamStart } from './useExamStart';

interface StartSheetProps {
  kind: ExamKind;
  /** Receives the ISO time at which the AI limit ends. */
  onUpgrade: (resetAt: string) => void;
  onClose: () => void;
}

/** Asks for the number of questions. An Exam that cannot start says why, and offers Practice. */
export function StartSheet({ kind, onUpgrade, onClose }: StartSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const usage = useAiUsage().data;
  const [questionCount, setQuestionCount] = useState<number>(QUESTION_COUNTS[0]);
  const [startedKind, setStartedKind] = useState(kind);
  const { startExam, isStarting, error } = useExamStart(onClose);
  const resetAt =
    getLimitResetTime(error) ?? (usage && usage.used >= usage.limit ? usage.resetAt : undefined);
  const isExamBlocked = kind === 'exam' && (!isOnline || resetAt !== undefined || error !== null);
  const isGenerating = isStarting && startedKind === 'exam';
  const offeredKind = isExamBlocked && !isGenerating ? 'practice' : kind;

  function startKind(kindToStart: ExamKind) {
    setStartedKind(kindToStart);
    startExam({ kind: kindToStart, questionCount });
  }

  function renderStatus() {
    if (isGenerating)
      return <Notice tone="violet" icon="sparkles" message={t('exams.start.generating')} />;
    if (kind === 'exam' && (!isOnline || hasErrorCode(error, 'offline'))) {
      const retryAction = { label: t('common.retry'), onPress: () => startKind('exam') };
      return <Notice icon="cloud-offline" message={t('errors.offline')} action={retryAction} />;
    }
    if (kind === 'exam' && resetAt)
      return <LimitNotice resetAt={resetAt} onUpgrade={() => onUpgrade(resetAt)} />;
    return error && <FailureNotice error={error} onRetry={() => startKind(startedKind)} />;
  }

  return (
    <Sheet
      title={t(`exams.kinds.${kind}`)}
      onClose={onClose}
      footer={
        <BlockButton
          label={t(`exams.start.${offeredKind === kind ? kind : 'practiceInstead'}`)}
          isLoading={isStarting}
          onPress={() => startKind(offeredKind)}
        />
      }
    >
      <AppText color="textSecondary">{t(`exams.start.${kind}Hint`)}</AppText>
      {renderStatus()}
      {!isGenerating && (
        <View role="radiogroup" aria-label={t('exams.start.length')} style={styles.options}>
          {QUESTION_COUNTS.map((count) => (
            <RadioTile
              key={count}
              title={t('exams.start.questions', { count })}
              isSelected={count === questionCount}
              onPress={() => setQuestionCount(count)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
