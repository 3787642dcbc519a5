import type { Exam, Question } from '@/database/schema/exams';

export const MIN_ITEM_COUNT = 4;
export const QUESTION_COUNTS = [10, 20] as const;

const GOOD_SCORE_FRACTION = 0.7;
const PRACTISED_MISTAKE_COUNT = 10;
const QUESTIONS_PER_MISTAKE = 2;

type Score = Pick<Exam, 'score' | 'total'>;
export type Outcome = 'open' | 'skipped' | 'right' | 'wrong';

export function getOutcome({ answeredAt, chosenIndex, answerIndex }: Question): Outcome {
  if (answeredAt === null) return 'open';
  if (chosenIndex === null) return 'skipped';
  return chosenIndex === answerIndex ? 'right' : 'wrong';
}

export function getScoreFraction({ score, total }: Score): number {
  return total === 0 ? 0 : score / total;
}

export function isGoodScore(score: Score): boolean {
  return getScoreFraction(score) >= GOOD_SCORE_FRACTION;
}

export function getVerdict(score: Score, previousScore: Score | null) {
  if (score.total === 0) return 'unscored';
  if (score.score === score.total) return 'perfect';
  if (previousScore && getScoreFraction(score) > getScoreFraction(previousScore)) return 'better';
  return isGoodScore(score) ? 'good' : 'low';
}

/** Plans a practice of the latest mistakes. `missedItemIds` is ordered from the latest. */
export function planMistakePractice(missedItemIds: string[]) {
  const itemIds = missedItemIds.slice(0, PRACTISED_MISTAKE_COUNT);
  return { itemIds, questionCount: itemIds.length * QUESTIONS_PER_MISTAKE };
}
