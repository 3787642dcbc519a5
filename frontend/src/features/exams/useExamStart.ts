import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchUsageQuestions } from '@/api/examQuestions';
import { showToast } from '@/components/Toast';
import { useDatabaseMutation } from '@/database/queries';
import type { Exam } from '@/database/schema/exams';
import { refreshAiUsage } from '@/features/aiThreads/useAiUsage';
import { useAccount } from '@/features/auth/accountContext';
import { useDirectionScope } from '@/features/directions/activeDirection';
import { useAppNavigation } from '@/navigation/routes';

import { createExam, type NewExam } from './createExam';

/**
 * Creates an exam and opens it. Unmounting cancels the AI request. The caller shows `error`.
 */
export function useExamStart(onStarted?: () => void) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const scope = useDirectionScope();
  const { apiClient } = useAccount();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function createWithUsageQuestions(
    newExam: NewExam,
    signal: AbortSignal,
  ): Promise<Exam | null> {
    const { baseLang, targetLang } = scope.direction;
    try {
      return await createExam(scope, {
        ...newExam,
        fetchUsageQuestions: (items) =>
          fetchUsageQuestions(apiClient, { baseLang, targetLang, items }, signal),
      });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      refreshAiUsage(queryClient);
    }
  }

  async function createAndOpen(newExam: NewExam): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const exam = await (newExam.kind === 'exam'
      ? createWithUsageQuestions(newExam, signal)
      : createExam(scope, newExam));
    if (signal.aborted) return;
    if (!exam) {
      showToast(t('exams.start.noQuestions'), 'danger');
      return;
    }
    if (!newExam.itemIds && exam.total < newExam.questionCount) {
      showToast(t('exams.start.shorter', { count: exam.total }));
    }
    onStarted?.();
    navigation.navigate('ExamRunner', { examId: exam.id });
  }

  // An `onError` of its own turns off the default toast.
  const { mutate, isPending, error } = useDatabaseMutation(createAndOpen, {
    onError: () => undefined,
  });
  return { startExam: mutate, isStarting: isPending, error };
}
