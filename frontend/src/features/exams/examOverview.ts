import type { DirectionScope } from '@/database/scope';

import { createExamRepository } from './examRepository';
import { createGoalRepository } from './goalRepository';
import { createMistakeRepository } from './mistakeRepository';

/** Reads everything that the Exams tab shows. */
export async function readExamOverview(scope: DirectionScope) {
  const examRepository = createExamRepository(scope);
  const [itemCount, resumableExam, accuracies, countdown, waitingMistakeCount] = await Promise.all([
    examRepository.countItemsToMinimum(),
    examRepository.findResumableExam(),
    examRepository.listAccuracies(),
    createGoalRepository(scope).findCountdown(),
    createMistakeRepository(scope).countWaitingMistakes(),
  ]);
  return { itemCount, resumableExam, accuracies, countdown, waitingMistakeCount };
}
